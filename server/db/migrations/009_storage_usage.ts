import { type Migration, sql } from "kysely";

import { buildStorageUsageTriggers, type QuotaName } from "../storageUsageTriggers";

const STORAGE_USAGE = `
	create table storage_usage (
		team_id uuid not null references teams on delete cascade,
		quota_name text not null,
		byte_count bigint not null,
		primary key (team_id, quota_name)
	);

	create function track_storage_usage() returns trigger language plpgsql as $$
	begin
		if tg_op <> 'DELETE' then
			insert into storage_usage
				select team_id, tg_argv[0], sum(byte_count) from new_rows group by team_id
				on conflict (team_id, quota_name)
				do update set byte_count = storage_usage.byte_count + excluded.byte_count;
		end if;
		if tg_op <> 'INSERT' then
			update storage_usage set byte_count = byte_count - freed_bytes
				from (select team_id, sum(byte_count) as freed_bytes from old_rows group by team_id) freed
				where storage_usage.team_id = freed.team_id and quota_name = tg_argv[0];
		end if;
		return null;
	end $$;
`;

function buildByteCount(table: string, quotaName: QuotaName, expression: string): string {
	return `
		alter table ${table} add byte_count integer not null default 0;
		${buildStorageUsageTriggers(table, quotaName)}
		update ${table} set byte_count = ${expression};`;
}

const STATEMENTS = [
	STORAGE_USAGE,
	...["equipment", "setups", "bags", "shots"].map((table) =>
		buildByteCount(table, "records", `octet_length(row_to_json(${table})::text)`),
	),
	buildByteCount(
		"attachments",
		"attachments",
		"octet_length(content) + coalesce(octet_length(thumbnail), 0)",
	),
];

export const storageUsageMigration: Migration = {
	async up(database) {
		await sql.raw(STATEMENTS.join("\n")).execute(database);
	},
};
