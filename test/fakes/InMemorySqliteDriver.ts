import { Database } from "node-sqlite3-wasm";

import type { SqliteConnection, SqliteDriver } from "@/app/adapters/secondary/sqlite/sqliteDriver";

/** Real SQLite with its files in memory. A file outlives its connection, as it does on a phone. */
export class InMemorySqliteDriver implements SqliteDriver {
	readonly files = new Map<string, Database>();
	/** A statement that matches this pattern fails. */
	failingStatement: RegExp | null = null;

	async openConnection(fileName: string): Promise<SqliteConnection> {
		const database = this.files.get(fileName) ?? new Database();
		this.files.set(fileName, database);
		// A killed app leaves its transaction open, and SQLite rolls it back at the next open.
		if (database.inTransaction) database.exec("ROLLBACK");
		return {
			execAsync: async (source) => database.exec(this.checkStatement(source)),
			getAllAsync: async (source, parameters) =>
				database.all(this.checkStatement(source), parameters) as never,
			getFirstAsync: async (source, parameters) =>
				(database.all(this.checkStatement(source), parameters)[0] ?? null) as never,
			closeAsync: async () => undefined,
		};
	}

	async deleteFile(fileName: string) {
		this.files.get(fileName)?.close();
		this.files.delete(fileName);
	}

	private checkStatement(source: string) {
		if (this.failingStatement?.test(source)) throw new Error("SQLITE_FULL: database or disk is full");
		return source;
	}
}
