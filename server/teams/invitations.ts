import { addDays } from "date-fns/addDays";

import type { AccountResponse } from "@/contract/api/accounts";
import type { TeamResponse } from "@/contract/api/team";
import type { Caller } from "@/server/accounts/authentication";
import { getProfile } from "@/server/accounts/profile";
import { type Database, toIsoTimestamp } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { buildAddressKey, type RateCounter, runWithinLimits } from "@/server/http/rateCounters";

import { createOwnerOnlyError } from "./authorization";
import { INVITATION_LIFETIME_DAYS, MAX_TEAM_SIZE } from "./limits";
import { addMember, createNotAMemberError, lockTeam, lockTeamAsMember } from "./membership";
import { renderInvitationMail } from "./teamMails";
import { getTeam } from "./teams";

function createInvitationNotFoundError(): ApiError {
	return new ApiError("not_found", "This invitation has expired or was withdrawn.");
}

function getOpenInvitation(database: Database, invitationId: string, now: Date) {
	return database
		.selectFrom("invitations")
		.select(["team_id", "email"])
		.where("id", "=", invitationId)
		.where("expires_at", ">", now.toISOString())
		.executeTakeFirstOrThrow(createInvitationNotFoundError);
}

/** Deletes the invitation. Of several concurrent calls, only one succeeds. */
async function consumeInvitation(database: Database, invitationId: string): Promise<void> {
	await database
		.deleteFrom("invitations")
		.where("id", "=", invitationId)
		.returning("id")
		.executeTakeFirstOrThrow(createInvitationNotFoundError);
}

function assertCanInvite({ members, invitations }: TeamResponse, email: string): void {
	if (members.some((member) => member.email === email)) {
		throw new ApiError("already_a_member", "That person is already in this team.");
	}
	const otherInvitations = invitations.filter((other) => other.email !== email);
	if (members.length + otherInvitations.length >= MAX_TEAM_SIZE) {
		throw new ApiError("team_full", `A team can have up to ${MAX_TEAM_SIZE} members and invitations.`);
	}
}

function storeInvitation({ database, clock }: Dependencies, owner: Caller, email: string): Promise<string> {
	return database.transaction().execute(async (transaction) => {
		await lockTeamAsMember(transaction, owner);
		assertCanInvite(await getTeam(transaction, owner.teamId, clock.now()), email);
		const expiresAt = addDays(clock.now(), INVITATION_LIFETIME_DAYS);
		const { id } = await transaction
			.insertInto("invitations")
			.values({ team_id: owner.teamId, email, expires_at: expiresAt })
			.onConflict((conflict) => conflict.columns(["team_id", "email"]).doUpdateSet({ expires_at: expiresAt }))
			.returning("id")
			.executeTakeFirstOrThrow();
		return id;
	});
}

/** Returns the invitation's id. Inviting an address again renews its invitation and sends another mail. */
export async function createInvitation(
	dependencies: Dependencies,
	owner: Caller,
	email: string,
	clientKey: string,
): Promise<string> {
	const { database, mailer, rateLimiter, clock } = dependencies;
	const team = await getTeam(database, owner.teamId, clock.now());
	assertCanInvite(team, email);

	const counters: RateCounter[] = [
		["mailsPerClient", clientKey],
		["invitationsPerAccount", owner.userId],
		["invitationsPerAddressAndAccount", buildAddressKey(email, owner.userId)],
		["invitationsPerAddress", email],
	];
	// Sent before the transaction, so that a failure stores nothing and the team's lock never waits for SMTP.
	const mail = renderInvitationMail(await getProfile(database, owner.userId), team.name);
	await runWithinLimits(rateLimiter, counters, () => mailer.sendMail(email, mail));
	return storeInvitation(dependencies, owner, email);
}

export async function acceptInvitation(
	{ database, clock }: Dependencies,
	caller: Caller,
	invitationId: string,
): Promise<void> {
	const { team_id, email } = await getOpenInvitation(database, invitationId, clock.now());
	if (email !== caller.email) throw createInvitationNotFoundError();
	await database.transaction().execute(async (transaction) => {
		await lockTeam(transaction, team_id);
		await consumeInvitation(transaction, invitationId);
		await addMember(transaction, { teamId: team_id, userId: caller.userId }, clock.now());
	});
}

/** The invited user declines the invitation, or the team's owner withdraws it. */
export async function deleteInvitation(
	{ database, clock }: Dependencies,
	caller: Caller,
	invitationId: string,
): Promise<void> {
	const { team_id, email } = await getOpenInvitation(database, invitationId, clock.now());
	if (email !== caller.email) {
		if (team_id !== caller.teamId) throw createInvitationNotFoundError();
		if (caller.role === null) throw createNotAMemberError();
		if (caller.role !== "owner") throw createOwnerOnlyError();
	}
	await consumeInvitation(database, invitationId);
}

export async function listReceivedInvitations(
	database: Database,
	email: string,
	now: Date,
): Promise<AccountResponse["invitations"]> {
	const invitations = await database
		.selectFrom("invitations")
		.innerJoin("teams", "teams.id", "invitations.team_id")
		.innerJoin("users", "users.id", "teams.owner_id")
		.select([
			"invitations.id",
			"team_id",
			"teams.name as team_name",
			"users.email as owner_email",
			"users.display_name as owner_display_name",
			"expires_at",
		])
		.where("invitations.email", "=", email)
		.where("expires_at", ">", now.toISOString())
		.orderBy("expires_at")
		.execute();
	return invitations.map((invitation) => ({
		...invitation,
		expires_at: toIsoTimestamp(invitation.expires_at),
	}));
}
