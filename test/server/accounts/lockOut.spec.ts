import { DEFAULT_RATE_LIMITS } from "@/server/http/rateLimiter";
import { createTestAccount, signIn, TEST_PASSWORD, type TestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const RATE_LIMITED = "429 rate_limited";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer({
		rateLimits: {
			codesPerAddressAndClient: 1,
			dailyCodesPerAddress: 2,
			wrongPasswordsPerAddressAndClient: 1,
			wrongPasswordsPerAddress: 2,
			wrongDeletionPasswordsPerAddress: 1,
			invitationsPerAddressAndAccount: 1,
			invitationsPerAddress: 2,
		},
	});
});
afterAll(() => server.stop());

let owner: TestAccount;
beforeEach(async () => {
	owner = await createTestAccount(server);
});

/** Posts the owner's address once from each client. An address is only a label on an injected request. */
async function postFromClients(url: string, remoteAddresses: string[]): Promise<string[]> {
	const payload = { email: owner.email, password: "a wrong password" };
	const outcomes = [];
	for (const remoteAddress of remoteAddresses) {
		outcomes.push(formatOutcome(await server.app.inject({ method: "POST", url, payload, remoteAddress })));
	}
	return outcomes;
}

describe("one client that exceeds its limit for an address", () => {
	const remoteAddresses = ["192.0.2.1", "192.0.2.1", "192.0.2.1"];

	it("does not lock the owner out of signing in", async () => {
		const outcomes = await postFromClients("/auth/sign-in", remoteAddresses);

		expect(outcomes).toEqual(["401 wrong_credentials", RATE_LIMITED, RATE_LIMITED]);
		expect(formatOutcome(await signIn(server, owner.email))).toBe("200");
	});

	it.each(["/auth/code/request", "/auth/reset"])("does not lock the owner out of %s", async (url) => {
		const outcomes = await postFromClients(url, remoteAddresses);

		expect(outcomes).toEqual(["202", RATE_LIMITED, RATE_LIMITED]);
		expect(formatOutcome(await server.request("POST", url, { email: owner.email }))).toBe("202");
	});

	it("does not block another account's invitation to that address", async () => {
		const body = { email: "guest@example.com" };
		const otherOwner = await createTestAccount(server);
		for (let count = 0; count < 3; count++) await otherOwner.request("POST", "/team/invitations", body);

		expect(formatOutcome(await owner.request("POST", "/team/invitations", body))).toBe("200");
	});
});

describe("several clients", () => {
	const remoteAddresses = ["192.0.2.1", "192.0.2.2", "192.0.2.3"];

	it.each([
		["/auth/sign-in", "401 wrong_credentials"],
		["/auth/reset", "202"],
	])("share the address's ceiling for %s", async (url, outcome) => {
		expect(await postFromClients(url, remoteAddresses)).toEqual([outcome, outcome, RATE_LIMITED]);
	});

	it("cannot stop the signed-in owner from deleting the account", async () => {
		await postFromClients("/auth/sign-in", remoteAddresses);

		expect(formatOutcome(await owner.request("DELETE", "/account", { password: TEST_PASSWORD }))).toBe("204");
	});
});

it.each([
	["dailyCodesPerAddress", "dailyCodesPerAddressAndClient"],
	["wrongPasswordsPerAddress", "wrongPasswordsPerAddressAndClient"],
	["invitationsPerAddress", "invitationsPerAddressAndAccount"],
] as const)("sets the default of %s above two overlapping windows of %s", (ceilingName, limitName) => {
	expect(DEFAULT_RATE_LIMITS[ceilingName]).toBeGreaterThan(2 * DEFAULT_RATE_LIMITS[limitName]);
});
