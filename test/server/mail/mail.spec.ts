import { extractCode } from "@/dev/mail/mailCatcher";
import { createTestAccount, generateEmail } from "@/test/support/server/accounts";
import { createLogRecorder, type LogRecorder } from "@/test/support/server/logRecorder";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
let log: LogRecorder;
beforeEach(async () => {
	log = createLogRecorder();
	server = await startTestServer({ logger: log.logger });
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

	it("is sent after the response", async () => {
		const { email } = await createTestAccount(server);

		await server.request("POST", "/auth/code/request", { email });
		expect(server.mailCatcher.mails).toEqual([]);

		await server.dependencies.mailer.flush();
		expect(server.mailCatcher.mails).toMatchObject([{ to: email }]);
	});
});

describe("an SMTP outage", () => {
	beforeEach(() => server.mailCatcher.close());

	it("does not change the answer for a known address", async () => {
		const { email } = await createTestAccount(server);

		const response = await server.request("POST", "/auth/reset", { email });

		expect(response.statusCode).toBe(202);
		expect(response.json()).toEqual({ challenge_id: expect.any(String) });
	});

	it("is logged with its cause", async () => {
		const { email } = await createTestAccount(server);

		await server.request("POST", "/auth/reset", { email });
		await server.dependencies.mailer.flush();

		expect(log.entries.filter(({ msg }) => msg === "mail delivery failed")).toMatchObject([
			{ err: { message: expect.stringContaining("ECONNREFUSED") } },
		]);
	});
});
