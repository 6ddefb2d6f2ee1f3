import { roundDecimal } from "./decimal";
import type { ShotFields } from "./shot";

type DoseAndYield = Pick<ShotFields, "dose_g" | "yield_g">;

export function computeRatio({ dose_g, yield_g }: DoseAndYield): number {
	return yield_g / dose_g;
}

export function formatRatio(shot: DoseAndYield): string {
	return `1:${roundDecimal(computeRatio(shot), 1).toFixed(1)}`;
}
