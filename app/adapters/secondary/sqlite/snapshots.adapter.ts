import type { Page, PageRequest } from "@/app/core/journal/journal.model";
import { createEmptyCounts } from "@/app/core/transfer/counts";
import type { JournalCounts, SnapshotGateway, SnapshotRecord } from "@/app/core/transfer/snapshot.gateway";
import type { AttachmentSlot } from "@/contract/attachments";
import { FIELD_DEFAULTS, type RecordFields, TABLE_NAMES, type TableName } from "@/contract/records";

import type { AccountDatabase } from "./AccountDatabase";
import { getLiveView } from "./kindSchema";
import { buildPageClauses } from "./recordViews";
import { type ExecuteSql, sql } from "./sql";
import { IS_SUPERSEDED_USE } from "./stockColumns";
import { ATTACHMENTS_OF_LIVE_RECORDS } from "./tables/attachments";

const PAGE_SIZE = 500;

const HAS_CONTENT = sql`coalesce(file_name, path) IS NOT NULL`;

const FILLED_SLOTS = sql`(
	SELECT json_group_array(slot) FROM attachments attachment
	WHERE record_id = record.id AND attachment.table_name = record.table_name
		AND attachment.team_id = record.team_id AND ${HAS_CONTENT}
)`;

// A snapshot holds no deleted shot, so a use that one supersedes would deduct its grams again where it is restored.
const IS_SUPERSEDED_BY_DELETED_SHOT = sql`(
	SELECT ${IS_SUPERSEDED_USE} AND NOT EXISTS (
		SELECT 1 FROM live_shots WHERE id = used.fields ->> '$.shot_id' AND team_id = used.team_id
	) FROM (SELECT record.fields, record.team_id) used
)`;

type PageEntry = [id: string, sortValue: string, fields: RecordFields, slots: AttachmentSlot[]];

/** Selects the page as one JSON text, which reaches JavaScript faster than its rows would. */
async function readPage(
	executeSql: ExecuteSql,
	teamId: string,
	table: TableName,
	page: PageRequest,
): Promise<Page<SnapshotRecord>> {
	const fields =
		table === "coffee_uses"
			? sql`iif(${IS_SUPERSEDED_BY_DELETED_SHOT}, json_set(record.fields, '$.amount_g', 0), record.fields)`
			: sql`record.fields`;
	const [row] = await executeSql<{ entries: string }>(sql`
		WITH page AS MATERIALIZED (
			SELECT '[' || concat_ws(',', json_quote(record.id), json_quote(record.sort_value), ${fields}, ${FILLED_SLOTS}) || ']' AS entry
			FROM ${getLiveView(table)} record
			${buildPageClauses([sql`record.team_id = ${teamId}`], page)}
		)
		SELECT concat('[', group_concat(entry), ']') AS entries FROM page`);
	const entries = JSON.parse(row!.entries) as PageEntry[];
	const lastEntry = entries.length > page.limit ? entries[page.limit - 1] : undefined;
	return {
		items: entries
			.slice(0, page.limit)
			.map(
				([id, , storedFields, slots]) =>
					({ table, id, fields: { ...FIELD_DEFAULTS[table], ...storedFields }, slots }) as SnapshotRecord,
			),
		nextCursor: lastEntry ? { id: lastEntry[0], sortValue: lastEntry[1] } : null,
	};
}

export function createSnapshotAdapter(database: AccountDatabase): SnapshotGateway {
	return {
		async countRecords({ accountId, teamId }) {
			const selectRecordCounts = TABLE_NAMES.map(
				(table) =>
					sql`SELECT ${table} AS name, count(*) AS row_count FROM ${getLiveView(table)} WHERE team_id = ${teamId}`,
			).reduce((union, select) => sql`${union} UNION ALL ${select}`);
			const rows = await database.executeSql<{ name: keyof JournalCounts; row_count: number }>(
				accountId,
				sql`
					${selectRecordCounts}
					UNION ALL SELECT slot || 's', count(*) FROM ${ATTACHMENTS_OF_LIVE_RECORDS}
						WHERE attachment.team_id = ${teamId} AND ${HAS_CONTENT} GROUP BY slot`,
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
