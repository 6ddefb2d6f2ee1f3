import { roundDecimal } from "@/contract/decimal";

/** A yield or setting, and the signed distance of its taste from balanced. */
interface TasteSample {
	value: number;
	error: number;
}

/**
 * The multiple of `step` nearest to where `error` crosses zero, by linear interpolation.
 * Null when no multiple lies strictly between the two values.
 */
export function interpolateValue(current: TasteSample, earlier: TasteSample, step: number): number | null {
	const countSteps = (value: number) => roundDecimal(value / step, 6);
	const minStepCount = Math.floor(countSteps(Math.min(current.value, earlier.value))) + 1;
	const maxStepCount = Math.ceil(countSteps(Math.max(current.value, earlier.value))) - 1;
	if (minStepCount > maxStepCount) return null;
	const fraction = current.error / (current.error - earlier.error);
	const stepCount = Math.round(countSteps(current.value + fraction * (earlier.value - current.value)));
	return roundDecimal(Math.min(maxStepCount, Math.max(minStepCount, stepCount)) * step);
}
