import { storeShotDraft } from "@/app/core/shots/usecases/storeShotDraft";
import { selectPendingCount, selectSyncPhase } from "@/app/core/sync/sync.selector";
import { syncAllWorkspaces } from "@/app/core/sync/usecases/syncAllWorkspaces";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import {
	selectHasLostAccess,
	selectPendingRemoval,
	selectReceivedInvitations,
	selectUnlistedWorkspaces,
	selectWorkspaces,
} from "@/app/core/team/team.selector";
import { eraseRemovedWorkspace } from "@/app/core/team/usecases/eraseRemovedWorkspace";
import { leaveTeam } from "@/app/core/team/usecases/leaveTeam";
import { countLocalWork } from "@/app/core/team/usecases/localWork";
import { acceptInvitation } from "@/app/core/team/usecases/manageTeam";
import { refreshTeams } from "@/app/core/team/usecases/refreshTeams";
import { openWorkspace } from "@/app/core/team/usecases/openWorkspace";
import { rejectRecord } from "@/test/support/app/rejectRecord";
import { editDraft, listDrafts, openDraft } from "@/test/support/app/shotFormActions";
import { startTestApp, type TestApp } from "@/test/support/app/startTestApp";
import { setPhoto } from "@/test/support/app/syncActions";
import { waitForState } from "@/test/support/app/waitForState";
import { createTestAccount, createTestMember } from "@/test/support/server/accounts";
import { pullRecord } from "@/test/support/server/syncClient";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";
import { drawJpeg } from "@/test/support/sync/drawJpeg";

import { startPhone } from "./startPhone";

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterEach(() => server.clock.resetOffset());
afterAll(() => server.stop());

/** A member's phone, open in the owner's team, with one pending shot. */
async function startMemberPhone() {
	const owner = await createTestAccount(server);
	const member = await createTestMember(server, owner);
	const phone = await startPhone(server, member.session);
	await phone.dispatch(syncNow());
	await phone.dispatch(refreshTeams());
	const shotId = await phone.addBagAndShot();
	return {
		phone,
		owner,
		member,
		shotId,
		sharedTeam: member.session.team,
		ownTeam: selectWorkspaces(phone.getState())![0]!,
		removeMember: () => owner.request("DELETE", `/team/members/${member.userId}`),
		isShotInSharedTeam: async () => (await owner.request("GET", `/shots/${shotId}`)).statusCode === 200,
		async restartOffline() {
			const { store } = await startTestApp({ device: phone.device, sqliteDriver: phone.sqliteDriver });
			await waitForState(store, ({ team }) => team.account !== null);
			return store;
		},
	};
}

async function addDraft(app: TestApp) {
	await app.store.dispatch(storeShotDraft(editDraft(await openDraft(app), { notes: "Sweet finish" })));
}

describe("accepting an invitation", () => {
	async function startInvitedPhone() {
		const [owner, guest] = await Promise.all([createTestAccount(server), createTestAccount(server)]);
		await owner.request("POST", "/team/invitations", { email: guest.email });
		const phone = await startPhone(server, guest.session);
		await waitForState(phone.store, ({ team }) => team.account !== null);
		return { owner, guest, phone, invitation: selectReceivedInvitations(phone.getState())[0]! };
	}

	test("succeeds when it is retried after a lost response", async () => {
		const { guest, phone, invitation } = await startInvitedPhone();
		await guest.request("POST", `/team/invitations/${invitation.id}/accept`);
		await expect(phone.dispatch(acceptInvitation(invitation))).resolves.toBeUndefined();
	});

	test("fails once the owner has withdrawn it", async () => {
		const { owner, phone, invitation } = await startInvitedPhone();
		await owner.request("DELETE", `/team/invitations/${invitation.id}`);
		await expect(phone.dispatch(acceptInvitation(invitation))).rejects.toMatchObject({ code: "not_found" });
	});
});

describe("switching workspace", () => {
	async function switchOffline() {
		const scenario = await startMemberPhone();
		const { phone, ownTeam } = scenario;
		phone.setOnline(false);
		await phone.dispatch(openWorkspace(ownTeam));
		await waitForState(phone.store, ({ team, sync }) => team.account !== null && sync.isSummaryLoaded);
		return scenario;
	}

	async function reconnect(phone: Awaited<ReturnType<typeof startPhone>>) {
		phone.setOnline(true);
		await waitForState(phone.store, (state) => selectSyncPhase(state) === "idle");
	}

	test("keeps counting the changes left behind", async () => {
		const { phone } = await switchOffline();
		expect(selectPendingCount(phone.getState())).toBe(2);
	});

	test("sends the changes left behind to their own team on reconnecting", async () => {
		const { phone, ownTeam, isShotInSharedTeam } = await switchOffline();
		await reconnect(phone);
		expect(await isShotInSharedTeam()).toBe(true);
		expect(await phone.countShots(ownTeam.id)).toBe(0);
	});

	test("sends a photo left behind", async () => {
		const { phone, owner, ownTeam, shotId } = await startMemberPhone();
		await setPhoto(phone, shotId, await drawJpeg(16));
		await phone.dispatch(openWorkspace(ownTeam));
		await phone.dispatch(syncAllWorkspaces());
		expect((await pullRecord(owner, { id: shotId })).fields.photo_path).toEqual(expect.any(String));
	});

	test("renews the expired access tokens of both workspaces at once", async () => {
		const { phone, sharedTeam } = await switchOffline();
		await reconnect(phone);
		server.clock.advanceTime({ hours: 1 });
		const scopes = [phone.scope, { ...phone.scope, teamId: sharedTeam.id }];
		await Promise.all(scopes.map((scope) => phone.dispatch(syncNow(scope))));
		expect(selectSyncPhase(phone.getState())).toBe("idle");
	});

	test("leaves a draft that still counts as local work", async () => {
		const { phone, ownTeam } = await startMemberPhone();
		await addDraft(phone);
		await phone.dispatch(openWorkspace(ownTeam));
		await waitForState(phone.store, ({ team }) => team.account !== null);
		expect(await phone.dispatch(countLocalWork())).toMatchObject({ draftCount: 1 });
	});

	test("is not reverted by a sign-in on a phone that kept its database but lost its session", async () => {
		const { phone, member, ownTeam } = await startMemberPhone();
		await phone.signIn(member.email);
		await phone.dispatch(openWorkspace(ownTeam));
		await waitForState(phone.store, ({ team }) => team.refreshedAtMs !== null);
		const restoredPhone = await startPhone(server, null, { sqliteDriver: phone.sqliteDriver });
		await restoredPhone.signIn(member.email);
		expect(restoredPhone.scope.teamId).toBe(ownTeam.id);
	});

	test("decides which workspace a new sign-in opens", async () => {
		const { phone, member, ownTeam } = await startMemberPhone();
		await phone.dispatch(openWorkspace(ownTeam));
		await phone.dispatch(syncAllWorkspaces());
		const newPhone = await startPhone(server, null);
		await newPhone.signIn(member.email);
		expect(newPhone.scope.teamId).toBe(ownTeam.id);
	});
});

test("syncing a workspace that is not open does not change which one a new sign-in opens", async () => {
	const { phone, member, ownTeam, sharedTeam } = await startMemberPhone();
	await phone.dispatch(syncNow({ ...phone.scope, teamId: ownTeam.id }));
	const newPhone = await startPhone(server, null);
	await newPhone.signIn(member.email);
	expect(newPhone.scope.teamId).toBe(sharedTeam.id);
});

describe("a membership that the server lost to a restore", () => {
	async function startPhoneWithoutMembership() {
		const fixture = await startMemberPhone();
		const { phone, member, sharedTeam } = fixture;
		await server.database
			.deleteFrom("memberships")
			.where("user_id", "=", member.userId)
			.where("team_id", "=", sharedTeam.id)
			.execute();
		await expect(phone.dispatch(syncNow())).rejects.toMatchObject({ code: "not_a_member" });
		await waitForState(phone.store, selectHasLostAccess);
		return fixture;
	}

	test("erases nothing", async () => {
		const { phone, sharedTeam } = await startPhoneWithoutMembership();
		await phone.dispatch(eraseRemovedWorkspace(sharedTeam.id));
		expect(await phone.countShots(sharedTeam.id)).toBe(1);
	});

	test("is not reported as a paused sync", async () => {
		const { phone } = await startPhoneWithoutMembership();
		expect(selectSyncPhase(phone.getState())).toBe("accessLost");
	});

	test("leaves its workspace available after a switch to another", async () => {
		const { phone, sharedTeam, ownTeam } = await startPhoneWithoutMembership();
		await phone.dispatch(openWorkspace(ownTeam));
		await waitForState(phone.store, ({ team }) => team.refreshedAtMs !== null);
		expect(selectUnlistedWorkspaces(phone.getState())).toMatchObject([sharedTeam]);
	});
});

describe("a removal", () => {
	test.each([
		["valid", 0],
		["expired", 1],
	])("is noticed by a sync whose access token is %s, and erases nothing yet", async (_name, hours) => {
		const { phone, sharedTeam, removeMember } = await startMemberPhone();
		await removeMember();
		server.clock.advanceTime({ hours });
		await expect(phone.dispatch(syncNow())).rejects.toMatchObject({ code: "not_a_member" });
		await waitForState(phone.store, (state) => selectPendingRemoval(state)?.id === sharedTeam.id);
		expect(await phone.countShots(sharedTeam.id)).toBe(1);
	});

	test("once acknowledged erases the team and opens the user's own workspace", async () => {
		const { phone, ownTeam, sharedTeam, removeMember } = await startMemberPhone();
		await removeMember();
		await phone.dispatch(refreshTeams());
		await phone.dispatch(eraseRemovedWorkspace(sharedTeam.id));
		expect(await phone.countShots(sharedTeam.id)).toBe(0);
		expect(phone.scope.teamId).toBe(ownTeam.id);
	});

	test("gets no notice on a phone that signs in afterwards", async () => {
		const { member, removeMember } = await startMemberPhone();
		await removeMember();
		const newPhone = await startPhone(server, null);
		await newPhone.signIn(member.email);
		await waitForState(newPhone.store, ({ team }) => team.account !== null);
		expect(selectPendingRemoval(newPhone.getState())).toBeNull();
	});
});

describe("a removal from a workspace that is not open", () => {
	async function startRemovedPhone() {
		const scenario = await startMemberPhone();
		const { phone, ownTeam, removeMember } = scenario;
		await removeMember();
		await phone.dispatch(openWorkspace(ownTeam));
		await phone.addBagAndShot();
		await phone.dispatch(syncAllWorkspaces());
		await phone.dispatch(refreshTeams());
		return scenario;
	}

	test("does not pause sync", async () => {
		const { phone } = await startRemovedPhone();
		expect(selectSyncPhase(phone.getState())).toBe("idle");
	});

	test("keeps its notice across a restart", async () => {
		const { sharedTeam, restartOffline } = await startRemovedPhone();
		const store = await restartOffline();
		expect(selectPendingRemoval(store.getState())?.id).toBe(sharedTeam.id);
	});

	test("erases only that workspace", async () => {
		const { phone, ownTeam, sharedTeam } = await startRemovedPhone();
		await phone.dispatch(eraseRemovedWorkspace(sharedTeam.id));
		expect([await phone.countShots(sharedTeam.id), await phone.countShots(ownTeam.id)]).toEqual([0, 1]);
	});

	test("gets no second notice", async () => {
		const { phone, sharedTeam, restartOffline } = await startRemovedPhone();
		await phone.dispatch(eraseRemovedWorkspace(sharedTeam.id));
		const store = await restartOffline();
		expect(selectPendingRemoval(store.getState())).toBeNull();
	});
});

describe("leaving a team", () => {
	test("pushes pending work before it erases the device's copy", async () => {
		const { phone, sharedTeam, isShotInSharedTeam } = await startMemberPhone();
		await phone.dispatch(leaveTeam());
		expect(await isShotInSharedTeam()).toBe(true);
		expect(await phone.countShots(sharedTeam.id)).toBe(0);
	});

	test("moves a draft to the user's own workspace", async () => {
		const { phone } = await startMemberPhone();
		await addDraft(phone);
		await phone.dispatch(leaveTeam());
		expect(await listDrafts(phone)).toMatchObject([{ values: { notes: "Sweet finish" } }]);
	});

	test("moves a rejected shot to the user's own workspace", async () => {
		const { phone, shotId, ownTeam } = await startMemberPhone();
		await rejectRecord(phone, { table: "shots", id: shotId });
		await phone.dispatch(leaveTeam());
		expect(await phone.countShots(ownTeam.id)).toBe(1);
	});
});
