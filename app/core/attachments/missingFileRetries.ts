import { z } from "zod";

import type { JournalTransaction } from "@/app/core/journal/journal.gateway";

// A file in Review has no attachment row, so its `retryAt` after a refusal is stored under this key, by file name.
const RETRY_TIMES_KEY = "missingFileRetryTimes";
const retryTimesSchema = z.record(z.string(), z.string());

export async function isMissingFileDue(transaction: JournalTransaction, fileName: string, timeMs: number) {
	const retryAt = (await transaction.readValue(RETRY_TIMES_KEY, retryTimesSchema))?.[fileName];
	return retryAt === undefined || Date.parse(retryAt) <= timeMs;
}

export async function postponeMissingFile(
	transaction: JournalTransaction,
	fileName: string,
	retryAt: string,
) {
	const retryTimes = await transaction.readValue(RETRY_TIMES_KEY, retryTimesSchema);
	await transaction.writeValue(RETRY_TIMES_KEY, { ...retryTimes, [fileName]: retryAt });
}

export function markMissingFilesDue(transaction: JournalTransaction): Promise<void> {
	return transaction.deleteValue(RETRY_TIMES_KEY);
}
