import { splitSearchTerms } from "@/app/core/journal/searchText";
import type { Shot, ShotFilter, ShotGateway, ShotPhoto } from "@/app/core/shots/shots.gateway";

import type { AccountDatabase } from "./AccountDatabase";
import {
	buildPage,
	buildPageClauses,
	parseRecordView,
	RECORD_VIEW_COLUMNS,
	type RecordViewRow,
} from "./recordViews";
import { sql, type Sql } from "./sql";

interface ShotRow extends RecordViewRow {
	bag_name: string | null;
	photo: string | null;
}

const SELECT_SHOTS = sql`
	SELECT ${RECORD_VIEW_COLUMNS},
		(
			SELECT bag.fields ->> '$.name' FROM records bag
			WHERE bag.id = record.bag_id AND bag.table_name = 'bags' AND bag.team_id = record.team_id
		) AS bag_name,
		(
			SELECT json_object('fileName', file_name, 'thumbnailFileName', thumbnail_file_name, 'syncStatus', photo.sync_status)
			FROM photos photo
			WHERE photo.team_id = record.team_id AND shot_id = record.id AND coalesce(file_name, photo_path) IS NOT NULL
		) AS photo
	FROM live_shots record`;

function parseShot(row: ShotRow): Shot {
	const photo = row.photo === null ? null : (JSON.parse(row.photo) as ShotPhoto);
	return { ...parseRecordView<"shots">(row), bagName: row.bag_name, photo };
}

function buildConditions(teamId: string, { bagId, setupId, searchQuery = "" }: ShotFilter): Sql[] {
	const conditions = [sql`record.team_id = ${teamId}`];
	if (bagId) conditions.push(sql`record.bag_id = ${bagId}`);
	// The unary plus disables the setup index, since the bag index is the more selective one.
	if (setupId)
		conditions.push(bagId ? sql`+record.setup_id = ${setupId}` : sql`record.setup_id = ${setupId}`);
	for (const term of splitSearchTerms(searchQuery)) {
		conditions.push(sql`
			instr(record.search_text, ${term})
			OR record.bag_id IN (SELECT id FROM live_bags WHERE team_id = ${teamId} AND instr(search_text, ${term}))`);
	}
	return conditions;
}

export function createShotAdapter(database: AccountDatabase): ShotGateway {
	return {
		async listShots({ accountId, teamId }, filter, page) {
			const statement = sql`${SELECT_SHOTS} ${buildPageClauses(buildConditions(teamId, filter), page)}`;
			return buildPage(await database.executeSql<ShotRow>(accountId, statement), page, parseShot);
		},

		async findShot({ accountId, teamId }, id) {
			const statement = sql`${SELECT_SHOTS} WHERE record.team_id = ${teamId} AND record.id = ${id}`;
			const [row] = await database.executeSql<ShotRow>(accountId, statement);
			return row ? parseShot(row) : null;
		},
	};
}
