import { defineRecordMigration } from "../recordMigration";

export const firstDripMigration = defineRecordMigration({
	columns: { shots: { first_drip_s: "double precision" } },
});
