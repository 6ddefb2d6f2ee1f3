import { type Migration, sql } from "kysely";

import { buildStorageUsageTriggers } from "../storageUsageTriggers";

const STATEMENTS = `
	alter table equipment add field_edits jsonb;
	alter table setups add field_edits jsonb;
	alter table bags add field_edits jsonb;
	alter table shots add field_edits jsonb;

	alter table attachments add editor_id uuid;

	create table conflict_files (
		team_id uuid not null references teams on delete cascade,
		record_id uuid not null,
		table_name text not null,
		path text not null,
		content bytea not null,
		byte_count integer not null,
		primary key (team_id, record_id, table_name, path)
	);
	${buildStorageUsageTriggers("conflict_files", "attachments")}
`;

export const conflictsMigration: Migration = {
	async up(database) {
		await sql.raw(STATEMENTS).execute(database);
	},
};
