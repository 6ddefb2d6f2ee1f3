import { assertWithinLimit } from "../../importLimits";
import type { ProgressTracker } from "../../ProgressTracker";
import { DamagedFileError, type SourceFile } from "../sourceFile";
import { formatIsoDate, formatSerialDate } from "./cellFormats";
import { visitXmlElements, type XmlElement } from "./visitXmlElements";

const SIGNIFICANT_DIGITS = 15;
const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = "A".charCodeAt(0);
const ESCAPED_CHARACTER = /_x([\da-f]{4})_/gi;

/** What the cells of every sheet refer to. */
interface WorkbookContext {
	fileName: string;
	sharedStrings: string[];
	/** By a cell's style index. */
	dateFlags: boolean[];
	isFrom1904: boolean;
}

function unescapeText(text: string): string {
	return text.replace(ESCAPED_CHARACTER, (_escape, code: string) =>
		String.fromCharCode(Number.parseInt(code, 16)),
	);
}

/** Returns the part of a string that `element` holds. A phonetic guide is no part of it. */
export function readTextRun({ name, text, parent }: XmlElement): string {
	return name === "t" && parent?.name !== "rPh" ? unescapeText(text) : "";
}

/** Reads "B7" as row 7 and column 2. A number that `address` lacks is 0. */
function parseAddress(address = "") {
	let columnNumber = 0;
	let index = 0;
	for (; address.charCodeAt(index) >= FIRST_LETTER_CODE; index++)
		columnNumber = columnNumber * LETTER_COUNT + address.charCodeAt(index) - FIRST_LETTER_CODE + 1;
	return { columnNumber, rowNumber: Number(address.slice(index)) };
}

function formatCell(
	value: string,
	{ t: type = "n", s: style = "0" }: XmlElement["attributes"],
	workbook: WorkbookContext,
) {
	if (type === "s") {
		const text = workbook.sharedStrings[Number(value)];
		if (text === undefined) throw new DamagedFileError(workbook.fileName);
		return text;
	}
	if (type === "str") return unescapeText(value);
	if (type === "b") return String(value === "1" || value === "true");
	if (type === "e") return "";
	if (type === "d") return formatIsoDate(value);
	const number = Number(value);
	if (type !== "n" || Number.isNaN(number)) return value;
	if (workbook.dateFlags[Number(style)]) return formatSerialDate(number, workbook.isFrom1904);
	return String(value.length > SIGNIFICANT_DIGITS ? Number(number.toPrecision(SIGNIFICANT_DIGITS)) : number);
}

/** Returns the text of the cells that have a value. Each row is a sparse array. */
export async function readWorksheet(file: SourceFile, workbook: WorkbookContext, progress: ProgressTracker) {
	const cellsByRowNumber = new Map<number, (string | undefined)[]>();
	let [previousRowNumber, columnNumber, rowCount, columnCount] = [0, 0, 0, 0];
	let [storedValue, inlineText] = ["", ""];
	// Every address is optional, and defaults to the one after the previous.
	const getRowNumber = (row?: XmlElement) => Number(row?.attributes.r) || previousRowNumber + 1;

	function addCell({ attributes, parent }: XmlElement) {
		const address = parseAddress(attributes.r);
		columnNumber = address.columnNumber || columnNumber + 1;
		const value = inlineText || storedValue;
		storedValue = "";
		inlineText = "";
		if (value === "") return;
		const rowNumber = address.rowNumber || getRowNumber(parent);
		// The header is not counted.
		assertWithinLimit("rowCount", rowNumber - 1);
		assertWithinLimit("columnCount", columnNumber);
		rowCount = Math.max(rowCount, rowNumber);
		columnCount = Math.max(columnCount, columnNumber);
		assertWithinLimit("workbookCellCount", rowCount * columnCount);
		const cells = cellsByRowNumber.get(rowNumber) ?? [];
		cells[columnNumber - 1] = formatCell(value, attributes, workbook);
		cellsByRowNumber.set(rowNumber, cells);
	}

	await visitXmlElements(file, progress, (element) => {
		if (element.name === "v") storedValue = element.text;
		else if (element.name === "c") addCell(element);
		else if (element.name === "row") [previousRowNumber, columnNumber] = [getRowNumber(element), 0];
		else inlineText += readTextRun(element);
	});
	return { cellsByRowNumber, rowCount, columnCount };
}
