import { sql } from "kysely";

import type { ServerRecord } from "@/contract/api/sync";
import { pickAttachmentFields } from "@/contract/attachments";
import {
	FIELD_DEFAULTS,
	FIELD_NAMES,
	listFieldDefinitions,
	mapTables,
	type TableName,
} from "@/contract/records";
import { type Database, toIsoTimestamp } from "@/server/db/database";

import { readRowsUpToBytes, type RecordRow } from "./rowBytes";

/** The names in the `fields` of a record that the server returns. */
export const SERVER_FIELD_NAMES = mapTables((table) => [
	...FIELD_NAMES[table],
	...Object.keys(pickAttachmentFields(table, {})),
]);

const TIMESTAMP_COLUMNS = mapTables((table) => {
	const timestampFields = listFieldDefinitions(table).filter(({ type }) => type === "timestamp");
	return new Set(timestampFields.map(({ name }) => name));
});

const VERSION_COLUMNS = [
	"changed_at",
	"updated_at",
	"deleted_at",
	"edit_id",
	"prior_edit_ids",
	"field_edits",
	"conflicts",
];

function readFields(table: TableName, row: RecordRow): Record<string, unknown> {
	const fields: Record<string, unknown> = {};
	// Only a purged tombstone has no created_at.
	if (row.created_at === null) return fields;
	for (const name of FIELD_NAMES[table]) {
		// A column is null in the rows that were stored before it was added.
		const value = row[name] ?? FIELD_DEFAULTS[table][name] ?? null;
		fields[name] =
			typeof value === "string" && TIMESTAMP_COLUMNS[table].has(name) ? toIsoTimestamp(value) : value;
	}
	return Object.assign(fields, pickAttachmentFields(table, row.attachment_fields ?? {}));
}

export function toServerRecord(table: TableName, row: RecordRow): ServerRecord {
	return {
		id: row.id,
		table,
		fields: readFields(table, row),
		updated_at: toIsoTimestamp(row.updated_at),
		deleted_at: row.deleted_at && toIsoTimestamp(row.deleted_at),
		edit_id: row.edit_id ?? undefined,
		prior_edit_ids: row.prior_edit_ids ?? undefined,
		field_edits: row.field_edits ?? undefined,
		conflicts: row.conflicts ?? undefined,
	};
}

export function selectTeamRows(database: Database, teamId: string, table: TableName) {
	return database.selectFrom(table).where("team_id", "=", teamId);
}

/** Returns live rows and tombstones in no particular order, up to the one that reaches `byteLimit`. */
export async function findRows(
	database: Database,
	{ teamId, table, ids }: { teamId: string; table: TableName; ids: string[] },
	byteLimit: number,
): Promise<RecordRow[]> {
	if (ids.length === 0) return [];
	// The LIMIT keeps this at one primary-key lookup per id, however few rows the statistics give the team.
	const query = sql`
		select record.* from unnest(${[...new Set(ids)]}::uuid[]) as requested_id,
			lateral (select * from ${sql.table(table)} where id = requested_id and team_id = ${teamId} limit 1) record
	`;
	return readRowsUpToBytes(database, query, byteLimit);
}

/** Reads every record whole, so `ids` must be a short list. */
export async function findRecords(database: Database, teamId: string, table: TableName, ids: string[]) {
	const rows = await findRows(database, { teamId, table, ids }, Number.MAX_SAFE_INTEGER);
	return rows.map((row) => toServerRecord(table, row));
}

interface RecordChange {
	record: ServerRecord;
	changed_at: string;
}

function toRecordRow({ record, changed_at }: RecordChange) {
	const { id, updated_at, deleted_at, edit_id, prior_edit_ids, field_edits, conflicts, fields } = record;
	const row = {
		id,
		changed_at,
		updated_at,
		deleted_at,
		edit_id,
		prior_edit_ids,
		field_edits,
		conflicts,
		...fields,
	};
	return Object.assign(row, {
		byte_count: Buffer.byteLength(JSON.stringify(row)),
		attachment_fields: pickAttachmentFields(record.table, fields),
	});
}

/** For `TeamWriter` only, which assigns `changed_at`. */
export async function upsertRecords(
	transaction: Database,
	teamId: string,
	table: TableName,
	changes: RecordChange[],
): Promise<void> {
	const rows = JSON.stringify(changes.map(toRecordRow));
	const columns = [...VERSION_COLUMNS, "attachment_fields", "byte_count", ...FIELD_NAMES[table]].map((name) =>
		sql.id(name),
	);
	await sql`
		insert into ${sql.table(table)} (team_id, id, ${sql.join(columns)})
		select ${teamId}, id, ${sql.join(columns)} from json_populate_recordset(null::${sql.table(table)}, ${rows})
		on conflict (team_id, id) do update set ${sql.join(columns.map((name) => sql`${name} = excluded.${name}`))}
	`.execute(transaction);
}
