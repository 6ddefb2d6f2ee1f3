import { z } from "zod";

import {
	listRequestedTables,
	type PushRecord,
	pushRecordSchema,
	type PushResponse,
	type Rejection,
	type ServerRecord,
	type SyncQuery,
} from "@/contract/api/sync";
import { formatRecordKey, indexByRecordKey, type TableName } from "@/contract/records";
import { isSameValue } from "@/contract/versions";
import type { Dependencies } from "@/server/dependencies";
import { findQuotaMessage } from "@/server/quotas";
import { listMembers, type MembershipKey } from "@/server/teams/membership";

import { addDeductedBrews, convertPushedBags } from "./deductedBrews";
import { applyStage, splitIntoStages } from "./pushStages";
import { SERVER_FIELD_NAMES } from "./recordRows";
import { createRejection } from "./rejections";
import { type TeamWriter, writeTeam } from "./writeTeam";

const compiledRecordSchema = z.compile(pushRecordSchema);

/** Validates each item alone, so that a malformed one blocks no other. */
function parseRecords(items: unknown[]) {
	const records: PushRecord[] = [];
	const rejections: Rejection[] = [];
	for (const item of items) {
		const { data, error } = compiledRecordSchema.safeParse(item);
		if (data) records.push(data);
		else rejections.push(createRejection(item, "invalid", formatFirstIssue(error.issues)));
	}
	return { records, rejections };
}

function formatFirstIssue([issue]: { path: PropertyKey[]; message: string }[]): string | undefined {
	return issue && `${issue.path.join(".") || "record"}: ${issue.message}`;
}

function isStoredAsPushed(stored: ServerRecord, pushed: PushRecord | undefined): boolean {
	return (
		stored.updated_at === pushed?.updated_at &&
		stored.deleted_at === pushed.deleted_at &&
		stored.edit_id === pushed.edit_id &&
		stored.conflicts === undefined &&
		pushed.conflicts === undefined &&
		SERVER_FIELD_NAMES[stored.table].every((name) => isSameValue(stored.fields[name], pushed.fields[name]))
	);
}

function listUnseenChanges(writer: TeamWriter, pushedRecords: PushRecord[]): PushResponse["changes"] {
	const pushedByKey = indexByRecordKey(pushedRecords);
	const rows = [...writer.writtenRecords.values()].filter(
		(record) => !isStoredAsPushed(record, pushedByKey.get(formatRecordKey(record))),
	);
	return { rows, cursor: writer.checkpoint };
}

/** Removes each mention of a table that is not in `tables`, which the client could not parse. */
function restrictToTables(
	{ rejected, changes, ...response }: PushResponse,
	tables: TableName[],
): PushResponse {
	const isRequested = ({ table }: { table: TableName }) => tables.includes(table);
	return {
		...response,
		rejected: rejected.map((rejection) => ({
			...rejection,
			missing: rejection.missing?.filter(isRequested),
		})),
		changes: changes && { ...changes, rows: changes.rows.filter(isRequested) },
	};
}

export function pushRecords(
	dependencies: Dependencies,
	{ teamId, userId }: MembershipKey,
	items: unknown[],
	query: SyncQuery = {},
): Promise<PushResponse> {
	const { checkpoint, since } = query;
	const { records, rejections } = parseRecords(items);
	return writeTeam(dependencies, { teamId, userId, checkpoint }, async (writer) => {
		const members = await listMembers(writer.transaction, teamId);
		const quotaMessage = await findQuotaMessage(writer.transaction, dependencies.settings, teamId, "records");
		const context = {
			userId,
			memberIds: members.map(({ id }) => id),
			serverTimeMs: writer.now.getTime(),
			quotaMessage,
		};
		const outcomes = [];
		const converted = await convertPushedBags(writer, records);
		for (const stage of splitIntoStages(converted.records))
			outcomes.push(await applyStage(writer, stage, context));
		// The client did not send these, so the response leaves out their outcomes.
		for (const stage of splitIntoStages(converted.uses)) await applyStage(writer, stage, context);
		const response = {
			accepted: outcomes.flatMap(({ accepted }) => accepted),
			rejected: [...rejections, ...outcomes.flatMap(({ rejected }) => rejected)],
			changes: since === writer.previousCheckpoint ? listUnseenChanges(writer, records) : undefined,
			checkpoint: writer.checkpoint,
			server_time: dependencies.clock.now().toISOString(),
		};
		const tables = listRequestedTables(query);
		const winners = response.accepted.flatMap(({ winner }) => winner ?? []);
		await addDeductedBrews(writer.transaction, { teamId, tables }, [
			...winners,
			...(response.changes?.rows ?? []),
		]);
		return restrictToTables(response, tables);
	});
}
