import { type Migration, sql } from "kysely";

export const ratingAndFreezeDatesMigration: Migration = {
	async up(database) {
		await sql`
			alter table shots add rating smallint;
			alter table bags add freeze_date date, add thaw_date date;
		`.execute(database);
	},
};
