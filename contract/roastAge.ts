import type { BagFields } from "./bag";
import { clampNumber } from "./clampNumber";
import { findPortionBatch, type PortionStock } from "./portionStock";
import type { ShotFields } from "./shot";

const DAY_MS = 24 * 60 * 60 * 1000;

export type BagDates = Pick<BagFields, "roast_date" | "freeze_date" | "thaw_date" | "past_freezes">;

/** `thaw_date` is null while the period lasts, and both dates are null for a bag that was never frozen. */
export type FrozenPeriod = Pick<BagFields, "freeze_date" | "thaw_date">;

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

/** Oldest first. */
export function listFrozenPeriods({
	past_freezes,
	freeze_date,
	thaw_date,
}: FrozenPeriod & { past_freezes: FrozenPeriod[] }): FrozenPeriod[] {
	return [...past_freezes, { freeze_date, thaw_date }];
}

/**
 * The days that the coffee has been frozen by the local calendar day of `date`. With `portionFreezeDate`, the coffee
 * is a portion that left the bag on that day and has been frozen since.
 */
export function countFrozenDays(bag: BagDates, date: Date, portionFreezeDate: string | null = null): number {
	const currentDay = getLocalEpochDay(date);
	const roastDay = bag.roast_date === null ? -Infinity : parseEpochDay(bag.roast_date);
	const clampToLifetime = (calendarDate: string | null) =>
		calendarDate === null
			? currentDay
			: clampNumber(parseEpochDay(calendarDate), { min: roastDay, max: currentDay });

	const lastDayInBag = clampToLifetime(portionFreezeDate);
	let frozenDays = currentDay - lastDayInBag;
	let previousEndDay = -Infinity;
	for (const { freeze_date, thaw_date } of listFrozenPeriods(bag)) {
		// A client that ignores `past_freezes` can store an overlapping period.
		const startDay = Math.max(clampToLifetime(freeze_date), previousEndDay);
		const endDay = Math.max(startDay, Math.min(clampToLifetime(thaw_date), lastDayInBag));
		frozenDays += endDay - startDay;
		previousEndDay = endDay;
	}
	return frozenDays;
}

/** The age on the local calendar day of `date`. Null without a `roast_date`, or before it. */
export function computeRoastAge(
	bag: BagDates,
	date: Date,
	portionFreezeDate: string | null = null,
): RoastAge | null {
	if (bag.roast_date === null) return null;
	const daysSinceRoast = getLocalEpochDay(date) - parseEpochDay(bag.roast_date);
	if (daysSinceRoast < 0) return null;
	return { daysSinceRoast, unfrozenDays: daysSinceRoast - countFrozenDays(bag, date, portionFreezeDate) };
}

/** The age in days that a portion keeps from its `freezeDate` on. */
export function computePortionAgeDays(bag: BagDates, freezeDate: string): number | null {
	return computeRoastAge(bag, new Date(`${freezeDate}T12:00`))?.unfrozenDays ?? null;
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
