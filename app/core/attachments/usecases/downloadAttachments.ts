import { selectIsMetered } from "@/app/core/device/device.reducer";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { runJob } from "@/app/core/sync/engine/runJob";
import { SyncRun } from "@/app/core/sync/engine/SyncRun";
import { listLosingFiles } from "@/app/core/sync/review/losingFiles";
import type { AppThunk } from "@/app/store/types";
import { type AttachmentVersion, THUMBNAILS_PER_REQUEST } from "@/contract/api/attachments";
import {
	ATTACHMENT_SLOTS,
	type AttachmentKey,
	type AttachmentSlot,
	SLOT_NAMES,
} from "@/contract/attachments";

import { buildFileName } from "../attachment.model";
import { CACHE_LIMITS, canCacheFile, trimCache } from "../attachmentCache";
import { TransferFailures } from "../TransferFailures";

// A thumbnail whose request failed this often is requested alone, in case it is the cause.
const ISOLATION_FAILURE_COUNT = 2;

/** The bytes for each requested version, or null where the server has none. */
type FileContents = (Uint8Array<ArrayBuffer> | null)[];

async function storeFiles(
	run: SyncRun,
	versions: AttachmentVersion[],
	contents: FileContents,
	property: "fileName" | "thumbnailFileName",
): Promise<void> {
	const { attachmentFiles, ids } = run.gateways;
	const contentsByPath = new Map(versions.map(({ path }, index) => [path, contents[index]]));
	await run.runTransaction(async (transaction) => {
		const changedAttachments = [];
		for (const attachment of await transaction.findAttachments(versions)) {
			const bytes = contentsByPath.get(attachment.path ?? "");
			// The attachment was replaced, or another download finished first.
			if (!bytes || attachment[property] !== null) continue;
			const fileName = buildFileName(ids.createId(), attachment.slot);
			await attachmentFiles.writeFile(run.scope.accountId, fileName, bytes);
			changedAttachments.push({ ...attachment, [property]: fileName, failureCount: 0 });
		}
		await transaction.putAttachments(changedAttachments);
	});
	run.reportChanges(versions.map(({ table }) => table));
}

/** Resolves to the result of `request`. If it fails, that is empty, and `versions` move behind the other downloads. */
async function attemptDownload(
	run: SyncRun,
	failures: TransferFailures,
	versions: AttachmentVersion[],
	request: Promise<FileContents>,
): Promise<FileContents> {
	try {
		const contents = await request;
		failures.addSuccess();
		return contents;
	} catch (error) {
		// The attachment changed on the server since the last pull.
		if (hasErrorCode(error, "not_found")) return [];
		run.dispatch(logFailure("attachment download", error));
		await run.runTransaction(async (transaction) => {
			const attachments = await transaction.findAttachments(versions);
			await transaction.putAttachments(
				attachments.map((row) => ({ ...row, failureCount: row.failureCount + 1 })),
			);
		});
		failures.addError(error);
		return [];
	}
}

async function downloadThumbnails(run: SyncRun, failures: TransferFailures, slot: AttachmentSlot) {
	const { sync, attachmentFiles } = run.gateways;
	const skippedPaths = new Set<string>();
	while ((await attachmentFiles.readFreeBytes()) >= CACHE_LIMITS.minFreeBytesForThumbnails) {
		const missing = await run.runTransaction((transaction) =>
			transaction.listMissingThumbnails(slot, [...skippedPaths], THUMBNAILS_PER_REQUEST),
		);
		if (missing.length === 0) return;
		const batch = missing.filter(
			({ failureCount }, index) => index === 0 || failureCount < ISOLATION_FAILURE_COUNT,
		);
		const contents = await attemptDownload(run, failures, batch, sync.downloadThumbnails(run.scope, batch));
		await storeFiles(run, batch, contents, "thumbnailFileName");
		for (const [index, { path }] of batch.entries()) if (!contents[index]) skippedPaths.add(path);
	}
}

/** A restored server gets the files in Review back from these copies. */
async function downloadLosingFiles(run: SyncRun, failures: TransferFailures): Promise<void> {
	const { sync, attachmentFiles } = run.gateways;
	const { accountId } = run.scope;
	for (const { teamId, loser, file, fileName } of await run.runTransaction(listLosingFiles)) {
		if (teamId !== run.scope.teamId || loser.attachment?.is_missing) continue;
		if ((await attachmentFiles.readFileSize(accountId, fileName)) !== null) continue;
		if ((await attachmentFiles.readFreeBytes()) < CACHE_LIMITS.minFreeBytesForThumbnails) return;
		const [bytes] = await attemptDownload(
			run,
			failures,
			[],
			Promise.all([sync.downloadAttachment(run.scope, file)]),
		);
		// The transaction drops a response that arrives after a sign-out.
		if (bytes) await run.runTransaction(() => attachmentFiles.writeFile(accountId, fileName, bytes));
	}
}

async function fillCache(run: SyncRun, failures: TransferFailures): Promise<void> {
	const skippedPaths: string[] = [];
	while (!selectIsMetered(run.getState())) {
		const availableBytes = await trimCache(run);
		const attachment = await run.runTransaction((transaction) =>
			transaction.findMissingAttachment(skippedPaths),
		);
		if (!attachment || !(await canCacheFile(run, attachment, availableBytes))) return;
		const request = run.gateways.sync.downloadAttachment(run.scope, attachment).then((bytes) => [bytes]);
		const contents = await attemptDownload(run, failures, [attachment], request);
		await storeFiles(run, [attachment], contents, "fileName");
		if (contents.length === 0) skippedPaths.push(attachment.path);
	}
}

/** Downloads the thumbnails, the files in Review and, on an unmetered connection, the full files that the cache can hold. */
export function downloadAttachments() {
	return runJob("downloads", async (run) => {
		const failures = new TransferFailures();
		await trimCache(run);
		for (const slot of SLOT_NAMES) {
			if (ATTACHMENT_SLOTS[slot].hasThumbnail) await downloadThumbnails(run, failures, slot);
		}
		await downloadLosingFiles(run, failures);
		await fillCache(run, failures);
		failures.throwIfAny();
	});
}

/** Marks an attachment as used and, on any connection, downloads its full file unless the device has it. */
export function openAttachment(key: AttachmentKey): AppThunk<Promise<void>> {
	return async (dispatch, getState, gateways) => {
		const run = new SyncRun(dispatch, getState, gateways);
		const openedAt = new Date(gateways.clock.getTime()).toISOString();
		const [attachment] = await run.runTransaction(async (transaction) => {
			const attachments = await transaction.findAttachments([key]);
			await transaction.putAttachments(attachments.map((row) => ({ ...row, openedAt })));
			return attachments;
		});
		if (!attachment?.path || attachment.fileName !== null) return;
		const version = { ...key, path: attachment.path };
		await storeFiles(
			run,
			[version],
			[await gateways.sync.downloadAttachment(run.scope, version)],
			"fileName",
		);
		await trimCache(run);
		run.flushChanges();
	};
}
