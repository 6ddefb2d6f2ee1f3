import { createTestAccount, type TestAccount } from "@/test/support/server/accounts";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

export interface ServerFixture {
	server: TestServer;
	owner: TestAccount;
}

/** Runs one real server for a spec file, and hands `setUp` the owner of a new team before each test. */
export function registerServerHooks(setUp: (fixture: ServerFixture) => unknown): void {
	let server: TestServer;
	beforeAll(async () => {
		server = await startTestServer();
	});
	afterAll(() => server.stop());
	beforeEach(async () => {
		server.clock.resetOffset();
		await setUp({ server, owner: await createTestAccount(server) });
	});
}
