import { type Migration, Migrator, sql } from "kysely";

import type { Database } from "./database";
import { MIGRATIONS } from "./migrations";

/**
 * Applies the pending migrations in one transaction, under a lock that other processes wait for, and returns
 * their names. Throws, and changes nothing, if one fails or if the database has a migration not in `migrations`.
 */
export function migrateDatabase(
	database: Database,
	migrations: Record<string, Migration> = MIGRATIONS,
): Promise<string[]> {
	// The migrator accepts a connection, but not a `Transaction`.
	return database.connection().execute(async (connection) => {
		await sql`begin; set local lock_timeout = 0`.execute(connection);
		await sql`select pg_advisory_xact_lock(hashtext('pucknote migrations'))`.execute(connection);
		const provider = { getMigrations: async () => migrations };
		const migrator = new Migrator({ db: connection, provider, disableTransactions: true });
		const { error, results = [] } = await migrator.migrateToLatest();
		await (error ? sql`rollback` : sql`commit`).execute(connection);
		if (error) throw error;
		return results.map(({ migrationName }) => migrationName);
	});
}
