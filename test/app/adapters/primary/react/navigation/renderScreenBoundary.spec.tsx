import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/test/support/app/renderApp";
import { createTestGateways } from "@/test/support/app/startTestApp";

jest.mock("@/app/adapters/primary/react/features/shots/screens/ShotFormScreen", () => ({
	ShotFormScreen() {
		throw new Error("Render failed");
	},
}));

describe("a screen that crashes", () => {
	it("offers a way back to the previous screen", async () => {
		// React logs every error that a boundary catches.
		jest.spyOn(console, "error").mockImplementation(() => undefined);
		await renderApp(createTestGateways());
		fireEvent.press(await screen.findByRole("button", { name: "New shot" }));

		fireEvent.press(await screen.findByRole("button", { name: "Go back" }));

		expect(await screen.findByRole("heading", { name: "Shots" })).toBeOnTheScreen();
		expect(screen.queryByText("Something went wrong")).not.toBeOnTheScreen();
	});
});
