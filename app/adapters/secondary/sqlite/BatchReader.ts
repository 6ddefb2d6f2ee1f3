import { buildColumnList } from "./select";
import { sql, type Sql } from "./sql";
import type { SqliteConnection } from "./sqliteDriver";

export interface Read {
	/** A scalar subquery whose value is text. */
	subquery: Sql;
	isCached: boolean;
}

/** Evaluates several reads in one statement, because expo-sqlite makes up to five native calls for each statement. */
export class BatchReader {
	/** The latest value of each cached subquery, by its text. */
	private readonly cache = new Map<string, { parametersJson: string; value: string }>();

	/** Resolves to the value of each of `reads`. */
	async readValues(connection: SqliteConnection, reads: Read[]): Promise<string[]> {
		const cachedValues = reads.map((read) => this.findCachedValue(read));
		const columns = reads.flatMap(({ subquery }, index) =>
			cachedValues[index] === undefined ? [[getColumnName(index), subquery] as const] : [],
		);
		const row = columns.length > 0 ? await selectRow(connection, Object.fromEntries(columns)) : {};

		return reads.map(({ subquery, isCached }, index) => {
			const value = cachedValues[index] ?? row[getColumnName(index)]!;
			if (isCached)
				this.cache.set(subquery.text, { parametersJson: JSON.stringify(subquery.parameters), value });
			return value;
		});
	}

	clearCache(): void {
		this.cache.clear();
	}

	private findCachedValue({ subquery }: Read): string | undefined {
		const entry = this.cache.get(subquery.text);
		return entry?.parametersJson === JSON.stringify(subquery.parameters) ? entry.value : undefined;
	}
}

function getColumnName(readIndex: number): string {
	return `read_${readIndex}`;
}

async function selectRow(connection: SqliteConnection, columns: Record<string, Sql>) {
	const { text, parameters } = sql`SELECT ${buildColumnList(columns)}`;
	// A SELECT without FROM has exactly one row.
	return (await connection.getFirstAsync<Record<string, string>>(text, parameters))!;
}
