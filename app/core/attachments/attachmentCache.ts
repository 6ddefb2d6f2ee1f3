import type { SyncRun } from "@/app/core/sync/engine/SyncRun";
import { ATTACHMENT_SLOTS } from "@/contract/attachments";

import type { EvictionThresholds, UploadedAttachment } from "./attachmentStore.gateway";

/** The cache is a workspace's full files that the server also holds. Unsynced files are never part of it. */
export const CACHE_LIMITS = {
	maxBytes: 250_000_000,
	/** The cache shrinks to leave this much of the disk free. */
	minFreeBytes: 500_000_000,
	/** Thumbnails are never evicted, and stop downloading below this much free space. */
	minFreeBytesForThumbnails: 50_000_000,
};

// A file that was opened within this time may be on screen.
const OPENED_FILE_RETENTION_MS = 10 * 60 * 1000;
// A file that this device added within this time may be missing from the backup that the server is restored from.
const ADDED_FILE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const BATCH_SIZE = 100;

/** Also drops the name of a file that does not exist, so that it is downloaded again. */
async function measureFiles(run: SyncRun): Promise<void> {
	for (;;) {
		const measuredCount = await run.runTransaction(async (transaction) => {
			const attachments = [];
			for (const attachment of await transaction.listUnmeasuredAttachments(BATCH_SIZE)) {
				const byteCount = await run.gateways.attachmentFiles.readFileSize(
					run.scope.accountId,
					attachment.fileName,
				);
				attachments.push({
					...attachment,
					byteCount,
					fileName: byteCount === null ? null : attachment.fileName,
				});
			}
			await transaction.putAttachments(attachments);
			return attachments.length;
		});
		if (measuredCount < BATCH_SIZE) return;
	}
}

/** Negative when the cache exceeds a limit. */
async function measureAvailableBytes(run: SyncRun): Promise<number> {
	const cachedBytes = await run.runTransaction((transaction) => transaction.sumCachedBytes());
	const freeBytes = await run.gateways.attachmentFiles.readFreeBytes();
	return Math.min(CACHE_LIMITS.maxBytes - cachedBytes, freeBytes - CACHE_LIMITS.minFreeBytes);
}

function computeEvictionThresholds({ gateways }: SyncRun): EvictionThresholds {
	const timeMs = gateways.clock.getTime();
	return {
		openedBefore: new Date(timeMs - OPENED_FILE_RETENTION_MS).toISOString(),
		addedBefore: new Date(timeMs - ADDED_FILE_RETENTION_MS).toISOString(),
	};
}

/** Evicts the least recently used files until `excessBytes` or a batch is reached. Resolves to their size. */
async function evictBatch(run: SyncRun, excessBytes: number): Promise<number> {
	const evicted: UploadedAttachment[] = [];
	let evictedBytes = 0;
	await run.runTransaction(async (transaction) => {
		for (const attachment of await transaction.listEvictableAttachments(
			computeEvictionThresholds(run),
			BATCH_SIZE,
		)) {
			if (evictedBytes >= excessBytes) break;
			evicted.push(attachment);
			evictedBytes += attachment.byteCount ?? 0;
		}
		await transaction.putAttachments(evicted.map((row) => ({ ...row, fileName: null, byteCount: null })));
	});
	for (const { fileName } of evicted) {
		if (fileName) await run.gateways.attachmentFiles.deleteFile(run.scope.accountId, fileName);
	}
	run.reportChanges(evicted.map(({ table }) => table));
	return evictedBytes;
}

/** Brings the cache within `CACHE_LIMITS` as far as it can. Resolves to the bytes that it may still grow by. */
export async function trimCache(run: SyncRun): Promise<number> {
	await measureFiles(run);
	let availableBytes = await measureAvailableBytes(run);
	while (availableBytes < 0) {
		const evictedBytes = await evictBatch(run, -availableBytes);
		if (evictedBytes === 0) break;
		availableBytes += evictedBytes;
	}
	return availableBytes;
}

/** A full cache takes only a file that is newer than one it would evict, so no file is downloaded in a cycle. */
export async function canCacheFile(run: SyncRun, attachment: UploadedAttachment, availableBytes: number) {
	if (availableBytes < 0) return false;
	if (availableBytes >= ATTACHMENT_SLOTS[attachment.slot].maxBytes) return true;
	const [oldest] = await run.runTransaction((transaction) =>
		transaction.listEvictableAttachments(computeEvictionThresholds(run), 1),
	);
	return oldest !== undefined && oldest.usedAt < attachment.usedAt;
}
