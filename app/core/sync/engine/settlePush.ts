import type { IdGateway } from "@/app/core/device/device.gateway";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { PushRecord, PushResponse, Rejection, ServerRecord } from "@/contract/api/sync";
import { formatRecordKey, indexByRecordKey } from "@/contract/records";
import { listParentKeysByRule } from "@/contract/references";
import { isPurged } from "@/contract/versions";

import { isPresetDeletedUnseen } from "../rules/carePresets";
import {
	isUnchangedSincePush,
	markRejected,
	rebaseRecord,
	restampRecord,
	reviveRecord,
} from "../rules/pushResults";
import type { SyncTransaction } from "../syncStore.gateway";
import { storeServerRecords } from "./storeServerRecords";

export type PushOutcome = Pick<PushResponse, "accepted" | "rejected" | "changes">;

interface Settlement {
	transaction: SyncTransaction;
	sentByKey: Map<string, PushRecord>;
	/** The records as they are now, which the user may have changed since they were sent. */
	localByKey: Map<string, StoredRecord>;
	correctedTimeMs: number;
	ids: IdGateway;
}

/** Resolves to true when it revives a record, which needs another push. */
async function settleAccepted(
	{ transaction, sentByKey, localByKey, correctedTimeMs, ids }: Settlement,
	accepted: PushResponse["accepted"],
): Promise<boolean> {
	const syncedRecords = [];
	const rebasedRecords = [];
	const revivedRecords = [];
	const remoteRecords: ServerRecord[] = [];
	for (const result of accepted) {
		const { winner } = result;
		const sent = sentByKey.get(formatRecordKey(result));
		const local = localByKey.get(formatRecordKey(result));
		if (!sent) continue;
		// Without `local`, the user discarded the record too late: the server has it.
		if (winner || !local) remoteRecords.push(winner ?? sent);
		if (!local) continue;
		if (winner && isPresetDeletedUnseen(local, winner)) {
			// With the stored `created_at`, two devices that revive the task make no conflict.
			const fields = { ...local.fields, created_at: winner.fields.created_at ?? local.fields.created_at };
			revivedRecords.push(reviveRecord({ ...local, fields }, winner, correctedTimeMs, ids.createId()));
		} else if (!isUnchangedSincePush(local, sent)) {
			if (!winner) rebasedRecords.push(rebaseRecord(local, sent));
		} else syncedRecords.push(local);
	}
	await transaction.markRecordsSynced(syncedRecords);
	await transaction.putRecords([...rebasedRecords, ...revivedRecords]);
	await storeServerRecords(transaction, remoteRecords);
	return revivedRecords.length > 0;
}

/** Resolves to true when another push can supply the parents. A child of a rejected parent waits for Review. */
async function supplyParents(
	{ transaction, correctedTimeMs, ids }: Settlement,
	child: StoredRecord,
	rejection: Rejection,
) {
	const cascadingKeys = indexByRecordKey(listParentKeysByRule(child, "cascade"));
	for (const missing of rejection.missing ?? []) {
		const [parent] = await transaction.findRecords([missing]);
		const staysDeleted = Boolean(parent?.deleted_at) && cascadingKeys.has(formatRecordKey(missing));
		// Tombstones are pushed last, so the next push finds this one unless the server has purged it.
		if (staysDeleted && missing.updated_at === undefined) continue;
		if (!parent || isPurged(parent) || staysDeleted) {
			await transaction.putRecords([markRejected(child, rejection.reason)]);
			return false;
		}
		if (parent.syncStatus === "error") return false;
		if (parent.syncStatus === "synced" || parent.deleted_at !== null) {
			await transaction.putRecords([reviveRecord(parent, missing, correctedTimeMs, ids.createId())]);
		}
	}
	return true;
}

async function settleRejected(settlement: Settlement, rejections: Rejection[]): Promise<boolean> {
	const { transaction, sentByKey, localByKey, correctedTimeMs } = settlement;
	const changedRecords = [];
	let needsRetry = false;
	for (const rejection of rejections) {
		const sent = sentByKey.get(formatRecordKey(rejection));
		const local = localByKey.get(formatRecordKey(rejection));
		if (!sent || !local || !isUnchangedSincePush(local, sent)) continue;
		if (rejection.code === "clock_ahead") {
			changedRecords.push(restampRecord(local, correctedTimeMs));
			needsRetry = true;
		} else if (rejection.code === "missing_parent") {
			if (await supplyParents(settlement, local, rejection)) needsRetry = true;
		} else {
			changedRecords.push(markRejected(local, rejection.reason));
		}
	}
	await transaction.putRecords(changedRecords);
	return needsRetry;
}

/** Applies the response to a push of `sentRecords`. Resolves to true when some should be pushed again at once. */
export async function settlePush(
	context: Pick<Settlement, "transaction" | "correctedTimeMs" | "ids">,
	sentRecords: PushRecord[],
	{ accepted, rejected, changes }: PushOutcome,
): Promise<boolean> {
	const localByKey = indexByRecordKey(await context.transaction.findRecords(sentRecords));
	const settlement = { ...context, sentByKey: indexByRecordKey(sentRecords), localByKey };
	const hasRevivedRecords = await settleAccepted(settlement, accepted);
	await storeServerRecords(context.transaction, changes?.rows ?? []);
	return (await settleRejected(settlement, rejected)) || hasRevivedRecords;
}
