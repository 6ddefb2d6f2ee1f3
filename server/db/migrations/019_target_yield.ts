import { defineRecordMigration } from "../recordMigration";

export const targetYieldMigration = defineRecordMigration({
	columns: { shots: { target_yield_g: "double precision" } },
});
