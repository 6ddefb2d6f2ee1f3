import { writeJournal } from "@/app/core/journal/usecases/writeJournal";

import type { Bag } from "../bags.gateway";

/** Keeps the previous period unless it lasted zero days, as it does when Thaw follows a mistaken Freeze. */
export function freezeBag({ id, past_freezes, freeze_date, thaw_date }: Bag, calendarDate: string) {
	const hasPreviousPeriod = freeze_date !== null && thaw_date !== null && thaw_date > freeze_date;
	return writeJournal((writer) =>
		writer.updateRecord("bags", id, {
			past_freezes: hasPreviousPeriod ? [...past_freezes, { freeze_date, thaw_date }] : past_freezes,
			freeze_date: calendarDate,
			thaw_date: null,
		}),
	);
}

export function thawBag(bagId: string, calendarDate: string) {
	return writeJournal((writer) => writer.updateRecord("bags", bagId, { thaw_date: calendarDate }));
}
