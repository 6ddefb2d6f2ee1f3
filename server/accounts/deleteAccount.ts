import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { revokeAuthorShareLinks } from "@/server/sharing/shareLinks";
import { lockTeam } from "@/server/teams/membership";
import { notifySuccessor, type OwnershipTransfer, transferOwnership } from "@/server/teams/ownership";
import { listTeams } from "@/server/teams/teams";

import { renderAccountDeletedMail } from "./accountMails";
import type { Caller } from "./authentication";
import { recordAccountDeletion } from "./deletedAccounts";
import { findUserByCredentials } from "./passwords";

/** Deletes the teams that have no other member, and transfers the others that `userId` owns. */
async function leaveTeams(transaction: Database, userId: string): Promise<OwnershipTransfer[]> {
	// Sorted, so that two members who delete their accounts concurrently cannot deadlock.
	const teamIds = (await listTeams(transaction, userId)).map(({ id }) => id).sort();
	for (const teamId of teamIds) await lockTeam(transaction, teamId);

	const transfers = [];
	// Read again, because the user may have inherited a team during the wait for its lock.
	for (const team of await listTeams(transaction, userId)) {
		await transaction.insertInto("former_members").values({ team_id: team.id, user_id: userId }).execute();
		if (team.role !== "owner") continue;
		const transfer = await transferOwnership(transaction, team, userId);
		if (transfer) transfers.push(transfer);
		else await transaction.deleteFrom("teams").where("id", "=", team.id).execute();
	}
	return transfers;
}

/** Erases the user's name in every team that `userId` has left, and ends the links to the user's shots. */
async function anonymizeAuthor(transaction: Database, userId: string, now: Date): Promise<void> {
	await transaction.updateTable("former_members").set({ name: null }).where("user_id", "=", userId).execute();
	await revokeAuthorShareLinks(transaction, userId, now);
}

/** Foreign keys cascade from the user to sessions, memberships and share links, and from a team to its journal. */
export async function deleteAccount(
	dependencies: Dependencies,
	{ userId, email }: Caller,
	password: string,
): Promise<void> {
	// Counted apart from sign-ins, so that only a signed-in caller can exhaust the limit.
	const user = await findUserByCredentials(dependencies, { email, password }, [
		["wrongDeletionPasswordsPerAddress", email],
	]);
	if (!user) throw new ApiError("wrong_credentials", "That password is wrong.");

	const transfers = await dependencies.batchDatabase.transaction().execute(async (transaction) => {
		const teamTransfers = await leaveTeams(transaction, userId);
		await anonymizeAuthor(transaction, userId, dependencies.clock.now());
		await transaction.deleteFrom("invitations").where("email", "=", email).execute();
		await transaction.deleteFrom("challenges").where("email", "=", email).execute();
		await transaction.deleteFrom("users").where("id", "=", userId).execute();
		await recordAccountDeletion(transaction, userId);
		return teamTransfers;
	});
	dependencies.mailer.sendInBackground(email, renderAccountDeletedMail());
	for (const transfer of transfers) notifySuccessor(dependencies.mailer, transfer);
}
