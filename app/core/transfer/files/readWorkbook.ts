import { sum } from "d3-array";
import { strToU8 } from "fflate";
import readExcelFile from "read-excel-file/universal";

import { assertWithinLimit } from "../importLimits";
import type { ProgressTracker } from "../ProgressTracker";
import type { ZipEntryFile } from "./readZip";
import { DamagedFileError, readText } from "./sourceFile";
import { ZipWriter } from "./ZipWriter";

const WORKBOOK_PATH = "xl/workbook.xml";
const DATA_PART_PATH =
	/^xl\/(?:(?:workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml|_rels\/workbook\.xml\.rels)$/i;
const XML_TAG = /<(\/?)((?:\w+:)?(\w+))(?!\w)([^<>]*)>/g;
const ADDRESS_ATTRIBUTE = /\sr=["']([A-Z]*)(\d+)["']/;
const LETTER_COUNT = 26;
const FIRST_LETTER_CODE = "A".charCodeAt(0);

/** Returns the entries that hold a workbook's cells, or none if `entries` are not those of a workbook. */
export function listWorkbookParts(entries: ZipEntryFile[]): ZipEntryFile[] {
	const isWorkbook = entries.some(({ path }) => path === WORKBOOK_PATH);
	return isWorkbook ? entries.filter(({ path }) => DATA_PART_PATH.test(path)) : [];
}

function parseColumnLetters(letters: string): number {
	return [...letters].reduce(
		(number, letter) => number * LETTER_COUNT + letter.charCodeAt(0) - FIRST_LETTER_CODE + 1,
		0,
	);
}

function formatColumnLetters(columnNumber: number): string {
	if (columnNumber === 0) return "";
	const lastLetter = String.fromCharCode(FIRST_LETTER_CODE + ((columnNumber - 1) % LETTER_COUNT));
	return formatColumnLetters(Math.floor((columnNumber - 1) / LETTER_COUNT)) + lastLetter;
}

/**
 * read-excel-file requires each cell's optional address, and allocates every row and column up to the last one named.
 * This writes each address, drops those of empty cells and of rows, and checks the limits before that allocation.
 */
async function normalizePart(xml: string, progress: ProgressTracker) {
	let [depth, rowNumber, columnNumber, rowCount, columnCount] = [0, 0, 0, 0, 0];

	function normalizeTag(
		tag: string,
		closingSlash: string,
		qualifiedName: string,
		name: string,
		attributes: string,
	) {
		const isEmpty = attributes.endsWith("/");
		if (!isEmpty) depth += closingSlash ? -1 : 1;
		assertWithinLimit("markupDepth", depth);
		// LibreOffice writes "true", and the library takes anything but "1" for false.
		if (name === "workbookPr") return tag.replace('date1904="true"', 'date1904="1"');
		if (closingSlash || (name !== "row" && name !== "c")) return tag;

		const [addressAttribute = "", letters = "", digits] = ADDRESS_ATTRIBUTE.exec(attributes) ?? [];
		if (name === "row") {
			rowNumber = Number(digits ?? rowNumber + 1);
			columnNumber = 0;
			return isEmpty ? "" : `<${qualifiedName}>`;
		}
		rowNumber = Number(digits ?? rowNumber);
		columnNumber = parseColumnLetters(letters) || columnNumber + 1;
		if (isEmpty) return "";
		// The header is not counted.
		assertWithinLimit("rowCount", rowNumber - 1);
		assertWithinLimit("columnCount", columnNumber);
		rowCount = Math.max(rowCount, rowNumber);
		columnCount = Math.max(columnCount, columnNumber);
		const address = `${formatColumnLetters(columnNumber)}${rowNumber}`;
		return `<${qualifiedName}${attributes.replace(addressAttribute, "")} r="${address}">`;
	}

	const normalizedRanges: string[] = [];
	let readOffset = 0;
	await progress.processRanges(xml.length, (_startOffset, minEndOffset) => {
		if (minEndOffset <= readOffset) return;
		// Each range ends after a tag, so that it splits none.
		const endOffset = xml.indexOf(">", minEndOffset) + 1 || xml.length;
		normalizedRanges.push(xml.slice(readOffset, endOffset).replace(XML_TAG, normalizeTag));
		readOffset = endOffset;
	});
	return { xml: normalizedRanges.join(""), cellCount: rowCount * columnCount };
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
	const bytes = new Uint8Array(sum(chunks, (chunk) => chunk.length));
	let offset = 0;
	for (const chunk of chunks) {
		bytes.set(chunk, offset);
		offset += chunk.length;
	}
	return bytes;
}

/** A workbook's dates have no time zone. The library returns them as UTC, and a bare time on a day before 1905. */
function formatCell(value: unknown): string {
	if (typeof value === "number") return String(Number(value.toPrecision(15)));
	if (!(value instanceof Date) || Number.isNaN(value.getTime())) return String(value ?? "");
	// Rounded, because the library can return a time one millisecond early.
	const timestamp = new Date(Math.round(value.getTime() / 10) * 10).toISOString();
	const [date = "", time = ""] = timestamp.replace(/(?:\.000)?Z$/, "").split("T");
	if (date < "1905") return time;
	return time === "00:00:00" ? date : `${date} ${time}`;
}

/** Returns each sheet's rows as text cells, from row 1. `parts` is a result of `listWorkbookParts`. */
export async function readWorkbook(fileName: string, parts: ZipEntryFile[], progress: ProgressTracker) {
	const zipChunks: Uint8Array[] = [];
	const zip = new ZipWriter({ appendBytes: (bytes) => zipChunks.push(bytes) }, progress);
	let cellCount = 0;
	await progress.processItems("Reading the file", parts, async (part) => {
		const normalizedPart = await normalizePart(await readText(part, progress), progress);
		cellCount += normalizedPart.cellCount;
		assertWithinLimit("workbookCellCount", cellCount);
		// Uncompressed, because the library inflates a large entry in a Worker, which Hermes lacks.
		await zip.addUncompressed(part.path, strToU8(normalizedPart.xml));
	});
	zip.finishArchive();
	const sheets = await readExcelFile(concatenateBytes(zipChunks)).catch((cause: unknown) => {
		throw new DamagedFileError(fileName, cause);
	});
	// A chart sheet has no `data`.
	return sheets.map(({ sheet, data = [] }) => ({
		name: sheet,
		rows: data.map((cells) => cells.map(formatCell)),
	}));
}
