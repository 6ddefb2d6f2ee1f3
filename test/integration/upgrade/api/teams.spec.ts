import { startTestServer, type TestServer } from "@/test/support/server/testServer";
import { buildError, PASSWORD, ReleaseClient, UUID } from "@/test/support/upgrade/ReleaseClient";

let server: TestServer;
let owner: ReleaseClient;
let member: ReleaseClient;

beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
	[owner, member] = await Promise.all([
		new ReleaseClient(server).signUp(),
		new ReleaseClient(server).signUp(),
	]);
});

test("PATCH /team returns the renamed team, as GET /team does", async () => {
	const { user, team } = owner.session;
	const body = { id: team.id, name: "Kitchen counter", owner_id: user.id, members: [user], invitations: [] };
	expect(await owner.sendRequest("PATCH /team", { name: "Kitchen counter" })).toMatchObject({ body });
	expect(await owner.sendRequest(`GET /team?team=${team.id}`)).toMatchObject({ body });
});

test("a request that names another team gets wrong_team", async () => {
	const response = await owner.sendRequest(`GET /sync/pull?team=${member.session.team.id}`);
	expect(response).toMatchObject(buildError(409, "wrong_team"));
});

describe("an invitation", () => {
	let invitationId: string;

	beforeEach(async () => {
		invitationId = (await owner.sendRequest("POST /team/invitations", { email: member.email })).body.id;
	});

	it("is listed in the invited user's account", async () => {
		expect((await member.sendRequest("GET /account")).body.invitations).toMatchObject([{ id: invitationId }]);
	});

	it("can be sent again", async () => {
		const response = await owner.sendRequest("POST /team/invitations", { email: member.email });
		expect(response).toMatchObject({ status: 200, body: { id: UUID } });
	});

	it("is accepted with 204", async () => {
		expect((await member.sendRequest(`POST /team/invitations/${invitationId}/accept`)).status).toBe(204);
	});

	it("cannot be accepted by another address", async () => {
		const response = await owner.sendRequest(`POST /team/invitations/${invitationId}/accept`);
		expect(response).toMatchObject(buildError(404, "not_found"));
	});

	it("is declined with 204", async () => {
		expect((await member.sendRequest(`DELETE /team/invitations/${invitationId}`)).status).toBe(204);
	});

	it("is withdrawn with 204", async () => {
		expect((await owner.sendRequest(`DELETE /team/invitations/${invitationId}`)).status).toBe(204);
	});
});

describe("in a team of two", () => {
	beforeEach(() => member.joinTeam(owner));

	it("only the owner renames it", async () => {
		const response = await member.sendRequest("PATCH /team", { name: "Office bar" });
		expect(response).toMatchObject(buildError(403, "owner_only"));
	});

	it("the member cannot be invited again", async () => {
		const response = await owner.sendRequest("POST /team/invitations", { email: member.email });
		expect(response).toMatchObject(buildError(409, "already_a_member"));
	});

	it("the owner cannot leave", async () => {
		const response = await owner.sendRequest(`DELETE /team/members/${owner.session.user.id}`);
		expect(response).toMatchObject(buildError(409, "owner_cannot_leave"));
	});

	it("the member leaves with 204", async () => {
		expect((await member.sendRequest(`DELETE /team/members/${member.session.user.id}`)).status).toBe(204);
	});

	it("the member becomes the owner when the owner's account is deleted", async () => {
		await owner.sendRequest("DELETE /account", { password: PASSWORD });
		expect((await member.sendRequest("GET /team")).body.owner_id).toBe(member.session.user.id);
	});

	describe("a removed member", () => {
		beforeEach(() => owner.sendRequest(`DELETE /team/members/${member.session.user.id}`));

		it("finds the team in removed_teams", async () => {
			const { body } = await member.sendRequest("GET /account");
			expect(body.removed_teams).toMatchObject([{ id: owner.session.team.id }]);
		});

		it("gets not_a_member for a refresh that names the team", async () => {
			expect(await member.refreshSession(owner.session.team.id)).toMatchObject(
				buildError(403, "not_a_member"),
			);
		});

		it("moves to their own team with a refresh that names none", async () => {
			expect((await member.refreshSession()).body.team.role).toBe("owner");
		});
	});
});
