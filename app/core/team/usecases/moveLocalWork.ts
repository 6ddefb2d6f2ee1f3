import { selectJournalScope } from "@/app/core/account/account.selector";
import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import type { JournalScope, StoredRecord } from "@/app/core/journal/journal.model";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { getServerVersion } from "@/app/core/journal/recordVersions";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { getShotDraftKey, readShotDrafts, type ShotDraft } from "@/app/core/shots/shotDraft";
import { refreshShotDrafts } from "@/app/core/shots/usecases/storeShotDraft";
import type { Gateways } from "@/app/store/gateways";
import type { AppThunk } from "@/app/store/types";
import { ATTACHMENT_FIELD_NAMES } from "@/contract/attachments";
import type { BagFields } from "@/contract/bag";
import { computeAdjustmentGrams } from "@/contract/bagStock";
import type { RecordFields, RecordKey } from "@/contract/records";
import { listParentKeys } from "@/contract/references";

import { readMovedContent } from "../movedContent";
import { selectIsRemovedFrom, selectOwnWorkspace } from "../team.selector";
import { eraseRemovedWorkspace } from "./eraseRemovedWorkspace";
import { openWorkspace } from "./openWorkspace";
import { loadTeamCache } from "./teamCache";

function listDraftKeys({ shotId, values }: ShotDraft): RecordKey[] {
	return [{ table: "shots", id: shotId }, ...listParentKeys({ table: "shots", fields: values })];
}

function omitAttachmentFields(fields: RecordFields): RecordFields {
	return Object.fromEntries(
		Object.entries(fields).filter(([name]) => !ATTACHMENT_FIELD_NAMES.includes(name)),
	);
}

/** By bag id, the fields that keep a bag's remaining coffee unchanged without the shots that stay with the team. */
async function readStockFields({ bags }: Gateways, source: JournalScope, records: StoredRecord[]) {
	const dosedGramsByBagId = new Map<unknown, number>();
	for (const { fields } of records.filter(({ table }) => table === "shots")) {
		dosedGramsByBagId.set(fields.bag_id, (dosedGramsByBagId.get(fields.bag_id) ?? 0) + Number(fields.dose_g));
	}
	const fieldsByBagId = new Map<string, Pick<BagFields, "adjustment_g">>();
	for (const { id } of records.filter(({ table }) => table === "bags")) {
		const bag = await bags.findBag(source, id);
		if (!bag) continue;
		const adjustment_g = computeAdjustmentGrams(
			bag.weight_g,
			dosedGramsByBagId.get(id) ?? 0,
			bag.remainingGrams,
		);
		fieldsByBagId.set(id, { adjustment_g });
	}
	return fieldsByBagId;
}

/** If the target already has `record`, it takes only the unsent changes, and not `newRecordFields`. */
function copyRecord(writer: JournalWriter, record: StoredRecord, newRecordFields?: RecordFields) {
	const fields = omitAttachmentFields(record.fields);
	const originalFields = getServerVersion(record)?.fields ?? {};
	const edit = { originalFields, changes: pickChangedFields(originalFields, fields) };
	return writer.saveForm(record.table, record.id, { ...fields, ...newRecordFields }, edit);
}

/** A synced `attachment` never replaces the target's own. */
async function copyAttachment(writer: JournalWriter, attachment: StoredAttachment) {
	const [existing] = await writer.transaction.findAttachments([attachment]);
	if (!existing || attachment.syncStatus !== "synced")
		await writer.setAttachment(attachment, attachment.fileName);
}

/** Copies into the open workspace under the same ids, so that repeating it after a kill adds nothing. */
function copyLocalWork(source: JournalScope): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		const target = selectJournalScope(getState());
		const drafts = await readShotDrafts(gateways, source);
		const { records, attachments } = await gateways.syncStore.runTransaction(source, (transaction) =>
			readMovedContent(transaction, drafts.flatMap(listDraftKeys)),
		);
		const stockFieldsById = await readStockFields(gateways, source, records);

		await dispatch(
			writeJournal(async (writer) => {
				for (const record of records) await copyRecord(writer, record, stockFieldsById.get(record.id));
				for (const attachment of attachments) await copyAttachment(writer, attachment);
			}),
		);
		for (const draft of drafts)
			await gateways.keyValues.writeValue(target, getShotDraftKey(draft.shotId), draft);
		dispatch(refreshShotDrafts());
	};
}

/**
 * Opens the user's own workspace, moves the local work of `teamId` into it, and erases the rest of that journal.
 * Does nothing unless the server has recorded a removal.
 */
export function moveLocalWork(teamId: string): AppThunk<Promise<void>> {
	return async (dispatch, getState) => {
		const openScope = selectJournalScope(getState());
		const ownWorkspace = selectOwnWorkspace(getState());
		if (!ownWorkspace || !selectIsRemovedFrom(getState(), teamId)) return;

		// Opened first, so that no screen can add work to `teamId` between the copy and the erasure.
		if (openScope.teamId !== ownWorkspace.id) {
			await dispatch(openWorkspace(ownWorkspace));
			await dispatch(loadTeamCache());
		}
		await dispatch(copyLocalWork({ ...openScope, teamId }));
		await dispatch(eraseRemovedWorkspace(teamId));
	};
}
