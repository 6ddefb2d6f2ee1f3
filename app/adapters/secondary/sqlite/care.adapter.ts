import type { CareGateway, CareTask, EquipmentUsage } from "@/app/core/care/care.gateway";

import type { AccountDatabase } from "./AccountDatabase";
import { createRecordReader } from "./recordReader";
import { parseRecordView, RECORD_VIEW_SELECTION, type RecordViewRow } from "./recordViews";
import { sql } from "./sql";

type TaskRow = RecordViewRow & { last_completion: string | null };

const SELECT_TASKS = {
	columns: {
		...RECORD_VIEW_SELECTION,
		last_completion: sql`(
			SELECT json_object('id', completion.id, 'created_at', completion.sort_value)
			FROM live_care_completions completion
			WHERE completion.fields ->> '$.task_id' = +record.id AND completion.team_id = record.team_id
			ORDER BY completion.sort_value DESC, completion.id DESC LIMIT 1
		)`,
	},
	clauses: sql`FROM live_care_tasks record`,
};

const SELECT_COMPLETIONS = {
	columns: RECORD_VIEW_SELECTION,
	clauses: sql`FROM live_care_completions record`,
};

const HAS_ACTIVE_EQUIPMENT = sql`(
	SELECT item.fields ->> '$.retired_at' FROM live_equipment item
	WHERE item.id = record.fields ->> '$.equipment_id' AND item.team_id = record.team_id
) IS NULL`;

function parseTask(row: TaskRow): CareTask {
	const lastCompletion = JSON.parse(row.last_completion ?? "null") as CareTask["lastCompletion"];
	return { ...parseRecordView<"care_tasks">(row), lastCompletion };
}

// A unary plus removes a column's affinity, which would rule out an expression index.
export function createCareAdapter(database: AccountDatabase): CareGateway {
	const completionReader = createRecordReader(
		database,
		SELECT_COMPLETIONS,
		parseRecordView<"care_completions">,
	);
	return {
		async listTasks({ accountId, teamId }, equipmentId) {
			const matchesEquipment = equipmentId
				? sql`record.fields ->> '$.equipment_id' = ${equipmentId}`
				: HAS_ACTIVE_EQUIPMENT;
			const rows = await database.selectRows<TaskRow>(accountId, {
				columns: SELECT_TASKS.columns,
				clauses: sql`
					${SELECT_TASKS.clauses} WHERE record.team_id = ${teamId} AND ${matchesEquipment}
					ORDER BY record.sort_value, record.id`,
			});
			return rows.map(parseTask);
		},

		findTask: createRecordReader(database, SELECT_TASKS, parseTask).findRecord,

		listCompletions: ({ accountId, teamId }, taskId, page) =>
			completionReader.readPage(
				accountId,
				[sql`record.team_id = ${teamId}`, sql`record.fields ->> '$.task_id' = ${taskId}`],
				page,
			),

		async readUsage({ accountId, teamId }, { equipmentId, since, maxShotCount }) {
			const [row] = await database.selectRows<EquipmentUsage>(accountId, {
				columns: { shotCount: sql`count(*)`, groundGrams: sql`total(dose_g)` },
				clauses: sql`FROM (
					SELECT shot.dose_g FROM (
						SELECT DISTINCT equipment_ids FROM shot_counts
						WHERE team_id = ${teamId} AND instr(equipment_ids, ${equipmentId})
					) lists
					CROSS JOIN live_shots shot ON shot.fields -> '$.equipment_ids' = +lists.equipment_ids
						AND shot.team_id = ${teamId} AND shot.sort_value > ${since}
					LIMIT ${maxShotCount}
				)`,
			});
			return { shotCount: 0, groundGrams: 0, ...row };
		},
	};
}
