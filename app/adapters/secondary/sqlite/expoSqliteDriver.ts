import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection, SqliteDriver, SqlValue } from "./sqliteDriver";

/** Unlike the library's, this `getFirstAsync` resolves one native call sooner: before its statement is finalized. */
async function openConnection(fileName: string): Promise<SqliteConnection> {
	const database = await openDatabaseAsync(fileName);
	// An unfinalized statement locks its tables, so every call that may write waits for this.
	let finalization: Promise<unknown> = Promise.resolve();

	return {
		async getFirstAsync<Row>(source: string, parameters: SqlValue[]) {
			const statement = await database.prepareAsync(source);
			try {
				const result = await statement.executeAsync<Row>(parameters);
				return await result.getFirstAsync();
			} finally {
				// Finalizing fails only by repeating the statement's own error.
				finalization = finalization.then(() => statement.finalizeAsync()).catch(() => undefined);
			}
		},
		getAllAsync: (source, parameters) => finalization.then(() => database.getAllAsync(source, parameters)),
		execAsync: (source) => finalization.then(() => database.execAsync(source)),
		closeAsync: () => finalization.then(() => database.closeAsync()),
	};
}

export const expoSqliteDriver: SqliteDriver = {
	openConnection,
	deleteFile: (fileName) => deleteDatabaseAsync(fileName),
};
