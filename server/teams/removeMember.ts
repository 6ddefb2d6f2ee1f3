import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";

import { createOwnerOnlyError } from "./authorization";
import { lockTeamAsMember, type MembershipKey } from "./membership";

/** The owner removes the member `userId`, or that member leaves. The removal is recorded for their devices. */
export async function removeMember(
	{ database, clock }: Dependencies,
	caller: MembershipKey,
	userId: string,
): Promise<void> {
	await database.transaction().execute(async (transaction) => {
		await lockTeamAsMember(transaction, caller);
		// Read under the lock, because deleting the owner's account transfers ownership.
		const team = await transaction
			.selectFrom("teams")
			.select(["id", "name", "owner_id"])
			.where("id", "=", caller.teamId)
			.executeTakeFirstOrThrow();
		if (caller.userId !== team.owner_id && caller.userId !== userId) throw createOwnerOnlyError();
		if (userId === team.owner_id)
			throw new ApiError("owner_cannot_leave", "You can’t leave a team that you own.");

		await transaction
			.deleteFrom("memberships")
			.where("team_id", "=", team.id)
			.where("user_id", "=", userId)
			.returning("user_id")
			.executeTakeFirstOrThrow(() => new ApiError("not_found", "That person is no longer in this team."));
		await transaction
			.insertInto("removals")
			.values({ user_id: userId, team_id: team.id, team_name: team.name, created_at: clock.now() })
			.execute();
	});
}
