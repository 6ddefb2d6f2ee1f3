import { defineRecordMigration } from "../recordMigration";

export const remainingSetAtMigration = defineRecordMigration({
	columns: { bags: { remaining_set_at: "timestamptz" } },
});
