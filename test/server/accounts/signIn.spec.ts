import { createTestAccount, generateEmail, signIn, toTestAccount } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { requestCode } from "@/test/support/server/challenges";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const NEW_PASSWORD = "a different password";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

async function resetPassword(email: string, password = NEW_PASSWORD) {
	const attempt = await requestCode(server, "/auth/reset", { email });
	return server.request("POST", "/auth/reset/confirm", { ...attempt, password });
}

describe("password sign-in", () => {
	it("opens a session in the account's team", async () => {
		const { email, session } = await createTestAccount(server);

		expect((await signIn(server, email)).json()).toMatchObject({ user: session.user, team: session.team });
	});

	it("answers a wrong password and an unknown address identically", async () => {
		const { email } = await createTestAccount(server);

		const wrongPassword = await signIn(server, email, "not the password");
		const unknownAddress = await signIn(server, generateEmail());

		expect(formatOutcome(wrongPassword)).toBe("401 wrong_credentials");
		expect(unknownAddress.body).toBe(wrongPassword.body);
	});

	it("stores the password as an Argon2id hash", async () => {
		const { email } = await createTestAccount(server);
		await resetPassword(email);

		const users = await server.database
			.selectFrom("users")
			.select("password_hash")
			.where("email", "=", email)
			.execute();

		expect(users).toEqual([{ password_hash: expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/) }]);
	});

	it("accepts an accented password in either Unicode form", async () => {
		const { email } = await createTestAccount(server);
		await resetPassword(email, "café crème".normalize("NFC"));

		expect(formatOutcome(await signIn(server, email, "café crème".normalize("NFD")))).toBe("200");
	});
});

describe("password reset", () => {
	it("replaces the password", async () => {
		const { email } = await createTestAccount(server);

		await resetPassword(email);

		expect(formatOutcome(await signIn(server, email, NEW_PASSWORD))).toBe("200");
		expect(formatOutcome(await signIn(server, email))).toBe("401 wrong_credentials");
	});

	it("signs in the device that made the reset", async () => {
		const { email } = await createTestAccount(server);

		const device = toTestAccount(server, (await resetPassword(email)).json());

		expect((await device.request("GET", "/account")).json().user.email).toBe(email);
	});

	it("ends every other session", async () => {
		const { email, request, session } = await createTestAccount(server);

		await resetPassword(email);

		expect(formatOutcome(await request("GET", "/account"))).toBe("401 unauthorized");
		const refresh = await server.request("POST", "/auth/refresh", { refresh_token: session.refresh_token });
		expect(formatOutcome(refresh)).toBe("401 unauthorized");
	});

	it("invalidates codes that were mailed before it", async () => {
		const { email } = await createTestAccount(server);
		const earlierAttempt = await requestCode(server, "/auth/code/request", { email });

		await resetPassword(email);

		expect(formatOutcome(await server.request("POST", "/auth/code/verify", earlierAttempt))).toBe(
			"401 invalid_code",
		);
	});

	it("keeps the code valid after a new password is refused as too short", async () => {
		const { email } = await createTestAccount(server);
		const attempt = await requestCode(server, "/auth/reset", { email });
		const confirmReset = (password: string) =>
			server.request("POST", "/auth/reset/confirm", { ...attempt, password });

		expect(formatOutcome(await confirmReset("short"))).toBe("400 invalid_request");
		expect(formatOutcome(await confirmReset(NEW_PASSWORD))).toBe("200");
	});
});
