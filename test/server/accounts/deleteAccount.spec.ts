import { randomUUID } from "node:crypto";

import {
	createTestAccount,
	createTestMember,
	signIn,
	TEST_PASSWORD,
	type TestAccount,
} from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { findTablesContaining } from "@/test/support/server/databaseContent";
import { createSharedShot, shareShot } from "@/test/support/server/sharedShots";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let owner: TestAccount;
beforeEach(async () => {
	owner = await createTestAccount(server);
});

async function deleteAccount(account: TestAccount, password = TEST_PASSWORD): Promise<string> {
	return formatOutcome(await account.request("DELETE", "/account", { password }));
}

describe("deleting an account", () => {
	it("is refused with a wrong password", async () => {
		expect(await deleteAccount(owner, "not the password")).toBe("401 wrong_credentials");
		expect(formatOutcome(await signIn(server, owner.email))).toBe("200");
	});

	it("is confirmed by mail", async () => {
		await deleteAccount(owner);

		const { subject } = await server.mailCatcher.waitForMail(owner.email);
		expect(subject).toBe("Your Pucknote account has been deleted");
	});

	it("leaves no row that mentions the user, their address or their team", async () => {
		await createSharedShot(owner);
		await server.request("POST", "/auth/reset", { email: owner.email });
		await (await createTestAccount(server)).request("POST", "/team/invitations", { email: owner.email });
		expect(await findTablesContaining(server.database, owner.teamId)).toContain("attachments");

		await deleteAccount(owner);

		for (const identifier of [owner.userId, owner.email, owner.teamId]) {
			expect(await findTablesContaining(server.database, identifier)).toEqual([]);
		}
	});

	it("passes a shared team to the longest-standing member, as announced", async () => {
		const firstMember = await createTestMember(server, owner);
		const secondMember = await createTestMember(server, owner);
		const { teams } = (await owner.request("GET", "/account")).json();

		await deleteAccount(owner);

		expect(teams).toMatchObject([{ member_count: 3, successor_email: firstMember.email }]);
		expect((await secondMember.request("GET", "/team")).json().members).toMatchObject([
			{ id: firstMember.userId, role: "owner" },
			{ id: secondMember.userId, role: "member" },
		]);
	});

	it("keeps the user's shots in a shared team", async () => {
		const member = await createTestMember(server, owner);
		const { shot } = await createSharedShot(member);

		expect(await deleteAccount(member)).toBe("204");

		expect(formatOutcome(await owner.request("GET", `/shots/${shot.id}`))).toBe("200");
	});

	it("ends the links that the user created in a shared team", async () => {
		const member = await createTestMember(server, owner);
		const { pagePath } = await createSharedShot(member);

		await deleteAccount(member);

		expect(formatOutcome(await server.request("GET", pagePath))).toBe("404");
	});

	it.each([
		["a member", false],
		["a former member", true],
	])("ends another member's link to a shot of %s", async (_description, hasLeft) => {
		const author = await createTestMember(server, owner);
		const { shot } = await createSharedShot(author);
		await owner.request("DELETE", `/shots/${shot.id}/share`);
		const pagePath = await shareShot(owner, shot);
		if (hasLeft) await author.request("DELETE", `/team/members/${author.userId}`);

		await deleteAccount(author);

		expect(formatOutcome(await server.request("GET", pagePath))).toBe("404");
	});

	it("keeps another member's link to their own shot", async () => {
		const member = await createTestMember(server, owner);
		const { pagePath } = await createSharedShot(owner);

		await deleteAccount(member);

		expect(formatOutcome(await server.request("GET", pagePath))).toBe("200");
	});

	it.each([
		["a member", false],
		["a former member", true],
	])("leaves %s in the team's list without a name", async (_description, hasLeft) => {
		const member = await createTestMember(server, owner);
		if (hasLeft) await member.request("DELETE", `/team/members/${member.userId}`);

		await deleteAccount(member);

		expect((await owner.request("GET", "/team")).json().former_members).toEqual([
			{ id: member.userId, name: null },
		]);
	});

	it("is reported for that account's id only", async () => {
		const otherAccount = await createTestAccount(server);

		await deleteAccount(owner);

		const responses = await Promise.all(
			[owner.userId, otherAccount.userId, randomUUID()].map((id) =>
				server.request("GET", `/auth/accounts/${id}`),
			),
		);
		expect(responses.map((response) => response.json().is_deleted)).toEqual([true, false, false]);
	});

	it("erases a team whose members all delete their accounts concurrently", async () => {
		const accounts = [owner, await createTestMember(server, owner), await createTestMember(server, owner)];

		const outcomes = await Promise.all(accounts.map((account) => deleteAccount(account)));

		expect(outcomes).toEqual(["204", "204", "204"]);
		expect(await findTablesContaining(server.database, owner.teamId)).toEqual([]);
	});
});
