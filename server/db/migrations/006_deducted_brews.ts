import { type Migration, sql } from "kysely";

export const deductedBrewsMigration: Migration = {
	async up(database) {
		await sql`
			alter table bags add deducted_shot_ids uuid[], add deducted_doses_g double precision[];
		`.execute(database);
	},
};
