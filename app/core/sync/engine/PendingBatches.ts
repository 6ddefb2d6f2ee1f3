import type { PushRecord } from "@/contract/api/sync";
import { takeWithinBodyLimit } from "@/contract/batches";
import type { RecordKey } from "@/contract/records";
import { getPushRank } from "@/contract/versions";

import { toPushRecord } from "../rules/pushResults";
import type { SyncRun } from "./SyncRun";

/** The records that were pending when a push began, in push order. Only their keys are all held in memory. */
export class PendingBatches {
	readonly totalCount: number;
	private bufferedRecords: PushRecord[] = [];

	private constructor(
		private readonly run: SyncRun,
		private readonly batchSize: number,
		private readonly unreadKeys: RecordKey[],
	) {
		this.totalCount = unreadKeys.length;
	}

	static async listPending(run: SyncRun, batchSize: number): Promise<PendingBatches> {
		const unsyncedKeys = await run.runTransaction((transaction) => transaction.listUnsyncedKeys());
		const pendingKeys = unsyncedKeys.filter(({ syncStatus }) => syncStatus === "pending");
		return new PendingBatches(
			run,
			batchSize,
			pendingKeys.sort((left, right) => getPushRank(left) - getPushRank(right)),
		);
	}

	/** Resolves to an empty array after the last batch. */
	async readBatch(): Promise<PushRecord[]> {
		while (this.bufferedRecords.length === 0 && this.unreadKeys.length > 0) {
			const keys = this.unreadKeys.splice(0, this.batchSize);
			const records = await this.run.runTransaction((transaction) => transaction.findRecords(keys));
			this.bufferedRecords = records.map(toPushRecord);
		}
		return this.bufferedRecords.splice(0, takeWithinBodyLimit(this.bufferedRecords).length);
	}
}
