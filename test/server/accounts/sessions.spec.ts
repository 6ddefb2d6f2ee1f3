import {
	createRemovedMember,
	createTestAccount,
	createTestMember,
	refreshAccount,
	signIn,
	type TestAccount,
	toTestAccount,
} from "@/test/support/server/accounts";
import { createRequestSender, formatOutcome } from "@/test/support/server/apiClient";
import { findTablesContaining } from "@/test/support/server/databaseContent";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let account: TestAccount;
beforeEach(async () => {
	account = await createTestAccount(server);
});

function requestRefresh({ session }: TestAccount, teamId?: string) {
	return server.request("POST", "/auth/refresh", { refresh_token: session.refresh_token, team_id: teamId });
}

describe("tokens", () => {
	it("are stored only as hashes", async () => {
		expect(await findTablesContaining(server.database, account.session.access_token)).toEqual([]);
		expect(await findTablesContaining(server.database, account.session.refresh_token)).toEqual([]);
	});

	it("stop granting access after 15 minutes", async () => {
		server.clock.advanceTime({ minutes: 15 });

		expect(formatOutcome(await account.request("GET", "/account"))).toBe("401 unauthorized");
	});

	it("are not interchangeable", async () => {
		const request = createRequestSender(server.app, account.session.refresh_token);

		expect(formatOutcome(await request("GET", "/account"))).toBe("401 unauthorized");
	});
});

describe("a refresh", () => {
	it("returns a working access token after 89 days away", async () => {
		server.clock.advanceTime({ days: 89 });

		const refreshed = toTestAccount(server, (await requestRefresh(account)).json());

		expect(formatOutcome(await refreshed.request("GET", "/team"))).toBe("200");
	});

	it("is refused after 91 days away", async () => {
		server.clock.advanceTime({ days: 91 });

		expect(formatOutcome(await requestRefresh(account))).toBe("401 unauthorized");
	});

	it("can be repeated after its response was lost", async () => {
		await requestRefresh(account);

		const retried = await refreshAccount(server, account);

		expect(formatOutcome(await requestRefresh(retried))).toBe("200");
	});

	it("keeps its first response valid when the request is delivered twice", async () => {
		const first = await refreshAccount(server, account);

		await requestRefresh(account);

		expect(formatOutcome(await requestRefresh(first))).toBe("200");
	});

	it("ends the session when a token is reused after its successor", async () => {
		const newest = await refreshAccount(server, await refreshAccount(server, account));

		expect(formatOutcome(await requestRefresh(account))).toBe("401 unauthorized");

		expect(formatOutcome(await requestRefresh(newest))).toBe("401 unauthorized");
		expect(formatOutcome(await newest.request("GET", "/account"))).toBe("401 unauthorized");
	});
});

describe("switching team", () => {
	it("leaves an earlier access token in its own team", async () => {
		const member = await createTestMember(server, account);
		const [personalTeam] = (await member.request("GET", "/account")).json().teams;

		const switched = toTestAccount(server, (await requestRefresh(member, personalTeam.id)).json());

		expect((await switched.request("GET", "/team")).json().id).toBe(personalTeam.id);
		expect((await member.request("GET", "/team")).json().id).toBe(account.teamId);
	});

	it("is remembered by the next sign-in", async () => {
		const member = await createTestMember(server, account);

		expect((await signIn(server, member.email)).json().team).toMatchObject({
			id: account.teamId,
			role: "member",
		});
	});

	it("is kept by a refresh that names no team", async () => {
		const member = await createTestMember(server, account);

		expect((await requestRefresh(member)).json().team.id).toBe(account.teamId);
	});

	it("is refused for another user's team, without ending the session", async () => {
		const nonMember = await createTestAccount(server);

		expect(formatOutcome(await requestRefresh(nonMember, account.teamId))).toBe("403 not_a_member");
		expect(formatOutcome(await requestRefresh(nonMember))).toBe("200");
	});

	it("makes a request that names the previous team fail with wrong_team", async () => {
		const removedMember = await createRemovedMember(server, account);
		const switched = await refreshAccount(server, removedMember);

		expect(formatOutcome(await switched.request("GET", `/team?team=${account.teamId}`))).toBe(
			"409 wrong_team",
		);
	});
});

describe("a removed member", () => {
	it("is refreshed into their own team", async () => {
		const removedMember = await createRemovedMember(server, account);

		expect((await requestRefresh(removedMember)).json().team).toMatchObject({
			name: "Member’s journal",
			role: "owner",
		});
	});

	it("signs in to their own team", async () => {
		const { email } = await createRemovedMember(server, account);

		expect((await signIn(server, email)).json().team).toMatchObject({
			name: "Member’s journal",
			role: "owner",
		});
	});

	it("is not told not_a_member about their own team", async () => {
		const removedMember = await createRemovedMember(server, account);
		const { teamId } = await refreshAccount(server, removedMember);

		expect(formatOutcome(await removedMember.request("GET", `/team?team=${teamId}`))).toBe("409 wrong_team");
	});
});

describe("sign-out", () => {
	it("invalidates the access token at once", async () => {
		await account.request("POST", "/auth/sign-out");

		expect(formatOutcome(await account.request("GET", "/account"))).toBe("401 unauthorized");
	});

	it("ends the session of an expired access token", async () => {
		server.clock.advanceTime({ days: 1 });

		expect(formatOutcome(await account.request("POST", "/auth/sign-out"))).toBe("204");
		expect(formatOutcome(await requestRefresh(account))).toBe("401 unauthorized");
	});

	it("can be repeated", async () => {
		await account.request("POST", "/auth/sign-out");

		expect(formatOutcome(await account.request("POST", "/auth/sign-out"))).toBe("204");
	});

	it("leaves the account's other devices signed in", async () => {
		const otherDevice = toTestAccount(server, (await signIn(server, account.email)).json());

		await account.request("POST", "/auth/sign-out");

		expect(formatOutcome(await otherDevice.request("GET", "/account"))).toBe("200");
	});
});
