import type { JournalScope, PageRequest } from "@/app/core/journal/journal.model";

import type { AccountDatabase } from "./AccountDatabase";
import { buildPage, buildPageClauses, type RecordViewRow } from "./recordViews";
import type { Select } from "./select";
import { sql, type Sql } from "./sql";

/** `select` has no WHERE clause, and reads a view aliased as `record`. */
export function createRecordReader<Row extends RecordViewRow, Item>(
	database: AccountDatabase,
	select: Select<Row> & { clauses: Sql },
	parseRow: (row: Row) => Item,
) {
	function selectRows(accountId: string, laterClauses: Sql) {
		return database.selectRows<Row>(accountId, {
			...select,
			clauses: sql`${select.clauses} ${laterClauses}`,
		});
	}

	return {
		async readPage(accountId: string, conditions: Sql[], page: PageRequest) {
			return buildPage(await selectRows(accountId, buildPageClauses(conditions, page)), page, parseRow);
		},

		/** Reads a page of the records that meet the first group of conditions, followed by those of the next. */
		async readGroupedPage(accountId: string, groups: Sql[][], page: PageRequest) {
			const rows: (Row & { groupIndex: number })[] = [];
			const firstGroupIndex = page.cursor?.groupIndex ?? 0;
			for (const [groupIndex, conditions] of groups.entries()) {
				if (groupIndex < firstGroupIndex || rows.length > page.limit) continue;
				const cursor = groupIndex === firstGroupIndex ? page.cursor : null;
				const clauses = buildPageClauses(conditions, { cursor, limit: page.limit - rows.length });
				const groupRows = await selectRows(accountId, clauses);
				for (const row of groupRows) rows.push({ ...row, groupIndex });
			}
			return buildPage(rows, page, parseRow);
		},

		async findRecord({ accountId, teamId }: JournalScope, id: string) {
			const [row] = await selectRows(accountId, sql`WHERE record.team_id = ${teamId} AND record.id = ${id}`);
			return row ? parseRow(row) : null;
		},
	};
}
