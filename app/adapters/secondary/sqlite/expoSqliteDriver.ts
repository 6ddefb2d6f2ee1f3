import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqliteDriver } from "./sqliteDriver";

export const expoSqliteDriver: SqliteDriver = {
	openConnection: (fileName) => openDatabaseAsync(fileName),
	deleteFile: (fileName) => deleteDatabaseAsync(fileName),
};
