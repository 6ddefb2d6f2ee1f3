import type { BagFields } from "./bag";

const DAY_MS = 24 * 60 * 60 * 1000;

export type BagDates = Pick<BagFields, "roast_date" | "freeze_date" | "thaw_date">;

export interface RoastAge {
	daysSinceRoast: number;
	/** `daysSinceRoast` minus the days from `freeze_date` to `thaw_date`. */
	unfrozenDays: number;
}

// A date-only string parses as midnight UTC, so no time zone or daylight saving offset applies.
function parseEpochDay(calendarDate: string): number {
	return Date.parse(calendarDate) / DAY_MS;
}

function getLocalEpochDay(date: Date): number {
	return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** The age on the local calendar day of `date`. Null without a `roast_date`, or before it. */
export function computeRoastAge(bag: BagDates, date: Date): RoastAge | null {
	if (bag.roast_date === null) return null;
	const roastDay = parseEpochDay(bag.roast_date);
	const currentDay = getLocalEpochDay(date);
	if (currentDay < roastDay) return null;

	const freezeDay = bag.freeze_date === null ? currentDay : parseEpochDay(bag.freeze_date);
	const thawDay = bag.thaw_date === null ? currentDay : parseEpochDay(bag.thaw_date);
	const frozenDays = Math.max(0, Math.min(thawDay, currentDay) - Math.max(freezeDay, roastDay));
	const daysSinceRoast = currentDay - roastDay;
	return { daysSinceRoast, unfrozenDays: daysSinceRoast - frozenDays };
}

export function isFrozen(bag: BagDates): boolean {
	return bag.freeze_date !== null && bag.thaw_date === null;
}
