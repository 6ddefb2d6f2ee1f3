import type { CodeAttempt } from "@/server/accounts/challenges";
import { generateEmail, signIn, type TestAccount, toTestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { requestCode } from "@/test/support/server/challenges";
import { createTeamFixture, type TeamFixture } from "@/test/support/server/routeTable";
import { runEntry } from "@/test/support/server/serverProcess";
import { createServerEnvironment, startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

async function signInWithCode(email: string): Promise<TestAccount> {
	const attempt = await requestCode(server, "/auth/code/request", { email });
	return toTestAccount(server, (await server.request("POST", "/auth/code/verify", attempt)).json());
}

describe("the after-restore command", () => {
	let fixture: TeamFixture;
	let codeAttempt: CodeAttempt;
	let signedInAgain: TestAccount;
	beforeAll(async () => {
		fixture = await createTeamFixture(server);
		const { email } = fixture.owner;
		codeAttempt = await requestCode(server, "/auth/code/request", { email });
		const { databaseUrl, smtpUrl } = server.settings;
		await runEntry("server/afterRestore.ts", createServerEnvironment(databaseUrl, smtpUrl));
		signedInAgain = await signInWithCode(email);
	});

	it("ends every session", async () => {
		const { refresh_token } = fixture.owner.session;

		expect(formatOutcome(await server.request("POST", "/auth/refresh", { refresh_token }))).toBe(
			"401 unauthorized",
		);
	});

	it("invalidates every mailed code", async () => {
		expect(formatOutcome(await server.request("POST", "/auth/code/verify", codeAttempt))).toBe(
			"401 invalid_code",
		);
	});

	it("revokes every share link", async () => {
		expect(formatOutcome(await server.request("GET", fixture.pagePath))).toBe("404");
	});

	it("withdraws every invitation", async () => {
		expect((await signedInAgain.request("GET", "/team")).json().invitations).toEqual([]);
	});

	it("invalidates every password", async () => {
		expect(formatOutcome(await signIn(server, fixture.owner.email))).toBe("401 wrong_credentials");
	});

	it("leaves an invalidated password indistinguishable from an unknown address", async () => {
		const knownAddressResponse = await signIn(server, fixture.owner.email);
		const unknownAddressResponse = await signIn(server, generateEmail());

		expect(knownAddressResponse.body).toBe(unknownAddressResponse.body);
	});

	it("ends every membership but the owner's", async () => {
		expect((await signedInAgain.request("GET", "/team")).json()).toMatchObject({
			members: [{ id: fixture.owner.userId }],
			former_members: [{ id: fixture.member.userId }],
		});
	});

	it("records no removal, which would let a device erase its copy", async () => {
		const member = await signInWithCode(fixture.member.email);

		expect((await member.request("GET", "/account")).json()).toMatchObject({
			teams: [{ role: "owner" }],
			removed_teams: [],
		});
	});

	it("keeps the journal", async () => {
		expect(formatOutcome(await signedInAgain.request("GET", `/shots/${fixture.shot.id}`))).toBe("200");
	});
});
