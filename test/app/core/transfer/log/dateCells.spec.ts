import { buildInstant, parseTimeOfDay, readCalendarDate, readDate } from "@/app/core/transfer/log/dateCells";

describe("date cells", () => {
	it.each([
		"2024-02-09",
		"2024/2/9",
		"20240209",
		"9 Feb 2024",
		"09-FEB-24",
		"February 9th, 2024",
		"Fri, 9 Feb 2024",
		"2/9/24",
		"45331",
		"9. Februar 2024",
		"9 févr. 2024",
		"9 de febrero de 2024",
		"2024年2月9日",
	])("reads %s as 9 February 2024 when the month comes first", (cell) => {
		expect(readDate(cell, "monthFirst")).toEqual({ date: "2024-02-09", time: null });
	});

	it.each([
		["2024-02-09 7:42", "07:42:00.000"],
		["9 Feb 2024 at 7:42 PM", "19:42:00.000"],
		["2024-02-09 12:05 am", "00:05:00.000"],
		["2024-02-09T07:42:10.5+05:30", "07:42:10.500+05:30"],
		["2024-02-09 07:42:10 UTC", "07:42:10.000Z"],
		["1707464530", "07:42:10.000Z"],
		["45331.75", "18:00:00.000"],
	])("reads the time of day of %s", (cell, time) => {
		expect(readDate(cell, "dayFirst")).toEqual({ date: "2024-02-09", time });
	});

	it.each([
		"2024-02-30",
		"31/31/2024",
		"9 Feb",
		"yesterday",
		"2024-02-09 25:00",
		"2024-02-09 07:00+01:99",
		"28",
		"2.1.3",
	])("finds no date in %s", (cell) => {
		expect(readDate(cell, "dayFirst")).toBeNull();
	});

	it.each(["19.00", "19h00", "19:00 Uhr", "7pm", "0.791666667"])("reads the time of day %s", (cell) => {
		expect(parseTimeOfDay(cell)).toBe("19:00:00.000");
	});

	it("keeps the written date of an instant with an offset", () => {
		expect(readCalendarDate("2024-02-09T00:30:00+13:00", "dayFirst")).toBe("2024-02-09");
	});

	it("takes the date of a UTC instant in the device's time zone", () => {
		const lateEvening = new Date(2024, 1, 9, 23, 30).toISOString();

		expect(readCalendarDate(lateEvening, "dayFirst")).toBe("2024-02-09");
	});

	it("reads a time without an offset in the device's time zone", () => {
		expect(buildInstant("2024-02-09", "07:42:01.001")).toEqual(new Date(2024, 1, 9, 7, 42, 1, 1));
	});
});
