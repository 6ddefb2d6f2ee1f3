import { sleep } from "@/app/core/device/sleep";
import type { JournalScope } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";

/**
 * Bags per transaction while the user waits. Smaller batches write the same index pages more often.
 * RTK Query postpones every refresh while a query is pending, so a read runs only one batch.
 */
const BATCH_SIZE = 150;
/** Fewer stale bags are left to the next read, so that a bag is not summarized again after each of its shots. */
export const MIN_BACKLOG_COUNT = 25;
/** A query or a save waits for at most one background batch. */
export const BACKGROUND_BATCH_SIZE = 5;
export const BACKGROUND_DELAY_MS = 25;

/**
 * Summarizes up to `BATCH_SIZE` stale bags that may have been used since `startDate`.
 * Returns the count of those that remain.
 */
export async function refreshSummaries(
	{ insights }: Gateways,
	scope: JournalScope,
	startDate: string | null,
): Promise<number> {
	const staleBagIds = await insights.listStaleBagIds(scope, startDate);
	const bagIds = staleBagIds.splice(0, BATCH_SIZE);
	if (bagIds.length > 0) await insights.summarizeBags(scope, bagIds);
	return staleBagIds.length;
}

/** Summarizes a backlog of stale bags, until `isIdle` returns false. */
export async function refreshSummariesWhileIdle(
	{ clock, insights }: Gateways,
	scope: JournalScope,
	isIdle: () => boolean,
): Promise<void> {
	const bagIds = await insights.listStaleBagIds(scope, null);
	if (bagIds.length < MIN_BACKLOG_COUNT) return;
	while (bagIds.length > 0 && isIdle()) {
		await insights.summarizeBags(scope, bagIds.splice(0, BACKGROUND_BATCH_SIZE));
		await sleep(clock, BACKGROUND_DELAY_MS);
	}
}
