import { hashPassword } from "@/server/accounts/passwords";
import { generateToken } from "@/server/secrets";
import { endMembership } from "@/server/teams/membership";

import type { Database } from "./database";

/** Leaves no recorded removal, not even an earlier one, so each device keeps its copy until a new invitation. */
async function endNonOwnerMemberships(transaction: Database): Promise<void> {
	const members = await transaction
		.selectFrom("memberships")
		.innerJoin("teams", "teams.id", "memberships.team_id")
		.innerJoin("users", "users.id", "memberships.user_id")
		.select(["team_id", "users.id", "users.email", "users.display_name"])
		.whereRef("users.id", "!=", "teams.owner_id")
		.execute();
	for (const { team_id, ...member } of members) await endMembership(transaction, team_id, member);
	await transaction.deleteFrom("removals").execute();
}

/**
 * Ends every session, code, invitation, share link, password and non-owner membership. A backup may hold some
 * that were revoked after it was taken.
 */
export async function revokeAllAccess(database: Database, now: Date): Promise<void> {
	// A real hash of a discarded secret, so a sign-in fails with the response and duration of any wrong password.
	const passwordHash = await hashPassword(generateToken());
	await database.transaction().execute(async (transaction) => {
		await transaction.updateTable("users").set({ password_hash: passwordHash }).execute();
		await transaction.deleteFrom("sessions").execute();
		await transaction.deleteFrom("challenges").execute();
		await transaction.deleteFrom("invitations").execute();
		await transaction
			.updateTable("share_links")
			.set({ revoked_at: now })
			.where("revoked_at", "is", null)
			.execute();
		await endNonOwnerMemberships(transaction);
	});
}
