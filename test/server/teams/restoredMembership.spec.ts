import { revokeAllAccess } from "@/server/db/revokeAllAccess";
import { addMember } from "@/server/teams/membership";
import { removeMember } from "@/server/teams/removeMember";
import { getTeam } from "@/server/teams/teams";
import { createTestMember, type TestAccount } from "@/test/support/server/accounts";
import type { TestServer } from "@/test/support/server/testServer";
import { registerServerHooks } from "@/test/support/sync/serverFixture";

let server: TestServer;
let owner: TestAccount;
let member: TestAccount;

const runAfterRestore = () => revokeAllAccess(server.database, server.clock.now());
const rejoinTeam = () => addMember(server.database, member, server.clock.now());
const readTeam = () => getTeam(server.database, owner.teamId, server.clock.now());

async function expectFormerMember() {
	expect(await readTeam()).toMatchObject({
		members: [{ id: owner.userId }],
		former_members: [{ id: member.userId }],
	});
}

registerServerHooks(async (fixture) => {
	({ server, owner } = fixture);
	member = await createTestMember(server, owner);
	await runAfterRestore();
});

describe("a user whose membership a restore ended", () => {
	it("stays a former member when the command runs again", async () => {
		await runAfterRestore();

		await expectFormerMember();
	});

	it("is no former member after rejoining", async () => {
		await rejoinTeam();

		expect((await readTeam()).former_members).toEqual([]);
	});

	it("can be removed after rejoining", async () => {
		await rejoinTeam();

		await removeMember(server.dependencies, owner, member.userId);

		await expectFormerMember();
	});

	it("loses the new membership to a second restore", async () => {
		await rejoinTeam();

		await runAfterRestore();

		await expectFormerMember();
	});
});
