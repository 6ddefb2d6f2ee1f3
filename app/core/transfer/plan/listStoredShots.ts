import { range } from "d3-array";
import { addDays } from "date-fns/addDays";

import type { StoredShot, StoredShotFilter } from "@/app/core/journal/journal.model";
import { isUndone } from "@/contract/versions";

import type { ProgressTracker } from "../ProgressTracker";
import { type JournalLookup, STEP_LABEL } from "./plan.model";

const DAYS_PER_FILTER = 250;

/** `days` holds the start of each day, and may repeat one. */
export function buildDayFilters(days: Date[]): StoredShotFilter[] {
	const periods = [...new Set(days.map(Number))].map((day): [string, string] => [
		new Date(day).toISOString(),
		addDays(day, 1).toISOString(),
	]);
	return range(0, periods.length, DAYS_PER_FILTER).map((startIndex) => ({
		periods: periods.slice(startIndex, startIndex + DAYS_PER_FILTER),
	}));
}

/** Lists once each shot that one of `filters` selects and `isIncluded` accepts, unless an undo removed it. */
export async function listStoredShots(
	filters: StoredShotFilter[],
	isIncluded: (stored: StoredShot) => boolean,
	lookup: JournalLookup,
	progress: ProgressTracker,
): Promise<StoredShot[]> {
	const shotsById = new Map<string, StoredShot>();
	await progress.processItems(STEP_LABEL, filters, async (filter) => {
		for (const stored of await lookup.listStoredShots(filter)) {
			if (!isUndone(stored) && isIncluded(stored)) shotsById.set(stored.id, stored);
		}
	});
	return [...shotsById.values()];
}
