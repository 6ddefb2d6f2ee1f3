import { defineRecordMigration } from "../recordMigration";

export const careMigration = defineRecordMigration({
	newTables: ["care_tasks", "care_completions"],
	columns: {
		care_tasks: { equipment_id: "uuid", name: "text", interval_unit: "text", interval_amount: "integer" },
		care_completions: { task_id: "uuid" },
	},
	followUpSql: `
		create index on care_tasks (equipment_id, team_id);
		create index on care_completions (task_id, team_id);`,
});
