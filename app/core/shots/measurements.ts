import { clampNumber } from "@/contract/clampNumber";
import { type DecimalUnit, formatDecimal, parseDecimal } from "@/contract/decimal";
import { SHOT_RANGES } from "@/contract/shot";
import { convertFromCelsius, getTemperatureRange, type TemperatureUnit } from "@/contract/temperature";

import { STARTER_RECIPE } from "./recipe";

export interface StepperScale {
	min: number;
	max: number;
	unit: DecimalUnit;
	step: number;
	/** Where a blank field starts. */
	typicalValue: number;
}

export const RECIPE_SCALES = {
	dose_g: { ...SHOT_RANGES.dose_g, step: 0.1, typicalValue: STARTER_RECIPE.dose_g },
	yield_g: { ...SHOT_RANGES.yield_g, step: 1, typicalValue: STARTER_RECIPE.yield_g },
	time_s: { ...SHOT_RANGES.time_s, step: 1, typicalValue: 28 },
} satisfies Record<string, StepperScale>;

const TYPICAL_CELSIUS = 93;

export function getTemperatureScale(unit: TemperatureUnit): StepperScale {
	const typicalValue = Math.round(convertFromCelsius(TYPICAL_CELSIUS, unit));
	return { ...getTemperatureRange(unit), unit, step: 1, typicalValue };
}

export function stepMeasurement(text: string, direction: 1 | -1, scale: StepperScale): string {
	const value = parseDecimal(text, scale.unit);
	if (value === null) return String(scale.typicalValue);
	return formatDecimal(clampNumber(value + direction * scale.step, scale));
}
