import { TaskQueue } from "@/app/core/concurrency/TaskQueue";
import { GatewayError } from "@/app/core/errors/GatewayError";
import type { DatabaseGateway } from "@/app/core/journal/journal.gateway";

import { KIND_SCHEMA } from "./kindSchema";
import { migrateDatabase, MIGRATIONS } from "./migrate";
import { ReadCache } from "./ReadCache";
import { buildJsonRows, type Select, selectValues } from "./select";
import type { ExecuteSql, Sql } from "./sql";
import type { SqliteConnection, SqliteDriver } from "./sqliteDriver";
import { runInTransaction } from "./transaction";

// Large enough to keep the search index of 50,000 shots in memory. SQLite allocates it on demand.
const PAGE_CACHE_KIB = 32 * 1024;

// Keeps a statement far below SQLite's limits on columns and parameters.
const MAX_BATCH_SIZE = 50;

// Triggers queue the bag of each changed record, and compute the totals of each dequeued bag.
const UPDATE_BAG_TOTALS = "DELETE FROM changed_bags";

interface ReadBatch {
	accountId: string;
	subqueries: Sql[];
	values: Promise<string[]>;
}

function getFileName(accountId: string): string {
	return `${accountId}.db`;
}

/** The open account's SQLite file. One queue orders all access, so no statement lands in another's transaction. */
export class AccountDatabase implements DatabaseGateway {
	private readonly queue = new TaskQueue();
	private readonly cache = new ReadCache();
	/** The last task in the queue, if it is a batch that has not started. */
	private waitingBatch: ReadBatch | null = null;
	private current: { accountId: string; connection: SqliteConnection } | null = null;

	constructor(private readonly driver: SqliteDriver) {}

	openDatabase(accountId: string): Promise<void> {
		return this.enqueueWrite(async () => {
			if (this.current?.accountId === accountId) return;
			const connection = await this.driver.openConnection(getFileName(accountId));
			try {
				await connection.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIB}; PRAGMA temp_store = MEMORY`);
				await migrateDatabase(connection, MIGRATIONS);
				await connection.execAsync(`BEGIN; ${KIND_SCHEMA} COMMIT`);
			} catch (error) {
				await connection.closeAsync();
				throw error;
			}
			await this.closeCurrentConnection();
			this.current = { accountId, connection };
		});
	}

	closeDatabase(): Promise<void> {
		return this.enqueueWrite(() => this.closeCurrentConnection());
	}

	deleteDatabase(accountId: string): Promise<void> {
		return this.enqueueWrite(async () => {
			if (this.current?.accountId === accountId) await this.closeCurrentConnection();
			// Deleting a missing file fails, and opening it creates it.
			const connection = await this.driver.openConnection(getFileName(accountId));
			await connection.closeAsync();
			await this.driver.deleteFile(getFileName(accountId));
		});
	}

	async selectRows<Row>(accountId: string, select: Select<Row>): Promise<Row[]> {
		const subquery = buildJsonRows(select);
		const readJson = () => this.enqueueRead(accountId, subquery);
		const json = await (select.isCached ? this.cache.getOrRead(accountId, subquery, readJson) : readJson());
		return JSON.parse(json) as Row[];
	}

	/** Executes any one statement, so it counts as a write. */
	executeSql<Row = never>(accountId: string, { text, parameters }: Sql): Promise<Row[]> {
		return this.enqueueWrite(() => this.getConnection(accountId).getAllAsync<Row>(text, parameters));
	}

	/** `bag_totals` follows the writes of `work` at the commit, and not before. */
	runTransaction<Result>(
		accountId: string,
		work: (executeSql: ExecuteSql) => Promise<Result>,
	): Promise<Result> {
		return this.enqueueWrite(() => {
			const connection = this.getConnection(accountId);
			const executeSql: ExecuteSql = ({ text, parameters }) => connection.getAllAsync(text, parameters);
			return runInTransaction(connection, () => work(executeSql), UPDATE_BAG_TOTALS);
		});
	}

	/** Every task but a read, whose subquery cannot write, goes through here. Later reads queue behind it. */
	private enqueueWrite<Result>(task: () => Promise<Result>): Promise<Result> {
		this.waitingBatch = null;
		this.cache.clear();
		return this.queue.runTask(task);
	}

	/** Reads that wait in the queue together share one statement. If that fails, each is repeated alone. */
	private async enqueueRead(accountId: string, subquery: Sql): Promise<string> {
		if (
			this.waitingBatch?.accountId !== accountId ||
			this.waitingBatch.subqueries.length === MAX_BATCH_SIZE
		) {
			this.waitingBatch = this.enqueueBatch(accountId);
		}
		const { subqueries, values } = this.waitingBatch;
		const index = subqueries.length;
		subqueries.push(subquery);
		try {
			return (await values)[index]!;
		} catch (error) {
			if (subqueries.length === 1) throw error;
			const [value] = await this.queue.runTask(() => selectValues(this.getConnection(accountId), [subquery]));
			return value!;
		}
	}

	private enqueueBatch(accountId: string): ReadBatch {
		const subqueries: Sql[] = [];
		const values = this.queue.runTask(() => {
			if (this.waitingBatch?.subqueries === subqueries) this.waitingBatch = null;
			return selectValues(this.getConnection(accountId), subqueries);
		});
		return { accountId, subqueries, values };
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
		await connection?.closeAsync();
	}
}
