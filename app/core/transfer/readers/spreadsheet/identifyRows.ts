import { idSchema } from "@/contract/primitives";

import { createIdDisambiguator, deriveId } from "../../derivedIds";
import { readDate } from "../../log/dateCells";
import type { LogRow } from "../../log/log.model";
import { memoizeByCell } from "../../log/memoizeByCell";
import { hasExponent, parseSmallNumber } from "../../log/numberCells";
import type { ProgressTracker } from "../../ProgressTracker";
import { formatColumnName, type Table } from "./buildTable";
import { matchOwnColumns } from "./guessColumns";

const EXTRA_CELLS_REASON = "It has more cells than the header, so its values may be in the wrong columns";
const SUMMARY_REASON = "It’s a summary, not a shot";
const SUMMARY_LABEL =
	/^(?:(?:grand |sub)?total[es]?|totaal|sum(?:me|a)?|somme|gesamt|averages?|avg|mean|median?|ø|(?:durch)?schnitt|mittelwert|moyenne|promedio|gemiddelde?|minimum|maximum)(?: shots?| \(.*\))?[.:]*$/i;
// "Max" can be a person's name, so these count only directly below another summary row.
const SECONDARY_SUMMARY_LABEL = /^(?:min|max|count|std? ?dev)[.:]*$/i;

/** A spreadsheet pads the header to its longest row, so a value under that padding is an extra cell too. */
function hasExtraCells(cells: string[], headerCells: string[]): boolean {
	return (
		cells.length > headerCells.length || cells.findLastIndex(Boolean) > headerCells.findLastIndex(Boolean)
	);
}

function isSummaryRow(cells: string[], previousRow: LogRow | undefined): boolean {
	const label = cells.find(Boolean) ?? "";
	const isBelowSummary = previousRow?.rejectionReason === SUMMARY_REASON;
	return SUMMARY_LABEL.test(label) || (isBelowSummary && SECONDARY_SUMMARY_LABEL.test(label));
}

/** Spells a value the same way however a spreadsheet saved it: "18,0" as "18", "9.2.2024" as "2024-02-09". */
function canonicalizeCell(cell: string): string {
	// Ids that are already stored hash a number with an exponent as text.
	const number = hasExponent(cell) ? null : parseSmallNumber(cell);
	if (number !== null) return String(number);
	const reading = readDate(cell, "dayFirst");
	return reading ? `${reading.date} ${reading.time ?? ""}` : cell.toLowerCase();
}

/** Depends only on the row's own values: not on its position, the column order or the user's options. */
function deriveRowId(canonicalCells: string[], columnKeys: string[]): string {
	const values = canonicalCells.map((cell, index) => cell && `${columnKeys[index]}=${cell}`).filter(Boolean);
	return deriveId("row", ...values.sort());
}

function parseIdCell(cell: string | undefined): string | undefined {
	return cell ? idSchema.safeParse(cell).data : undefined;
}

/** Gives each row its shot id, and a reason if it is no shot. */
export async function identifyRows(
	table: Table,
	progress: ProgressTracker,
): Promise<{ headers: string[]; rows: LogRow[] }> {
	const { headerCells } = table;
	const headers = headerCells.map((cell, index) => cell || formatColumnName(index));
	const columnKeys = headers.map((header) => header.toLowerCase());
	const exportedIdIndex = matchOwnColumns(headers)?.shotId ?? -1;

	const getCanonicalCell = memoizeByCell(canonicalizeCell);
	const disambiguateId = createIdDisambiguator();
	const rows: LogRow[] = [];
	await progress.processItems("Identifying rows", table.rows, ({ rowNumber, cells }) => {
		if (!cells.some(Boolean)) return;
		const exportedId = parseIdCell(cells[exportedIdIndex]);
		const shotId = disambiguateId(exportedId ?? deriveRowId(cells.map(getCanonicalCell), columnKeys));
		const row: LogRow = { label: `Row ${rowNumber}`, cells, shotId, isMatchedByContent: !exportedId };
		if (hasExtraCells(cells, headerCells)) row.rejectionReason = EXTRA_CELLS_REASON;
		else if (isSummaryRow(cells, rows.at(-1))) row.rejectionReason = SUMMARY_REASON;
		rows.push(row);
	});
	return { headers, rows };
}
