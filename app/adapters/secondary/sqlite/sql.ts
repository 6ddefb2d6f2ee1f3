import type { SqlValue } from "./sqliteDriver";

export interface Sql {
	text: string;
	parameters: SqlValue[];
}

/** Builds a statement in which each value is a bound parameter and each nested `Sql` is spliced in. */
export function sql(strings: readonly string[], ...values: (SqlValue | Sql)[]): Sql {
	const statement: Sql = { text: strings[0] ?? "", parameters: [] };
	values.forEach((value, index) => {
		const fragment = typeof value === "object" && value !== null ? value : { text: "?", parameters: [value] };
		statement.text += fragment.text + (strings[index + 1] ?? "");
		statement.parameters.push(...fragment.parameters);
	});
	return statement;
}

export function joinConditions(conditions: Sql[]): Sql {
	return conditions.reduce((joined, condition) => sql`${joined} AND (${condition})`, sql`TRUE`);
}

export type ExecuteSql = <Row = never>(statement: Sql) => Promise<Row[]>;
