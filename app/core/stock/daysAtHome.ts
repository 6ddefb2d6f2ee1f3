import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";

import type { Consumption } from "./stock.gateway";

/** Whole weeks, so that the day of the week does not change the pace. */
const PACE_DAY_COUNT = 14;
const MIN_PACE_DAY_COUNT = 3;

export function getPacePeriod(today: Date) {
	return { start: startOfDay(subDays(today, PACE_DAY_COUNT - 1)), end: endOfDay(today) };
}

/** Null while the journal is too new to have a pace, or nothing was consumed in `getPacePeriod(today)`. */
export function computeDaysAtHome(
	gramsAtHome: number,
	{ consumedGrams, firstPulledAt }: Consumption,
	today: Date,
): number | null {
	if (firstPulledAt === null || consumedGrams === 0) return null;
	const dayCount = Math.min(PACE_DAY_COUNT, differenceInCalendarDays(today, firstPulledAt) + 1);
	return dayCount < MIN_PACE_DAY_COUNT ? null : Math.round((gramsAtHome * dayCount) / consumedGrams);
}
