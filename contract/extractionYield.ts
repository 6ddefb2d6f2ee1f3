import type { ShotFields } from "./shot";

/** Returns the percentage of the dose that dissolved into a shot of `tdsPercent`. */
export function computeExtractionYield(
	{ dose_g, yield_g }: Pick<ShotFields, "dose_g" | "yield_g">,
	tdsPercent: number,
): number {
	return (yield_g * tdsPercent) / dose_g;
}
