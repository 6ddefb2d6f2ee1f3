import { selectJournalScope } from "@/app/core/account/account.selector";
import { buildFileName, isUnsentUpload } from "@/app/core/attachments/attachment.model";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { getServerVersion, listOpenConflicts } from "@/app/core/journal/recordVersions";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";
import type { AttachmentVersion } from "@/contract/api/attachments";
import { listEditorIds, listLostFields } from "@/contract/conflicts";
import { FIELD_NAMES, type RecordKey } from "@/contract/records";
import { isPurged, isSameValue } from "@/contract/versions";

import { getLosingFile, loadLosingFile } from "../review/losingFiles";
import type { Conflict } from "../review/review.model";

/** Removes a losing version here and, by the next push, on the server. Returns it unless it was already resolved. */
async function takeConflict({ transaction, changedTables }: JournalWriter, key: RecordKey, editId: string) {
	const [record] = await transaction.findRecords([key]);
	const loser = record && listOpenConflicts(record).find(({ edit_id }) => edit_id === editId);
	if (!record || !loser) return undefined;
	const pendingRecord: StoredRecord = {
		...record,
		// `updated_at` stays, so that this push can never win over another device's edit.
		syncStatus: record.syncStatus === "error" ? "error" : "pending",
		serverVersion: getServerVersion(record),
		conflicts: record.conflicts?.filter((conflict) => conflict !== loser),
		resolvedEditIds: [...(record.resolvedEditIds ?? []), editId],
	};
	await transaction.putRecords([pendingRecord]);
	changedTables.add(key.table);
	return { record: pendingRecord, loser };
}

function isEmptyValue(value: unknown): boolean {
	return [null, "", []].some((emptyValue) => isSameValue(value, emptyValue));
}

/** Each value that this replaces becomes a conflict in turn, so that restoring that one undoes it. */
async function restoreFields(writer: JournalWriter, { record, loser }: Conflict): Promise<void> {
	const { table, id, fields } = record;
	const isDelete = loser.deleted_at !== null;
	const fieldNames = isDelete ? FIELD_NAMES[table] : listLostFields(record, loser);
	const replacedNames = fieldNames.filter((name) => !isEmptyValue(fields[name]));
	const replacement = { user_id: writer.userId, replaced_at: writer.currentTimestamp };
	await writer.addConflict(record, replacedNames, { replacement });
	if (isDelete) return writer.deleteRecord({ table, id }, { keepsUnsentFiles: true });

	if (isPurged(record) && fieldNames.length === 0) {
		throw new RuleViolationError("Only the phone that made this change can still restore it.");
	}
	const changes = Object.fromEntries(fieldNames.map((name) => [name, loser.fields[name]]));
	await writer.updateRecord(table, id, changes, listEditorIds(record, loser).at(-1));
}

export function dismissConflict(key: RecordKey, editId: string) {
	return writeJournal(async (writer) => {
		const conflict = await takeConflict(writer, key, editId);
		if (!conflict || conflict.record.prior_edit_ids?.includes(editId)) return;
		// The device made this conflict, and must still push it for its editor to see.
		const { record, loser } = conflict;
		const conflicts = [...(record.conflicts ?? []), { ...loser, dismissed_by: [writer.userId] }];
		await writer.transaction.putRecords([{ ...record, conflicts }]);
	});
}

function restoreFile(file: AttachmentVersion, editId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		const scope = selectJournalScope(getState());
		const { bytes } = await loadLosingFile(gateways, scope, file, editId);
		await dispatch(
			writeJournal(async (writer) => {
				const conflict = await takeConflict(writer, file, editId);
				if (!conflict) return;
				if ((await writer.transaction.findAttachments([file])).some(isUnsentUpload)) {
					throw new RuleViolationError(`Your newer ${file.slot} hasn’t synced yet. Sync, then try again.`);
				}
				await restoreFields(writer, conflict);
				const fileName = buildFileName(gateways.ids.createId(), file.slot);
				await gateways.attachmentFiles.writeFile(scope.accountId, fileName, bytes);
				// With the losing file as the base, the server keeps the file that this one replaces.
				await writer.setAttachment(file, fileName, file.path);
			}),
		);
	};
}

/** Saves what the losing version `editId` changed as the record's newest edit. */
export function restoreConflict(key: RecordKey, editId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState, { journal }) => {
		const [record] = await journal.runTransaction(selectJournalScope(getState()), (transaction) =>
			transaction.findRecords([key]),
		);
		const loser = record?.conflicts?.find(({ edit_id }) => edit_id === editId);
		if (loser?.attachment) {
			const file = getLosingFile(key, loser);
			if (!file) throw new RuleViolationError("Update Pucknote to restore this.");
			return dispatch(restoreFile(file, editId));
		}
		return dispatch(
			writeJournal(async (writer) => {
				const conflict = await takeConflict(writer, key, editId);
				if (conflict) await restoreFields(writer, conflict);
			}),
		);
	};
}
