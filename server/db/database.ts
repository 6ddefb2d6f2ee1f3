import { Kysely } from "kysely";
import type { Pool } from "pg";

import { createDialect } from "./dialect";
import type { Tables } from "./tables";

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

export function createDatabase(pool: Pool): Database {
	return new Kysely<Tables>({ dialect: createDialect(pool) });
}

/** Converts PostgreSQL's `2027-01-07 08:30:00+00` to the API's `2027-01-07T08:30:00.000Z`. */
export function toIsoTimestamp(databaseTimestamp: string): string {
	return new Date(databaseTimestamp).toISOString();
}
