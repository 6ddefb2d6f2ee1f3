import { waitWithTimeout } from "@/app/core/device/usecases/clock";
import { GatewayError, type GatewayErrorCode, hasErrorCode } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { runJob } from "@/app/core/sync/engine/runJob";
import type { SyncRun } from "@/app/core/sync/engine/SyncRun";
import { listLosingFiles, type LosingFile } from "@/app/core/sync/review/losingFiles";
import { syncRecords } from "@/app/core/sync/usecases/syncRecords";
import { type AttachmentKey, formatAttachmentKey, readAttachmentState } from "@/contract/attachments";
import { computeEditTimestamp, isClockAhead } from "@/contract/versions";

import { buildPendingAttachment, NO_FAILURES, type StoredAttachment } from "../attachment.model";
import { isMissingFileDue, postponeMissingFile } from "../missingFileRetries";
import { TransferFailures } from "../TransferFailures";

const UPLOADS_PER_PULL = 20;
// A second pass sends the attachments that a pull of the first found the server to have lost.
const PASS_COUNT = 2;
// A hanging upload cannot be told from a slow one, so after this long the next starts beside it.
const OVERDUE_DELAY_MS = 15_000;
const REVIEW_FAILURE_COUNT = 3;
const HOUR_MS = 60 * 60 * 1000;
const RETRY_DELAYS_MS = { afterFailures: HOUR_MS, afterRefusal: 24 * HOUR_MS };

/** Each completes a sentence such as "Its photo …". */
const REFUSAL_TEXTS: Partial<Record<GatewayErrorCode, string>> = {
	invalid_photo: "couldn’t be read",
	invalid_request: "couldn’t be read",
	unsupported_media_type: "couldn’t be read",
	too_large: "is too large for the server",
};

function describeRefusal(error: unknown): string | undefined {
	if (!(error instanceof GatewayError)) return undefined;
	return error.code === "quota_exceeded" ? `doesn’t fit. ${error.message}` : REFUSAL_TEXTS[error.code];
}

type Changes = Partial<StoredAttachment>;

function buildRejection(run: SyncRun, { slot }: AttachmentKey, text: string, retryDelayMs: number): Changes {
	const retryAt = new Date(run.gateways.clock.getTime() + retryDelayMs).toISOString();
	return { syncStatus: "error", rejectionReason: `Its ${slot} ${text}`, retryAt };
}

/** Returns the unsynced attachment, restamped if the server would refuse its timestamp. */
function prepareAttachment(run: SyncRun, key: AttachmentKey): Promise<StoredAttachment | null> {
	return run.runTransaction(async (transaction) => {
		const [attachment] = await transaction.findAttachments([key]);
		const [record] = await transaction.findRecords([key]);
		if (!record || !attachment || attachment.syncStatus === "synced") return null;
		const correctedTimeMs = run.gateways.clock.getTime() + (await transaction.readSyncState()).clockOffsetMs;
		if (!isClockAhead(attachment.updatedAt, correctedTimeMs)) return attachment;

		const serverState = readAttachmentState(record.fields, key.slot);
		const restamped = {
			...attachment,
			updatedAt: computeEditTimestamp(correctedTimeMs, serverState.updatedAt),
		};
		await transaction.putAttachments([restamped]);
		return restamped;
	});
}

/** Resolves to the changes that the server's acceptance or refusal makes to the attachment's row. */
async function sendAttachment(run: SyncRun, attachment: StoredAttachment): Promise<Changes> {
	const { sync, attachmentFiles } = run.gateways;
	const { fileName } = attachment;
	const accepted = { ...NO_FAILURES, syncStatus: "pending" } as const;
	try {
		if (fileName === null) {
			await sync.deleteAttachment(run.scope, attachment);
			return accepted;
		}
		const bytes = await attachmentFiles.readFile(run.scope.accountId, fileName);
		if (!bytes) return buildRejection(run, attachment, "couldn’t be read", RETRY_DELAYS_MS.afterRefusal);
		return { ...accepted, path: await sync.uploadAttachment(run.scope, attachment, bytes) };
	} catch (error) {
		run.dispatch(logFailure("attachment upload", error));
		const refusalText = describeRefusal(error);
		if (refusalText) return buildRejection(run, attachment, refusalText, RETRY_DELAYS_MS.afterRefusal);
		// The server lacks the record. The attachment stays unsynced, in case the record comes back.
		if (hasErrorCode(error, "not_found")) return {};
		throw error;
	}
}

/** If the user has replaced the attachment since it was sent, the sent file becomes the base of the new one. */
async function storeOutcome(run: SyncRun, sent: StoredAttachment, changes: Changes): Promise<void> {
	await run.runTransaction(async (transaction) => {
		const [stored] = await transaction.findAttachments([sent]);
		if (!stored || stored.syncStatus === "synced") return;
		const isUnchanged = stored.updatedAt === sent.updatedAt && stored.fileName === sent.fileName;
		const basePath = changes.path ?? stored.basePath;
		await transaction.putAttachments([{ ...stored, ...(isUnchanged ? changes : { basePath }) }]);
	});
	if (changes.syncStatus === "error") run.reportChanges([sent.table]);
}

async function pullOutcomes(run: SyncRun): Promise<void> {
	if (run.isActive) await run.dispatch(syncRecords(run.scope));
}

async function uploadAttachment(run: SyncRun, failures: TransferFailures, key: AttachmentKey): Promise<void> {
	const sent = await prepareAttachment(run, key);
	if (!sent) return;
	try {
		await storeOutcome(run, sent, await sendAttachment(run, sent));
		failures.addSuccess();
	} catch (error) {
		if (hasErrorCode(error, "rate_limited")) throw error;
		// If records cannot sync either, the attachment is not the cause, and this ends the run.
		await pullOutcomes(run);
		const failureCount = sent.failureCount + 1;
		const rejection = buildRejection(run, sent, "keeps failing to sync", RETRY_DELAYS_MS.afterFailures);
		await storeOutcome(run, sent, { failureCount, ...(failureCount >= REVIEW_FAILURE_COUNT && rejection) });
		failures.addError(error);
	}
}

function getOverdueUploads({ gateways, scope }: SyncRun) {
	return gateways.syncQueues.getOverdueUploads(scope);
}

/** The run that follows retries a failed `upload`, and sends those that a pause held back. */
function trackOverdueUpload(run: SyncRun, key: AttachmentKey, upload: Promise<void>): void {
	const outcome = upload.then(() => pullOutcomes(run));
	void getOverdueUploads(run).trackUpload(run, key, outcome, () => {
		// A job reports its own failure.
		if (run.isActive) run.dispatch(uploadAttachments(run.scope)).catch(() => undefined);
	});
}

async function runPass(run: SyncRun, keys: AttachmentKey[]): Promise<void> {
	const failures = new TransferFailures();
	for (const [index, key] of keys.entries()) {
		if (getOverdueUploads(run).isPaused) break;
		if (index > 0 && index % UPLOADS_PER_PULL === 0) await pullOutcomes(run);
		const upload = uploadAttachment(run, failures, key);
		await run.dispatch(waitWithTimeout(upload, OVERDUE_DELAY_MS, () => trackOverdueUpload(run, key, upload)));
	}
	await pullOutcomes(run);
	// An attachment that went to Review has its own retry time, and must not show sync as paused.
	if ((await listDueUploads(run)).length > 0) failures.throwIfAny();
}

async function listDueUploads(run: SyncRun): Promise<AttachmentKey[]> {
	if (getOverdueUploads(run).isPaused) return [];
	const overdueKeys = getOverdueUploads(run).listKeys();
	const currentTimestamp = new Date(run.gateways.clock.getTime()).toISOString();
	const keys = await run.runTransaction((transaction) => transaction.listDueUploads(currentTimestamp));
	return keys.filter((key) => !overdueKeys.includes(formatAttachmentKey(key)));
}

async function runPasses(run: SyncRun): Promise<void> {
	for (let passIndex = 0; passIndex < PASS_COUNT; passIndex++) {
		const keys = await listDueUploads(run);
		if (keys.length === 0) return;
		await runPass(run, keys);
	}
}

/** Does nothing if the device lacks the file, or until the retry time of its last refusal. */
async function uploadMissingFile(run: SyncRun, { loser, file, fileName }: LosingFile): Promise<void> {
	const { attachmentFiles, clock } = run.gateways;
	const isDue = await run.runTransaction((transaction) =>
		isMissingFileDue(transaction, fileName, clock.getTime()),
	);
	if (!isDue || (await attachmentFiles.readFileSize(run.scope.accountId, fileName)) === null) return;
	const { path, retryAt } = await sendAttachment(run, {
		...buildPendingAttachment(file, fileName, loser.updated_at),
		...file,
	});
	if (retryAt) await run.runTransaction((transaction) => postponeMissingFile(transaction, fileName, retryAt));
	if (path) await pullOutcomes(run);
}

/** Returns to a restored server the files in Review that it lacks. */
async function uploadMissingFiles(run: SyncRun): Promise<void> {
	for (const losingFile of await run.runTransaction(listLosingFiles)) {
		const { teamId, loser, file } = losingFile;
		if (teamId !== run.scope.teamId || !loser.attachment?.is_missing) continue;
		const [record] = await run.runTransaction((transaction) => transaction.findRecords([file]));
		// The file stays in its slot until a device returns the one that replaced it.
		if (record?.deleted_at === null && readAttachmentState(record.fields, file.slot).path === file.path)
			continue;
		await uploadMissingFile(run, losingFile);
	}
}

/** Sends the unsynced attachments and removals of synced records. The pull that follows marks them as synced. */
export function uploadAttachments(scope?: JournalScope) {
	return runJob("uploads", (run) => runPasses(run).then(() => uploadMissingFiles(run)), scope);
}
