import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";

import { lockTeamAsMember, type MembershipKey } from "./membership";
import { recordRemoval } from "./removeMember";
import { getTeam, isInheritedTeam, listTeams } from "./teams";

/** Deletes an inherited team whose only member is `owner`. Foreign keys cascade to its journal. */
export async function deleteTeam(
	{ batchDatabase, clock }: Dependencies,
	owner: MembershipKey,
): Promise<void> {
	await batchDatabase.transaction().execute(async (transaction) => {
		await lockTeamAsMember(transaction, owner);
		if (!isInheritedTeam(await listTeams(transaction, owner.userId), owner.teamId)) {
			throw new ApiError("cannot_delete_team", "Your own workspace can only be deleted with your account.");
		}
		const team = await getTeam(transaction, owner.teamId, clock.now());
		if (team.members.length > 1) {
			throw new ApiError(
				"cannot_delete_team",
				"Others use this workspace. Leave the team, or remove them first.",
			);
		}
		await transaction.deleteFrom("teams").where("id", "=", team.id).execute();
		await recordRemoval(transaction, team, owner.userId, clock.now());
	});
}
