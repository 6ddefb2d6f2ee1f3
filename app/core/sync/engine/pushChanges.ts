import { awaitAll } from "@/app/core/concurrency/awaitAll";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import type { PushRecord } from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";

import type { SyncPosition } from "../sync.gateway";
import { type Exchange, measureExchange, storePosition } from "./exchange";
import { PendingBatches } from "./PendingBatches";
import { type PushOutcome, settlePush } from "./settlePush";
import type { SyncRun } from "./SyncRun";

// The longest chain: a wrong clock, a purged setup, its purged equipment, and then success.
const MAX_PASS_COUNT = 4;

const TOO_LARGE_REJECTION = { code: "too_large", reason: "It’s too large for the server" };

interface PushedBatch extends Exchange<PushOutcome> {
	records: PushRecord[];
	nextPosition: SyncPosition;
}

/** A record that is too large to be pushed even alone is rejected, so that it blocks neither the others nor the pull. */
async function sendBatch(
	{ gateways, scope }: SyncRun,
	records: PushRecord[],
	position: SyncPosition,
): Promise<PushedBatch> {
	try {
		const exchange = await measureExchange(gateways.clock, () =>
			gateways.sync.pushRecords(scope, records, position),
		);
		const { checkpoint, changes } = exchange.response;
		return { ...exchange, records, nextPosition: { checkpoint, cursor: changes?.cursor ?? position.cursor } };
	} catch (error) {
		if (records.length > 1 || !hasErrorCode(error, "too_large")) throw error;
		const rejected = records.map(({ id, table }) => ({ id, table, ...TOO_LARGE_REJECTION }));
		return { response: { accepted: [], rejected }, clockOffsetMs: null, records, nextPosition: position };
	}
}

async function settleBatch(run: SyncRun, { records, response, nextPosition, clockOffsetMs }: PushedBatch) {
	const { clock, ids } = run.gateways;
	const needsRetry = await run.runTransaction(async (transaction) => {
		const state = await storePosition(transaction, nextPosition, clockOffsetMs);
		return settlePush(
			{ transaction, ids, correctedTimeMs: clock.getTime() + state.clockOffsetMs },
			records,
			response,
		);
	});
	run.reportChanges([...records, ...(response.changes?.rows ?? [])].map(({ table }) => table));
	return needsRetry;
}

/** Sends each pending record once. While a batch is in flight, the previous is settled and the next is read. */
async function runPass(run: SyncRun, batchSize: number): Promise<{ needsRetry: boolean }> {
	const batches = await PendingBatches.listPending(run, batchSize);
	const firstRecords = await batches.readBatch();
	if (firstRecords.length === 0) return { needsRetry: false };

	const position = await run.runTransaction((transaction) => transaction.readSyncState());
	let [pushed, records] = await awaitAll([sendBatch(run, firstRecords, position), batches.readBatch()]);
	let completedCount = 0;
	let needsRetry = false;
	while (records.length > 0) {
		completedCount += pushed.records.length;
		run.reportProgress({ direction: "push", completedCount, totalCount: batches.totalCount });
		const sending = sendBatch(run, records, pushed.nextPosition);
		const settling = settleBatch(run, pushed);
		[pushed, records] = await awaitAll([sending, batches.readBatch(), settling]);
		needsRetry ||= await settling;
	}
	return { needsRetry: (await settleBatch(run, pushed)) || needsRetry };
}

/** The server also refuses a batch by the size of the stored records that it names, which the device cannot know. */
async function runPassWithinLimit(run: SyncRun, batchSize: number): Promise<{ needsRetry: boolean }> {
	try {
		return await runPass(run, batchSize);
	} catch (error) {
		if (!hasErrorCode(error, "too_large")) throw error;
		return runPassWithinLimit(run, Math.ceil(batchSize / 10));
	}
}

export async function pushChanges(run: SyncRun): Promise<void> {
	for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
		const { needsRetry } = await runPassWithinLimit(run, run.reducedBatchSize ?? SYNC_LIMITS.pushRecordCount);
		if (!needsRetry) return;
	}
}
