// There are no foreign keys, because a pulled page can hold a shot whose bag is on a later page.
const RECORDS = `
	CREATE TABLE records (
		team_id TEXT NOT NULL,
		table_name TEXT NOT NULL,
		id TEXT NOT NULL,
		updated_at TEXT NOT NULL,
		deleted_at TEXT,
		sync_status TEXT NOT NULL,
		base_updated_at TEXT,
		bag_id TEXT AS (fields ->> '$.bag_id') STORED,
		setup_id TEXT AS (fields ->> '$.setup_id') STORED,
		dose_g REAL AS (fields ->> '$.dose_g') STORED,
		status TEXT AS (fields ->> '$.status') STORED,
		sort_value TEXT AS (coalesce(fields ->> '$.pulled_at', fields ->> '$.created_at')) STORED,
		search_text TEXT NOT NULL,
		fields TEXT NOT NULL,
		server_version TEXT,
		rejection_reason TEXT,
		edit_id TEXT,
		prior_edit_ids TEXT,
		resolved_edit_ids TEXT,
		conflicts TEXT,
		PRIMARY KEY (id, table_name, team_id)
	);

	CREATE INDEX unsynced_records ON records (team_id, sync_status) WHERE sync_status <> 'synced';
	CREATE INDEX conflicted_records ON records (team_id) WHERE conflicts IS NOT NULL;
	CREATE INDEX unpurged_tombstones ON records (team_id, deleted_at) WHERE deleted_at IS NOT NULL AND fields <> '{}';

	CREATE VIEW live_shots AS SELECT * FROM records WHERE table_name = 'shots' AND deleted_at IS NULL;
	CREATE INDEX shots_by_time ON records (team_id, sort_value, id, bag_id, search_text)
		WHERE table_name = 'shots' AND deleted_at IS NULL;
	CREATE INDEX shots_by_bag ON records (bag_id, team_id, sort_value, id, dose_g)
		WHERE table_name = 'shots' AND deleted_at IS NULL;
	CREATE INDEX shots_by_setup ON records (setup_id, team_id, sort_value, id)
		WHERE table_name = 'shots' AND deleted_at IS NULL;

	CREATE VIEW live_bags AS SELECT * FROM records WHERE table_name = 'bags' AND deleted_at IS NULL;
	CREATE INDEX bags_by_time ON records (team_id, sort_value, id, search_text)
		WHERE table_name = 'bags' AND deleted_at IS NULL;
	CREATE INDEX bags_by_text ON records (team_id, search_text, sort_value)
		WHERE table_name = 'bags' AND deleted_at IS NULL;
	CREATE INDEX bags_by_status ON records (team_id, status, sort_value, id)
		WHERE table_name = 'bags' AND deleted_at IS NULL;

	CREATE VIEW live_setups AS SELECT * FROM records WHERE table_name = 'setups' AND deleted_at IS NULL;
	CREATE INDEX setups_by_time ON records (team_id, sort_value) WHERE table_name = 'setups' AND deleted_at IS NULL;

	CREATE VIEW live_equipment AS SELECT * FROM records WHERE table_name = 'equipment' AND deleted_at IS NULL;
	CREATE INDEX equipment_by_time ON records (team_id, sort_value)
		WHERE table_name = 'equipment' AND deleted_at IS NULL;
`;

function buildShotCountTrigger(name: string, event: string, row: "new" | "old"): string {
	return `
		CREATE TRIGGER ${name} AFTER ${event} ON records
		WHEN ${row}.table_name = 'shots' AND ${row}.deleted_at IS NULL BEGIN
			INSERT INTO shot_counts VALUES (
				${row}.team_id, coalesce(${row}.setup_id, ''), ${row}.fields -> '$.equipment_ids', ${row === "new" ? 1 : -1}
			) ON CONFLICT DO UPDATE SET shot_count = shot_count + excluded.shot_count;
		END;
	`;
}

// Live shots per combination of setup and equipment, so that a usage count never scans the shots.
const SHOT_COUNTS = `
	CREATE TABLE shot_counts (
		team_id TEXT NOT NULL,
		setup_id TEXT NOT NULL,
		equipment_ids TEXT NOT NULL,
		shot_count INTEGER NOT NULL,
		PRIMARY KEY (team_id, setup_id, equipment_ids)
	) WITHOUT ROWID;
	${buildShotCountTrigger("count_inserted_shot", "INSERT", "new")}
	${buildShotCountTrigger("count_updated_shot", "UPDATE OF fields, deleted_at", "new")}
	${buildShotCountTrigger("uncount_updated_shot", "UPDATE OF fields, deleted_at", "old")}
	${buildShotCountTrigger("uncount_deleted_shot", "DELETE", "old")}
`;

const DEVICE_STATE = `
	CREATE TABLE photos (
		team_id TEXT NOT NULL,
		shot_id TEXT NOT NULL,
		file_name TEXT,
		thumbnail_file_name TEXT,
		photo_path TEXT,
		updated_at TEXT NOT NULL,
		sync_status TEXT NOT NULL,
		PRIMARY KEY (shot_id, team_id)
	);
	CREATE INDEX unsynced_photos ON photos (team_id, sync_status) WHERE sync_status <> 'synced';
	CREATE INDEX missing_photos ON photos (team_id, thumbnail_file_name IS NULL, updated_at)
		WHERE file_name IS NULL AND photo_path IS NOT NULL;

	CREATE TABLE sync_states (
		team_id TEXT PRIMARY KEY,
		cursor TEXT,
		checkpoint TEXT,
		clock_offset_ms INTEGER NOT NULL,
		last_synced_at TEXT
	);

	CREATE TABLE key_values (
		team_id TEXT NOT NULL,
		key TEXT NOT NULL,
		value TEXT NOT NULL,
		PRIMARY KEY (team_id, key)
	);
`;

export const CREATE_JOURNAL = RECORDS + SHOT_COUNTS + DEVICE_STATE;
