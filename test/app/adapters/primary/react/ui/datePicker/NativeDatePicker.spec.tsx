import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import type { DatePickerProps } from "@/app/adapters/primary/react/ui/datePicker/DatePickerContext";
import { NativeDatePicker } from "@/app/adapters/primary/react/ui/datePicker/NativeDatePicker";
import { renderUi } from "@/test/support/app/renderUi";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: jest.fn(() => null),
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2026, 2, 1, 7, 30);
const MORNING = new Date(2026, 2, 4, 7, 30);
const EVENING = new Date(2026, 2, 4, 20, 15);

const openDialog = jest.mocked(DateTimePickerAndroid.open);

async function renderPicker(
	platform: "ios" | "android",
	props: Pick<DatePickerProps, "mode" | "maximumDate">,
) {
	jest.replaceProperty(Platform, "OS", platform);
	openDialog.mockClear();
	const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
	await renderUi(<NativeDatePicker title="Date" value={INITIAL_DATE} {...props} {...handlers} />);
	return handlers;
}

function selectDialogValue(date: Date) {
	const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
	act(() => openDialog.mock.lastCall?.[0].onValueChange?.(event, date));
}

describe("NativeDatePicker on Android", () => {
	it("confirms a date after one dialog", async () => {
		const { onConfirm } = await renderPicker("android", { mode: "date" });

		selectDialogValue(MORNING);

		expect(onConfirm).toHaveBeenCalledWith(MORNING);
	});

	it("opens the time dialog on the selected day", async () => {
		await renderPicker("android", { mode: "datetime" });

		selectDialogValue(MORNING);

		expect(openDialog).toHaveBeenLastCalledWith(expect.objectContaining({ mode: "time", value: MORNING }));
	});

	it("limits the selected time to maximumDate", async () => {
		const { onConfirm } = await renderPicker("android", { mode: "datetime", maximumDate: MORNING });

		selectDialogValue(MORNING);
		selectDialogValue(EVENING);

		expect(onConfirm.mock.calls).toEqual([[MORNING]]);
	});

	it("cancels when the time dialog is dismissed", async () => {
		const { onConfirm, onCancel } = await renderPicker("android", { mode: "datetime" });
		selectDialogValue(MORNING);

		act(() => openDialog.mock.lastCall?.[0].onDismiss?.());

		expect(onCancel).toHaveBeenCalledTimes(1);
		expect(onConfirm).not.toHaveBeenCalled();
	});
});

describe("NativeDatePicker on iOS", () => {
	it("confirms the spinner's value on Done", async () => {
		const { onConfirm } = await renderPicker("ios", { mode: "datetime" });
		const doneButton = await screen.findByRole("button", { name: "Done" });

		fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, EVENING);
		fireEvent.press(doneButton);

		expect(onConfirm.mock.calls).toEqual([[EVENING]]);
	});
});
