import type { Coffee, DialInGateway } from "@/app/core/dialIn/dialIn.gateway";
import { buildSearchText } from "@/app/core/journal/searchText";

import type { AccountDatabase } from "./AccountDatabase";
import { parseRecordView, RECORD_VIEW_COLUMNS, type RecordViewRow } from "./recordViews";
import { sql, type Sql } from "./sql";

// These limits keep the cost of a starting recipe the same for any journal.
const RECENT_SETUP_SHOT_COUNT = 1000;
const SAME_COFFEE_BAG_COUNT = 100;

const MAX_CODE_POINT = "\u{10FFFF}";

/** A view has no rowid, so this repeats the definition of `live_shots`. */
function selectLatestShotRowIds(teamId: string, condition: Sql, limit: number): Sql {
	return sql`
		SELECT shot.rowid FROM records shot
		WHERE shot.table_name = 'shots' AND shot.deleted_at IS NULL AND shot.team_id = ${teamId} AND ${condition}
		ORDER BY shot.sort_value DESC, shot.id DESC LIMIT ${limit}`;
}

export function createDialInAdapter(database: AccountDatabase): DialInGateway {
	return {
		async listGrinderShots({ accountId, teamId }, grinderId, { cursor, limit }) {
			// Shots have no index by equipment, so they are read through each setup that has used the grinder.
			const isEarlierSetupShot = sql`
				shot.setup_id IS grinder_setups.id AND (shot.sort_value, shot.id) < (${cursor.sortValue}, ${cursor.id})`;
			const rows = await database.executeSql<RecordViewRow>(
				accountId,
				sql`
					WITH grinder_setups AS (
						SELECT DISTINCT nullif(setup_id, '') AS id FROM shot_counts
						WHERE team_id = ${teamId} AND shot_count > 0 AND instr(equipment_ids, ${grinderId})
					)
					SELECT ${RECORD_VIEW_COLUMNS} FROM grinder_setups
					CROSS JOIN records record ON record.rowid IN (${selectLatestShotRowIds(teamId, isEarlierSetupShot, limit)})
					WHERE instr(record.fields -> '$.equipment_ids', ${grinderId})
					ORDER BY record.sort_value DESC, record.id DESC LIMIT ${limit}`,
			);
			return rows.map(parseRecordView<"shots">);
		},

		async listRecipeCandidates({ accountId, teamId }, { roaster, name }, setupId) {
			// A bag's search text starts with its roaster and name.
			const prefix = buildSearchText("bags", { roaster, name });
			// The unary plus disables the setup index, since the bag index is the more selective one.
			const isBagShotOnSetup = sql`shot.bag_id = bag.id AND +shot.setup_id IS ${setupId}`;
			const rows = await database.executeSql<RecordViewRow & Coffee>(
				accountId,
				sql`
					WITH recent_bags AS (
						SELECT bag_id AS id FROM live_shots WHERE setup_id IS ${setupId} AND team_id = ${teamId}
						ORDER BY sort_value DESC LIMIT ${RECENT_SETUP_SHOT_COUNT}
					), same_coffee_bags AS (
						SELECT id FROM live_bags
						WHERE team_id = ${teamId} AND search_text BETWEEN ${prefix} AND ${prefix + MAX_CODE_POINT}
						ORDER BY search_text DESC, sort_value DESC LIMIT ${SAME_COFFEE_BAG_COUNT}
					), candidates AS (
						SELECT id FROM recent_bags UNION SELECT id FROM same_coffee_bags
					)
					SELECT ${RECORD_VIEW_COLUMNS},
						bag.fields ->> '$.roaster' AS roaster,
						bag.fields ->> '$.name' AS name,
						bag.fields ->> '$.roast_level' AS roast_level
					FROM candidates
					CROSS JOIN live_bags bag ON bag.id = candidates.id AND bag.team_id = ${teamId}
					CROSS JOIN records record ON record.rowid = (${selectLatestShotRowIds(teamId, isBagShotOnSetup, 1)})
					ORDER BY record.sort_value DESC, record.id DESC`,
			);
			return rows.map((row) => ({
				coffee: { roaster: row.roaster, name: row.name, roast_level: row.roast_level },
				shot: parseRecordView<"shots">(row),
			}));
		},
	};
}
