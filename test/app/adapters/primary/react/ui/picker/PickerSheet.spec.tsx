import { fireEvent, screen } from "@testing-library/react-native";

import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import { renderUi } from "@/test/support/app/renderUi";

async function renderPicker({ optionCount = 3, isMultiple = false } = {}) {
	const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
	const options = Array.from({ length: optionCount }, (_, index) => ({
		value: `bag-${index}`,
		title: `Bag ${index}`,
	}));
	await renderUi(<PickerSheet isOpen title="Bags" options={options} isMultiple={isMultiple} {...handlers} />);
	return handlers;
}

describe("PickerSheet", () => {
	it("closes after a single selection", async () => {
		const { onSelect, onClose } = await renderPicker();

		fireEvent.press(await screen.findByRole("radio", { name: "Bag 1" }));

		expect(onSelect).toHaveBeenCalledWith("bag-1");
		expect(onClose).toHaveBeenCalledTimes(1);
	});

	it("stays open during a multiple selection", async () => {
		const { onSelect, onClose } = await renderPicker({ isMultiple: true });

		fireEvent.press(await screen.findByRole("checkbox", { name: "Bag 1" }));

		expect(onSelect).toHaveBeenCalledWith("bag-1");
		expect(onClose).not.toHaveBeenCalled();
	});

	it("mounts only a window of 3,500 options", async () => {
		await renderPicker({ optionCount: 3500 });

		expect((await screen.findAllByRole("radio")).length).toBeLessThan(50);
	});
});
