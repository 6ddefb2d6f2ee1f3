import type { ImportOptions, RowFix, SourceRow } from "../import.model";
import type { LogRow } from "./log.model";
import { type ColumnMapping, type LogField, MAPPABLE_COLUMNS } from "./logColumns";

const REQUIRED_FIELDS: LogField[] = ["date", "dose", "yield", "time", "grind"];
const OPTIONAL_SHOT_FIELDS: LogField[] = [
	"timeOfDay",
	"temperature",
	"rating",
	"tds",
	"descriptors",
	"notes",
];

/** Returns `row` with the user's corrections. A fix, even an empty one, overrides every reason to skip the row. */
export function applyRowFix(row: LogRow, { rowFixes }: ImportOptions): LogRow {
	const fix = rowFixes[row.shotId];
	if (!fix || row.isFixed) return row;
	const cells = Array.from(Object.assign([...row.cells], fix), (cell) => cell?.trim() ?? "");
	return { ...row, cells, isFixed: true, rejectionReason: undefined, method: undefined };
}

/** Lists the required columns, and the others in which `row` or `fix` has a value that the import reads. */
export function listFixableColumns(
	row: SourceRow & Pick<LogRow, "bagId">,
	columns: ColumnMapping,
	fix: RowFix = {},
) {
	return MAPPABLE_COLUMNS.flatMap(({ field, header }) => {
		const columnIndex = columns[field];
		if (columnIndex === undefined) return [];
		const isRead = row.bagId === undefined || OPTIONAL_SHOT_FIELDS.includes(field);
		const isFixable =
			field === "ratio"
				? columns.yield === undefined
				: REQUIRED_FIELDS.includes(field) ||
					columnIndex in fix ||
					(isRead && Boolean(row.cells[columnIndex]));
		return isFixable ? { field, header, columnIndex } : [];
	});
}
