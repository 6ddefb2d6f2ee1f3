import { writeJournal } from "@/app/core/journal/usecases/writeJournal";

export function freezeBag(bagId: string, calendarDate: string) {
	return writeJournal((writer) =>
		writer.updateRecord("bags", bagId, { freeze_date: calendarDate, thaw_date: null }),
	);
}

export function thawBag(bagId: string, calendarDate: string) {
	return writeJournal((writer) => writer.updateRecord("bags", bagId, { thaw_date: calendarDate }));
}
