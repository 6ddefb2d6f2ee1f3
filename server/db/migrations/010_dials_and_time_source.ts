import { defineRecordMigration } from "../recordMigration";

export const dialsAndTimeSourceMigration = defineRecordMigration({
	columns: {
		equipment: {
			dial_notation: "text",
			dial_min: "text",
			dial_max: "text",
			dial_finer: "text",
			dial_step: "double precision",
			dial_numbers_per_turn: "smallint",
			dial_clicks_per_number: "smallint",
			dial_last_letter: "text",
		},
		shots: { time_source: "text" },
	},
});
