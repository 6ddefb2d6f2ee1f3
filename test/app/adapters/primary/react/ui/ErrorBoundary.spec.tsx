import { fireEvent, screen } from "@testing-library/react-native";

import { ErrorBoundary } from "@/app/adapters/primary/react/ui/ErrorBoundary";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { renderUi } from "@/test/support/app/renderUi";

describe("ErrorBoundary", () => {
	it("renders a crashed screen again on Try again", async () => {
		// React logs every error that a boundary catches.
		jest.spyOn(console, "error").mockImplementation(() => undefined);
		let shouldThrow = true;
		function UnstableScreen() {
			if (shouldThrow) throw new Error("Render failed");
			return <Text>Shots</Text>;
		}
		await renderUi(
			<ErrorBoundary>
				<UnstableScreen />
			</ErrorBoundary>,
		);
		shouldThrow = false;

		fireEvent.press(await screen.findByRole("button", { name: "Try again" }));

		expect(screen.getByText("Shots")).toBeOnTheScreen();
	});
});
