import type { EquipmentGateway } from "@/app/core/equipment/equipment.gateway";
import type { JournalScope } from "@/app/core/journal/journal.model";

import type { AccountDatabase } from "./AccountDatabase";
import { parseRecordView, RECORD_VIEW_COLUMNS, type RecordViewRow } from "./recordViews";
import { sql } from "./sql";

const SOURCES = {
	equipment: { view: sql`live_equipment`, usesRecord: sql`instr(counts.equipment_ids, record.id)` },
	setups: { view: sql`live_setups`, usesRecord: sql`counts.setup_id = record.id` },
};

export function createEquipmentAdapter(database: AccountDatabase): EquipmentGateway {
	async function listWithShotCounts<Table extends keyof typeof SOURCES>(scope: JournalScope, table: Table) {
		const { view, usesRecord } = SOURCES[table];
		const rows = await database.executeSql<RecordViewRow & { shot_count: number }>(
			scope.accountId,
			sql`
				SELECT ${RECORD_VIEW_COLUMNS},
					(
						SELECT total(shot_count) FROM shot_counts counts WHERE counts.team_id = record.team_id AND ${usesRecord}
					) AS shot_count
				FROM ${view} record WHERE record.team_id = ${scope.teamId}
				ORDER BY record.sort_value, record.id`,
		);
		return rows.map((row) => ({ ...parseRecordView<Table>(row), shotCount: row.shot_count }));
	}

	return {
		listEquipment: (scope) => listWithShotCounts(scope, "equipment"),
		listSetups: (scope) => listWithShotCounts(scope, "setups"),
	};
}
