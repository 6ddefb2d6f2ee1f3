import { writeJournal } from "@/app/core/journal/usecases/writeJournal";

export interface RetirableRecordKey {
	table: "equipment" | "setups";
	id: string;
}

export function retireRecord({ table, id }: RetirableRecordKey) {
	return writeJournal((writer) => writer.updateRecord(table, id, { retired_at: writer.currentTimestamp }));
}

export function restoreRecord({ table, id }: RetirableRecordKey) {
	return writeJournal((writer) => writer.updateRecord(table, id, { retired_at: null }));
}
