import { randomUUID } from "node:crypto";

import { generateToken } from "@/server/secrets";
import { generateEmail, TEST_PASSWORD, toTestAccount } from "@/test/support/server/accounts";
import { requestCode } from "@/test/support/server/challenges";
import { createLogRecorder } from "@/test/support/server/logRecorder";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const { logger, entries } = createLogRecorder();

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer({ logger });
});
beforeEach(() => {
	entries.length = 0;
});
afterAll(() => server.stop());

describe("the log", () => {
	it("records each request's route and status", async () => {
		await server.request("DELETE", `/team/members/${randomUUID()}`);

		expect(entries).toMatchObject([
			{ req: { method: "DELETE", route: "/team/members/:id" } },
			{ res: { statusCode: 401 }, reqId: entries[0]?.reqId },
		]);
	});

	it("holds no address, password, code or token of a sign-up", async () => {
		const email = generateEmail();
		const attempt = await requestCode(server, "/auth/sign-up", { email, password: TEST_PASSWORD });
		const session = (await server.request("POST", "/auth/code/verify", attempt)).json();
		await toTestAccount(server, session).request("GET", "/account");
		await server.request("POST", "/auth/refresh", { refresh_token: session.refresh_token });

		// Numbers are left out, because a process id or a duration can contain any six digits.
		const text = JSON.stringify(entries, (_key, value) => (typeof value === "number" ? null : value));
		expect(text).toContain("/auth/refresh");
		expect(text).not.toMatch(new RegExp(`\\b${attempt.code}\\b`));
		for (const secret of [email, TEST_PASSWORD, session.access_token, session.refresh_token]) {
			expect(text).not.toContain(secret);
		}
	});

	it.each(["/s/TOKEN", "/s/TOKEN/photo", "/s/TOKEN/unknown", "/s/TOKEN%", "/S/TOKEN"])(
		"holds no share token after GET %s",
		async (url) => {
			const token = generateToken();

			await server.request("GET", url.replace("TOKEN", token));

			expect(entries).not.toEqual([]);
			expect(JSON.stringify(entries)).not.toContain(token);
		},
	);
});
