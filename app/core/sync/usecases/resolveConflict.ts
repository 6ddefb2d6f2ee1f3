import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { getServerVersion } from "@/app/core/journal/recordVersions";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { RecordKey } from "@/contract/records";

/** Removes a losing version here and, by the next push, for the team. Returns it unless it was already resolved. */
async function takeConflict({ transaction, changedTables }: JournalWriter, key: RecordKey, editId: string) {
	const [record] = await transaction.findRecords([key]);
	const loser = record?.conflicts?.find(({ edit_id }) => edit_id === editId);
	if (!record || !loser) return undefined;
	await transaction.putRecords([
		{
			...record,
			// `updated_at` stays, so that this push can never win over another device's edit.
			syncStatus: record.syncStatus === "error" ? "error" : "pending",
			serverVersion: getServerVersion(record),
			conflicts: record.conflicts?.filter((conflict) => conflict !== loser),
			resolvedEditIds: [...(record.resolvedEditIds ?? []), editId],
		},
	]);
	changedTables.add(key.table);
	return loser;
}

export function dismissConflict(key: RecordKey, editId: string) {
	return writeJournal(async (writer) => {
		await takeConflict(writer, key, editId);
	});
}

/** Makes the losing version `editId` the record's newest edit. */
export function restoreConflict({ table, id }: RecordKey, editId: string) {
	return writeJournal(async (writer) => {
		const loser = await takeConflict(writer, { table, id }, editId);
		if (!loser) return;
		if (loser.deleted_at === null) await writer.updateRecord(table, id, loser.fields);
		else await writer.deleteRecord({ table, id });
	});
}
