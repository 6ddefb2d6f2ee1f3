import { fireEvent, screen } from "@testing-library/react-native";

import { renderApp } from "@/test/support/app/renderApp";
import { pressButton, pressTab } from "@/test/support/app/screenActions";
import { createTestGateways } from "@/test/support/app/startTestApp";

jest.mock("@/app/adapters/primary/react/features/shots/screens/ShotFormScreen", () => ({
	ShotFormScreen() {
		throw new Error("Render failed");
	},
}));

describe("a screen that crashes", () => {
	beforeEach(() => {
		// React logs every error that a boundary catches.
		jest.spyOn(console, "error").mockImplementation(() => undefined);
	});

	it("is named in the log that Settings copies", async () => {
		const app = createTestGateways();
		await renderApp(app);
		await pressButton("New shot");
		await pressButton("Go back");
		await pressTab(/Settings/);

		await pressButton(/Copy error log/);

		await screen.findByText("Error log copied");
		expect(app.device.clipboard.copiedTexts).toEqual([
			expect.stringMatching(/screen ShotForm\nError\n {2}at ShotFormScreen \(\d+:\d+\)/),
		]);
	});

	it("offers a way back to the previous screen", async () => {
		await renderApp(createTestGateways());
		fireEvent.press(await screen.findByRole("button", { name: "New shot" }));

		fireEvent.press(await screen.findByRole("button", { name: "Go back" }));

		expect(await screen.findByRole("heading", { name: "Shots" })).toBeOnTheScreen();
		expect(screen.queryByText("Something went wrong")).not.toBeOnTheScreen();
	});
});
