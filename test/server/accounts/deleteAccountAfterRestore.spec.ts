import { revokeAllAccess } from "@/server/db/revokeAllAccess";
import {
	createRemovedMember,
	createTestAccount,
	createTestMember,
	TEST_PASSWORD,
	type TestAccount,
	toTestAccount,
} from "@/test/support/server/accounts";
import { requestCode } from "@/test/support/server/challenges";
import { shareShot } from "@/test/support/server/sharedShots";
import { buildBag, buildShot, pushRecords } from "@/test/support/server/syncClient";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let server: TestServer;
let owner: TestAccount;
let author: TestAccount;

registerServerHooks((fixture) => {
	({ server, owner } = fixture);
});

async function resetPassword({ email }: TestAccount): Promise<TestAccount> {
	const attempt = await requestCode(server, "/auth/reset", { email });
	const response = await server.request("POST", "/auth/reset/confirm", {
		...attempt,
		password: TEST_PASSWORD,
	});
	return toTestAccount(server, response.json());
}

/** Pushes a shot of `author` as the owner's device does after a restore, and returns its public page's path. */
async function shareResentShot(): Promise<string> {
	const bag = buildBag();
	const shot = buildShot(bag, { author_id: author.userId });
	await pushRecords(owner, [bag, { ...shot, base_updated_at: shot.updated_at }]);
	return shareShot(owner, shot);
}

const deleteAuthor = () => author.request("DELETE", "/account", { password: TEST_PASSWORD });

describe.each([
	["was removed before the backup", () => createRemovedMember(server, owner)],
	["is a member in the backup", () => createTestMember(server, owner)],
	// The backup holds the account, and no row that relates it to the team.
	["joined after the backup", () => createTestAccount(server)],
])("after a restore, deleting the account of an author who %s", (_description, createAuthor) => {
	beforeEach(async () => {
		author = await createAuthor();
		await revokeAllAccess(server.database, server.clock.now());
		owner = await resetPassword(owner);
		author = await resetPassword(author);
	});

	it("ends the owner's link to the author's shot", async () => {
		const pagePath = await shareResentShot();

		await deleteAuthor();

		expect((await server.request("GET", pagePath)).statusCode).toBe(404);
	});

	it("leaves no name in the team's list", async () => {
		await deleteAuthor();

		expect((await owner.request("GET", "/team")).json().former_members).not.toContainEqual({
			id: author.userId,
			name: expect.any(String),
		});
	});
});
