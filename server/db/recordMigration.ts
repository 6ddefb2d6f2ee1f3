import { type Migration, sql } from "kysely";

import { buildStorageUsageTriggers } from "./storageUsageTriggers";

/** The SQL type of each column, by table. Every column is nullable, because the purge erases fields. */
type RecordColumnTypes = Record<string, Record<string, string>>;

function buildCreateTable(table: string): string {
	return `
		create table ${table} (
			team_id uuid not null references teams on delete cascade,
			id uuid not null,
			changed_at timestamptz not null,
			updated_at timestamptz not null,
			deleted_at timestamptz,
			created_at timestamptz,
			edit_id text,
			prior_edit_ids text[],
			field_edits jsonb,
			conflicts jsonb,
			attachment_fields jsonb,
			byte_count integer not null default 0,
			primary key (id, team_id)
		);
		create index on ${table} (team_id, changed_at);
		create index ${table}_unpurged_tombstones on ${table} (deleted_at)
			where deleted_at is not null and created_at is not null;
		${buildStorageUsageTriggers(table, "records")}`;
}

interface RecordSchemaChange<Columns> {
	/** The keys of `columns` that are new record kinds. */
	newTables?: NoInfer<keyof Columns & string>[];
	columns: Columns;
	/** Runs once the columns exist, to add indexes or move data. */
	followUpSql?: string;
}

/** Defines a migration that adds record kinds or fields. `journalTables.ts` checks `columns` against the contract. */
export function defineRecordMigration<Columns extends RecordColumnTypes>({
	newTables = [],
	columns,
	followUpSql = "",
}: RecordSchemaChange<Columns>): Migration & { columns: Columns } {
	const addColumns = Object.entries(columns).flatMap(([table, types]) =>
		Object.entries(types).map(([name, type]) => `alter table ${table} add "${name}" ${type};`),
	);
	const statements = [...newTables.map(buildCreateTable), ...addColumns, followUpSql];
	return {
		columns,
		async up(database) {
			await sql.raw(statements.join("\n")).execute(database);
		},
	};
}
