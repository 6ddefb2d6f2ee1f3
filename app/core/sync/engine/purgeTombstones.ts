import { listAttachmentKeys } from "@/contract/attachments";
import { computePurgeThreshold } from "@/contract/versions";

import type { SyncTransaction } from "../syncStore.gateway";

// Keeps the transaction short. Each sync purges another batch.
const PURGE_BATCH_SIZE = 500;

/** Erases the fields and attachments of expired tombstones. Their ids stay, so that an import cannot bring them back. */
export async function purgeTombstones(transaction: SyncTransaction, correctedTimeMs: number): Promise<void> {
	const tombstones = await transaction.listExpiredTombstones(
		computePurgeThreshold(correctedTimeMs),
		PURGE_BATCH_SIZE,
	);
	const purgedRecords = [];
	for (const tombstone of tombstones) {
		if (!(await transaction.isReferenced(tombstone))) purgedRecords.push({ ...tombstone, fields: {} });
	}
	await transaction.putRecords(purgedRecords);
	await transaction.eraseAttachments(purgedRecords.flatMap(listAttachmentKeys));
}
