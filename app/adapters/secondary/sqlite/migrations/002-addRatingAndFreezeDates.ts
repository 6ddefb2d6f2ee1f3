// json_insert keeps a value that was pulled before this upgrade. A purged tombstone stays empty.
export const ADD_RATING_AND_FREEZE_DATES = `
	UPDATE records SET
		fields = json_insert(fields, '$.rating', NULL),
		server_version = json_insert(server_version, '$.fields.rating', NULL)
	WHERE table_name = 'shots' AND fields <> '{}';

	UPDATE records SET
		fields = json_insert(fields, '$.freeze_date', NULL, '$.thaw_date', NULL),
		server_version = json_insert(server_version, '$.fields.freeze_date', NULL, '$.fields.thaw_date', NULL)
	WHERE table_name = 'bags' AND fields <> '{}';

	CREATE INDEX shots_by_rating ON records (bag_id, team_id, fields ->> '$.rating', sort_value)
		WHERE table_name = 'shots' AND deleted_at IS NULL AND fields ->> '$.rating' IS NOT NULL;
`;
