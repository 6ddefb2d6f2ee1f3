import type { JournalScope, PageRequest } from "@/app/core/journal/journal.model";

import type { AccountDatabase } from "./AccountDatabase";
import { buildPage, buildPageClauses, type RecordViewRow } from "./recordViews";
import { sql, type Sql } from "./sql";

/** `selectRecords` is a SELECT with no WHERE clause, from a view aliased as `record`. */
export function createRecordReader<Row extends RecordViewRow, Item>(
	database: AccountDatabase,
	selectRecords: Sql,
	parseRow: (row: Row) => Item,
) {
	return {
		async readPage(accountId: string, conditions: Sql[], page: PageRequest) {
			const statement = sql`${selectRecords} ${buildPageClauses(conditions, page)}`;
			return buildPage(await database.executeSql<Row>(accountId, statement), page, parseRow);
		},

		/** Reads a page of the records that meet the first group of conditions, followed by those of the next. */
		async readGroupedPage(accountId: string, groups: Sql[][], page: PageRequest) {
			const rows: (Row & { groupIndex: number })[] = [];
			const firstGroupIndex = page.cursor?.groupIndex ?? 0;
			for (const [groupIndex, conditions] of groups.entries()) {
				if (groupIndex < firstGroupIndex || rows.length > page.limit) continue;
				const cursor = groupIndex === firstGroupIndex ? page.cursor : null;
				const clauses = buildPageClauses(conditions, { cursor, limit: page.limit - rows.length });
				const groupRows = await database.executeSql<Row>(accountId, sql`${selectRecords} ${clauses}`);
				for (const row of groupRows) rows.push({ ...row, groupIndex });
			}
			return buildPage(rows, page, parseRow);
		},

		async findRecord({ accountId, teamId }: JournalScope, id: string) {
			const statement = sql`${selectRecords} WHERE record.team_id = ${teamId} AND record.id = ${id}`;
			const [row] = await database.executeSql<Row>(accountId, statement);
			return row ? parseRow(row) : null;
		},
	};
}
