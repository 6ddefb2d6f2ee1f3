import type { BagFields } from "./bag";
import { findPortionBatch, type PortionStock } from "./portionStock";
import type { ShotFields } from "./shot";

const DAY_MS = 24 * 60 * 60 * 1000;

export type BagDates = Pick<BagFields, "roast_date" | "freeze_date" | "thaw_date">;

export interface RoastAge {
	daysSinceRoast: number;
	/** `daysSinceRoast` minus the days that the bag, or the portion, was frozen. */
	unfrozenDays: number;
}

// A date-only string parses as midnight UTC, so no time zone or daylight saving offset applies.
function parseEpochDay(calendarDate: string): number {
	return Date.parse(calendarDate) / DAY_MS;
}

function getLocalEpochDay(date: Date): number {
	return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/**
 * The age on the local calendar day of `date`. Null without a `roast_date`, or before it.
 * With `portionFreezeDate`, it is the age of a portion that has been frozen since that day.
 */
export function computeRoastAge(
	bag: BagDates,
	date: Date,
	portionFreezeDate: string | null = null,
): RoastAge | null {
	if (bag.roast_date === null) return null;
	const roastDay = parseEpochDay(bag.roast_date);
	const currentDay = getLocalEpochDay(date);
	if (currentDay < roastDay) return null;

	const portionFreezeDay = portionFreezeDate === null ? currentDay : parseEpochDay(portionFreezeDate);
	const lastDayInBag = Math.max(roastDay, Math.min(portionFreezeDay, currentDay));
	const freezeDay = bag.freeze_date === null ? currentDay : parseEpochDay(bag.freeze_date);
	const thawDay = bag.thaw_date === null ? currentDay : parseEpochDay(bag.thaw_date);
	const frozenDays = Math.max(0, Math.min(thawDay, lastDayInBag) - Math.max(freezeDay, roastDay));
	return { daysSinceRoast: currentDay - roastDay, unfrozenDays: lastDayInBag - roastDay - frozenDays };
}

/** The age of the coffee in `shot`, which may have come from a frozen portion. */
export function computeShotRoastAge(
	bag: BagDates & Pick<PortionStock, "portionBatches">,
	shot: Pick<ShotFields, "pulled_at" | "portion_batch_id">,
): RoastAge | null {
	return computeRoastAge(
		bag,
		new Date(shot.pulled_at),
		findPortionBatch(bag, shot.portion_batch_id)?.freeze_date,
	);
}

export function isFrozen(bag: BagDates): boolean {
	return bag.freeze_date !== null && bag.thaw_date === null;
}
