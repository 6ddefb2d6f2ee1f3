import { sql } from "kysely";

import type { Database } from "@/server/db/database";

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function findTablesContaining(database: Database, text: string): Promise<string[]> {
	const tableNames = [];
	for (const { name } of await database.introspection.getTables()) {
		const query = sql`select 1 from ${sql.table(name)} as stored where strpos(stored::text, ${text}) > 0`;
		const { rows } = await query.execute(database);
		if (rows.length > 0) tableNames.push(name);
	}
	return tableNames;
}
