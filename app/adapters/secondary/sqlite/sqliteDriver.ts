export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqliteConnection {
	execAsync(source: string): Promise<void>;
	getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
	/** `source` must not write. */
	getFirstAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row | null>;
	closeAsync(): Promise<void>;
}

export interface SqliteDriver {
	openConnection(fileName: string): Promise<SqliteConnection>;
	deleteFile(fileName: string): Promise<void>;
}
