import type { TeamSummary, User } from "@/contract/api/accounts";
import type { TeamResponse } from "@/contract/api/team";
import { capitalizeText } from "@/server/capitalizeText";
import { type Database, toIsoTimestamp } from "@/server/db/database";

import { addMember, createNotAMemberError, getRole, listMembers } from "./membership";

const MAX_NAME_PREFIX_LENGTH = 40;

/** Names the team after its owner, so that a member of two teams can tell them apart. */
function formatDefaultTeamName(email: string): string {
	const prefix = email.replace(/(?!^)[+@].*/, "").slice(0, MAX_NAME_PREFIX_LENGTH);
	return `${capitalizeText(prefix)}’s journal`;
}

export async function createPersonalTeam(transaction: Database, owner: User, now: Date): Promise<void> {
	const team = await transaction
		.insertInto("teams")
		.values({ name: formatDefaultTeamName(owner.email), owner_id: owner.id, created_at: now })
		.returning("id")
		.executeTakeFirstOrThrow();
	await addMember(transaction, { teamId: team.id, userId: owner.id }, now);
}

/** In the order of joining, so the user's personal team is first. */
export async function listTeams(database: Database, userId: string): Promise<TeamSummary[]> {
	const teams = await database
		.selectFrom("memberships")
		.innerJoin("teams", "teams.id", "memberships.team_id")
		.select(["teams.id", "teams.name", "teams.owner_id"])
		.where("user_id", "=", userId)
		.orderBy("join_order")
		.execute();
	return teams.map(({ id, name, owner_id }) => ({ id, name, role: getRole(userId, owner_id) }));
}

/** `teams` is the result of `listTeams`. A user can own a team besides the personal one only by inheriting it. */
export function isInheritedTeam(teams: TeamSummary[], teamId: string): boolean {
	return teams.slice(1).some(({ id, role }) => id === teamId && role === "owner");
}

/** Returns the team `preferredTeamId` if the user is a member of it, and otherwise the user's personal team. */
export async function getPreferredTeam(
	database: Database,
	userId: string,
	preferredTeamId: string | null,
): Promise<TeamSummary> {
	const teams = await listTeams(database, userId);
	const team = teams.find(({ id }) => id === preferredTeamId) ?? teams[0];
	if (!team) throw createNotAMemberError();
	return team;
}

export async function getTeam(database: Database, teamId: string, now: Date): Promise<TeamResponse> {
	const team = await database
		.selectFrom("teams")
		.select(["id", "name", "owner_id"])
		.where("id", "=", teamId)
		.executeTakeFirstOrThrow(createNotAMemberError);
	const members = await listMembers(database, teamId);
	const formerMembers = await database
		.selectFrom("former_members")
		.select(["user_id as id", "name"])
		.where("team_id", "=", teamId)
		.execute();
	const invitations = await database
		.selectFrom("invitations")
		.select(["id", "email", "expires_at"])
		.where("team_id", "=", teamId)
		.where("expires_at", ">", now.toISOString())
		.orderBy("expires_at")
		.execute();
	return {
		...team,
		members: members.map((member) => ({ ...member, role: getRole(member.id, team.owner_id) })),
		former_members: formerMembers,
		invitations: invitations.map(({ id, email, expires_at }) => ({
			id,
			email,
			expires_at: toIsoTimestamp(expires_at),
		})),
	};
}

export async function renameTeam(database: Database, teamId: string, name: string): Promise<void> {
	await database.updateTable("teams").set({ name }).where("id", "=", teamId).execute();
}
