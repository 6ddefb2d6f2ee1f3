import { revokeAllAccess } from "@/server/db/revokeAllAccess";
import { listTeams } from "@/server/teams/teams";
import {
	createTestAccount,
	createTestMember,
	TEST_PASSWORD,
	type TestAccount,
} from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { findTablesContaining } from "@/test/support/server/databaseContent";
import { createSharedShot } from "@/test/support/server/sharedShots";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let newOwner: TestAccount;
beforeEach(async () => {
	const owner = await createTestAccount(server);
	newOwner = await createTestMember(server, owner);
	await owner.request("DELETE", "/account", { password: TEST_PASSWORD });
});

const leaveTeam = () => newOwner.request("DELETE", `/team/members/${newOwner.userId}`);

describe("a new owner", () => {
	it("is told by mail", async () => {
		const { text } = await server.mailCatcher.waitForMail(newOwner.email);

		expect(text).toContain("The owner of “Barista’s journal” has left");
	});

	it("keeps the team through a restore", async () => {
		await revokeAllAccess(server.database, server.clock.now());

		expect(await listTeams(server.database, newOwner.userId)).toContainEqual(
			expect.objectContaining({ id: newOwner.teamId, role: "owner" }),
		);
	});

	it("has the team marked as inherited, unlike their personal team", async () => {
		expect((await newOwner.request("GET", "/account")).json().teams).toMatchObject([
			{ role: "owner", is_inherited: false },
			{ role: "owner", is_inherited: true, id: newOwner.teamId },
		]);
	});
});

describe("a new owner who is the only member", () => {
	it("can delete the team with its journal", async () => {
		const { shot } = await createSharedShot(newOwner);

		expect(formatOutcome(await newOwner.request("DELETE", "/team"))).toBe("204");

		expect(await findTablesContaining(server.database, shot.id)).toEqual([]);
	});

	it("has the deletion recorded for their other devices", async () => {
		await newOwner.request("DELETE", "/team");

		expect((await newOwner.request("GET", "/account")).json().removed_teams).toMatchObject([
			{ id: newOwner.teamId },
		]);
	});

	it("cannot erase the journal by leaving", async () => {
		expect(formatOutcome(await leaveTeam())).toBe("409 owner_cannot_leave");
		expect(formatOutcome(await newOwner.request("GET", "/team"))).toBe("200");
	});
});

describe("a new owner with another member", () => {
	let member: TestAccount;
	beforeEach(async () => {
		member = await createTestMember(server, newOwner);
	});

	it("passes the team on by leaving", async () => {
		await leaveTeam();

		expect((await member.request("GET", "/team")).json().members).toMatchObject([
			{ id: member.userId, role: "owner" },
		]);
		expect((await server.mailCatcher.waitForMail(member.email)).subject).toBe(
			"You’re now the owner of a Pucknote team",
		);
	});

	it("cannot delete the team", async () => {
		expect(formatOutcome(await newOwner.request("DELETE", "/team"))).toBe("409 cannot_delete_team");
	});
});
