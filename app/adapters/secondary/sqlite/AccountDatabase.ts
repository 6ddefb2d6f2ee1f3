import { TaskQueue } from "@/app/core/concurrency/TaskQueue";
import { GatewayError } from "@/app/core/errors/GatewayError";
import type { DatabaseGateway } from "@/app/core/journal/journal.gateway";

import { KIND_SCHEMA } from "./kindSchema";
import { migrateDatabase, MIGRATIONS } from "./migrate";
import type { ExecuteSql, Sql } from "./sql";
import type { SqliteConnection, SqliteDriver } from "./sqliteDriver";
import { runInTransaction } from "./transaction";

// Large enough to keep the search index of 50,000 shots in memory. SQLite allocates it on demand.
const PAGE_CACHE_KIB = 32 * 1024;

function getFileName(accountId: string): string {
	return `${accountId}.db`;
}

/** The open account's SQLite file. One queue orders all access, so no statement lands in another's transaction. */
export class AccountDatabase implements DatabaseGateway {
	private readonly queue = new TaskQueue();
	/** The latest result of each statement of `selectCachedRows`, by its text. */
	private readonly cachedResults = new Map<string, { parametersJson: string; rows: unknown[] }>();
	private current: { accountId: string; connection: SqliteConnection } | null = null;

	constructor(private readonly driver: SqliteDriver) {}

	openDatabase(accountId: string): Promise<void> {
		return this.queue.runTask(async () => {
			if (this.current?.accountId === accountId) return;
			const connection = await this.driver.openConnection(getFileName(accountId));
			try {
				await connection.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}; PRAGMA temp_store = MEMORY`);
				await migrateDatabase(connection, MIGRATIONS);
				await connection.execAsync(KIND_SCHEMA);
			} catch (error) {
				await connection.closeAsync();
				throw error;
			}
			await this.closeCurrentConnection();
			this.current = { accountId, connection };
		});
	}

	deleteDatabase(accountId: string): Promise<void> {
		return this.queue.runTask(async () => {
			if (this.current?.accountId === accountId) await this.closeCurrentConnection();
			// Deleting a missing file fails, and opening it creates it.
			const connection = await this.driver.openConnection(getFileName(accountId));
			await connection.closeAsync();
			await this.driver.deleteFile(getFileName(accountId));
		});
	}

	executeSql<Row = never>(accountId: string, { text, parameters }: Sql): Promise<Row[]> {
		return this.queue.runTask(() => this.getConnection(accountId).getAllAsync<Row>(text, parameters));
	}

	/**
	 * Reuses the rows of a repeated SELECT until the next transaction. The statement must not read `key_values`,
	 * the only table that is written outside transactions.
	 */
	selectCachedRows<Row>(accountId: string, { text, parameters }: Sql): Promise<readonly Row[]> {
		return this.queue.runTask(async () => {
			const connection = this.getConnection(accountId);
			const parametersJson = JSON.stringify(parameters);
			const cachedResult = this.cachedResults.get(text);
			if (cachedResult?.parametersJson === parametersJson) return cachedResult.rows as Row[];
			const rows = await connection.getAllAsync<Row>(text, parameters);
			this.cachedResults.set(text, { parametersJson, rows });
			return rows;
		});
	}

	runTransaction<Result>(
		accountId: string,
		work: (executeSql: ExecuteSql) => Promise<Result>,
	): Promise<Result> {
		return this.queue.runTask(() => {
			const connection = this.getConnection(accountId);
			this.cachedResults.clear();
			const executeSql: ExecuteSql = ({ text, parameters }) => connection.getAllAsync(text, parameters);
			return runInTransaction(connection, () => work(executeSql));
		});
	}

	private getConnection(accountId: string): SqliteConnection {
		if (this.current?.accountId !== accountId) {
			throw new GatewayError("session_changed", `The database of accountId ${accountId} is not open`);
		}
		return this.current.connection;
	}

	private async closeCurrentConnection(): Promise<void> {
		const connection = this.current?.connection;
		this.current = null;
		this.cachedResults.clear();
		await connection?.closeAsync();
	}
}
