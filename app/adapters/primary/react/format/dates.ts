import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { lightFormat } from "date-fns/lightFormat";

/** Returns the date of `instant` in the device's time zone, such as "2027-01-07". */
export function getCalendarDate(instant: string | number | Date): string {
	return lightFormat(instant, "yyyy-MM-dd");
}

/** `parseISO` rejects the year 10000, which a stored instant can reach east of Greenwich. */
function parseCalendarDate(calendarDate: string): Date {
	const [year, month, day] = calendarDate.split("-");
	return new Date(Number(year), Number(month) - 1, Number(day));
}

/** "7:42" */
export function formatClockTime(timestamp: string): string {
	return lightFormat(timestamp, "H:mm");
}

/** "Today", "Yesterday", "Mon 4 Jan" or "Mon 4 Jan 2021". Both parameters are calendar dates. */
export function formatDayHeading(calendarDate: string, today: string): string {
	const date = parseCalendarDate(calendarDate);
	const todayDate = parseCalendarDate(today);
	const ageInDays = differenceInCalendarDays(todayDate, date);
	if (ageInDays === 0) return "Today";
	if (ageInDays === 1) return "Yesterday";
	return format(date, isSameYear(date, todayDate) ? "EEE d MMM" : "EEE d MMM yyyy");
}

/** "Today, 7:42" */
export function formatDayAndTime(timestamp: string, today: string): string {
	return `${formatDayHeading(getCalendarDate(timestamp), today)}, ${formatClockTime(timestamp)}`;
}
