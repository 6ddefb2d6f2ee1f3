import type { EquipmentGateway } from "@/app/core/equipment/equipment.gateway";
import type { JournalScope } from "@/app/core/journal/journal.model";

import type { AccountDatabase } from "./AccountDatabase";
import { parseRecordView, RECORD_VIEW_COLUMNS, type RecordViewRow } from "./recordViews";
import { sql } from "./sql";

/** `countRows` has a row of `shot_counts` for each record that it uses, whose id is `recordId`. */
const SOURCES = {
	equipment: {
		view: sql`live_equipment`,
		countRows: sql`shot_counts counts, json_each(counts.equipment_ids) item`,
		recordId: sql`CAST(item.value AS TEXT)`,
	},
	setups: { view: sql`live_setups`, countRows: sql`shot_counts counts`, recordId: sql`counts.setup_id` },
};

export function createEquipmentAdapter(database: AccountDatabase): EquipmentGateway {
	async function listWithShotCounts<Table extends keyof typeof SOURCES>(scope: JournalScope, table: Table) {
		const { view, countRows, recordId } = SOURCES[table];
		const rows = await database.selectCachedRows<RecordViewRow & { shot_count: number }>(
			scope.accountId,
			sql`
				SELECT ${RECORD_VIEW_COLUMNS}, coalesce(usage.shot_count, 0) AS shot_count
				FROM ${view} record
				LEFT JOIN (
					SELECT ${recordId} AS record_id, total(counts.shot_count) AS shot_count
					FROM ${countRows} WHERE counts.team_id = ${scope.teamId} GROUP BY record_id
				) usage ON usage.record_id = record.id
				WHERE record.team_id = ${scope.teamId}
				ORDER BY record.sort_value, record.id`,
		);
		return rows.map((row) => ({ ...parseRecordView<Table>(row), shotCount: row.shot_count }));
	}

	return {
		listEquipment: (scope) => listWithShotCounts(scope, "equipment"),
		listSetups: (scope) => listWithShotCounts(scope, "setups"),
	};
}
