import type { StoredPhoto } from "@/app/core/journal/journal.model";

import { type ExecuteSql, sql } from "../sql";

const PHOTO_COLUMNS = sql`
	shot_id AS shotId, file_name AS fileName, thumbnail_file_name AS thumbnailFileName,
	photo_path AS photoPath, photo.updated_at AS updatedAt, photo.sync_status AS syncStatus`;

export const PHOTOS_OF_LIVE_SHOTS = sql`
	photos photo CROSS JOIN live_shots shot ON shot.id = photo.shot_id AND shot.team_id = photo.team_id`;

function buildIdList(ids: string[]) {
	return sql`(SELECT value FROM json_each(${JSON.stringify(ids)}))`;
}

export function findPhotos(executeSql: ExecuteSql, teamId: string, shotIds: string[]) {
	return executeSql<StoredPhoto>(sql`
		SELECT ${PHOTO_COLUMNS} FROM photos photo WHERE team_id = ${teamId} AND shot_id IN ${buildIdList(shotIds)}`);
}

export async function putPhotos(executeSql: ExecuteSql, teamId: string, photos: StoredPhoto[]) {
	if (photos.length === 0) return;
	await executeSql(sql`
		REPLACE INTO photos (team_id, shot_id, file_name, thumbnail_file_name, photo_path, updated_at, sync_status)
		SELECT ${teamId}, value ->> '$.shotId', value ->> '$.fileName', value ->> '$.thumbnailFileName',
			value ->> '$.photoPath', value ->> '$.updatedAt', value ->> '$.syncStatus'
		FROM json_each(${JSON.stringify(photos)})`);
}

export async function erasePhotos(executeSql: ExecuteSql, teamId: string, shotIds: string[]) {
	if (shotIds.length === 0) return;
	await executeSql(sql`DELETE FROM photos WHERE team_id = ${teamId} AND shot_id IN ${buildIdList(shotIds)}`);
}

export async function markPhotosPending(executeSql: ExecuteSql, teamId: string) {
	await executeSql(sql`
		UPDATE photos SET sync_status = 'pending'
		WHERE team_id = ${teamId} AND (file_name IS NOT NULL OR photo_path IS NULL)`);
}

export async function listPhotoShotIds(
	executeSql: ExecuteSql,
	teamId: string,
	syncStatus: "pending" | "error",
) {
	const rows = await executeSql<{ shot_id: string }>(sql`
		SELECT shot_id FROM ${PHOTOS_OF_LIVE_SHOTS}
		WHERE photo.team_id = ${teamId} AND photo.sync_status <> 'synced' AND photo.sync_status = ${syncStatus}
			AND shot.sync_status = 'synced'
		ORDER BY photo.updated_at DESC`);
	return rows.map((row) => row.shot_id);
}

export function listMissingPhotos(
	executeSql: ExecuteSql,
	teamId: string,
	excludedShotIds: string[],
	limit: number,
) {
	return executeSql<StoredPhoto>(sql`
		SELECT ${PHOTO_COLUMNS} FROM ${PHOTOS_OF_LIVE_SHOTS}
		WHERE photo.team_id = ${teamId} AND file_name IS NULL AND photo_path IS NOT NULL
			AND shot_id NOT IN ${buildIdList(excludedShotIds)}
		ORDER BY thumbnail_file_name IS NULL DESC, photo.updated_at DESC LIMIT ${limit}`);
}

export async function listPhotoFileNames(executeSql: ExecuteSql) {
	const photos = await executeSql<StoredPhoto>(sql`SELECT ${PHOTO_COLUMNS} FROM photos photo`);
	return photos.flatMap((photo) => [photo.fileName, photo.thumbnailFileName]).filter((name) => name !== null);
}
