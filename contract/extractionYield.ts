import { formatDecimal } from "./decimal";
import type { ShotFields } from "./shot";

/** Returns the percentage of the dose that dissolved into a shot of `tdsPercent`. */
export function computeExtractionYield(
	{ dose_g, yield_g }: Pick<ShotFields, "dose_g" | "yield_g">,
	tdsPercent: number,
): number {
	return (yield_g * tdsPercent) / dose_g;
}

/** "20% extraction yield" */
export function formatExtractionYield(
	shot: Pick<ShotFields, "dose_g" | "yield_g">,
	tdsPercent: number,
): string {
	return `${formatDecimal(computeExtractionYield(shot, tdsPercent), 1)}% extraction yield`;
}

/** "10% · 20% extraction yield" */
export function describeTds(shot: ShotFields): string | null {
	if (shot.tds_percent === null) return null;
	return `${formatDecimal(shot.tds_percent)}% · ${formatExtractionYield(shot, shot.tds_percent)}`;
}
