import { addDays } from "date-fns/addDays";

import { MAX_TEAM_SIZE } from "@/server/teams/limits";
import {
	createRemovedMember,
	createTestAccount,
	createTestMember,
	generateEmail,
	type TestAccount,
} from "@/test/support/server/accounts";
import { formatOutcome } from "@/test/support/server/apiClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

let server: TestServer;
beforeAll(async () => {
	server = await startTestServer();
});
afterAll(() => server.stop());

let owner: TestAccount;
let invitee: TestAccount;
beforeEach(async () => {
	owner = await createTestAccount(server, generateEmail("owner"));
	invitee = await createTestAccount(server, generateEmail("guest"));
});

const requestInvitation = (email: string) => owner.request("POST", "/team/invitations", { email });
const createInvitation = async (email: string): Promise<string> => (await requestInvitation(email)).json().id;
const getAccount = async (account: TestAccount) => (await account.request("GET", "/account")).json();

async function acceptInvitation(account: TestAccount, invitationId: string): Promise<string> {
	return formatOutcome(await account.request("POST", `/team/invitations/${invitationId}/accept`));
}

describe("an invitation", () => {
	it("is mailed with its sender and team", async () => {
		await createInvitation(invitee.email);

		const mail = await server.mailCatcher.waitForMail(invitee.email);

		expect(mail.text).toContain(`${owner.email} invited you to join “Owner’s journal”`);
	});

	it("is listed for someone who signs up afterwards", async () => {
		const email = generateEmail();
		const id = await createInvitation(email.toUpperCase());

		const { invitations } = await getAccount(await createTestAccount(server, email));

		expect(invitations).toEqual([
			{
				id,
				team_id: owner.teamId,
				team_name: "Owner’s journal",
				owner_display_name: null,
				owner_email: owner.email,
				expires_at: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:]{8}\.\d{3}Z$/),
			},
		]);
	});

	it("adds a team beside the invitee's own when accepted", async () => {
		await acceptInvitation(invitee, await createInvitation(invitee.email));

		expect(await getAccount(invitee)).toMatchObject({
			teams: [
				{ id: invitee.teamId, role: "owner", member_count: 1 },
				{ id: owner.teamId, role: "member", member_count: 2 },
			],
			invitations: [],
		});
	});

	it("is accepted once when sent concurrently", async () => {
		const id = await createInvitation(invitee.email);

		const outcomes = await Promise.all([acceptInvitation(invitee, id), acceptInvitation(invitee, id)]);

		expect(outcomes.sort()).toEqual(["204", "404 not_found"]);
	});

	it.each([
		[{ days: 6, hours: 22 }, "204"],
		[{ days: 7, hours: 2 }, "404 not_found"],
	])("accepted after %j gets %s", async (duration, expectedOutcome) => {
		const email = generateEmail();
		const id = await createInvitation(email);

		server.clock.advanceTime(duration);

		expect(await acceptInvitation(await createTestAccount(server, email), id)).toBe(expectedOutcome);
	});

	it("cannot be accepted once withdrawn", async () => {
		const id = await createInvitation(invitee.email);

		await owner.request("DELETE", `/team/invitations/${id}`);

		expect(await acceptInvitation(invitee, id)).toBe("404 not_found");
	});

	it("leaves the team's list when declined", async () => {
		const id = await createInvitation(invitee.email);

		await invitee.request("DELETE", `/team/invitations/${id}`);

		expect((await owner.request("GET", "/team")).json().invitations).toEqual([]);
	});

	it("is listed once when the address is invited twice", async () => {
		const id = await createInvitation(invitee.email);

		await createInvitation(invitee.email);

		expect((await owner.request("GET", "/team")).json().invitations).toMatchObject([
			{ id, email: invitee.email },
		]);
	});

	it("is refused for a current member", async () => {
		const member = await createTestMember(server, owner);

		expect(formatOutcome(await requestInvitation(member.email))).toBe("409 already_a_member");
	});

	it("is refused once members and invitations reach the team size limit", async () => {
		const invitations = Array.from({ length: MAX_TEAM_SIZE - 2 }, () => ({
			team_id: owner.teamId,
			email: generateEmail(),
			expires_at: addDays(server.clock.now(), 1),
		}));
		await server.database.insertInto("invitations").values(invitations).execute();

		const responses = await Promise.all([
			requestInvitation(generateEmail()),
			requestInvitation(generateEmail()),
		]);

		expect(responses.map(formatOutcome).sort()).toEqual(["200", "409 team_full"]);
	});
});

describe("a removed member who is invited again", () => {
	it("has the removal cleared on accepting", async () => {
		const removedMember = await createRemovedMember(server, owner);

		await acceptInvitation(removedMember, await createInvitation(removedMember.email));

		expect((await getAccount(removedMember)).removed_teams).toEqual([]);
	});

	it("can decline with the access token of the lost team", async () => {
		const removedMember = await createRemovedMember(server, owner);
		const id = await createInvitation(removedMember.email);

		expect(formatOutcome(await removedMember.request("DELETE", `/team/invitations/${id}`))).toBe("204");
	});
});
