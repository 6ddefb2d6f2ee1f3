import type { ShareLink } from "@/contract/api/sharing";
import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { generateToken } from "@/server/secrets";
import { getLiveShot } from "@/server/sync/liveRecord";
import { lockTeamAsMember, type MembershipKey } from "@/server/teams/membership";

function toShareLink(publicUrl: string, token: string): ShareLink {
	return { url: `${publicUrl}/s/${token}`, token };
}

async function findActiveToken(
	database: Database,
	teamId: string,
	shotId: string,
): Promise<string | undefined> {
	const link = await database
		.selectFrom("share_links")
		.select("token")
		.where("team_id", "=", teamId)
		.where("shot_id", "=", shotId)
		.where("revoked_at", "is", null)
		.executeTakeFirst();
	return link?.token;
}

export async function getShareLink(
	{ database, settings }: Dependencies,
	teamId: string,
	shotId: string,
): Promise<ShareLink> {
	const token = await findActiveToken(database, teamId, shotId);
	if (!token) throw new ApiError("not_found", "This shot isn’t shared.");
	return toShareLink(settings.publicUrl, token);
}

/** The team's lock orders this against concurrent calls, the shot's deletion and the caller's removal. */
export function getOrCreateShareLink(
	{ database, settings, clock }: Dependencies,
	caller: MembershipKey,
	shotId: string,
): Promise<ShareLink> {
	return database.transaction().execute(async (transaction) => {
		await lockTeamAsMember(transaction, caller);
		const shot = await getLiveShot(transaction, caller.teamId, shotId);
		const activeToken = await findActiveToken(transaction, caller.teamId, shot.id);
		if (activeToken) return toShareLink(settings.publicUrl, activeToken);

		const token = generateToken();
		await transaction
			.insertInto("share_links")
			.values({
				token,
				team_id: caller.teamId,
				shot_id: shot.id,
				created_by: caller.userId,
				created_at: clock.now(),
			})
			.execute();
		return toShareLink(settings.publicUrl, token);
	});
}

/** Does nothing if the shot has no active link, so the request can be repeated. */
export async function revokeShareLink(
	{ database, clock }: Dependencies,
	teamId: string,
	shotId: string,
): Promise<void> {
	const shot = await getLiveShot(database, teamId, shotId);
	await database
		.updateTable("share_links")
		.set({ revoked_at: clock.now() })
		.where("team_id", "=", teamId)
		.where("shot_id", "=", shot.id)
		.where("revoked_at", "is", null)
		.execute();
}

/**
 * Revokes the links to the shots of `authorId`, whoever created them. Not limited to the user's current and former
 * teams, because a restore loses the memberships that began after the backup, while devices resend the shots.
 */
export async function revokeAuthorShareLinks(
	transaction: Database,
	authorId: string,
	now: Date,
): Promise<void> {
	await transaction
		.updateTable("share_links")
		.from("shots")
		.set({ revoked_at: now })
		.where("revoked_at", "is", null)
		.whereRef("shots.team_id", "=", "share_links.team_id")
		.whereRef("shots.id", "=", "share_links.shot_id")
		.where("shots.author_id", "=", authorId)
		.execute();
}
