import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { findSuccessor, listMembers, lockTeam } from "@/server/teams/membership";
import { listTeams } from "@/server/teams/teams";

import { renderAccountDeletedMail } from "./accountMails";
import type { Caller } from "./authentication";
import { findUserByCredentials } from "./passwords";

async function transferOrDeleteTeam(transaction: Database, teamId: string, ownerId: string): Promise<void> {
	const successor = findSuccessor(await listMembers(transaction, teamId), ownerId);
	if (successor) {
		await transaction.updateTable("teams").set({ owner_id: successor.id }).where("id", "=", teamId).execute();
		// The new owner did not send these invitations.
		await transaction.deleteFrom("invitations").where("team_id", "=", teamId).execute();
	} else {
		await transaction.deleteFrom("teams").where("id", "=", teamId).execute();
	}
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

	await dependencies.batchDatabase.transaction().execute(async (transaction) => {
		// Sorted, so that two members who delete their accounts concurrently cannot deadlock.
		const teamIds = (await listTeams(transaction, userId)).map(({ id }) => id).sort();
		for (const teamId of teamIds) await lockTeam(transaction, teamId);

		// Read again, because the user may have inherited a team during the wait for its lock.
		for (const team of await listTeams(transaction, userId)) {
			if (team.role === "owner") await transferOrDeleteTeam(transaction, team.id, userId);
		}
		await transaction.deleteFrom("invitations").where("email", "=", email).execute();
		await transaction.deleteFrom("challenges").where("email", "=", email).execute();
		await transaction.deleteFrom("users").where("id", "=", userId).execute();
	});
	// To the account's other devices, and to this one if the response is lost, a deletion is only a 401.
	dependencies.mailer.sendInBackground(email, renderAccountDeletedMail());
}
