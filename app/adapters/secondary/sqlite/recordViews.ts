import type { Page, PageRequest, RecordView, SyncStatus } from "@/app/core/journal/journal.model";
import { FIELD_DEFAULTS, type FieldsByTable, type TableName } from "@/contract/records";

import { buildColumnList, type Selection } from "./select";
import { joinConditions, sql, type Sql } from "./sql";

export interface RecordViewRow {
	table_name: TableName;
	id: string;
	fields: string;
	sync_status: SyncStatus;
	sort_value: string;
}

/** The columns of `RecordViewRow`, from a view aliased as `record`. */
export const RECORD_VIEW_SELECTION: Selection<RecordViewRow> = {
	table_name: sql`record.table_name`,
	id: sql`record.id`,
	fields: sql`record.fields`,
	sync_status: sql`record.sync_status`,
	sort_value: sql`record.sort_value`,
};

export const RECORD_VIEW_COLUMNS = buildColumnList(RECORD_VIEW_SELECTION);

/** A record that was stored before a field was added gets the field's default. */
export function parseFields<Table extends TableName>(row: RecordViewRow): FieldsByTable[Table] {
	return { ...FIELD_DEFAULTS[row.table_name], ...(JSON.parse(row.fields) as FieldsByTable[Table]) };
}

export function parseRecordView<Table extends TableName>(row: RecordViewRow): RecordView<Table> {
	return Object.assign(parseFields<Table>(row), { id: row.id, syncStatus: row.sync_status });
}

/** The WHERE, ORDER BY and LIMIT of a newest-first page. It selects one extra row, for `buildPage`. */
export function buildPageClauses(conditions: Sql[], { cursor, limit }: PageRequest): Sql {
	const afterCursor = cursor
		? [sql`(record.sort_value, record.id) < (${cursor.sortValue}, ${cursor.id})`]
		: [];
	return sql`
		WHERE ${joinConditions([...conditions, ...afterCursor])}
		ORDER BY record.sort_value DESC, record.id DESC
		LIMIT ${limit + 1}`;
}

export function buildPage<Row extends RecordViewRow & { groupIndex?: number }, Item>(
	rows: Row[],
	{ limit }: PageRequest,
	parseRow: (row: Row) => Item,
): Page<Item> {
	const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
	return {
		items: rows.slice(0, limit).map(parseRow),
		nextCursor: lastRow
			? { sortValue: lastRow.sort_value, id: lastRow.id, groupIndex: lastRow.groupIndex }
			: null,
	};
}
