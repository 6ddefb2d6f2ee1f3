import { Socket } from "node:net";

import { Pool, TypeOverrides, types } from "pg";

import type { Logger } from "@/server/logger";

export interface PoolLimits {
	connectionCount: number;
	/** A connection that transfers nothing for this long is destroyed, and its statement fails as an outage. */
	socketTimeoutMs: number;
}

const UUID_ARRAY_TYPE_ID = 2951;

const CONNECT_TIMEOUT_MS = 6000;
/** Below every `socketTimeoutMs`, so that an unused connection closes cleanly. */
const IDLE_TIMEOUT_MS = 6000;

/** Below every `socketTimeoutMs`, because a backend that waits for a lock does not notice that its client is gone. */
export const LOCK_TIMEOUT_MS = 7000;

// PgBouncer refuses the `options` startup parameter. It restores the first two for each transaction, and leaves
// the third on whichever server connection ran it.
const SESSION_SETTINGS = `set timezone = 'UTC'; set datestyle = 'ISO'; set lock_timeout = ${LOCK_TIMEOUT_MS}`;

/** With `CONNECT_TIMEOUT_MS`, the timeout stays below the 15 s that the app waits for a response. */
export const REQUEST_POOL_LIMITS: PoolLimits = { connectionCount: 10, socketTimeoutMs: 8000 };

/** For statements whose duration grows with the stored data. */
export const BATCH_POOL_LIMITS: PoolLimits = { connectionCount: 2, socketTimeoutMs: 60 * 60 * 1000 };

/** Dates and timestamps stay strings: pg's parsers shift dates by time zone and drop microseconds. */
function createTypeParsers(): TypeOverrides {
	const parsers = new TypeOverrides();
	for (const typeId of [types.builtins.DATE, types.builtins.TIMESTAMP, types.builtins.TIMESTAMPTZ]) {
		parsers.setTypeParser(typeId, (text) => text);
	}
	// pg's general array parser takes 50 times as long, and every shot lists its equipment ids.
	parsers.setTypeParser(UUID_ARRAY_TYPE_ID, (text) => (text === "{}" ? [] : text.slice(1, -1).split(",")));
	return parsers;
}

/** pg's own `query_timeout` would return the unresponsive connection to the pool. */
function createSocket(timeoutMs: number): Socket {
	const socket = new Socket();
	return socket.setTimeout(timeoutMs, () => {
		const error = new Error(`PostgreSQL connection was inactive for ${timeoutMs} ms`);
		socket.destroy(Object.assign(error, { code: "ETIMEDOUT" }));
	});
}

export function createPool(databaseUrl: string, logger: Logger, limits = REQUEST_POOL_LIMITS): Pool {
	const pool = new Pool({
		connectionString: databaseUrl,
		application_name: "pucknote",
		types: createTypeParsers(),
		max: limits.connectionCount,
		connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
		idleTimeoutMillis: IDLE_TIMEOUT_MS,
		keepAlive: true,
		keepAliveInitialDelayMillis: 10_000,
		stream: () => createSocket(limits.socketTimeoutMs),
		onConnect: (client) => client.query(SESSION_SETTINGS),
	});
	// An "error" event with no listener would end the process. The pool replaces the connection by itself.
	pool.on("connect", (client) => {
		client.on("error", (error) => logger.warn({ err: error }, "database connection lost"));
	});
	pool.on("error", () => logger.debug("idle database connection removed from the pool"));
	return pool;
}
