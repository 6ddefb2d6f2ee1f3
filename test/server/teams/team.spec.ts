import {
	createTestAccount,
	createTestMember,
	TEST_PASSWORD,
	type TestAccount,
} from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let owner: TestAccount;
let member: TestAccount;
beforeEach(async () => {
	owner = await createTestAccount(server);
	member = await createTestMember(server, owner);
});

async function removeMember(caller: TestAccount, { userId }: TestAccount): Promise<string> {
	return formatOutcome(await caller.request("DELETE", `/team/members/${userId}`));
}

async function listRemovedTeams(account: TestAccount) {
	return (await account.request("GET", "/account")).json().removed_teams;
}

describe("a team", () => {
	it("lists its members with their roles, longest-standing first", async () => {
		expect((await member.request("GET", "/team")).json()).toEqual({
			id: owner.teamId,
			name: "Barista’s journal",
			owner_id: owner.userId,
			members: [
				{ id: owner.userId, email: owner.email, display_name: null, role: "owner" },
				{ id: member.userId, email: member.email, display_name: null, role: "member" },
			],
			former_members: [],
			invitations: [],
		});
	});

	it("shows its new name to a member", async () => {
		await owner.request("PATCH", "/team", { name: " Kitchen counter " });

		expect((await member.request("GET", "/team")).json().name).toBe("Kitchen counter");
	});

	it.each([
		["blank", " \0 ", "name: Team name is required"],
		["too long", "x".repeat(121), "name: Team name can be at most 120 characters"],
	])("refuses a name that is %s", async (_description, name, message) => {
		expect((await owner.request("PATCH", "/team", { name })).json()).toEqual({
			code: "invalid_request",
			message,
		});
	});

	it("cannot be left by its owner", async () => {
		expect(await removeMember(owner, owner)).toBe("409 owner_cannot_leave");
	});
});

describe("a removal", () => {
	it("takes effect on the member's next request", async () => {
		await removeMember(owner, member);

		expect(formatOutcome(await member.request("GET", "/team"))).toBe("403 not_a_member");
	});

	it("is recorded for the removed member only", async () => {
		await removeMember(owner, member);

		expect(await listRemovedTeams(member)).toEqual([{ id: owner.teamId, name: "Barista’s journal" }]);
		expect(await listRemovedTeams(owner)).toEqual([]);
	});

	it("is recorded when the member leaves", async () => {
		await removeMember(member, member);

		expect(await listRemovedTeams(member)).toMatchObject([{ id: owner.teamId }]);
	});

	it("lists the member as a former one, under the name that the team knew", async () => {
		await member.request("PATCH", "/account", { display_name: "Flatmate" });
		await removeMember(owner, member);

		await member.request("PATCH", "/account", { display_name: "A later name" });

		expect((await owner.request("GET", "/team")).json().former_members).toEqual([
			{ id: member.userId, name: "Flatmate" },
		]);
	});

	it("is not listed once the member has rejoined", async () => {
		await removeMember(owner, member);
		const invitation = await owner.request("POST", "/team/invitations", { email: member.email });

		await member.request("POST", `/team/invitations/${invitation.json().id}/accept`);

		expect((await owner.request("GET", "/team")).json().former_members).toEqual([]);
	});

	it("stays recorded after the team is deleted", async () => {
		await removeMember(owner, member);

		await owner.request("DELETE", "/account", { password: TEST_PASSWORD });

		expect(await listRemovedTeams(member)).toMatchObject([{ id: owner.teamId }]);
	});

	it("is not inferred from a membership that a restored backup lacks", async () => {
		await server.database
			.deleteFrom("memberships")
			.where("team_id", "=", owner.teamId)
			.where("user_id", "=", member.userId)
			.execute();

		expect(await listRemovedTeams(member)).toEqual([]);
	});

	it("of someone outside the team records nothing", async () => {
		const nonMember = await createTestAccount(server);

		expect(await removeMember(owner, nonMember)).toBe("404 not_found");
		expect(await listRemovedTeams(nonMember)).toEqual([]);
	});
});
