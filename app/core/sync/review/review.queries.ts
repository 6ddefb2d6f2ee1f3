import type { JournalScope, StoredRecord } from "@/app/core/journal/journal.model";
import { listOpenConflicts } from "@/app/core/journal/recordVersions";
import type { Gateways } from "@/app/store/gateways";
import { createQueryFn, queryApi } from "@/app/store/queryApi";
import type { AttachmentVersion } from "@/contract/api/attachments";
import { listAttachmentKeys } from "@/contract/attachments";
import { TABLE_NAMES } from "@/contract/records";

import type { SyncTransaction } from "../syncStore.gateway";
import { findDiscardEffects } from "./dependents";
import { loadLosingFile } from "./losingFiles";
import { readParentNames } from "./recordNames";
import type { RejectionItem, Review } from "./review.model";

/** Further items appear as these are resolved. */
const REVIEW_RECORD_LIMIT = 30;

async function readConflicts(transaction: SyncTransaction, record: StoredRecord) {
	const attachments = await transaction.findAttachments(listAttachmentKeys(record));
	const files = attachments.filter(({ fileName, path }) => fileName !== null || path !== null);
	return listOpenConflicts(record).map((loser) => ({
		record,
		loser,
		keptFile: files.find(({ slot }) => record.deleted_at === null && slot === loser.attachment?.slot),
	}));
}

async function readItems(transaction: SyncTransaction) {
	const records = await transaction.listRecordsToReview(REVIEW_RECORD_LIMIT);
	const attachments = await transaction.listRejectedAttachments(REVIEW_RECORD_LIMIT);

	const rejections: RejectionItem[] = [];
	for (const record of records.filter(({ syncStatus }) => syncStatus === "error")) {
		rejections.push({ record, ...(await findDiscardEffects(transaction, record)) });
	}
	for (const attachment of attachments) {
		const [record] = await transaction.findRecords([attachment]);
		if (record) rejections.push({ record, attachment, dependents: [], unlinkedRecords: [] });
	}
	const conflicts = [];
	for (const record of records) conflicts.push(...(await readConflicts(transaction, record)));
	const losers = conflicts.map(({ record, loser }) => ({ ...record, ...loser }));
	const shownVersions = [
		...records,
		...losers,
		...rejections.flatMap((item) => [item.record, ...item.dependents, ...item.unlinkedRecords]),
	];
	return { rejections, conflicts, names: await readParentNames(transaction, shownVersions) };
}

async function readReview({ syncStore, bags }: Gateways, scope: JournalScope): Promise<Review> {
	const items = await syncStore.runTransaction(scope, readItems);
	const conflicts = [];
	for (const conflict of items.conflicts) {
		const { table, id } = conflict.record;
		const bag = table === "bags" ? await bags.findBag(scope, id) : null;
		conflicts.push({ ...conflict, consumedGrams: bag?.consumedGrams ?? 0 });
	}
	return { ...items, conflicts };
}

export const reviewQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		readReview: build.query<Review, void>({
			queryFn: createQueryFn(readReview),
			providesTags: TABLE_NAMES,
		}),
		getLosingFileName: build.query<string, { file: AttachmentVersion; editId: string }>({
			queryFn: createQueryFn(
				async (gateways, scope, { file, editId }) =>
					(await loadLosingFile(gateways, scope, file, editId)).fileName,
			),
			keepUnusedDataFor: 0,
		}),
	}),
});
