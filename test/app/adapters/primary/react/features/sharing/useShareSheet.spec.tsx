import { screen } from "@testing-library/react-native";
import { Provider } from "react-redux";

import { useShareSheet } from "@/app/adapters/primary/react/features/sharing/viewModels/useShareSheet";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { ScriptedApi } from "@/test/fakes/ScriptedApi";
import { renderUi } from "@/test/support/app/renderUi";
import { startTestApp } from "@/test/support/app/startTestApp";

const SHOT_ID = "shot-id";

/** `loadingStates` receives `isLoading` from each render of the open sheet. */
async function renderOpenSheet() {
	const api = new ScriptedApi();
	api.setError(`GET /shots/${SHOT_ID}/share`, "not_found");
	const { store } = await startTestApp({ fetch: api.fetch });
	const loadingStates: boolean[] = [];

	function TestSheet({ isOpen }: { isOpen: boolean }) {
		const { isLoading } = useShareSheet(SHOT_ID, isOpen, jest.fn());
		if (isOpen) loadingStates.push(isLoading);
		return <Text>{isLoading ? "Loading" : "Loaded"}</Text>;
	}

	function buildElement(isOpen: boolean) {
		return (
			<Provider store={store}>
				<TestSheet isOpen={isOpen} />
			</Provider>
		);
	}

	await renderUi(buildElement(true));
	await screen.findByText("Loaded");
	return { loadingStates, setIsOpen: (isOpen: boolean) => screen.rerenderAsync(buildElement(isOpen)) };
}

test("isLoading is true in the first render", async () => {
	const { loadingStates } = await renderOpenSheet();
	expect(loadingStates[0]).toBe(true);
});

test("isLoading is true in the first render after reopening", async () => {
	const { loadingStates, setIsOpen } = await renderOpenSheet();
	await setIsOpen(false);
	const reopeningIndex = loadingStates.length;

	await setIsOpen(true);
	await screen.findByText("Loaded");

	expect(loadingStates[reopeningIndex]).toBe(true);
});
