import { awaitAll } from "@/app/core/concurrency/awaitAll";
import type { PullResponse } from "@/contract/api/sync";
import { TABLE_NAMES, type TableName } from "@/contract/records";

import type { SyncPosition } from "../sync.gateway";
import { type Exchange, measureExchange, storePosition } from "./exchange";
import { storeServerRecords } from "./storeServerRecords";
import type { SyncRun } from "./SyncRun";

interface Pull {
	tables: readonly TableName[];
	start: SyncPosition;
	/** Returns the position to store with `page`. */
	getPosition(page: PullResponse): SyncPosition;
}

/** Each page downloads while the previous one is stored. */
async function pullPages(run: SyncRun, pull: Pull): Promise<void> {
	const { gateways, scope, reducedBatchSize } = run;

	function requestPage(position: SyncPosition) {
		const options = { tables: pull.tables, rowLimit: reducedBatchSize };
		return measureExchange(gateways.clock, () => gateways.sync.pullRecords(scope, position, options));
	}

	async function storePage({ response, clockOffsetMs }: Exchange<PullResponse>): Promise<void> {
		const records = [...response.rows, ...(response.preview?.rows ?? [])];
		await run.runTransaction(async (transaction) => {
			await storeServerRecords(transaction, records);
			await storePosition(transaction, pull.getPosition(response), clockOffsetMs);
		});
		run.reportChanges(records.map(({ table }) => table));
	}

	let page = await requestPage(pull.start);
	const totalCount = page.response.preview?.total_count ?? null;
	let completedCount = 0;
	while (page.response.has_more) {
		completedCount += page.response.rows.length;
		run.reportProgress({ direction: "pull", completedCount, totalCount });
		[page] = await awaitAll([requestPage(page.response), storePage(page)]);
	}
	await storePage(page);
}

/** Pulls every page after the stored cursor, and first the whole of any table that an app update added. */
export async function pullChanges(run: SyncRun): Promise<void> {
	let state = await run.runTransaction((transaction) => transaction.readSyncState());
	const { cursor, checkpoint, pulledTables } = state;
	const addedTables = TABLE_NAMES.filter((table) => !pulledTables.includes(table));
	if (addedTables.length > 0) {
		await pullPages(run, {
			tables: addedTables,
			start: { cursor: null, checkpoint },
			// The stored cursor stays, because the other tables are not in these pages.
			getPosition: (page) => ({ cursor, checkpoint: page.checkpoint }),
		});
		state = await run.runTransaction(async (transaction) => {
			const nextState = { ...(await transaction.readSyncState()), pulledTables: TABLE_NAMES };
			await transaction.writeSyncState(nextState);
			return nextState;
		});
	}
	await pullPages(run, { tables: TABLE_NAMES, start: state, getPosition: (page) => page });
}
