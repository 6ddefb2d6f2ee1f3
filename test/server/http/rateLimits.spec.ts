import type { RateLimits } from "@/server/http/rateLimiter";
import { startServer } from "@/server/startServer";
import { createTestAccount, generateEmail, signIn, TEST_PASSWORD } from "@/test/support/server/accounts";
import { createRequestSender, formatOutcome } from "@/test/support/server/apiClient";
import { requestCode } from "@/test/support/server/challenges";
import { findTablesContaining } from "@/test/support/server/databaseContent";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const RATE_LIMITED = "429 rate_limited";

let server: TestServer;
afterEach(() => server.stop());

async function startWithLimits(rateLimits: Partial<RateLimits>, trustedProxies: string[] = []) {
	server = await startTestServer({ rateLimits, settings: { trustedProxies } });
}

const requestReset = (email: string) => server.request("POST", "/auth/reset", { email });

/** `remoteAddress` is only a label on an injected request: no socket is opened. */
async function requestResetFrom(remoteAddress: string, headers = {}): Promise<string> {
	const payload = { email: generateEmail() };
	return formatOutcome(
		await server.app.inject({ method: "POST", url: "/auth/reset", payload, remoteAddress, headers }),
	);
}

describe("limits by address", () => {
	it.each(["codesPerAddressAndClient", "dailyCodesPerAddressAndClient", "dailyCodesPerAddress"])(
		"%s counts each address separately",
		async (name) => {
			await startWithLimits({ [name]: 1 });
			await requestReset("owner@example.com");

			expect(formatOutcome(await requestReset(" OWNER@example.com"))).toBe(RATE_LIMITED);
			expect(formatOutcome(await requestReset("member@example.com"))).toBe("202");
		},
	);

	it("do not count a code that was entered correctly", async () => {
		await startWithLimits({ codesPerAddressAndClient: 1 });
		const { email } = await createTestAccount(server);
		const attempt = await requestCode(server, "/auth/code/request", { email });
		await server.request("POST", "/auth/code/verify", attempt);

		expect(formatOutcome(await requestReset(email))).toBe("202");
	});

	it("say how long to wait", async () => {
		await startWithLimits({ codesPerAddressAndClient: 1 });
		await requestReset("owner@example.com");

		const response = await requestReset("owner@example.com");

		expect(response.json().message).toMatch(/^Too many attempts\. Try again in \d+ minutes\.$/);
		expect(response.headers["retry-after"]).toMatch(/^\d{3}$/);
	});

	it("are shared by servers on the same database", async () => {
		const rateLimits = { codesPerAddressAndClient: 1 };
		await startWithLimits(rateLimits);
		const otherServer = await startServer(server.settings, {
			rateLimits,
			logger: server.dependencies.logger,
		});
		await createRequestSender(otherServer.app)("POST", "/auth/code/request", { email: "owner@example.com" });
		await otherServer.stop();

		expect(formatOutcome(await requestReset("owner@example.com"))).toBe(RATE_LIMITED);
	});

	it("store no address", async () => {
		await startWithLimits({});

		await signIn(server, "visitor@example.com");

		expect(await findTablesContaining(server.database, "visitor@example.com")).toEqual([]);
		expect(await findTablesContaining(server.database, "127.0.0.1")).toEqual([]);
	});
});

describe("the limit on wrong passwords", () => {
	beforeEach(() =>
		startWithLimits({
			wrongPasswordsPerAddressAndClient: 1,
			wrongPasswordsPerAddress: 1,
			wrongDeletionPasswordsPerAddress: 1,
		}),
	);

	it("holds under concurrent guesses", async () => {
		const { email } = await createTestAccount(server);

		const responses = await Promise.all(
			["first", "second", "third"].map((guess) => signIn(server, email, guess)),
		);

		expect(responses.map(formatOutcome).sort()).toEqual([
			"401 wrong_credentials",
			RATE_LIMITED,
			RATE_LIMITED,
		]);
	});

	it("does not count correct passwords", async () => {
		const { email } = await createTestAccount(server);
		await signIn(server, email);

		expect(formatOutcome(await signIn(server, email))).toBe("200");
	});

	it("also protects account deletion", async () => {
		const account = await createTestAccount(server);
		await account.request("DELETE", "/account", { password: "a guess" });

		expect(formatOutcome(await account.request("DELETE", "/account", { password: TEST_PASSWORD }))).toBe(
			RATE_LIMITED,
		);
	});

	it("is cleared by a password reset", async () => {
		const { email } = await createTestAccount(server);
		await signIn(server, email, "a guess");
		const attempt = await requestCode(server, "/auth/reset", { email });
		await server.request("POST", "/auth/reset/confirm", { ...attempt, password: "a new password" });

		expect(formatOutcome(await signIn(server, email, "a new password"))).toBe("200");
	});

	it("leaves sign-in by code available", async () => {
		const { email } = await createTestAccount(server);
		await signIn(server, email, "a guess");

		const attempt = await requestCode(server, "/auth/code/request", { email });

		expect(formatOutcome(await server.request("POST", "/auth/code/verify", attempt))).toBe("200");
	});
});

describe("limits by client", () => {
	it.each([
		["the same IPv4 address", "192.0.2.1", "192.0.2.1", RATE_LIMITED],
		["another IPv4 address", "192.0.2.1", "192.0.2.2", "202"],
		["another IPv4-mapped address", "::ffff:192.0.2.1", "::ffff:192.0.2.2", "202"],
		["the same IPv6 /64", "2001:db8::1", "2001:db8::2", RATE_LIMITED],
		["another IPv6 /64", "2001:db8::1", "2001:db8:0:1::1", "202"],
	])("count a second request from %s", async (_description, firstAddress, secondAddress, expectedOutcome) => {
		await startWithLimits({ mailsPerClient: 1 });
		await requestResetFrom(firstAddress);

		expect(await requestResetFrom(secondAddress)).toBe(expectedOutcome);
	});

	it.each([
		["ignore X-Forwarded-For from an untrusted peer", [], RATE_LIMITED],
		["read X-Forwarded-For from a trusted proxy", ["loopback"], "202"],
	])("%s", async (_description, trustedProxies, expectedOutcome) => {
		await startWithLimits({ mailsPerClient: 1 }, trustedProxies);
		await requestResetFrom("127.0.0.1", { "x-forwarded-for": "192.0.2.1" });

		expect(await requestResetFrom("127.0.0.1", { "x-forwarded-for": "192.0.2.2" })).toBe(expectedOutcome);
	});

	it("stop one client from guessing across many addresses", async () => {
		await startWithLimits({ authRequestsPerClient: 1 });
		await signIn(server, generateEmail());

		expect(formatOutcome(await signIn(server, generateEmail()))).toBe(RATE_LIMITED);
	});

	it("cover the routes of a signed-in user", async () => {
		await startWithLimits({ requestsPerClient: 1 });
		const account = await createTestAccount(server);
		await account.request("GET", "/account");

		expect(formatOutcome(await account.request("GET", "/team"))).toBe(RATE_LIMITED);
	});
});

describe("limits on invitations", () => {
	it("count what one account sends", async () => {
		await startWithLimits({ invitationsPerAccount: 1 });
		const owner = await createTestAccount(server);
		await owner.request("POST", "/team/invitations", { email: generateEmail() });

		expect(formatOutcome(await owner.request("POST", "/team/invitations", { email: generateEmail() }))).toBe(
			RATE_LIMITED,
		);
	});

	it("count what one address receives", async () => {
		await startWithLimits({ invitationsPerAddress: 1 });
		const [firstOwner, secondOwner] = await Promise.all([
			createTestAccount(server),
			createTestAccount(server),
		]);
		const body = { email: "guest@example.com" };
		await firstOwner.request("POST", "/team/invitations", body);

		expect(formatOutcome(await secondOwner.request("POST", "/team/invitations", body))).toBe(RATE_LIMITED);
	});
});
