import { defineRecordMigration } from "../recordMigration";

export const coffeeDetailsAndTdsMigration = defineRecordMigration({
	columns: {
		bags: {
			variety: "text",
			is_decaf: "boolean",
			tasting_notes: "text",
			price: "double precision",
			currency: "text",
			rating: "smallint",
			would_buy_again: "boolean",
		},
		shots: { tds_percent: "double precision" },
	},
});
