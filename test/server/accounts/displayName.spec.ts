import { createTestAccount, createTestMember, type TestAccount } from "@/test/support/server/accounts";
import { createSharedShot } from "@/test/support/server/sharedShots";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let owner: TestAccount;
beforeEach(async () => {
	owner = await createTestAccount(server);
	await setDisplayName("Early riser");
});

function setDisplayName(name: string | null) {
	return owner.request("PATCH", "/account", { display_name: name });
}

describe("a display name", () => {
	it.each([
		[" Crème  brûlée ☕ ", "Crème brûlée ☕"],
		["Owner\r\nBcc: other@example.com", "Owner Bcc: other@example.com"],
		[" \u0007 ", null],
		[null, null],
	])("of %j is stored as %j", async (name, expectedName) => {
		await setDisplayName(name);

		expect((await owner.request("GET", "/account")).json().user.display_name).toBe(expectedName);
	});

	it("is refused over 40 characters", async () => {
		expect((await setDisplayName("x".repeat(41))).json().message).toBe(
			"display_name: Your name can be at most 40 characters",
		);
	});

	it("is shown to members", async () => {
		const member = await createTestMember(server, owner);

		expect((await member.request("GET", "/team")).json().members[0].display_name).toBe("Early riser");
	});

	it("is text beside the address in an invitation", async () => {
		const guest = await createTestAccount(server);
		await setDisplayName("<b>Owner</b>");

		await owner.request("POST", "/team/invitations", { email: guest.email });

		const { subject, html } = await server.mailCatcher.waitForMail(guest.email);
		expect(subject).toBe(`<b>Owner</b> (${owner.email}) invited you to Pucknote`);
		expect(html).not.toContain("<b>");
	});

	it("is not on a share page", async () => {
		const { pagePath } = await createSharedShot(owner);

		const page = await server.request("GET", pagePath);

		expect(page.statusCode).toBe(200);
		expect(page.body).not.toContain("Early riser");
	});
});
