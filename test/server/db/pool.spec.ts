import { sql } from "kysely";

import { isDatabaseOutage } from "@/server/db/outage";
import { REQUEST_POOL_LIMITS } from "@/server/db/pool";
import { createLogger } from "@/server/logger";
import { type RunningServer, startServer } from "@/server/startServer";
import { createTestAccount } from "@/test/support/server/accounts";
import { createRequestSender, formatOutcome, type SendRequest } from "@/test/support/server/apiClient";
import { type DatabaseProxy, startDatabaseProxy } from "@/test/support/server/databaseProxy";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const { connectionCount } = REQUEST_POOL_LIMITS;

let directServer: TestServer;
let proxy: DatabaseProxy;
let server: RunningServer;
let request: SendRequest;
beforeAll(async () => {
	directServer = await startTestServer();
	proxy = await startDatabaseProxy(directServer.settings.databaseUrl);
	const settings = { ...directServer.settings, databaseUrl: proxy.url };
	server = await startServer(settings, { logger: createLogger("silent") });
	const { session } = await createTestAccount(directServer);
	request = createRequestSender(server.app, session.access_token);
});
afterAll(async () => {
	await proxy.close();
	await server.stop();
	await directServer.stop();
});

function pullOnEveryConnection(): Promise<string[]> {
	return Promise.all(
		Array.from({ length: connectionCount }, () => request("GET", "/sync/pull").then(formatOutcome)),
	);
}

describe("when every pooled connection stops answering", () => {
	let transactionError: Error;
	let pullOutcomes: Promise<string[]>;
	let healthOutcome: Promise<string>;
	// One outage serves all the tests, because it lasts for the real timeout.
	beforeAll(async () => {
		await pullOnEveryConnection();
		await server.dependencies.database
			.transaction()
			.execute(async (transaction) => {
				proxy.stopForwarding();
				pullOutcomes = pullOnEveryConnection();
				healthOutcome = request("GET", "/health").then(formatOutcome);
				await sql`select 1`.execute(transaction);
			})
			.catch((error) => (transactionError = error));
		await Promise.all([pullOutcomes, healthOutcome]);
	});

	it("a request gets 503", async () => {
		expect(await pullOutcomes).toEqual(Array(connectionCount).fill("503 unavailable"));
	});

	it("the health check fails", async () => {
		expect(await healthOutcome).toBe("503 unavailable");
	});

	it("a transaction in progress fails as an outage", () => {
		expect(isDatabaseOutage(transactionError)).toBe(true);
	});

	it("the server replaces them once new connections work", async () => {
		proxy.resumeForwarding();

		expect(await pullOnEveryConnection()).toEqual(Array(connectionCount).fill("200"));
	});
});
