// `sort_value` is a copy of the record's, so that an index can order the downloads. The files keep their names.
export const CREATE_ATTACHMENTS = `
	CREATE TABLE attachments (
		team_id TEXT NOT NULL,
		table_name TEXT NOT NULL,
		record_id TEXT NOT NULL,
		slot TEXT NOT NULL,
		file_name TEXT,
		thumbnail_file_name TEXT,
		path TEXT,
		updated_at TEXT NOT NULL,
		sync_status TEXT NOT NULL,
		failure_count INTEGER NOT NULL DEFAULT 0,
		rejection_reason TEXT,
		retry_at TEXT,
		byte_count INTEGER,
		opened_at TEXT,
		sort_value TEXT,
		used_at TEXT AS (max(updated_at, coalesce(sort_value, ''), coalesce(opened_at, ''))) STORED,
		PRIMARY KEY (record_id, table_name, slot, team_id)
	);

	INSERT INTO attachments (
		team_id, table_name, record_id, slot, file_name, thumbnail_file_name, path, updated_at, sync_status,
		rejection_reason, sort_value
	)
	SELECT photo.team_id, 'shots', shot_id, 'photo', file_name, thumbnail_file_name, photo_path, photo.updated_at,
		photo.sync_status, iif(photo.sync_status = 'error', 'Its photo couldn’t be read', NULL), shot.sort_value
	FROM photos photo
		LEFT JOIN records shot ON shot.id = shot_id AND shot.table_name = 'shots' AND shot.team_id = photo.team_id;
	DROP TABLE photos;

	CREATE INDEX unsynced_attachments ON attachments (team_id, sync_status) WHERE sync_status <> 'synced';
	CREATE INDEX missing_thumbnails ON attachments (team_id, slot, failure_count, sort_value DESC)
		WHERE thumbnail_file_name IS NULL AND path IS NOT NULL;
	CREATE INDEX missing_attachments ON attachments (team_id, failure_count, used_at DESC)
		WHERE file_name IS NULL AND path IS NOT NULL;
	CREATE INDEX cached_attachments ON attachments (team_id, used_at, byte_count)
		WHERE file_name IS NOT NULL AND sync_status = 'synced';
`;
