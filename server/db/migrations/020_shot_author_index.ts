import { type Migration, sql } from "kysely";

/** Account deletion finds the user's shots across all teams, to revoke their share links. */
export const shotAuthorIndexMigration: Migration = {
	async up(database) {
		await sql`create index on shots (author_id)`.execute(database);
	},
};
