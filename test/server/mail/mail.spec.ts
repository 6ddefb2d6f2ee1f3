import { extractCode, startMailCatcher } from "@/dev/mail/mailCatcher";
import { createTestAccount, generateEmail, TEST_PASSWORD } from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { createLogRecorder, type LogRecorder } from "@/test/support/server/logRecorder";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

const ONE_MAIL_LIMITS = {
	mailsPerClient: 1,
	codesPerAddressAndClient: 1,
	dailyCodesPerAddressAndClient: 1,
	dailyCodesPerAddress: 1,
	invitationsPerAccount: 1,
	invitationsPerAddressAndAccount: 1,
	invitationsPerAddress: 1,
};

let server: TestServer;
let log: LogRecorder;
beforeEach(async () => {
	log = createLogRecorder();
	server = await startTestServer({ logger: log.logger, rateLimits: ONE_MAIL_LIMITS });
});
afterEach(() => server.stop());

async function receiveInvitation(teamName: string) {
	const owner = await createTestAccount(server);
	const email = generateEmail("guest");
	await owner.request("PATCH", "/team", { name: teamName });
	await owner.request("POST", "/team/invitations", { email });
	return server.mailCatcher.waitForMail(email);
}

describe("mail", () => {
	it("carries the same code in its text and HTML parts", async () => {
		const { email } = await createTestAccount(server);

		await server.request("POST", "/auth/code/request", { email });

		const mail = await server.mailCatcher.waitForMail(email);
		expect(mail.html).toContain(`>${extractCode(mail)}<`);
	});

	it("keeps markup in a team name as text", async () => {
		const teamName = `<a href="https://example.com">Beans & 'Co'</a>`;

		const mail = await receiveInvitation(teamName);

		expect(mail.text).toContain(teamName);
		expect(mail.html).toContain(
			"&lt;a href=&quot;https://example.com&quot;&gt;Beans &amp; &#39;Co&#39;&lt;/a&gt;",
		);
		expect(mail.html).not.toContain("<a ");
	});

	it("puts a team name with line breaks on one line", async () => {
		const mail = await receiveInvitation("Kitchen\r\nBcc: other@example.com");

		expect(mail.text).toContain("“Kitchen Bcc: other@example.com”");
	});

	it("has been accepted by the SMTP server when the response arrives", async () => {
		const { email } = await createTestAccount(server);

		await server.request("POST", "/auth/code/request", { email });

		expect(server.mailCatcher.mails).toMatchObject([{ to: email }]);
	});
});

describe("an SMTP outage", () => {
	beforeEach(() => server.mailCatcher.close());

	it.each(["/auth/sign-up", "/auth/code/request", "/auth/reset"])(
		"makes %s answer 503, alike for a known and an unknown address",
		async (url) => {
			const { email } = await createTestAccount(server);

			const knownResponse = await server.request("POST", url, { email, password: TEST_PASSWORD });
			const unknownResponse = await server.request("POST", url, {
				email: generateEmail(),
				password: TEST_PASSWORD,
			});

			expect(formatOutcome(knownResponse)).toBe("503 mail_unavailable");
			expect([unknownResponse.statusCode, unknownResponse.body]).toEqual([503, knownResponse.body]);
		},
	);

	it("refuses an invitation, and does not store it", async () => {
		const owner = await createTestAccount(server);

		const response = await owner.request("POST", "/team/invitations", { email: generateEmail() });

		expect(formatOutcome(response)).toBe("503 mail_unavailable");
		expect((await owner.request("GET", "/team")).json().invitations).toEqual([]);
	});

	it.each([
		["/auth/reset", "202"],
		["/team/invitations", "200"],
	])("consumes no rate limit of %s", async (url, expectedOutcome) => {
		const owner = await createTestAccount(server);
		const body = { email: generateEmail() };
		await owner.request("POST", url, body);
		const restartedCatcher = await startMailCatcher({ port: server.mailCatcher.port });

		const response = await owner.request("POST", url, body).finally(restartedCatcher.close);

		expect(formatOutcome(response)).toBe(expectedOutcome);
	});

	it("does not stop the deletion of an account", async () => {
		const account = await createTestAccount(server);

		expect(formatOutcome(await account.request("DELETE", "/account", { password: TEST_PASSWORD }))).toBe(
			"204",
		);
	});

	it("is logged with its cause", async () => {
		const { email } = await createTestAccount(server);

		await server.request("POST", "/auth/reset", { email });

		expect(log.entries.filter(({ msg }) => msg === "mail delivery failed")).toMatchObject([
			{ err: { message: expect.stringContaining("ECONNREFUSED") } },
		]);
	});
});
