import { defineRecordMigration } from "../recordMigration";

export const stockMigration = defineRecordMigration({
	newTables: ["portion_batches", "coffee_uses"],
	columns: {
		portion_batches: {
			bag_id: "uuid",
			portion_count: "integer",
			portion_g: "double precision",
			freeze_date: "date",
			notes: "text",
		},
		coffee_uses: {
			bag_id: "uuid",
			purpose: "text",
			amount_g: "double precision",
			use_date: "date",
			portion_batch_id: "uuid",
			portion_count: "integer",
			shot_id: "uuid",
			offset_g: "double precision",
			notes: "text",
		},
		bags: { past_freezes: "jsonb" },
		shots: { portion_batch_id: "uuid" },
	},
	followUpSql: `
		create index on portion_batches (bag_id, team_id);
		create index on coffee_uses (bag_id, team_id);
		create index on coffee_uses (portion_batch_id, team_id) where portion_batch_id is not null;
		create index on shots (portion_batch_id, team_id) where portion_batch_id is not null;`,
});
