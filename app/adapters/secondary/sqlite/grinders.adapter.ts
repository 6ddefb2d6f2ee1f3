import type { GrinderGateway, GrinderShotFilter } from "@/app/core/grinders/grinders.gateway";
import type { PageRequest } from "@/app/core/journal/journal.model";

import type { AccountDatabase } from "./AccountDatabase";
import { parseRecordView, RECORD_VIEW_SELECTION, type RecordViewRow } from "./recordViews";
import { sql, type Sql } from "./sql";

/** Selects each distinct `equipment_ids` that the grinder's shots have. */
function selectEquipmentLists(teamId: string, grinderId: string | null): Sql {
	const hasNoGrinder = sql`NOT EXISTS (
		SELECT 1 FROM live_equipment item
		WHERE item.team_id = ${teamId} AND instr(equipment_ids, item.id) AND item.fields ->> '$.kind' = 'grinder'
	)`;
	return sql`
		SELECT DISTINCT equipment_ids FROM shot_counts
		WHERE team_id = ${teamId} AND shot_count > 0
			AND ${grinderId === null ? hasNoGrinder : sql`instr(equipment_ids, ${grinderId})`}`;
}

/** The clauses that select a page of the grinder's shots, aliased as `record`. */
export function buildGrinderShotClauses(
	teamId: string,
	{ grinderId, bagId }: GrinderShotFilter,
	{ cursor, limit }: PageRequest,
): Sql {
	// The unary plus on the left disables the equipment index, since the bag index is the more selective
	// one. On the right it removes the column's affinity, which would rule out an expression index.
	const matchesFilter = bagId
		? sql`shot.bag_id = ${bagId} AND +(shot.fields -> '$.equipment_ids') = lists.equipment_ids`
		: sql`shot.fields -> '$.equipment_ids' = +lists.equipment_ids`;
	const isBeforeCursor = cursor
		? sql`(shot.sort_value, shot.id) < (${cursor.sortValue}, ${cursor.id})`
		: sql`TRUE`;
	// A view has no rowid, so the subquery repeats the definition of `live_shots`.
	return sql`
		FROM (${selectEquipmentLists(teamId, grinderId)}) lists
		CROSS JOIN records record ON record.rowid IN (
			SELECT shot.rowid FROM records shot
			WHERE shot.table_name = 'shots' AND shot.deleted_at IS NULL AND shot.team_id = ${teamId}
				AND ${matchesFilter} AND ${isBeforeCursor}
			ORDER BY shot.sort_value DESC, shot.id DESC LIMIT ${limit}
		)
		ORDER BY record.sort_value DESC, record.id DESC LIMIT ${limit}`;
}

export function createGrinderAdapter(database: AccountDatabase): GrinderGateway {
	return {
		async listGrinderShots({ accountId, teamId }, filter, page) {
			const clauses = buildGrinderShotClauses(teamId, filter, page);
			const rows = await database.selectRows<RecordViewRow>(accountId, {
				columns: RECORD_VIEW_SELECTION,
				clauses,
				isCached: true,
			});
			return rows.map(parseRecordView<"shots">);
		},

		async listUsedSettings({ accountId, teamId }, grinderId, limit) {
			const rows = await database.selectRows<{ grind: string }>(accountId, {
				columns: { grind: sql`record.fields ->> '$.grind'` },
				clauses: buildGrinderShotClauses(teamId, { grinderId }, { cursor: null, limit }),
				isCached: true,
			});
			return rows.map((row) => row.grind);
		},

		async sumDoses({ accountId, teamId }, grinderId) {
			const [row] = await database.selectRows<{ dose_sum: number }>(accountId, {
				columns: { dose_sum: sql`total(dose_mg) / 1000` },
				clauses: sql`FROM shot_counts WHERE team_id = ${teamId} AND instr(equipment_ids, ${grinderId})`,
			});
			return row?.dose_sum ?? 0;
		},
	};
}
