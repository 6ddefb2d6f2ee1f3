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

// The first releases the locks of a process that froze or lost its network inside a transaction. The second is
// below the socket timeout, because a backend that waits for a lock does not notice that its client is gone.
const TRANSACTION_TIMEOUTS =
	"set local idle_in_transaction_session_timeout = '20s'; set local lock_timeout = '7s'";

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
