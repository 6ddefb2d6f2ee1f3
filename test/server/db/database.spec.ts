import { sql } from "kysely";

import { getDatabaseUrl } from "@/dev/database/databases";
import { createDatabase } from "@/server/db/database";
import { isDatabaseOutage } from "@/server/db/outage";
import { createPool } from "@/server/db/pool";
import { createRateLimiter, DEFAULT_RATE_LIMITS } from "@/server/http/rateLimiter";
import { createLogger } from "@/server/logger";
import { createTestAccount, signIn, type TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const logger = createLogger("silent");
const maintenanceDatabase = createDatabase(createPool(getDatabaseUrl("postgres"), logger));

let server: TestServer;
let account: TestAccount;
let databaseName: string;
beforeAll(async () => {
	server = await startTestServer({ logger });
	account = await createTestAccount(server);
	databaseName = new URL(server.settings.databaseUrl).pathname.slice(1);
});
afterAll(() => Promise.all([server.stop(), maintenanceDatabase.destroy()]));

async function terminateConnections(): Promise<void> {
	const query = sql`select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = ${databaseName}`;
	await query.execute(maintenanceDatabase);
}

async function setConnectionsAllowed(isAllowed: boolean): Promise<void> {
	const query = sql`alter database ${sql.id(databaseName)} allow_connections ${sql.lit(isAllowed)}`;
	await query.execute(maintenanceDatabase);
}

describe("the database connection", () => {
	it("returns dates and microseconds unchanged", async () => {
		const query = sql`select date '2027-03-01' as date, timestamptz '2027-03-01 09:00:00.000001+01' as instant`;

		expect((await query.execute(server.database)).rows).toEqual([
			{ date: "2027-03-01", instant: "2027-03-01 08:00:00.000001+00" },
		]);
	});

	it("sends only the startup parameters that PgBouncer accepts", async () => {
		const query = sql`select name from pg_settings where source = 'client' order by name`;

		expect((await query.execute(server.database)).rows).toEqual([
			{ name: "application_name" },
			{ name: "client_encoding" },
		]);
	});

	it("changes only lock_timeout and the session settings that PgBouncer restores", async () => {
		const query = sql`select name from pg_settings where source = 'session' order by name collate "C"`;

		expect((await query.execute(server.database)).rows).toEqual([
			{ name: "DateStyle" },
			{ name: "TimeZone" },
			{ name: "lock_timeout" },
		]);
	});

	it("leaves no backend waiting for a table lock after a 503", async () => {
		const { batchDatabase } = server.dependencies;
		const selectWaitingBackends = sql`
			select pid from pg_stat_activity where datname = ${databaseName} and wait_event_type = 'Lock'`;

		await batchDatabase.transaction().execute(async (holder) => {
			await sql`lock table session_tokens`.execute(holder);

			expect(formatOutcome(await account.request("GET", "/team"))).toBe("503 unavailable");
			expect((await selectWaitingBackends.execute(maintenanceDatabase)).rows).toEqual([]);
		});
	});

	it("keeps no prepared statement after counting a rate limit", async () => {
		const pool = createPool(server.settings.databaseUrl, logger);
		await createRateLimiter(pool, "secret", DEFAULT_RATE_LIMITS).consume("mailsPerClient", "client");

		const { rows } = await pool.query("select name from pg_prepared_statements");

		await pool.end();
		expect(rows).toEqual([]);
	});

	it("reports an outage when a lock times out", async () => {
		const acquireLock = sql`select pg_advisory_xact_lock(1)`;
		const transaction = server.database.transaction().execute(async (holder) => {
			await acquireLock.execute(holder);
			await server.database.transaction().execute(async (waiter) => {
				await sql`set local lock_timeout = 1`.execute(waiter);
				await acquireLock.execute(waiter);
			});
		});

		expect(await transaction.catch(isDatabaseOutage)).toBe(true);
	});

	it("reports an outage when it is cut inside a transaction", async () => {
		const transaction = server.database.transaction().execute(async (connection) => {
			await terminateConnections();
			await sql`select 1`.execute(connection);
		});

		expect(await transaction.catch(isDatabaseOutage)).toBe(true);
	});
});

describe("during a database outage", () => {
	beforeEach(async () => {
		await setConnectionsAllowed(false);
		await terminateConnections();
	});
	afterEach(() => setConnectionsAllowed(true));

	it("the health check fails", async () => {
		expect(formatOutcome(await server.request("GET", "/health"))).toBe("503 unavailable");
	});

	it("a signed-in request gets 503, not 401", async () => {
		expect(formatOutcome(await account.request("GET", "/team"))).toBe("503 unavailable");
	});

	it("a rate-limited route gets 503, not 429", async () => {
		expect(formatOutcome(await signIn(server, account.email))).toBe("503 unavailable");
	});

	it("a share page does not claim that its link was disabled", async () => {
		const response = await server.request("GET", `/s/${"a".repeat(43)}`);

		expect(response.statusCode).toBe(503);
		expect(response.body).toContain("This shot can’t be shown right now");
	});

	it("the server recovers by itself once the database is back", async () => {
		await server.request("GET", "/health");

		await setConnectionsAllowed(true);

		expect(formatOutcome(await account.request("GET", "/team"))).toBe("200");
	});
});
