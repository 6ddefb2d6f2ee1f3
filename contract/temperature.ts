import { roundDecimal } from "./decimal";
import type { NumericRange } from "./primitives";
import { SHOT_RANGES } from "./shot";

export const TEMPERATURE_UNITS = ["°C", "°F"] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** Returns the value to display, to one decimal. */
export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
	return roundDecimal(unit === "°F" ? celsius * 1.8 + 32 : celsius, 1);
}

/** Returns the value to store. Two decimals let every tenth of a degree Fahrenheit convert back exactly. */
export function convertToCelsius(degrees: number, unit: TemperatureUnit): number {
	return roundDecimal(unit === "°F" ? (degrees - 32) / 1.8 : degrees, 2);
}

export function formatTemperature(celsius: number, unit: TemperatureUnit): string {
	return `${convertFromCelsius(celsius, unit)} ${unit}`;
}

export function getTemperatureRange(unit: TemperatureUnit): NumericRange {
	const { min, max } = SHOT_RANGES.temp_c;
	return { min: convertFromCelsius(min, unit), max: convertFromCelsius(max, unit), unit };
}
