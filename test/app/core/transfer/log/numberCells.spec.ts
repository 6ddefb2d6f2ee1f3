import {
	normalizeGrind,
	parseBagWeight,
	readDose,
	readDuration,
	parseRating,
	parseTemperature,
} from "@/app/core/transfer/log/numberCells";

describe("number cells", () => {
	it.each([
		["18 g", 18],
		["18,5", 18.5],
		["8.125", 8.125],
		["17.899999618530", 17.9],
		["１８", 18],
	])("reads the dose %s", (cell, expected) => {
		expect(readDose(cell)).toBe(expected);
	});

	it.each(["about 18", "1,2,3", "1e1", "18 oz", "17-18"])("refuses the dose %s", (cell) => {
		expect(() => readDose(cell)).toThrow(`Dose “${cell}” can’t be read as a number`);
	});

	it.each([
		["28 s", 28],
		["28 Sek.", 28],
		["28 segundos", 28],
		["0:28", 28],
		["1:05,5", 65.5],
		["00:00:28", 28],
		["00:28:00", 28],
		["00:03:00", 180],
	])("reads the time %s", (cell, expected) => {
		expect(readDuration(cell)).toBe(expected);
	});

	it.each([
		["93", 93],
		["93 °C", 93],
		["93ºC", 93],
		["200 °F", 93.33],
		["200℉", 93.33],
		["201", 93.89],
		["93 F", 33.89],
		["200 C", 200],
	])("reads the temperature %s in Celsius", (cell, expected) => {
		expect(parseTemperature(cell)).toBe(expected);
	});

	it.each([
		["250g", 250],
		["1,000", 1000],
		["1.000 g", 1000],
		["0,5 kg", 500],
		["12 oz", 340],
	])("reads the bag weight %s", (cell, expected) => {
		expect(parseBagWeight(cell)).toBe(expected);
	});

	it.each([
		["8", 10, 4],
		["1", 100, 1],
		["8/10", 5, 4],
		["★★★☆☆", 5, 3],
		["4 stars", 5, 4],
		["0", 5, null],
		["-1", 5, null],
	])("reads the rating %s out of %d", (cell, scale, expected) => {
		expect(parseRating(cell, scale)).toBe(expected);
	});

	it("refuses a rating above its scale", () => {
		expect(parseRating("8", 5)).toBeNull();
	});

	it.each(["4.6@500rpm", "3E", "0/26", "1.00", "0"])("keeps the grind %s", (cell) => {
		expect(normalizeGrind(cell)).toBe(cell);
	});

	it.each(["2,2", "2.2000000476837"])("reads the grind %s as 2.2", (cell) => {
		expect(normalizeGrind(cell)).toBe("2.2");
	});
});
