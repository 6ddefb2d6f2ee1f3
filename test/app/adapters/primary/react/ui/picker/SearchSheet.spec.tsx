import BottomSheet from "@gorhom/bottom-sheet";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { FlatList } from "react-native";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import { usePreloadSearchSheet } from "@/app/adapters/primary/react/ui/picker/SearchSheetProvider";
import { SHEET_ANIMATION_MS } from "@/app/adapters/primary/react/ui/sheetParts";
import { renderUi } from "@/test/support/app/renderUi";

function BagScreen({ isPreloaded }: { isPreloaded: boolean }) {
	const [isOpen, setIsOpen] = useState(false);
	const [bagName, setBagName] = useState("none");
	usePreloadSearchSheet(isPreloaded);
	return (
		<>
			<Button label={`Bag: ${bagName}`} onPress={() => setIsOpen(true)} />
			<PickerSheet
				isOpen={isOpen}
				title="Choose a bag"
				options={[{ value: "Guji", title: "Guji" }]}
				search={{ label: "Search bags", onChangeText: () => undefined }}
				onSelect={(name) => setBagName(name)}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}

function openPicker() {
	fireEvent.press(screen.getByRole("button", { name: /^Bag:/ }));
}

/** Jest has no layout, so the sheet never animates by itself. */
function emitSheetEvent(eventName: "onAnimate" | "onClose") {
	act(() => screen.UNSAFE_getByType((BottomSheet as any).type).props[eventName]());
}

// A sheet's backdrop sets state in an animation frame.
jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

describe.each([
	{ state: "preloaded", isPreloaded: true },
	{ state: "not preloaded", isPreloaded: false },
])("a search picker whose sheet is $state", ({ isPreloaded }) => {
	beforeEach(async () => {
		await renderUi(<BagScreen isPreloaded={isPreloaded} />);
	});

	it("exposes only the screen's controls while closed", () => {
		expect(screen.getAllByRole("button")).toHaveLength(1);
	});

	it("hides the screen from screen readers while open", () => {
		openPicker();

		expect(screen.queryByRole("button", { name: /^Bag:/ })).toBeNull();
	});

	it("returns the selected option", () => {
		openPicker();

		fireEvent.press(screen.getByRole("radio", { name: "Guji" }));

		expect(screen.getByRole("button", { name: "Bag: Guji" })).toBeOnTheScreen();
	});

	it("renders beyond the first viewport when its animation reports no end", () => {
		openPicker();
		emitSheetEvent("onAnimate");

		act(() => jest.advanceTimersByTime(SHEET_ANIMATION_MS));

		expect(screen.UNSAFE_getByType(FlatList).props.windowSize).toBeGreaterThan(1);
	});

	it("opens again after it was dragged closed", () => {
		openPicker();
		emitSheetEvent("onAnimate");
		emitSheetEvent("onClose");

		openPicker();

		expect(screen.getByRole("radio", { name: "Guji" })).toBeOnTheScreen();
	});

	it("starts with a blank search when reopened during its exit animation", () => {
		openPicker();
		emitSheetEvent("onAnimate");
		fireEvent.changeText(screen.getByLabelText("Search bags"), "gu");
		fireEvent.press(screen.getByRole("radio", { name: "Guji" }));

		openPicker();

		expect(screen.getByLabelText("Search bags")).toHaveDisplayValue("");
	});
});
