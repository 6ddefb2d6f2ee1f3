import type { EquipmentGateway } from "@/app/core/equipment/equipment.gateway";
import type { JournalScope } from "@/app/core/journal/journal.model";

import type { AccountDatabase } from "./AccountDatabase";
import { parseRecordView, RECORD_VIEW_SELECTION, type RecordViewRow } from "./recordViews";
import { sql, type Sql } from "./sql";

type CountedRow = RecordViewRow & { shot_count: number };

/** `countRows` has a row of `shot_counts` for each record that it uses, whose id is `recordId`. */
const SOURCES = {
	equipment: {
		view: sql`live_equipment`,
		countRows: sql`shot_counts counts, json_each(counts.equipment_ids) item`,
		recordId: sql`CAST(item.value AS TEXT)`,
	},
	setups: { view: sql`live_setups`, countRows: sql`shot_counts counts`, recordId: sql`counts.setup_id` },
};

/** The SQL equivalent of `listSetupEquipmentIds`, for the row `setup`. It includes nulls. */
const SETUP_SLOTS = sql`json_tree(
	json_extract(setup.fields, '$.grinder_id', '$.basket_id', '$.machine_id', '$.accessory_ids')
)`;

function buildUsageCondition(teamId: string): Sql {
	return sql`usage.shot_count > 0 OR record.id IN (
		SELECT slot.atom FROM live_setups setup, ${SETUP_SLOTS} slot WHERE setup.team_id = ${teamId}
	)`;
}

export function createEquipmentAdapter(database: AccountDatabase): EquipmentGateway {
	async function listWithShotCounts<Table extends keyof typeof SOURCES>(
		scope: JournalScope,
		table: Table,
		condition = sql`TRUE`,
	) {
		const { view, countRows, recordId } = SOURCES[table];
		const columns = { ...RECORD_VIEW_SELECTION, shot_count: sql`coalesce(usage.shot_count, 0)` };
		const clauses = sql`
			FROM ${view} record
			LEFT JOIN (
				SELECT ${recordId} AS record_id, total(counts.shot_count) AS shot_count
				FROM ${countRows} WHERE counts.team_id = ${scope.teamId} GROUP BY record_id
			) usage ON usage.record_id = record.id
			WHERE record.team_id = ${scope.teamId} AND (${condition})
			ORDER BY record.sort_value, record.id`;
		const rows = await database.selectRows<CountedRow>(scope.accountId, { columns, clauses, isCached: true });
		return rows.map((row) => ({ ...parseRecordView<Table>(row), shotCount: row.shot_count }));
	}

	return {
		listEquipment: (scope) => listWithShotCounts(scope, "equipment"),
		listUsedEquipment: (scope) => listWithShotCounts(scope, "equipment", buildUsageCondition(scope.teamId)),
		listSetups: (scope) => listWithShotCounts(scope, "setups"),
	};
}
