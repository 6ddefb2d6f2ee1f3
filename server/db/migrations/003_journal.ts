import { type Migration, sql } from "kysely";

/**
 * Field columns are nullable because the purge erases them. References between records have no foreign keys,
 * since they bind live rows only and some are arrays: a push checks them under the team's lock.
 */
function buildRecordTable(name: string, fieldColumns: string): string {
	return `
		create table ${name} (
			team_id uuid not null references teams on delete cascade,
			id uuid not null,
			changed_at timestamptz not null,
			updated_at timestamptz not null,
			deleted_at timestamptz,
			created_at timestamptz,
			edit_id text,
			prior_edit_ids text[],
			conflicts jsonb,
			${fieldColumns},
			primary key (id, team_id)
		);
		create index on ${name} (team_id, changed_at);
		create index ${name}_unpurged_tombstones on ${name} (deleted_at)
			where deleted_at is not null and created_at is not null;
	`;
}

const EQUIPMENT_COLUMNS = "kind text, brand text, model text, notes text, retired_at timestamptz";

const SETUP_COLUMNS = `
	name text, grinder_id uuid, basket_id uuid, machine_id uuid, accessory_ids uuid[], retired_at timestamptz`;

const BAG_COLUMNS = `
	roaster text, name text, origin text, process text, roast_level text, roast_date date, notes text,
	weight_g double precision, adjustment_g double precision,
	status text, opened_at timestamptz, completed_at timestamptz`;

const SHOT_COLUMNS = `
	bag_id uuid, setup_id uuid, equipment_ids uuid[], author_id uuid, pulled_at timestamptz,
	dose_g double precision, yield_g double precision, time_s double precision, temp_c double precision,
	grind text, strength smallint, extraction smallint, descriptors text[], notes text,
	photo_path text, photo_updated_at timestamptz`;

const JOURNAL_TABLES = `
	${buildRecordTable("equipment", EQUIPMENT_COLUMNS)}
	${buildRecordTable("setups", SETUP_COLUMNS)}
	${buildRecordTable("bags", BAG_COLUMNS)}
	${buildRecordTable("shots", SHOT_COLUMNS)}

	create table photos (
		team_id uuid not null,
		shot_id uuid not null,
		image bytea not null,
		thumbnail bytea not null,
		primary key (team_id, shot_id),
		foreign key (team_id, shot_id) references shots (team_id, id) on delete cascade
	);
	-- JPEG is compressed already.
	alter table photos alter image set storage external, alter thumbnail set storage external;

	create table checkpoints (
		team_id uuid not null references teams on delete cascade,
		changed_at timestamptz not null,
		primary key (team_id, changed_at)
	);
`;

export const journalMigration: Migration = {
	async up(database) {
		await sql.raw(JOURNAL_TABLES).execute(database);
	},
};
