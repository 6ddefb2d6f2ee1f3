import { revokeAllAccess } from "@/server/db/revokeAllAccess";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";
import { ReleaseClient } from "@/test/support/upgrade/ReleaseClient";

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function resetPassword(client: ReleaseClient) {
	const answer = await client.requestCode("POST /auth/reset");
	const body = { ...answer, password: "thirty-six grams out" };
	client.session = (await client.sendRequest("POST /auth/reset/confirm", body)).body;
}

test("a member rejoins after a restore through a password reset and a new invitation", async () => {
	const owner = await new ReleaseClient(server).signUp();
	const member = await new ReleaseClient(server).signUp();
	await member.joinTeam(owner);
	// Consumes the invitation mail, which has no code.
	await server.mailCatcher.waitForMail(member.email);
	await revokeAllAccess(server.database, server.clock.now());

	await resetPassword(owner);
	await resetPassword(member);
	await member.joinTeam(owner);

	expect((await member.sendRequest("GET /team")).body.members).toMatchObject([
		{ email: owner.email },
		{ email: member.email },
	]);
});
