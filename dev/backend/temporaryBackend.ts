import { randomBytes } from "node:crypto";

import { Pool, type QueryResultRow } from "pg";

import { createTemporaryDatabase } from "../database/databases";
import { type MailCatcher, startMailCatcher } from "../mail/mailCatcher";
import { type Account, type Credentials, signUp } from "./account";
import { findFreePort } from "./ports";
import { startApi } from "./startApi";

/** Every simulated device connects from 127.0.0.1, so the per-client limits would count them as one. */
const PER_CLIENT_RATE_LIMITS = {
	requestsPerClient: 1_000_000,
	authRequestsPerClient: 1_000_000,
	mailsPerClient: 1_000_000,
};

export interface TemporaryBackend {
	apiUrl: string;
	mail: MailCatcher;
	createAccount(credentials?: Partial<Credentials>): Promise<Account>;
	queryRows<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
	/** Stops the servers and drops the database. */
	stop(): Promise<void>;
}

export function createUniqueEmail(role = "barista"): string {
	return `${role}-${randomBytes(3).toString("hex")}@example.com`;
}

/** Starts the real server on a free port, with a database and a mail catcher of its own. */
export async function startTemporaryBackend(): Promise<TemporaryBackend> {
	const database = await createTemporaryDatabase();
	const mail = await startMailCatcher();
	const apiUrl = `http://127.0.0.1:${await findFreePort()}`;
	const pool = new Pool({ connectionString: database.url, max: 1 });
	// Dropping the database can terminate a connection that is still closing.
	pool.on("error", () => {});

	async function releaseResources() {
		await Promise.all([pool.end(), mail.close()]);
		await database.drop();
	}

	const addresses = { apiUrl, databaseUrl: database.url, smtpUrl: mail.url };
	const api = await startApi(addresses, { rateLimits: PER_CLIENT_RATE_LIMITS }).catch(async (error) => {
		await releaseResources();
		throw error;
	});

	return {
		apiUrl,
		mail,
		createAccount: (credentials) =>
			signUp(apiUrl, mail, { email: createUniqueEmail(), password: "eighteen grams in", ...credentials }),
		queryRows: async (sql, parameters) => (await pool.query(sql, parameters)).rows,
		async stop() {
			await api.stop();
			await releaseResources();
		},
	};
}
