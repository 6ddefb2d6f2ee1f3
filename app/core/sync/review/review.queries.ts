import { createQueryFn, queryApi } from "@/app/store/queryApi";
import { TABLE_NAMES } from "@/contract/records";

import type { SyncTransaction } from "../syncStore.gateway";
import { findDiscardEffects } from "./dependents";
import { readParentNames } from "./recordNames";
import type { RejectionItem, Review } from "./review.model";

/** Further items appear as these are resolved. */
const REVIEW_RECORD_LIMIT = 30;

async function readReview(transaction: SyncTransaction): Promise<Review> {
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
	const conflicts = records.flatMap((record) => (record.conflicts ?? []).map((loser) => ({ record, loser })));
	const losers = conflicts.map(({ record, loser }) => ({ ...record, ...loser }));
	const shownVersions = [
		...records,
		...losers,
		...rejections.flatMap((item) => [item.record, ...item.dependents, ...item.unlinkedRecords]),
	];
	return { rejections, conflicts, names: await readParentNames(transaction, shownVersions) };
}

export const reviewQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		readReview: build.query<Review, void>({
			queryFn: createQueryFn(({ syncStore }, scope) => syncStore.runTransaction(scope, readReview)),
			providesTags: TABLE_NAMES,
		}),
	}),
});
