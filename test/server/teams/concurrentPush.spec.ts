import {
	createTestAccount,
	createTestMember,
	TEST_PASSWORD,
	type TestAccount,
} from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { findTablesContaining } from "@/test/support/server/databaseContent";
import { buildBag } from "@/test/support/server/syncClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

/** Runs after a push has passed the membership check, and before it writes. */
let interruptPush: () => Promise<unknown>;

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer({
		configureApp(app) {
			app.addHook("preHandler", async ({ url }) => {
				if (url === "/sync/push") await interruptPush();
			});
		},
	});
});
afterAll(() => server.stop());

async function expectRejectedPush(account: TestAccount) {
	const bag = buildBag();
	expect(formatOutcome(await account.request("POST", "/sync/push", [bag]))).toBe("403 not_a_member");
	expect(await findTablesContaining(server.database, bag.id)).toEqual([]);
}

describe("a push in progress stores nothing", () => {
	it("when its sender is removed from the team", async () => {
		const owner = await createTestAccount(server);
		const member = await createTestMember(server, owner);
		interruptPush = () => owner.request("DELETE", `/team/members/${member.userId}`);

		await expectRejectedPush(member);
	});

	it("when its sender's account and team are deleted", async () => {
		const owner = await createTestAccount(server);
		interruptPush = () => owner.request("DELETE", "/account", { password: TEST_PASSWORD });

		await expectRejectedPush(owner);
	});
});
