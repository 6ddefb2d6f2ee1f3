import { randomBytes } from "node:crypto";

import { Client, escapeIdentifier } from "pg";

const LOCAL_DATABASE_URL = "postgres://postgres@127.0.0.1:5432";
const MAINTENANCE_DATABASE = "postgres";
const CONNECTION_TIMEOUT_MS = 15_000;

/** The PostgreSQL server on which development and tests create their databases. */
export const DATABASE_URL = process.env.DATABASE_URL || LOCAL_DATABASE_URL;

export function getDatabaseUrl(name: string): string {
	const url = new URL(DATABASE_URL);
	url.pathname = name;
	return url.href;
}

async function withMaintenanceClient(run: (client: Client) => Promise<unknown>): Promise<void> {
	const client = new Client({
		connectionString: getDatabaseUrl(MAINTENANCE_DATABASE),
		connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
	});
	await client.connect();
	try {
		await run(client);
	} finally {
		await client.end();
	}
}

/** Creates the database unless it exists, and resolves to its URL. */
export async function createDatabase(name: string): Promise<string> {
	await withMaintenanceClient(async (client) => {
		const existing = await client.query("SELECT 1 FROM pg_database WHERE datname = $1", [name]);
		if (existing.rowCount) return;
		await client.query(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
	});
	return getDatabaseUrl(name);
}

async function dropDatabase(name: string): Promise<void> {
	await withMaintenanceClient((client) =>
		client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
	);
}

export interface TemporaryDatabase {
	name: string;
	url: string;
	drop(): Promise<void>;
}

/** Creates an empty database with a random name, so that concurrent runs do not collide. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
	const name = `pucknote_test_${randomBytes(6).toString("hex")}`;
	return { name, url: await createDatabase(name), drop: () => dropDatabase(name) };
}
