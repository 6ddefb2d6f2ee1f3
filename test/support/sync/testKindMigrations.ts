import { defineRecordMigration } from "@/server/db/recordMigration";

/** A mock of `server/db/migrations`, with the tables of `testKinds.ts`. */
export const MIGRATIONS = {
	...jest.requireActual("@/server/db/migrations").MIGRATIONS,
	"999_test_kinds": defineRecordMigration({
		newTables: ["jars", "labels"],
		columns: { jars: { parent_id: "uuid" }, labels: { parent_id: "uuid" }, shots: { jar_id: "uuid" } },
	}),
};
