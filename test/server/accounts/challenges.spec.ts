import type { CodeAttempt } from "@/server/accounts/challenges";
import { createTestAccount, generateEmail, TEST_PASSWORD } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { buildWrongAttempt, requestCode } from "@/test/support/server/challenges";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let email: string;
beforeEach(async () => {
	({ email } = await createTestAccount(server));
});

const requestSignInCode = () => requestCode(server, "/auth/code/request", { email });

async function verifyCode(attempt: CodeAttempt): Promise<string> {
	return formatOutcome(await server.request("POST", "/auth/code/verify", attempt));
}

function verifyConcurrently(attempt: CodeAttempt, count: number): Promise<string[]> {
	return Promise.all(Array.from({ length: count }, () => verifyCode(attempt)));
}

describe("a one-time code", () => {
	it("signs in the account that it was mailed to", async () => {
		const response = await server.request("POST", "/auth/code/verify", await requestSignInCode());

		expect(response.json().user.email).toBe(email);
	});

	it("works once, even when sent concurrently", async () => {
		const outcomes = await verifyConcurrently(await requestSignInCode(), 3);

		expect(outcomes.sort()).toEqual(["200", "401 invalid_code", "401 invalid_code"]);
	});

	it.each([
		[9, "200"],
		[10, "401 invalid_code"],
	])("after %i minutes gets %s", async (minutes, expectedOutcome) => {
		const attempt = await requestSignInCode();

		server.clock.advanceTime({ minutes });

		expect(await verifyCode(attempt)).toBe(expectedOutcome);
	});

	it.each([
		[4, "200"],
		[5, "401 invalid_code"],
	])("after %i concurrent wrong attempts gets %s", async (attemptCount, expectedOutcome) => {
		const attempt = await requestSignInCode();

		await verifyConcurrently(buildWrongAttempt(attempt), attemptCount);

		expect(await verifyCode(attempt)).toBe(expectedOutcome);
	});

	it("stays valid when someone requests another for the same address", async () => {
		const attempt = await requestSignInCode();

		await requestSignInCode();

		expect(await verifyCode(attempt)).toBe("200");
	});

	it("for a reset does not sign in", async () => {
		expect(await verifyCode(await requestCode(server, "/auth/reset", { email }))).toBe("401 invalid_code");
	});

	it("for signing in does not reset the password", async () => {
		const body = { ...(await requestSignInCode()), password: "a different password" };

		expect(formatOutcome(await server.request("POST", "/auth/reset/confirm", body))).toBe("401 invalid_code");
	});

	it("is stored only as a hash", async () => {
		const { challenge_id, code } = await requestSignInCode();

		const challenge = await server.database
			.selectFrom("challenges")
			.selectAll()
			.where("id", "=", challenge_id)
			.executeTakeFirstOrThrow();

		expect(Object.values(challenge)).not.toContain(code);
		expect(challenge.code_hash).toMatch(/^[\w-]{43}$/);
	});
});

describe("an unknown address", () => {
	it.each(["/auth/sign-up", "/auth/code/request", "/auth/reset"])(
		"gets the same answer from %s as a known one",
		async (url) => {
			for (const address of [email, generateEmail()]) {
				const response = await server.request("POST", url, { email: address, password: TEST_PASSWORD });

				expect(response.statusCode).toBe(202);
				expect(response.json()).toEqual({ challenge_id: expect.stringMatching(/^[\da-f-]{36}$/) });
			}
		},
	);

	it.each(["/auth/code/request", "/auth/reset"])("gets a mail without a code from %s", async (url) => {
		const unknownEmail = generateEmail();

		await server.request("POST", url, { email: unknownEmail });

		const { subject, text } = await server.mailCatcher.waitForMail(unknownEmail);
		expect(subject).toBe("This address has no Pucknote account");
		expect(text).not.toMatch(/\d/);
	});

	it("has its guesses refused like any wrong code", async () => {
		const response = await server.request("POST", "/auth/code/request", { email: generateEmail() });

		expect(await verifyCode({ ...response.json(), code: "123456" })).toBe("401 invalid_code");
	});
});
