import type { StoredRecord, StoredShot, StoredShotFilter } from "@/app/core/journal/journal.model";
import type { DeleteRule } from "@/contract/recordKind";
import type { RecordKey } from "@/contract/records";
import { listReferencesTo, type Reference } from "@/contract/references";

import { getLiveView, getReferenceColumn } from "../kindSchema";
import { parseRecordView, RECORD_VIEW_COLUMNS, type RecordViewRow } from "../recordViews";
import { type ExecuteSql, sql, type Sql } from "../sql";

type JsonKey =
	"fields" | "serverVersion" | "prior_edit_ids" | "field_edits" | "resolvedEditIds" | "conflicts";
type RecordRow = Omit<StoredRecord, JsonKey | "edit_id"> & Record<JsonKey | "edit_id", string | null>;

const RECORD_COLUMNS = sql`
	record.table_name AS "table", record.id, fields, updated_at, deleted_at, sync_status AS syncStatus,
	base_updated_at AS baseUpdatedAt, server_version AS serverVersion, rejection_reason AS rejectionReason,
	edit_id, prior_edit_ids, resolved_edit_ids AS resolvedEditIds, conflicts, field_edits`;

function parseJsonColumn<Key extends JsonKey>(row: RecordRow, key: Key): StoredRecord[Key] | undefined {
	const text = row[key];
	return text === null ? undefined : (JSON.parse(text) as StoredRecord[Key]);
}

function parseRecord(row: RecordRow): StoredRecord {
	return {
		...row,
		edit_id: row.edit_id ?? undefined,
		fields: parseJsonColumn(row, "fields") ?? {},
		serverVersion: parseJsonColumn(row, "serverVersion") ?? null,
		prior_edit_ids: parseJsonColumn(row, "prior_edit_ids"),
		field_edits: parseJsonColumn(row, "field_edits"),
		resolvedEditIds: parseJsonColumn(row, "resolvedEditIds"),
		conflicts: parseJsonColumn(row, "conflicts"),
	};
}

/** `source` is the rest of the statement after FROM, with the table aliased as `record`. */
export async function selectRecords(executeSql: ExecuteSql, source: Sql): Promise<StoredRecord[]> {
	const rows = await executeSql<RecordRow>(sql`SELECT ${RECORD_COLUMNS} FROM ${source}`);
	return rows.map(parseRecord);
}

/** The id of a key that `json_each` yields as `id/…`. SQLite reads such a text four times as fast as a JSON array. */
export const KEY_ID = sql`substr(value, 1, instr(value, '/') - 1)`;

/** CROSS JOIN fixes the loop order, so each key is one primary-key lookup. */
export function buildKeyJoin(teamId: string, keys: RecordKey[]): Sql {
	return sql`
		json_each(${JSON.stringify(keys.map(({ id, table }) => `${id}/${table}`))}) CROSS JOIN records record
			ON record.id = ${KEY_ID} AND concat_ws('/', record.id, table_name) = value AND team_id = ${teamId}`;
}

export async function findRecords(executeSql: ExecuteSql, teamId: string, keys: RecordKey[]) {
	if (keys.length === 0) return [];
	return selectRecords(executeSql, buildKeyJoin(teamId, keys));
}

export async function listLiveBags(executeSql: ExecuteSql, teamId: string) {
	const statement = sql`SELECT ${RECORD_VIEW_COLUMNS} FROM live_bags record WHERE team_id = ${teamId}`;
	return (await executeSql<RecordViewRow>(statement)).map(parseRecordView<"bags">);
}

function buildShotSource(teamId: string, filter: StoredShotFilter): Sql {
	if ("bagId" in filter) return sql`live_shots record WHERE bag_id = ${filter.bagId} AND team_id = ${teamId}`;
	if ("periods" in filter) {
		return sql`
			json_each(${JSON.stringify(filter.periods)}) period CROSS JOIN live_shots record
				ON record.team_id = ${teamId} AND sort_value >= period.value ->> 0 AND sort_value < period.value ->> 1`;
	}
	return sql`
		records record INDEXED BY unpurged_tombstones
		WHERE team_id = ${teamId} AND deleted_at IS NOT NULL AND fields <> '{}' AND table_name = 'shots'`;
}

export function listStoredShots(executeSql: ExecuteSql, teamId: string, filter: StoredShotFilter) {
	return selectRecords(executeSql, buildShotSource(teamId, filter)) as Promise<StoredShot[]>;
}

function selectLiveChildren(teamId: string, reference: Reference, parentId: string): Sql {
	const { childTable, fieldName, isList } = reference;
	// A list has no index, and the shots are too many to scan.
	if (childTable === "shots" && fieldName === "equipment_ids") {
		return sql`SELECT 1 FROM shot_counts WHERE team_id = ${teamId} AND shot_count > 0 AND instr(equipment_ids, ${parentId})`;
	}
	const column = getReferenceColumn(reference);
	const refersToParent = isList ? sql`instr(${column}, ${parentId})` : sql`${column} = ${parentId}`;
	return sql`SELECT 1 FROM ${getLiveView(childTable)} WHERE team_id = ${teamId} AND ${refersToParent}`;
}

export async function isReferenced(
	executeSql: ExecuteSql,
	teamId: string,
	{ table, id }: RecordKey,
	rules: DeleteRule[] = ["restrict"],
) {
	for (const reference of rules.flatMap((rule) => listReferencesTo(table, rule))) {
		const rows = await executeSql(sql`${selectLiveChildren(teamId, reference, id)} LIMIT 1`);
		if (rows.length > 0) return true;
	}
	return false;
}
