import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";

import type { DatePickerProps } from "@/app/adapters/primary/react/ui/datePicker/DatePickerContext";
import { NativeDatePicker } from "@/app/adapters/primary/react/ui/datePicker/NativeDatePicker";
import { createPickerTimeZone } from "@/app/adapters/primary/react/ui/datePicker/pickerTimeZone";
import { renderUi } from "@/test/support/app/renderUi";

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: jest.fn(() => null),
	DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2026, 2, 1, 7, 30);
const MORNING = new Date(2026, 2, 4, 7, 30);
const EVENING = new Date(2026, 2, 4, 20, 15);

const { toPickerDate } = createPickerTimeZone();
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

		selectDialogValue(toPickerDate(MORNING));

		expect(onConfirm).toHaveBeenCalledWith(MORNING);
	});

	it("opens the time dialog on the selected day", async () => {
		await renderPicker("android", { mode: "datetime" });

		selectDialogValue(toPickerDate(MORNING));

		expect(openDialog).toHaveBeenLastCalledWith(expect.objectContaining({ mode: "time", value: MORNING }));
	});

	it("limits the selected time to maximumDate", async () => {
		const { onConfirm } = await renderPicker("android", { mode: "datetime", maximumDate: MORNING });

		selectDialogValue(toPickerDate(MORNING));
		selectDialogValue(toPickerDate(EVENING));

		expect(onConfirm.mock.calls).toEqual([[MORNING]]);
	});

	it("cancels when the time dialog is dismissed", async () => {
		const { onConfirm, onCancel } = await renderPicker("android", { mode: "datetime" });
		selectDialogValue(toPickerDate(MORNING));

		act(() => openDialog.mock.lastCall?.[0].onDismiss?.());

		expect(onCancel).toHaveBeenCalledTimes(1);
		expect(onConfirm).not.toHaveBeenCalled();
	});
});

describe("NativeDatePicker on iOS", () => {
	it("confirms the spinner's value on Done", async () => {
		const { onConfirm } = await renderPicker("ios", { mode: "datetime" });
		const doneButton = await screen.findByRole("button", { name: "Done" });

		fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, toPickerDate(EVENING));
		fireEvent.press(doneButton);

		expect(onConfirm.mock.calls).toEqual([[EVENING]]);
	});
});

// One of the two offsets is at least half a day from the zone that the spec runs in.
describe.each(["+1400", "-1100"])("after the system's time zone has changed to GMT%s", (systemOffset) => {
	/** The instant at which a native picker that was given `timeZoneName` shows `wallTime`. */
	function parseWallTime(wallTime: string, timeZoneName = `GMT${systemOffset}`) {
		return parseISO(wallTime + timeZoneName.replace("GMT", ""));
	}

	it("Android opens on the field's day and time", async () => {
		await renderPicker("android", { mode: "date" });

		const { value, timeZoneName } = openDialog.mock.lastCall![0];

		expect(value).toEqual(parseWallTime("2026-03-01T07:30", timeZoneName));
	});

	it.each(["2026-01-15", "2026-07-15"])("Android confirms the selected day, %s", async (day) => {
		const { onConfirm } = await renderPicker("android", { mode: "date" });

		selectDialogValue(parseWallTime(`${day}T00:00`, openDialog.mock.lastCall![0].timeZoneName));

		expect(onConfirm).toHaveBeenCalledWith(parseISO(day));
	});

	it("iOS confirms the selected day", async () => {
		const { onConfirm } = await renderPicker("ios", { mode: "date" });
		const doneButton = await screen.findByRole("button", { name: "Done" });
		const spinner = screen.UNSAFE_getByType(DateTimePicker);

		fireEvent(spinner, "valueChange", {}, parseWallTime("2026-02-20T00:00", spinner.props.timeZoneName));
		fireEvent.press(doneButton);

		expect(onConfirm).toHaveBeenCalledWith(parseISO("2026-02-20"));
	});
});
