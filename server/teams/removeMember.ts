import type { TeamResponse } from "@/contract/api/team";
import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";

import { createOwnerOnlyError } from "./authorization";
import { endMembership, lockTeamAsMember, type MembershipKey } from "./membership";
import { notifySuccessor, type OwnershipTransfer, transferOwnership } from "./ownership";
import { getTeam, isInheritedTeam, listTeams } from "./teams";

/** Allows the devices of `userId` to erase their copy of `team`. */
export async function recordRemoval(
	transaction: Database,
	team: TeamResponse,
	userId: string,
	now: Date,
): Promise<void> {
	await transaction
		.insertInto("removals")
		.values({ user_id: userId, team_id: team.id, team_name: team.name, created_at: now })
		.execute();
}

async function transferInheritedTeam(transaction: Database, team: TeamResponse): Promise<OwnershipTransfer> {
	if (!isInheritedTeam(await listTeams(transaction, team.owner_id), team.id)) {
		throw new ApiError("owner_cannot_leave", "You can’t leave your own team.");
	}
	const transfer = await transferOwnership(transaction, team, team.owner_id);
	if (!transfer) {
		throw new ApiError("owner_cannot_leave", "You’re this team’s only member. Delete its workspace instead.");
	}
	return transfer;
}

/** The owner removes the member `userId`, or that member leaves. An owner who leaves passes the team on. */
export async function removeMember(
	{ database, mailer, clock }: Dependencies,
	caller: MembershipKey,
	userId: string,
): Promise<void> {
	const transfer = await database.transaction().execute(async (transaction) => {
		await lockTeamAsMember(transaction, caller);
		// Read under the lock, because ownership can be transferred.
		const team = await getTeam(transaction, caller.teamId, clock.now());
		if (caller.userId !== team.owner_id && caller.userId !== userId) throw createOwnerOnlyError();
		const member = team.members.find(({ id }) => id === userId);
		if (!member) throw new ApiError("not_found", "That person is no longer in this team.");
		const teamTransfer = userId === team.owner_id ? await transferInheritedTeam(transaction, team) : null;

		await endMembership(transaction, team.id, member);
		await recordRemoval(transaction, team, userId, clock.now());
		return teamTransfer;
	});
	if (transfer) notifySuccessor(mailer, transfer);
}
