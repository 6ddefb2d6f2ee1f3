import {
	convertFromCelsius,
	convertToCelsius,
	formatTemperature,
	getTemperatureRange,
} from "@/contract/temperature";

it("shows every tenth of a degree Fahrenheit as it was typed", () => {
	const typedValues = Array.from({ length: 361 }, (_, index) => (1760 + index) / 10);
	const shownValues = typedValues.map((degrees) => convertFromCelsius(convertToCelsius(degrees, "°F"), "°F"));
	expect(shownValues).toEqual(typedValues);
});

it.each([
	[93, "°C", "93 °C"],
	[93.33, "°C", "93.3 °C"],
	[93, "°F", "199.4 °F"],
] as const)("formats %d in %s as %s", (celsius, unit, expected) => {
	expect(formatTemperature(celsius, unit)).toBe(expected);
});

it("gives the valid range in Fahrenheit", () => {
	expect(getTemperatureRange("°F")).toEqual({ min: 176, max: 212, unit: "°F" });
});
