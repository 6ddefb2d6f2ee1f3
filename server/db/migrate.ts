import { Migrator } from "kysely";

import type { Database } from "./database";
import { MIGRATIONS } from "./migrations";

/**
 * Applies the pending migrations in one transaction, under a lock that other processes wait for, and returns
 * their names. Throws, and changes nothing, if one fails or if the database has a migration not in `migrations`.
 */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<string[]> {
	const migrator = new Migrator({ db: database, provider: { getMigrations: async () => migrations } });
	const { error, results = [] } = await migrator.migrateToLatest();
	if (error) throw error;
	return results.map(({ migrationName }) => migrationName);
}
