import type { StoredRecord } from "@/app/core/journal/journal.model";
import { buildSearchText } from "@/app/core/journal/searchText";
import type { RecordKey } from "@/contract/records";

import { type ExecuteSql, sql, type Sql } from "../sql";

type RecordRow = Omit<StoredRecord, "fields" | "serverVersion"> & {
	fields: string;
	serverVersion: string | null;
};

const RECORD_COLUMNS = sql`
	record.table_name AS "table", record.id, fields, updated_at, deleted_at, sync_status AS syncStatus,
	base_updated_at AS baseUpdatedAt, server_version AS serverVersion, rejection_reason AS rejectionReason`;

function parseRecord(row: RecordRow): StoredRecord {
	return {
		...row,
		fields: JSON.parse(row.fields) as StoredRecord["fields"],
		serverVersion: JSON.parse(row.serverVersion ?? "null") as StoredRecord["serverVersion"],
	};
}

export async function findRecords(executeSql: ExecuteSql, teamId: string, keys: RecordKey[]) {
	const keyPairs = JSON.stringify(keys.map(({ table, id }) => [table, id]));
	// CROSS JOIN fixes the loop order, so each key is one primary-key lookup.
	const rows = await executeSql<RecordRow>(sql`
		SELECT ${RECORD_COLUMNS} FROM json_each(${keyPairs}) pair
		CROSS JOIN records record
			ON record.table_name = pair.value ->> 0 AND record.id = pair.value ->> 1 AND record.team_id = ${teamId}`);
	return rows.map(parseRecord);
}

export async function putRecords(executeSql: ExecuteSql, teamId: string, records: StoredRecord[]) {
	const rows = records.map((record) => ({
		...record,
		searchText: buildSearchText(record.table, record.fields),
	}));
	// One statement over json_each is about ten times faster than one statement per row.
	await executeSql(sql`
		INSERT INTO records (
			team_id, table_name, id, fields, updated_at, deleted_at, search_text,
			sync_status, base_updated_at, server_version, rejection_reason
		)
		SELECT ${teamId}, value ->> '$.table', value ->> '$.id', value ->> '$.fields',
			value ->> '$.updated_at', value ->> '$.deleted_at', value ->> '$.searchText',
			value ->> '$.syncStatus', value ->> '$.baseUpdatedAt', value ->> '$.serverVersion', value ->> '$.rejectionReason'
		FROM json_each(${JSON.stringify(rows)}) WHERE TRUE
		ON CONFLICT DO UPDATE SET
			fields = excluded.fields, updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
			search_text = excluded.search_text, sync_status = excluded.sync_status,
			base_updated_at = excluded.base_updated_at, server_version = excluded.server_version,
			rejection_reason = excluded.rejection_reason`);
}

export async function isReferenced(executeSql: ExecuteSql, teamId: string, { table, id }: RecordKey) {
	if (table === "shots") return false;
	const selectShotCounts = sql`SELECT 1 FROM shot_counts WHERE team_id = ${teamId} AND shot_count > 0`;
	const selectReferences: Record<typeof table, Sql> = {
		bags: sql`SELECT 1 FROM live_shots WHERE team_id = ${teamId} AND bag_id = ${id}`,
		setups: sql`${selectShotCounts} AND setup_id = ${id}`,
		equipment: sql`
			${selectShotCounts} AND instr(equipment_ids, ${id})
			UNION ALL SELECT 1 FROM live_setups WHERE team_id = ${teamId} AND instr(fields, ${id})`,
	};
	const rows = await executeSql(sql`${selectReferences[table]} LIMIT 1`);
	return rows.length > 0;
}
