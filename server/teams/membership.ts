import type { Profile, Role, User } from "@/contract/api/accounts";
import { getShortName } from "@/contract/people";
import type { Database } from "@/server/db/database";
import { ApiError } from "@/server/http/apiError";

export interface MembershipKey {
	teamId: string;
	userId: string;
}

export function createNotAMemberError(): ApiError {
	return new ApiError("not_a_member", "You’re not a member of this team.");
}

/** The role is derived from `teams.owner_id`, so a team always has exactly one owner. */
export function getRole(userId: string, ownerId: string): Role {
	return userId === ownerId ? "owner" : "member";
}

/** Locks the team's row until `transaction` ends. Every write to a team takes this lock first. */
export async function lockTeam(transaction: Database, teamId: string): Promise<void> {
	await transaction.selectFrom("teams").select("id").where("id", "=", teamId).forNoKeyUpdate().execute();
}

/** As `lockTeam`, and throws `not_a_member` if the user was removed since the request was authenticated. */
export async function lockTeamAsMember(
	transaction: Database,
	{ teamId, userId }: MembershipKey,
): Promise<void> {
	await lockTeam(transaction, teamId);
	// A separate statement, whose snapshot includes a removal that committed during the wait for the lock.
	await transaction
		.selectFrom("memberships")
		.select("user_id")
		.where("team_id", "=", teamId)
		.where("user_id", "=", userId)
		.executeTakeFirstOrThrow(createNotAMemberError);
}

export async function addMember(
	transaction: Database,
	{ teamId, userId }: MembershipKey,
	now: Date,
): Promise<void> {
	await transaction
		.insertInto("memberships")
		.values({ team_id: teamId, user_id: userId, created_at: now })
		.execute();
	for (const table of ["removals", "former_members"] as const) {
		await transaction.deleteFrom(table).where("team_id", "=", teamId).where("user_id", "=", userId).execute();
	}
}

/** The team keeps the name of `member`, to label that user's shots. */
export async function endMembership(transaction: Database, teamId: string, member: Profile): Promise<void> {
	await transaction
		.deleteFrom("memberships")
		.where("team_id", "=", teamId)
		.where("user_id", "=", member.id)
		.execute();
	await transaction
		.insertInto("former_members")
		.values({ team_id: teamId, user_id: member.id, name: getShortName(member) })
		.execute();
}

/** Longest-standing member first. */
export function listMembers(database: Database, teamId: string) {
	return database
		.selectFrom("memberships")
		.innerJoin("users", "users.id", "memberships.user_id")
		.select(["users.id", "users.email", "users.display_name"])
		.where("team_id", "=", teamId)
		.orderBy("join_order")
		.execute();
}

/** Returns who inherits the team from `ownerId`. `members` is the result of `listMembers`. */
export function findSuccessor(members: User[], ownerId: string): User | undefined {
	return members.find(({ id }) => id !== ownerId);
}
