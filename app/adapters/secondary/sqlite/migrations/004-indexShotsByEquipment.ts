// A setup's grinder can be replaced, so `shots_by_setup` cannot bound a read of one grinder's shots.
export const INDEX_SHOTS_BY_EQUIPMENT = `
	CREATE INDEX shots_by_equipment ON records (fields -> '$.equipment_ids', team_id, sort_value, id, dose_g)
		WHERE table_name = 'shots' AND deleted_at IS NULL;
`;
