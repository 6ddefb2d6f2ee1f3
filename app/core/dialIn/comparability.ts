import { parseGrindNumber } from "@/app/core/shots/grindSettings";
import { roundDecimal } from "@/contract/decimal";
import type { ShotFields } from "@/contract/shot";

/** Weighing noise: 18.0 g and 18.2 g are the same dose. */
const DOSE_TOLERANCE_G = 0.2;

/** Equal for shots of one bag on the same equipment. */
export function getSeriesKey({ bag_id, setup_id, equipment_ids }: ShotFields): string {
	return [bag_id, ...(equipment_ids.length > 0 ? equipment_ids : [setup_id])].join();
}

export function hasSameDose(first: ShotFields, second: ShotFields): boolean {
	return roundDecimal(Math.abs(first.dose_g - second.dose_g)) <= DOSE_TOLERANCE_G;
}

/** "4,5" equals "4.50", and "3e" equals "3E". */
export function hasSameGrind(first: ShotFields, second: ShotFields): boolean {
	const normalizeGrind = (grind: string) => parseGrindNumber(grind) ?? grind.toLowerCase();
	return normalizeGrind(first.grind) === normalizeGrind(second.grind);
}

/** The natural logarithm of the ratio of two mean flows in g/s. Positive when `to` ran faster than `from`. */
export function computeLogFlowChange(from: ShotFields, to: ShotFields): number {
	return roundDecimal(Math.log(to.yield_g / to.time_s / (from.yield_g / from.time_s)), 6);
}
