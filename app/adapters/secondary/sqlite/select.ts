import { sql, type Sql } from "./sql";
import type { SqliteConnection } from "./sqliteDriver";

/** The expression of each column of `Row`. */
export type Selection<Row> = Record<keyof Row, Sql>;

export interface Select<Row = unknown> {
	columns: Selection<Row>;
	/** FROM and the clauses after it. */
	clauses?: Sql;
	/** Reuses the rows until the next write. */
	isCached?: boolean;
}

export function buildColumnList(columns: Record<string, Sql>): Sql {
	return Object.entries(columns)
		.map(([name, expression]) => sql`${expression} AS ${sql([name])}`)
		.reduce((list, column) => sql`${list}, ${column}`);
}

/**
 * A scalar subquery whose value is the rows of `select` as a JSON array. MATERIALIZED keeps their order, and
 * keeps a column that holds JSON a string.
 */
export function buildJsonRows({ columns, clauses = sql`` }: Select): Sql {
	const entries = Object.keys(columns).map((name) => `'${name}', ${name}`);
	return sql`(
		WITH selected_rows AS MATERIALIZED (SELECT ${buildColumnList(columns)} ${clauses})
		SELECT json_group_array(json_object(${sql([entries.join(", ")])})) FROM selected_rows
	)`;
}

/** Evaluates scalar `subqueries` in one statement, because expo-sqlite makes up to five native calls for each statement. */
export async function selectValues(connection: SqliteConnection, subqueries: Sql[]): Promise<string[]> {
	const columns = subqueries.map((subquery, index) => [`read_${index}`, subquery] as const);
	const { text, parameters } = sql`SELECT ${buildColumnList(Object.fromEntries(columns))}`;
	// A SELECT without FROM has exactly one row.
	const row = (await connection.getFirstAsync<Record<string, string>>(text, parameters))!;
	return columns.map(([name]) => row[name]!);
}
