import type { StoredPhoto } from "@/app/core/journal/journal.model";

import { type ExecuteSql, sql } from "../sql";

const PHOTO_COLUMNS = sql`
	shot_id AS shotId, file_name AS fileName, thumbnail_file_name AS thumbnailFileName,
	photo_path AS photoPath, updated_at AS updatedAt, sync_status AS syncStatus`;

export function findPhotos(executeSql: ExecuteSql, teamId: string, shotIds: string[]) {
	return executeSql<StoredPhoto>(sql`
		SELECT ${PHOTO_COLUMNS} FROM photos
		WHERE team_id = ${teamId} AND shot_id IN (SELECT value FROM json_each(${JSON.stringify(shotIds)}))`);
}

export async function putPhotos(executeSql: ExecuteSql, teamId: string, photos: StoredPhoto[]) {
	await executeSql(sql`
		REPLACE INTO photos (team_id, shot_id, file_name, thumbnail_file_name, photo_path, updated_at, sync_status)
		SELECT ${teamId}, value ->> '$.shotId', value ->> '$.fileName', value ->> '$.thumbnailFileName',
			value ->> '$.photoPath', value ->> '$.updatedAt', value ->> '$.syncStatus'
		FROM json_each(${JSON.stringify(photos)})`);
}
