import { awaitAll } from "@/app/core/concurrency/awaitAll";
import type { PullResponse } from "@/contract/api/sync";

import type { SyncPosition } from "../sync.gateway";
import { type Exchange, measureExchange, storePosition } from "./exchange";
import { storeServerRecords } from "./storeServerRecords";
import type { SyncRun } from "./SyncRun";

function requestPage({ gateways, scope, reducedBatchSize }: SyncRun, position: SyncPosition) {
	return measureExchange(gateways.clock, () => gateways.sync.pullRecords(scope, position, reducedBatchSize));
}

async function storePage(run: SyncRun, { response, clockOffsetMs }: Exchange<PullResponse>): Promise<void> {
	const records = [...response.rows, ...(response.preview?.rows ?? [])];
	await run.runTransaction(async (transaction) => {
		await storeServerRecords(transaction, records);
		await storePosition(transaction, response, clockOffsetMs);
	});
	run.reportChanges(records.map(({ table }) => table));
}

/** Pulls every page after the stored cursor. Each page downloads while the previous one is stored. */
export async function pullChanges(run: SyncRun): Promise<void> {
	let page = await requestPage(run, await run.runTransaction((transaction) => transaction.readSyncState()));
	const totalCount = page.response.preview?.total_count ?? null;
	let completedCount = 0;
	while (page.response.has_more) {
		completedCount += page.response.rows.length;
		run.reportProgress({ direction: "pull", completedCount, totalCount });
		[page] = await awaitAll([requestPage(run, page.response), storePage(run, page)]);
	}
	await storePage(run, page);
}
