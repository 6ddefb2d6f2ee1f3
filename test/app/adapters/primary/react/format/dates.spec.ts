import { formatDayAndTime, formatDayHeading } from "@/app/adapters/primary/react/format/dates";

it.each([
	["2026-03-11", "Today"],
	["2026-03-10", "Yesterday"],
	["2026-03-09", "Mon 9 Mar"],
	["2025-12-31", "Wed 31 Dec 2025"],
	["10000-01-01", "Sat 1 Jan 10000"],
])("heads %s as %s", (calendarDate, expected) => {
	expect(formatDayHeading(calendarDate, "2026-03-11")).toBe(expected);
});

it("formats an instant in local time", () => {
	expect(formatDayAndTime(new Date(2026, 2, 11, 7, 42).toISOString(), "2026-03-11")).toBe("Today, 7:42");
});
