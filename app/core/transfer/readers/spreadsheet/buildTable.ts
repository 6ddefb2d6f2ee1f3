import { greatest } from "d3-array";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";

import { unescapeCell } from "../../files/csvText";
import { SPREADSHEET_ADVICE } from "../../files/sourceFile";
import { assertWithinLimit, IMPORT_LIMITS } from "../../importLimits";
import { parseDateCell } from "../../log/dateCells";
import { standardizeDate } from "../../log/dateSpellings";
import { isMissingValue } from "../../log/log.model";
import { parseSmallNumber } from "../../log/numberCells";
import { guessColumns, listKnownFields } from "./guessColumns";

export const HEADER_SEARCH_ROW_COUNT = 30;
// What a checkbox or a formula shows in a row that nobody has filled in.
const UNFILLED_CELL = /^(?:|false|falsch|faux|falso|onwaar|(?:1:)?0(?:[.,]0+)?)$/i;

export interface TableRow {
	/** As a spreadsheet numbers it: from 1, counting empty rows. */
	rowNumber: number;
	cells: string[];
}

export interface Table {
	/** Generated names when the first row is already data. */
	headerCells: string[];
	rows: TableRow[];
	/** The non-empty rows above the header. */
	titleRowCount: number;
}

export function formatColumnName(columnIndex: number): string {
	return `Column ${columnIndex + 1}`;
}

export function buildTableRow(rawCells: string[], rowNumber: number): TableRow {
	return { rowNumber, cells: rawCells.map((cell) => unescapeCell(cell.trim())) };
}

export function hasValues({ cells }: TableRow): boolean {
	return cells.some((cell) => !UNFILLED_CELL.test(cell) && !isMissingValue(cell));
}

function countNumbers(cells: string[]): number {
	return cells.filter((cell) => parseSmallNumber(cell.trim(), "g") !== null).length;
}

/** Finds the row that names the most fields. Returns undefined unless one names at least two. */
export function locateHeader(rows: Pick<TableRow, "cells">[]) {
	const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }, rowIndex) => {
		const leadingCells = cells.slice(0, IMPORT_LIMITS.columnCount);
		return { rowIndex, fieldCount: listKnownFields(leadingCells).length - countNumbers(leadingCells) };
	});
	return greatest(
		candidates.filter(({ fieldCount }) => fieldCount > 1),
		({ fieldCount }) => fieldCount,
	);
}

/** Repairs a column of dates that hold an unquoted comma, as "21/03/2026, 07:41" does, if every overlong row has one. */
function rejoinDates(headerCells: string[], rows: TableRow[]): TableRow[] {
	const firstCells = rows[0]?.cells ?? [];
	const partCount = firstCells.length - headerCells.length + 1;
	if (partCount < 2) return rows;
	const joinParts = (cells: string[], index: number) => cells.slice(index, index + partCount).join(", ");
	// Without a time or a word, the parts could be a recipe's numbers: "18, 5, 36".
	const isSplitDate = (text: string) =>
		/[:a-z]/i.test(text) && !text.endsWith(" ") && parseDateCell(standardizeDate(text)) !== null;
	const endsWithTime = (index: number) => /^\d+:/.test(firstCells[index + partCount - 1] ?? "");
	const overlongRows = rows.filter(({ cells }) => cells.length > headerCells.length);
	const dateIndex = headerCells.findIndex(
		(header, index) =>
			(listKnownFields([header]).includes("date") || endsWithTime(index)) &&
			overlongRows.every(({ cells }) => isSplitDate(joinParts(cells, index))),
	);
	// A time under a header of its own is no part of the date.
	const { time, timeOfDay } = guessColumns(
		headerCells,
		firstCells.map((cell) => [cell]),
	);
	if (dateIndex === -1 || [time, timeOfDay].includes(dateIndex + 1)) return rows;
	return rows.map((row) => {
		const { cells } = row;
		const dateCell = joinParts(cells, dateIndex);
		if (!isSplitDate(dateCell)) return row;
		return { ...row, cells: [...cells.slice(0, dateIndex), dateCell, ...cells.slice(dateIndex + partCount)] };
	});
}

/** Splits a sheet's non-empty `rows` into titles, the header and data. */
export function buildTable(rows: TableRow[]): Table {
	const header = locateHeader(rows);
	const firstIndex = header?.rowIndex ?? rows.findIndex((row) => row.cells.filter(Boolean).length > 1);
	const firstRow = rows[firstIndex];
	// NUL is valid UTF-8, so a binary or UTF-16 file can get this far.
	if (!firstRow || firstRow.cells.some((cell) => cell.includes("\0"))) {
		throw new RuleViolationError(`No table of shots was found in this file. ${SPREADSHEET_ADVICE}`);
	}
	const hasHeader = header !== undefined || countNumbers(firstRow.cells) === 0;
	const dataRows = rows.slice(hasHeader ? firstIndex + 1 : firstIndex);
	assertWithinLimit("rowCount", dataRows.length);
	const headerCells = hasHeader ? firstRow.cells : firstRow.cells.map((_, index) => formatColumnName(index));
	return { headerCells, rows: rejoinDates(headerCells, dataRows), titleRowCount: firstIndex };
}
