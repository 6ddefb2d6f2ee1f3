import { group } from "d3-array";

import { selectJournalScope } from "@/app/core/account/account.selector";
import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import type { JournalScope, StoredRecord } from "@/app/core/journal/journal.model";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { getServerVersion } from "@/app/core/journal/recordVersions";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { readShotDrafts } from "@/app/core/shots/readShotDrafts";
import { getShotDraftKey, type ShotDraft } from "@/app/core/shots/shotDraft";
import { refreshShotDrafts } from "@/app/core/shots/usecases/storeShotDraft";
import type { Gateways } from "@/app/store/gateways";
import type { AppThunk } from "@/app/store/types";
import { ATTACHMENT_FIELD_NAMES } from "@/contract/attachments";
import type { RecordFields, RecordKey } from "@/contract/records";
import { listParentKeys } from "@/contract/references";

import { readMovedContent } from "../movedContent";
import { copyBagStock } from "../movedStock";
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

/** Lists the bags among `records` that `target` lacks, as they read in `source`. */
async function listNewBags(
	{ bags }: Gateways,
	source: JournalScope,
	target: JournalScope,
	records: StoredRecord[],
) {
	const newBags: Bag[] = [];
	for (const { id } of records.filter(({ table }) => table === "bags")) {
		const bag = await bags.findBag(source, id);
		if (bag && !(await bags.findBag(target, id))) newBags.push(bag);
	}
	return newBags;
}

/** If the target already has `record`, it takes only the unsent changes. */
function copyRecord(writer: JournalWriter, record: StoredRecord) {
	const fields = omitAttachmentFields(record.fields);
	const originalFields = getServerVersion(record)?.fields ?? {};
	const edit = { originalFields, changes: pickChangedFields(originalFields, fields) };
	return writer.saveForm(record.table, record.id, fields, edit);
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
		const newBags = await listNewBags(gateways, source, target, records);
		const recordsByBagId = group(records, ({ fields }) => fields.bag_id);

		await dispatch(
			writeJournal(async (writer) => {
				for (const record of records) await copyRecord(writer, record);
				for (const bag of newBags) await copyBagStock(writer, bag, recordsByBagId.get(bag.id) ?? []);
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
