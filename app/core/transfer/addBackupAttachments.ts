import { GatewayError, hasErrorCode } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import type { Gateways } from "@/app/store/gateways";
import type { AppDispatch } from "@/app/store/types";
import type { AttachmentKey } from "@/contract/attachments";

import { getBackupFileName } from "./backupFormat";
import type { ZipWriter } from "./files/ZipWriter";
import type { ProgressTracker } from "./ProgressTracker";

// A pass stops downloading after consecutive failures that took this long, or each file would wait for a timeout.
const MAX_OUTAGE_MS = 60_000;

interface BackupContext {
	dispatch: AppDispatch;
	gateways: Gateways;
	scope: JournalScope;
	zip: ZipWriter;
	progress: ProgressTracker;
}

/** Resolves to the keys that it could not add, starting with those that it did not try to download. */
async function runPass({ dispatch, gateways, scope, zip, progress }: BackupContext, keys: AttachmentKey[]) {
	const { journal, attachmentFiles, sync, clock } = gateways;
	const skippedKeys: AttachmentKey[] = [];
	const failedKeys: AttachmentKey[] = [];
	let outageMs = 0;

	async function downloadFile(key: AttachmentKey, path: string | null) {
		if (path === null || outageMs >= MAX_OUTAGE_MS) {
			skippedKeys.push(key);
			return null;
		}
		const startMs = clock.getTime();
		try {
			const bytes = await sync.downloadAttachment(scope, { ...key, path });
			outageMs = 0;
			return bytes;
		} catch (error) {
			if (!(error instanceof GatewayError)) throw error;
			dispatch(logFailure("backup download", error));
			const hasLostAccess = hasErrorCode(error, "unauthorized", "not_a_member");
			outageMs += hasLostAccess ? MAX_OUTAGE_MS : clock.getTime() - startMs;
			failedKeys.push(key);
			return null;
		}
	}

	await progress.processItems("Adding photos and curves", keys, async (key) => {
		const [attachment] = await journal.runTransaction(scope, (transaction) =>
			transaction.findAttachments([key]),
		);
		const { fileName = null, path = null } = attachment ?? {};
		// Sync removed it after the records were read.
		if (fileName === null && path === null) return;
		const localBytes = fileName === null ? null : await attachmentFiles.readFile(scope.accountId, fileName);
		const bytes = localBytes ?? (await downloadFile(key, path));
		if (bytes) await zip.addUncompressed(`${key.slot}s/${getBackupFileName(key)}`, bytes);
	});
	return [...skippedKeys, ...failedKeys];
}

/**
 * Adds each attachment from the device or else from the server, past the cache. Failed downloads are retried
 * until a pass adds none. Resolves to the keys that the backup lacks.
 */
export async function addBackupAttachments(context: BackupContext, keys: AttachmentKey[]) {
	let missingKeys = await runPass(context, keys);
	let previousCount;
	do {
		previousCount = missingKeys.length;
		missingKeys = await runPass(context, missingKeys);
	} while (missingKeys.length < previousCount);
	return missingKeys;
}
