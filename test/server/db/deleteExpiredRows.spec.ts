import { deleteExpiredRows } from "@/server/db/deleteExpiredRows";
import { createTestAccount, generateEmail } from "@/test/support/server/accounts";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const TABLE_NAMES = [
	"challenges",
	"rate_limits",
	"invitations",
	"session_tokens",
	"sessions",
	"users",
] as const;

let server: TestServer;
beforeEach(async () => {
	server = await startTestServer();
});
afterEach(() => server.stop());

async function listNonEmptyTables(): Promise<string[]> {
	const rowLists = await Promise.all(
		TABLE_NAMES.map((name) => server.database.selectFrom(name).selectAll().execute()),
	);
	return TABLE_NAMES.filter((_name, index) => rowLists[index]?.length);
}

describe("deleting expired rows", () => {
	it.each([
		[0, ["challenges", "rate_limits", "invitations", "session_tokens", "sessions", "users"]],
		[2, ["invitations", "session_tokens", "sessions", "users"]],
		[91, ["users"]],
	])("after %i days leaves rows in %j", async (days, expectedTables) => {
		const owner = await createTestAccount(server);
		await owner.request("POST", "/team/invitations", { email: generateEmail() });
		await server.request("POST", "/auth/reset", { email: owner.email });
		server.clock.advanceTime({ days });

		await deleteExpiredRows(server.dependencies);

		expect(await listNonEmptyTables()).toEqual(expectedTables);
	});
});
