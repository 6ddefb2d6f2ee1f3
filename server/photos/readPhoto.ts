import type { PhotoReadQuery } from "@/contract/api/photos";
import type { Database } from "@/server/db/database";

/** Returns the JPEG of a live shot, or undefined when there is none. */
export async function readPhoto(
	database: Database,
	teamId: string,
	shotId: string,
	{ size, path }: PhotoReadQuery = {},
): Promise<Buffer | undefined> {
	const row = await database
		.selectFrom("photos")
		.innerJoin("shots", (join) =>
			join.onRef("shots.id", "=", "photos.shot_id").onRef("shots.team_id", "=", "photos.team_id"),
		)
		.select(["photo_path", size === "thumb" ? "thumbnail as jpeg" : "image as jpeg"])
		.where("photos.team_id", "=", teamId)
		.where("shot_id", "=", shotId)
		.where("deleted_at", "is", null)
		.executeTakeFirst();
	return path === undefined || path === row?.photo_path ? row?.jpeg : undefined;
}
