function replaceShotCountTrigger(name: string, event: string, row: "new" | "old"): string {
	const sign = row === "new" ? 1 : -1;
	return `
		DROP TRIGGER ${name};
		CREATE TRIGGER ${name} AFTER ${event} ON records
		WHEN ${row}.table_name = 'shots' AND ${row}.deleted_at IS NULL BEGIN
			INSERT INTO shot_counts VALUES (
				${row}.team_id, coalesce(${row}.setup_id, ''), ${row}.fields -> '$.equipment_ids',
				${sign}, ${sign} * round(${row}.dose_g * 1000)
			) ON CONFLICT DO UPDATE SET shot_count = shot_count + excluded.shot_count, dose_mg = dose_mg + excluded.dose_mg;
		END;`;
}

// The doses beside the counts, so that a grinder's total never scans its shots.
const ADD_DOSE_SUMS = `
	ALTER TABLE shot_counts ADD COLUMN dose_mg INTEGER NOT NULL DEFAULT 0;
	REPLACE INTO shot_counts
	SELECT team_id, coalesce(setup_id, ''), fields -> '$.equipment_ids', count(*), total(round(dose_g * 1000))
	FROM live_shots GROUP BY 1, 2, 3;

	${replaceShotCountTrigger("count_inserted_shot", "INSERT", "new")}
	${replaceShotCountTrigger("count_updated_shot", "UPDATE OF fields, deleted_at", "new")}
	${replaceShotCountTrigger("uncount_updated_shot", "UPDATE OF fields, deleted_at", "old")}
	${replaceShotCountTrigger("uncount_deleted_shot", "DELETE", "old")}
`;

// A setup's grinder can be replaced, so `shots_by_setup` cannot bound a read of one grinder's shots.
export const INDEX_SHOTS_BY_EQUIPMENT = `
	CREATE INDEX shots_by_equipment ON records (fields -> '$.equipment_ids', team_id, sort_value, id, dose_g)
		WHERE table_name = 'shots' AND deleted_at IS NULL;
	${ADD_DOSE_SUMS}
`;
