import { buildInstant, readDate } from "@/app/core/transfer/log/dateCells";
import { isDateWithoutYear, standardizeDate } from "@/app/core/transfer/log/dateSpellings";

describe("date spellings", () => {
	it.each([
		"Fri Feb 09 2024 08:15:30 GMT+0100 (Mitteleuropäische Normalzeit)",
		"Fri, 09 Feb 2024 07:15:30 GMT",
		"Fri Feb  9 08:15:30 CET 2024",
		"2024-02-09 08:15:30 +0100 CET",
		"2024-02-09T08:15:30+01:00[Europe/Berlin]",
		"2024-02-09 17:15:30+10",
		"9 Feb 2024 8:15:30 GMT+1",
		"9 Feb 2024 12:45:30 UTC+5:30",
		"February 9, 2024 at 2:15:30 AM EST",
		"February 8, 2024 at 11:15:30 PM UTC-8",
		"09.02.2024 um 08:15:30 Uhr MEZ",
		"2024/02/09 8:15:30 a. m. GMT+1",
		"February 9, 2024 8:15:30 AM (GMT+1)",
		"2024-02-09 17:45:30 ACDT",
	])("reads the instant of %s", (cell) => {
		const { date, time } = readDate(standardizeDate(cell), "dayFirst")!;

		expect(buildInstant(date, time!).toISOString()).toBe("2024-02-09T07:15:30.000Z");
	});

	it.each([
		"Dienstag, 5. März 2024",
		"Di, 05.03.2024",
		"5. Mrz 24",
		"mar. 5 mars 2024",
		"Mar 5 2024",
		"5 mrt 2024",
		"terça-feira, 5 de março de 2024",
		"5. marts 2024",
		"2024-03-05 (Tue)",
		"5 Mar '24",
	])("reads %s as 5 March 2024", (cell) => {
		expect(readDate(standardizeDate(cell), "dayFirst")?.date).toBe("2024-03-05");
	});

	it.each(["1er mars 2024 à 7h00", "1.3.2024 kl. 07.00", "March 1, 2024 7am"])("reads 7:00 in %s", (cell) => {
		expect(readDate(standardizeDate(cell), "dayFirst")).toEqual({ date: "2024-03-01", time: "07:00:00.000" });
	});

	it("finds no date when other text follows the time", () => {
		expect(readDate(standardizeDate("2024-02-09 08:15 or later"), "dayFirst")).toBeNull();
	});

	it.each(["9-Feb", "Feb 9", "09.02.", "2/29", "Fri 9 Feb 7:42"])("finds that %s lacks a year", (cell) => {
		expect(isDateWithoutYear(standardizeDate(cell))).toBe(true);
	});
});
