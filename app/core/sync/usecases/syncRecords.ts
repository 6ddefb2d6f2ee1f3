import { hasErrorCode } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import { TABLE_NAMES } from "@/contract/records";

import { storePosition } from "../engine/exchange";
import { pullChanges } from "../engine/pullChanges";
import { purgeTombstones } from "../engine/purgeTombstones";
import { pushChanges } from "../engine/pushChanges";
import { runJob } from "../engine/runJob";
import type { SyncRun } from "../engine/SyncRun";
import { loadSyncSummary } from "./loadSyncSummary";

async function exchangeChanges(run: SyncRun): Promise<void> {
	try {
		await pushChanges(run);
		await pullChanges(run);
	} finally {
		run.reportProgress(null);
	}
}

/** After a server restore, the device sends everything again with its original timestamps. */
async function resetHistory(run: SyncRun): Promise<void> {
	await run.runTransaction(async (transaction) => {
		await transaction.markAllPending();
		await storePosition(transaction, { cursor: null, checkpoint: null }, null);
	});
	run.reportChanges(TABLE_NAMES);
}

function finishSync(run: SyncRun): Promise<void> {
	return run.runTransaction(async (transaction) => {
		const timeMs = run.gateways.clock.getTime();
		const state = await transaction.readSyncState();
		await transaction.writeSyncState({ ...state, lastSyncedAt: new Date(timeMs).toISOString() });
		await purgeTombstones(transaction, timeMs + state.clockOffsetMs);
	});
}

async function runSync(run: SyncRun): Promise<void> {
	try {
		await exchangeChanges(run);
	} catch (error) {
		if (!hasErrorCode(error, "history_changed")) throw error;
		await resetHistory(run);
		await exchangeChanges(run);
	}
	await finishSync(run);
	await run.dispatch(loadSyncSummary());
}

/** Pushes the pending records of `scope`, by default the open workspace, then pulls its changes. */
export function syncRecords(scope?: JournalScope) {
	return runJob("records", runSync, scope);
}
