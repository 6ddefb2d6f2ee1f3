import {
	CompiledQuery,
	type DatabaseConnection,
	type Dialect,
	PostgresAdapter,
	PostgresDriver,
	PostgresIntrospector,
	PostgresQueryCompiler,
	type TransactionSettings,
} from "kysely";
import type { Pool } from "pg";

import { LOCK_TIMEOUT_MS } from "./pool";

// The first releases the locks of a process that froze or lost its network inside a transaction. The second
// repeats a session setting that PgBouncer does not restore.
const TRANSACTION_TIMEOUTS = `set local idle_in_transaction_session_timeout = '20s'; set local lock_timeout = ${LOCK_TIMEOUT_MS}`;

class TransactionTimeoutDriver extends PostgresDriver {
	override async beginTransaction(connection: DatabaseConnection, settings: TransactionSettings) {
		const { isolationLevel = "read committed", accessMode = "" } = settings;
		const statements = `begin isolation level ${isolationLevel} ${accessMode}; ${TRANSACTION_TIMEOUTS}`;
		await connection.executeQuery(CompiledQuery.raw(statements));
	}
}

/** Omits Kysely's session-level migration lock. `migrateDatabase` takes a transaction-level one. */
class NoMigrationLockAdapter extends PostgresAdapter {
	override async acquireMigrationLock() {}
	override async releaseMigrationLock() {}
}

/** Keeps no state in the session, because transaction pooling runs each transaction in a different one. */
export function createDialect(pool: Pool): Dialect {
	return {
		createDriver: () => new TransactionTimeoutDriver({ pool }),
		createAdapter: () => new NoMigrationLockAdapter(),
		createQueryCompiler: () => new PostgresQueryCompiler(),
		createIntrospector: (database) => new PostgresIntrospector(database),
	};
}
