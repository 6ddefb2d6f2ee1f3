import { Kysely, PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";

import type { Logger } from "@/server/logger";

import type { Tables } from "./tables";

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

/** Dates and timestamps stay strings: pg's parsers shift dates by time zone and drop microseconds. */
function createTypeParsers(): TypeOverrides {
	const parsers = new TypeOverrides();
	for (const typeId of [types.builtins.DATE, types.builtins.TIMESTAMP, types.builtins.TIMESTAMPTZ]) {
		parsers.setTypeParser(typeId, (text) => text);
	}
	return parsers;
}

export function createPool(databaseUrl: string, logger: Logger): Pool {
	const pool = new Pool({
		connectionString: databaseUrl,
		application_name: "pucknote",
		options: "-c TimeZone=UTC -c DateStyle=ISO",
		types: createTypeParsers(),
		max: 10,
		connectionTimeoutMillis: 10_000,
		keepAlive: true,
		keepAliveInitialDelayMillis: 10_000,
		// Releases the locks of a process that froze or lost its network inside a transaction.
		idle_in_transaction_session_timeout: 60_000,
	});
	// An "error" event with no listener would end the process. The pool replaces the connection by itself.
	pool.on("connect", (client) => {
		client.on("error", (error) => logger.warn({ err: error }, "database connection lost"));
	});
	pool.on("error", () => logger.debug("idle database connection removed from the pool"));
	return pool;
}

export function createDatabase(pool: Pool): Database {
	return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

/** Converts PostgreSQL's `2027-01-07 08:30:00+00` to the API's `2027-01-07T08:30:00.000Z`. */
export function toIsoTimestamp(databaseTimestamp: string): string {
	return new Date(databaseTimestamp).toISOString();
}
