import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Platform } from "react-native";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Sheet } from "@/app/adapters/primary/react/ui/Sheet";
import { renderUi } from "@/test/support/app/renderUi";

function ShareScreen() {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<Button label="Share" onPress={() => setIsOpen(true)} />
			<Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Share this shot">
				<Button label="Done" onPress={() => setIsOpen(false)} />
			</Sheet>
		</>
	);
}

async function openSheet() {
	await renderUi(<ShareScreen />);
	fireEvent.press(await screen.findByRole("button", { name: "Share" }));
	await screen.findByText("Share this shot");
}

afterEach(() => jest.restoreAllMocks());

describe("Sheet", () => {
	it("hides the screen behind it from screen readers", async () => {
		await openSheet();

		expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
	});

	it("unmounts its content when closed", async () => {
		await openSheet();

		fireEvent.press(await screen.findByRole("button", { name: "Done" }));

		expect(screen.queryByText("Share this shot", { includeHiddenElements: true })).toBeNull();
	});

	it("reopens after being closed before its entry animation finished", async () => {
		await openSheet();
		fireEvent.press(await screen.findByRole("button", { name: "Done" }));

		fireEvent.press(await screen.findByRole("button", { name: "Share" }));

		expect(await screen.findByText("Share this shot")).toBeOnTheScreen();
	});

	it("closes on Android's back button", async () => {
		jest.replaceProperty(Platform, "OS", "android");
		const addListener = jest.spyOn(BackHandler, "addEventListener");
		await openSheet();

		act(() => void addListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }));

		expect(screen.queryByText("Share this shot")).toBeNull();
	});
});
