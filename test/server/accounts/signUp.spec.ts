import { createTestAccount, generateEmail, signIn, TEST_PASSWORD } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { requestCode } from "@/test/support/server/challenges";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const OTHER_PASSWORD = "someone else’s password";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

const requestSignUp = (email: string, password = TEST_PASSWORD) =>
	requestCode(server, "/auth/sign-up", { email, password });
const verifyCode = (attempt: object) => server.request("POST", "/auth/code/verify", attempt);

describe("sign-up", () => {
	it("creates the account and its own team once the mailed code is entered", async () => {
		const response = await verifyCode(await requestSignUp("owner@example.com"));

		expect(response.json()).toEqual({
			access_token: expect.stringMatching(/^[\w-]{43}$/),
			refresh_token: expect.stringMatching(/^[\w-]{43}$/),
			expires_in: 900,
			user: { id: expect.any(String), email: "owner@example.com" },
			team: { id: expect.any(String), name: "Owner’s journal", role: "owner" },
		});
	});

	it("creates no account until the code is entered", async () => {
		const email = generateEmail();
		await requestSignUp(email);

		expect(formatOutcome(await signIn(server, email))).toBe("401 wrong_credentials");
	});

	it("keeps the password of the sign-up whose code was entered", async () => {
		const email = generateEmail();
		await requestSignUp(email, OTHER_PASSWORD);
		const attempt = await requestSignUp(email);
		await requestSignUp(email, OTHER_PASSWORD);
		await verifyCode(attempt);

		expect(formatOutcome(await signIn(server, email))).toBe("200");
		expect(formatOutcome(await signIn(server, email, OTHER_PASSWORD))).toBe("401 wrong_credentials");
	});

	it("refuses an earlier sign-up's code once the account exists", async () => {
		const email = generateEmail();
		const earlierAttempt = await requestSignUp(email, OTHER_PASSWORD);
		await verifyCode(await requestSignUp(email));

		expect(formatOutcome(await verifyCode(earlierAttempt))).toBe("401 invalid_code");
	});

	it("mails a registered address a reminder with no code", async () => {
		const { email } = await createTestAccount(server);

		await server.request("POST", "/auth/sign-up", { email, password: OTHER_PASSWORD });

		const mail = await server.mailCatcher.waitForMail(email);
		expect(mail.subject).toBe("You already have a Pucknote account");
		expect(mail.text).not.toMatch(/\d/);
	});

	it("ignores case and surrounding spaces in the address", async () => {
		await verifyCode(await requestSignUp("  Roaster@Example.COM "));

		expect((await signIn(server, "ROASTER@example.com")).json().user.email).toBe("roaster@example.com");
	});

	it("names the field and the rule when the password is too short", async () => {
		const response = await server.request("POST", "/auth/sign-up", {
			email: generateEmail(),
			password: "short",
		});

		expect(response.json()).toEqual({
			code: "invalid_request",
			message: "password: Use at least 8 characters",
		});
	});
});
