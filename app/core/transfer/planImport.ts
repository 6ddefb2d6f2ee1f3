import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import {
	type AttachmentSlot,
	formatAttachmentKey,
	listAttachmentKeys,
	listSlots,
} from "@/contract/attachments";
import { formatRecordKey, type RecordContent, type RecordKey, TABLE_NAMES } from "@/contract/records";
import { listParentKeys, type ParentKey } from "@/contract/references";
import { isImportTimestamp } from "@/contract/versions";

import { countAttachments, countRecords } from "./counts";
import type { RejectedRow } from "./import.model";
import type { ImportBatch } from "./ImportBatch";
import { isAttachmentRemovedByUser, isAttachmentUndone } from "./importVersions";
import { findCorrectedRows } from "./plan/findCorrectedRows";
import { findPins } from "./plan/findPins";
import { matchBags } from "./plan/matchBags";
import { matchRenamedBags } from "./plan/matchRenamedBags";
import { matchShots } from "./plan/matchShots";
import { matchStandaloneShots } from "./plan/matchStandaloneShots";
import {
	type BatchAttachment,
	type BatchRecord,
	createStateFinder,
	type JournalLookup,
	LOOKUP_CHUNK_SIZE,
	type PlanContext,
	STEP_LABEL,
} from "./plan/plan.model";
import { listDeletedRecords, listRestoredKeys, selectNewRecords } from "./plan/selectRecords";
import type { ProgressTracker } from "./ProgressTracker";
import type { JournalCounts } from "./snapshot.gateway";

const SAMPLE_SHOT_COUNT = 3;
const UNLINKED_NOTICE =
	"Setups, equipment and anything else that you deleted, or that can’t be imported, are left off new shots.";

/** What importing a batch changes in one journal. */
export interface ImportPlan {
	/** Includes the restored records. */
	newRecords: RecordContent[];
	/** Includes the restored attachments. `previous` is a removal, or the imported file that a removed record still has. */
	newAttachments: (BatchAttachment & { previous?: StoredAttachment })[];
	newCounts: JournalCounts;
	sampleShots: RecordContent<"shots">[];
	/** The batch's shots that the journal has. */
	existingShotCount: number;
	/** What the journal has from another device's import of these records. Importing pins it against that one's undo. */
	pinnedRecords: StoredRecord[];
	/** As `pinnedRecords`, for the files that another device's import added to existing records. */
	pinnedAttachments: BatchAttachment[];
	/** The batch's records that the user deleted, and can choose in `ImportOptions.restoredKeys`. */
	deletedRecords: RecordContent[];
	/** As `deletedRecords`, for the attachments that the user removed, each with its record's fields. */
	removedAttachments: (RecordContent & { slot: AttachmentSlot })[];
	/** For the bags of both the batch and the journal. */
	coffeeNamesByBagId: Map<string, string>;
	rejectedRows: RejectedRow[];
	notices: string[];
}

export function hasPins({ pinnedRecords, pinnedAttachments }: ImportPlan): boolean {
	return pinnedRecords.length > 0 || pinnedAttachments.length > 0;
}

/** Lists the batch's records, parents first, under the ids by which the journal knows them. */
async function matchRecords(context: PlanContext) {
	const { batch, lookup, progress } = context;
	const journalBags = await lookup.listLiveBags();
	const coffeeNamesByBagId = new Map(batch.records.bags.map(({ id, fields }) => [id, fields.name]));
	for (const { id, name } of journalBags) coffeeNamesByBagId.set(id, name);

	const matched = { ...batch.records, ...(await matchBags(batch.records, journalBags, progress)) };
	matched.shots = await matchRenamedBags(matched.shots, { ...context, journalBags });
	matched.shots = await matchShots(matched.shots, { ...context, coffeeNamesByBagId });
	matched.shots = await matchStandaloneShots(matched.shots, context);
	return { records: TABLE_NAMES.flatMap((table): BatchRecord[] => matched[table]), coffeeNamesByBagId };
}

async function partitionAttachments(
	newKeys: RecordKey[],
	liveKeys: RecordKey[],
	{ batch, lookup, progress }: PlanContext,
) {
	const removedKeys = new Set<string>();
	if (batch.attachmentFiles.size === 0) return { newAttachments: [], existingAttachments: [], removedKeys };
	const attachments = [...newKeys, ...liveKeys].flatMap(listAttachmentKeys).flatMap((key) => {
		const file = batch.attachmentFiles.get(formatAttachmentKey(key));
		return file ? [{ ...key, file }] : [];
	});
	// A stored row also records a removal, so an attachment that the user removed returns only if chosen.
	const storedByKey = new Map<string, StoredAttachment>();
	await progress.processChunks(STEP_LABEL, attachments, LOOKUP_CHUNK_SIZE, async (chunk) => {
		for (const stored of await lookup.findAttachments(chunk))
			storedByKey.set(formatAttachmentKey(stored), stored);
	});
	const newIds = new Set(newKeys.map(({ id }) => id));
	const isReplaceable = (stored: StoredAttachment) =>
		newIds.has(stored.id) ? isImportTimestamp(stored.updatedAt) : isAttachmentUndone(stored);
	const restoredKeys = new Set(batch.options.restoredKeys);
	const newAttachments: ImportPlan["newAttachments"] = [];
	const existingAttachments = [];
	for (const attachment of attachments) {
		const key = formatAttachmentKey(attachment);
		const stored = storedByKey.get(key);
		if (stored && isAttachmentRemovedByUser(stored)) removedKeys.add(key);
		const isRestored = removedKeys.has(key) && restoredKeys.has(key);
		if (!stored || isRestored || isReplaceable(stored))
			newAttachments.push({ ...attachment, previous: stored });
		else existingAttachments.push({ ...attachment, stored });
	}
	return { newAttachments, existingAttachments, removedKeys };
}

function listRemovedAttachments(records: BatchRecord[], removedKeys: Set<string>) {
	if (removedKeys.size === 0) return [];
	return records
		.flatMap((record) => listSlots(record.table).map((slot) => ({ ...record, slot })))
		.filter((attachment) => removedKeys.has(formatAttachmentKey(attachment)));
}

/** An `unlink` reference to a record outside `batchKeys` was already dangling in the source, so it is no loss. */
function hasLostReferences(unlinkedParents: ParentKey[], batchKeys: RecordKey[]): boolean {
	if (unlinkedParents.some(({ reference }) => reference.onDelete !== "unlink")) return true;
	const parentIds = new Set(unlinkedParents.map(({ id }) => id));
	return batchKeys.some(({ id }) => parentIds.has(id));
}

/** A record that the journal has is never changed, and a deleted one returns only if the user chooses it. */
export async function planImport(
	batch: ImportBatch,
	lookup: JournalLookup,
	progress: ProgressTracker,
): Promise<ImportPlan> {
	const context = { batch, lookup, findStoredStates: createStateFinder(lookup, progress), progress };
	const { records, coffeeNamesByBagId } = await matchRecords(context);
	const batchKeys = [...records, ...batch.rejectedRows];
	const parentKeys: RecordKey[] = [];
	await progress.processItems(STEP_LABEL, records, (record) => parentKeys.push(...listParentKeys(record)));
	const states = await context.findStoredStates([...batchKeys, ...parentKeys]);

	const shots = records.filter((record) => record.table === "shots");
	const correctedRows = await findCorrectedRows(shots, { ...context, states });
	const correctedIds = new Set(correctedRows.map(({ id }) => id));
	const includedRecords = records.filter(({ id }) => !correctedIds.has(id));

	const deletedRecords = listDeletedRecords(records, states);
	for (const key of listRestoredKeys(records, states, batch.options.restoredKeys)) states.delete(key);
	const { newRecords, orphanedRows, unlinkedParents } = await selectNewRecords(
		includedRecords,
		states,
		progress,
	);

	const isLive = (key: RecordKey) => states.get(formatRecordKey(key)) === "live";
	const liveKeys = batchKeys.filter(isLive);
	const statedKeys = [...records.filter(({ isImplied }) => !isImplied), ...batch.rejectedRows];
	const { newAttachments, existingAttachments, removedKeys } = await partitionAttachments(
		newRecords,
		liveKeys,
		context,
	);
	return {
		newRecords,
		newAttachments,
		newCounts: { ...countRecords(newRecords), ...countAttachments(newAttachments) },
		sampleShots: newRecords.filter((record) => record.table === "shots").slice(0, SAMPLE_SHOT_COUNT),
		existingShotCount: liveKeys.filter((key) => key.table === "shots").length,
		...(await findPins(statedKeys.filter(isLive), existingAttachments, context)),
		deletedRecords,
		removedAttachments: listRemovedAttachments(records, removedKeys),
		coffeeNamesByBagId,
		rejectedRows: [...correctedRows, ...orphanedRows, ...batch.rejectedRows.filter((key) => !isLive(key))],
		notices: hasLostReferences(unlinkedParents, batchKeys)
			? [UNLINKED_NOTICE, ...batch.notices]
			: batch.notices,
	};
}
