import type { Page, PageRequest } from "@/app/core/journal/journal.model";
import { createEmptyCounts } from "@/app/core/transfer/counts";
import type { JournalCounts, SnapshotGateway, SnapshotRecord } from "@/app/core/transfer/snapshot.gateway";
import { TABLE_NAMES, type TableName } from "@/contract/records";

import type { AccountDatabase } from "./AccountDatabase";
import { buildPage, buildPageClauses, RECORD_VIEW_COLUMNS, type RecordViewRow } from "./recordViews";
import { type ExecuteSql, sql, type Sql } from "./sql";

const PAGE_SIZE = 500;

const LIVE_VIEWS: Record<TableName, Sql> = {
	equipment: sql`live_equipment`,
	setups: sql`live_setups`,
	bags: sql`live_bags`,
	shots: sql`live_shots`,
};

const HAS_PHOTO = sql`
	EXISTS (
		SELECT 1 FROM photos photo
		WHERE photo.team_id = record.team_id AND shot_id = record.id AND coalesce(file_name, photo_path) IS NOT NULL
	)`;

async function readPage(
	executeSql: ExecuteSql,
	teamId: string,
	table: TableName,
	page: PageRequest,
): Promise<Page<SnapshotRecord>> {
	const rows = await executeSql<RecordViewRow & { has_photo: number }>(sql`
		SELECT ${RECORD_VIEW_COLUMNS}, ${HAS_PHOTO} AS has_photo FROM ${LIVE_VIEWS[table]} record
		${buildPageClauses([sql`record.team_id = ${teamId}`], page)}`);
	return buildPage(rows, page, ({ id, fields, has_photo }) => {
		return { table, id, fields: JSON.parse(fields), hasPhoto: has_photo === 1 } as SnapshotRecord;
	});
}

export function createSnapshotAdapter(database: AccountDatabase): SnapshotGateway {
	return {
		async countRecords({ accountId, teamId }) {
			const rows = await database.executeSql<{ name: keyof JournalCounts; row_count: number }>(
				accountId,
				sql`
					SELECT 'equipment' AS name, count(*) AS row_count FROM live_equipment WHERE team_id = ${teamId}
					UNION ALL SELECT 'setups', count(*) FROM live_setups WHERE team_id = ${teamId}
					UNION ALL SELECT 'bags', count(*) FROM live_bags WHERE team_id = ${teamId}
					UNION ALL SELECT 'shots', count(*) FROM live_shots WHERE team_id = ${teamId}
					UNION ALL SELECT 'photos', count(*) FROM live_shots record WHERE team_id = ${teamId} AND ${HAS_PHOTO}`,
			);
			const counts = createEmptyCounts();
			for (const row of rows) counts[row.name] = row.row_count;
			return counts;
		},

		readSnapshot({ accountId, teamId }, visitPage) {
			return database.runTransaction(accountId, async (executeSql) => {
				for (const table of TABLE_NAMES) {
					const request: PageRequest = { cursor: null, limit: PAGE_SIZE };
					do {
						const page = await readPage(executeSql, teamId, table, request);
						if (page.items.length > 0) await visitPage(page.items);
						request.cursor = page.nextCursor;
					} while (request.cursor);
				}
			});
		},
	};
}
