import type { SqliteConnection } from "./sqliteDriver";

/** `finalStatement` runs after `work`, in the same native call as the commit. */
export async function runInTransaction<Result>(
	connection: SqliteConnection,
	work: () => Promise<Result>,
	finalStatement = "",
): Promise<Result> {
	await connection.execAsync("BEGIN IMMEDIATE");
	try {
		const result = await work();
		await connection.execAsync(`${finalStatement}; COMMIT`);
		return result;
	} catch (error) {
		// After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK itself fails.
		await connection.execAsync("ROLLBACK").catch(() => undefined);
		throw error;
	}
}
