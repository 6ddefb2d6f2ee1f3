export const INDEX_SHOTS_BY_AUTHOR = `
	CREATE INDEX shots_by_author ON records (fields ->> '$.author_id', team_id, sort_value, id, bag_id)
		WHERE table_name = 'shots' AND deleted_at IS NULL;
`;
