import { requestCode } from "@/app/core/account/usecases/requestCode";
import { signIn } from "@/app/core/account/usecases/signIn";
import { selectSyncPhase } from "@/app/core/sync/sync.selector";
import { syncNow } from "@/app/core/sync/usecases/syncNow";
import { selectAuthorName } from "@/app/core/team/author.selector";
import { selectPendingRemoval, selectReceivedInvitations } from "@/app/core/team/team.selector";
import { acceptInvitation, inviteMember, removeMember } from "@/app/core/team/usecases/manageTeam";
import { refreshTeams } from "@/app/core/team/usecases/refreshTeams";
import { extractCode } from "@/dev/mail/mailCatcher";
import { revokeAllAccess } from "@/server/db/revokeAllAccess";
import { addMember } from "@/server/teams/membership";
import { listShots } from "@/test/support/app/journalActions";
import { waitForState } from "@/test/support/app/waitForState";
import { createTestAccount, createTestMember, type TestAccount } from "@/test/support/server/accounts";
import { backUpTeams } from "@/test/support/server/teamBackup";
import { startTestServer, type TestServer } from "@/test/support/server/testServer";

import { startPhone } from "./startPhone";

type Phone = Awaited<ReturnType<typeof startPhone>>;

const NEW_PASSWORD = "chosen after the restore";

let server: TestServer;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function resetPassword(phone: Phone, { email }: TestAccount) {
	const challengeId = await phone.dispatch(requestCode({ purpose: "reset", email }));
	const code = extractCode(await server.mailCatcher.waitForMail(email));
	await phone.dispatch(signIn({ method: "reset", challengeId, code, newPassword: NEW_PASSWORD }));
	await waitForState(phone.store, ({ team }) => team.refreshedAtMs !== null);
}

async function addSyncedShot(phone: Phone): Promise<string> {
	const shotId = await phone.addBagAndShot();
	await phone.dispatch(syncNow());
	return shotId;
}

/** Two phones in one team, whose empty journal is backed up while both users are members. */
async function startHousehold() {
	const owner = await createTestAccount(server);
	const member = await createTestMember(server, owner);
	const restoreJournal = await backUpTeams(server.database, owner.teamId);
	return {
		owner,
		member,
		ownerPhone: await startPhone(server, owner.session),
		memberPhone: await startPhone(server, member.session),
		async restoreServer() {
			await restoreJournal();
			await revokeAllAccess(server.database, server.clock.now());
		},
	};
}

test("a member who was removed after the backup cannot pull what the owner's phone returns", async () => {
	const { owner, member, ownerPhone, memberPhone, restoreServer } = await startHousehold();
	await ownerPhone.dispatch(removeMember(member.userId));
	await addSyncedShot(ownerPhone);
	// The backup predates the removal.
	await addMember(server.database, member, server.clock.now());
	await restoreServer();
	await resetPassword(ownerPhone, owner);
	await ownerPhone.dispatch(syncNow());

	await resetPassword(memberPhone, member);

	await expect(memberPhone.dispatch(syncNow())).rejects.toMatchObject({ code: "not_a_member" });
	expect(await memberPhone.countShots(owner.teamId)).toBe(0);
});

test("a member who rejoined after the backup is not told to erase the workspace", async () => {
	const { member, ownerPhone, memberPhone, restoreServer } = await startHousehold();
	await addSyncedShot(memberPhone);
	// The backup predates the new invitation.
	await ownerPhone.dispatch(removeMember(member.userId));
	await restoreServer();

	await resetPassword(memberPhone, member);
	await memberPhone.dispatch(refreshTeams());

	expect(selectPendingRemoval(memberPhone.getState())).toBeNull();
});

describe("a household whose users have reset their passwords after a restore", () => {
	/** The member has a shot that both phones hold, one that only the lost database received, and a pending one. */
	async function startRestoredHousehold() {
		const household = await startHousehold();
		const { owner, member, ownerPhone, memberPhone, restoreServer } = household;
		await addSyncedShot(memberPhone);
		await ownerPhone.dispatch(syncNow());
		await addSyncedShot(memberPhone);
		await restoreServer();
		await memberPhone.addBagAndShot();
		await resetPassword(ownerPhone, owner);
		await ownerPhone.dispatch(syncNow());
		await resetPassword(memberPhone, member);
		await waitForState(memberPhone.store, (state) => selectSyncPhase(state) === "accessLost");
		return household;
	}

	async function startReinvitedHousehold() {
		const household = await startRestoredHousehold();
		const { member, ownerPhone, memberPhone } = household;
		await ownerPhone.dispatch(inviteMember(member.email));
		await memberPhone.dispatch(refreshTeams());
		await memberPhone.dispatch(acceptInvitation(selectReceivedInvitations(memberPhone.getState())[0]!));
		await memberPhone.dispatch(syncNow());
		await ownerPhone.dispatch(syncNow());
		return household;
	}

	test("keeps the workspace open on the member's phone, with no offer to erase it", async () => {
		const { memberPhone } = await startRestoredHousehold();
		expect(await listShots(memberPhone)).toHaveLength(3);
		expect(selectPendingRemoval(memberPhone.getState())).toBeNull();
	});

	test("still names the member on the owner's phone", async () => {
		const { member, ownerPhone } = await startRestoredHousehold();
		expect(selectAuthorName(ownerPhone.getState(), member.userId)).toMatch(/^member\+.* \(former member\)$/);
	});

	test("gets every shot back with its author once the member accepts a new invitation", async () => {
		const { member, ownerPhone } = await startReinvitedHousehold();
		const authorIds = (await listShots(ownerPhone)).map(({ author_id }) => author_id);
		expect(authorIds).toEqual([member.userId, member.userId, member.userId]);
	});

	test("resumes the member's sync once the member accepts a new invitation", async () => {
		const { owner, ownerPhone, memberPhone } = await startReinvitedHousehold();
		await addSyncedShot(ownerPhone);
		await memberPhone.dispatch(syncNow());
		expect(await memberPhone.countShots(owner.teamId)).toBe(4);
	});
});
