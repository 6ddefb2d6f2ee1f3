import type { PushRecord, PushResponse, ServerRecord } from "@/contract/api/sync";
import { SYNC_LIMITS } from "@/contract/limits";
import type { TableName } from "@/contract/records";
import { getPushRank, undeleteRecord } from "@/contract/versions";
import { deleteResolvedFiles, keepUnseenFiles } from "@/server/attachments/conflictFiles";

import { Ancestors } from "./Ancestors";
import { isRepeatedImport } from "./concurrentImports";
import { dropResolvedConflicts } from "./conflicts";
import { findIdsInUse } from "./references";
import { createMissingParentRejection } from "./rejections";
import { type PushContext, resolveRecord } from "./resolveRecord";
import { validateChange } from "./validateChange";
import type { TeamWriter } from "./writeTeam";

export type PushOutcome = Pick<PushResponse, "accepted" | "rejected">;

/** Records of one table and one push rank, by id. None depends on another, so they are written together. */
interface PushStage {
	table: TableName;
	rank: number;
	records: Map<string, PushRecord>;
}

export function splitIntoStages(records: PushRecord[]): PushStage[] {
	const stages: PushStage[] = [];
	for (const record of records.toSorted((left, right) => getPushRank(left) - getPushRank(right))) {
		const rank = getPushRank(record);
		const lastStage = stages.at(-1);
		const hasCapacity = lastStage?.rank === rank && lastStage.records.size < SYNC_LIMITS.pushRecordCount;
		if (hasCapacity && !lastStage.records.has(record.id)) lastStage.records.set(record.id, record);
		else stages.push({ table: record.table, rank, records: new Map([[record.id, record]]) });
	}
	return stages;
}

async function undeleteRecordsInUse(writer: TeamWriter, table: TableName, records: ServerRecord[]) {
	const deletedIds = records.filter(({ deleted_at }) => deleted_at !== null).map(({ id }) => id);
	const idsInUse = await findIdsInUse(writer, table, deletedIds);
	return records.map((record) =>
		idsInUse.has(record.id) ? dropResolvedConflicts(undeleteRecord(record)) : record,
	);
}

/** Writes those of `records` whose parents exist, together with their effect on the parents. */
async function writeWithParents(writer: TeamWriter, records: ServerRecord[]) {
	const liveRecords = records.filter(({ deleted_at }) => deleted_at === null);
	const ancestors = await Ancestors.loadAncestors(writer, liveRecords);
	const rejections = [];
	for (const record of liveRecords) {
		const missingParents = ancestors.listMissingParents(record);
		if (missingParents.length > 0) rejections.push(createMissingParentRejection(record, missingParents));
		else ancestors.markParentsUsed(record);
	}
	const rejectedIds = new Set(rejections.map(({ id }) => id));
	const writtenRecords = records
		.filter(({ id }) => !rejectedIds.has(id))
		.map((record) => ancestors.unlinkPurgedParents(record));
	const parents = [];
	for (const changedParent of ancestors.listChangedRecords()) {
		const parent = dropResolvedConflicts(changedParent);
		await deleteResolvedFiles(writer, changedParent, parent);
		parents.push(parent);
	}
	await writer.putRecords([...parents, ...writtenRecords]);
	return { writtenRecords, rejections };
}

export async function applyStage(
	writer: TeamWriter,
	stage: PushStage,
	context: PushContext & { quotaMessage: string | null },
): Promise<PushOutcome> {
	const { table } = stage;
	const outcome: PushOutcome = { accepted: [], rejected: [] };
	const storedRecords = await writer.findRecords([...stage.records.values()]);
	const storedById = new Map(storedRecords.map((record) => [record.id, record]));

	const changedRecords = [];
	for (const [id, pushed] of stage.records) {
		const stored = storedById.get(id);
		const resolution = resolveRecord(pushed, stored, context);
		if ("rejection" in resolution) outcome.rejected.push(resolution.rejection);
		else if (resolution.record === stored) outcome.accepted.push({ id, table, winner: stored });
		else {
			const rejection = validateChange(resolution.record, stored, context.quotaMessage);
			if (rejection) outcome.rejected.push(rejection);
			else changedRecords.push(resolution.record);
		}
	}

	const records = [];
	for (const record of await undeleteRecordsInUse(writer, table, changedRecords)) {
		const pushed = stage.records.get(record.id);
		const isNewlyDeleted = record.deleted_at !== null && storedById.get(record.id)?.deleted_at === null;
		// A client that sends no edit ids need not send the paths of the files that it has seen either.
		records.push(isNewlyDeleted && pushed?.edit_id ? await keepUnseenFiles(writer, record, pushed) : record);
	}
	const { writtenRecords, rejections } = await writeWithParents(writer, records);
	outcome.rejected.push(...rejections);
	for (const record of writtenRecords) {
		const { id, updated_at, deleted_at } = record;
		const stored = storedById.get(id);
		const pushed = stage.records.get(id);
		await deleteResolvedFiles(writer, stored, record);
		const isPushedVersion =
			updated_at !== stored?.updated_at &&
			deleted_at === pushed?.deleted_at &&
			!isRepeatedImport(pushed, stored);
		outcome.accepted.push({ id, table, winner: isPushedVersion ? undefined : record });
	}
	return outcome;
}
