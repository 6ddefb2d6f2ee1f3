import { addMinutes } from "date-fns/addMinutes";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/**
 * Hermes keeps the time zone that the app started in (facebook/hermes#1751), while a native picker follows the
 * system's. Pinning the picker to a known offset makes both sides read the same day and time.
 */
export function createPickerTimeZone() {
	const now = new Date();
	const offset = format(now, "xx");
	const offsetMinutes = -now.getTimezoneOffset();
	return {
		/** Such as "GMT+0530", which both Foundation and java.util.TimeZone parse. */
		name: `GMT${offset}`,
		toPickerDate: (localDate: Date) => parseISO(format(localDate, "yyyy-MM-dd'T'HH:mm:ss.SSS") + offset),
		toLocalDate: (pickerDate: Date) =>
			parseISO(addMinutes(pickerDate, offsetMinutes).toISOString().replace("Z", "")),
	};
}
