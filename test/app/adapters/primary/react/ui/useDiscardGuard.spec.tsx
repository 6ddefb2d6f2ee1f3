import { createNativeStackNavigator, type NativeStackScreenProps } from "@react-navigation/native-stack";
import { fireEvent, screen } from "@testing-library/react-native";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { useDiscardGuard } from "@/app/adapters/primary/react/ui/useDiscardGuard";
import { renderUi } from "@/test/support/app/renderUi";

type Routes = { Home: undefined; Form: undefined };
type GuardedFormProps = NativeStackScreenProps<Routes> & { isDirty: boolean; onDiscard: () => void };

const Stack = createNativeStackNavigator<Routes>();

function Home({ navigation }: NativeStackScreenProps<Routes>) {
	return <Button label="Edit" onPress={() => navigation.navigate("Form")} />;
}

function GuardedForm({ navigation, isDirty, onDiscard }: GuardedFormProps) {
	const guard = useDiscardGuard(isDirty, { onDiscard });

	function saveForm() {
		guard.allowLeave();
		navigation.goBack();
	}

	return (
		<FormScreen title="Edit bag" leading="close" footer={<Button label="Save" onPress={saveForm} />}>
			<DiscardSheet {...guard.sheetProps} />
		</FormScreen>
	);
}

async function openForm({ isDirty }: { isDirty: boolean }) {
	const onDiscard = jest.fn();
	await renderUi(
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Home" component={Home} />
			<Stack.Screen name="Form">
				{(props) => <GuardedForm {...props} isDirty={isDirty} onDiscard={onDiscard} />}
			</Stack.Screen>
		</Stack.Navigator>,
	);
	fireEvent.press(await screen.findByRole("button", { name: "Edit" }));
	return { onDiscard };
}

describe("useDiscardGuard", () => {
	it("leaves an unchanged form without asking", async () => {
		await openForm({ isDirty: false });

		fireEvent.press(await screen.findByRole("button", { name: "Close" }));

		expect(await screen.findByRole("button", { name: "Edit" })).toBeOnTheScreen();
	});

	it("stays on a changed form when the user keeps editing", async () => {
		const { onDiscard } = await openForm({ isDirty: true });

		fireEvent.press(await screen.findByRole("button", { name: "Close" }));
		fireEvent.press(await screen.findByRole("button", { name: "Keep editing" }));

		expect(screen.getByRole("heading", { name: "Edit bag" })).toBeOnTheScreen();
		expect(onDiscard).not.toHaveBeenCalled();
	});

	it("leaves a changed form when the user discards it", async () => {
		const { onDiscard } = await openForm({ isDirty: true });

		fireEvent.press(await screen.findByRole("button", { name: "Close" }));
		fireEvent.press(await screen.findByRole("button", { name: "Discard" }));

		expect(await screen.findByRole("button", { name: "Edit" })).toBeOnTheScreen();
		expect(onDiscard).toHaveBeenCalledTimes(1);
	});

	it("leaves without asking after a save", async () => {
		const { onDiscard } = await openForm({ isDirty: true });

		fireEvent.press(await screen.findByRole("button", { name: "Save" }));

		expect(await screen.findByRole("button", { name: "Edit" })).toBeOnTheScreen();
		expect(onDiscard).not.toHaveBeenCalled();
	});
});
