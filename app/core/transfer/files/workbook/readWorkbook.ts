import { assertWithinLimit } from "../../importLimits";
import type { ProgressTracker } from "../../ProgressTracker";
import type { ZipEntryFile } from "../readZip";
import { DamagedFileError } from "../sourceFile";
import { isBuiltInDateFormat, isDateFormatCode } from "./cellFormats";
import { readTextRun, readWorksheet } from "./readWorksheet";
import { visitXmlElements, type XmlElement } from "./visitXmlElements";

// This reads a workbook's XML as a stream. An .xlsx library parses it in one step, and Hermes has no Worker for that.

const WORKBOOK_PATH = "xl/workbook.xml";
const DATA_PART_PATH =
	/^xl\/(?:(?:workbook|styles|sharedStrings|worksheets\/[^/]+)\.xml|_rels\/workbook\.xml\.rels)$/i;

/** Visits no element if the workbook has no part at `path`. */
type VisitPart = (path: string, visitElement: (element: XmlElement) => void) => Promise<void>;

/** Returns the entries that hold a workbook's cells, or none if `entries` are not those of a workbook. */
export function listWorkbookParts(entries: ZipEntryFile[]): ZipEntryFile[] {
	const isWorkbook = entries.some(({ path }) => path === WORKBOOK_PATH);
	return isWorkbook ? entries.filter(({ path }) => DATA_PART_PATH.test(path)) : [];
}

async function readSharedStrings(visitPart: VisitPart): Promise<string[]> {
	const strings: string[] = [];
	let text = "";
	await visitPart("xl/sharedStrings.xml", (element) => {
		text += readTextRun(element);
		if (element.name !== "si") return;
		strings.push(text);
		text = "";
	});
	return strings;
}

/** Returns for each cell style whether it formats a number as a date or a time. */
async function readDateFlags(visitPart: VisitPart): Promise<boolean[]> {
	const customFlagsById = new Map<number, boolean>();
	const formatIds: number[] = [];
	await visitPart("xl/styles.xml", ({ attributes: { numFmtId, formatCode }, parent }) => {
		if (parent?.name === "numFmts") customFlagsById.set(Number(numFmtId), isDateFormatCode(formatCode));
		if (parent?.name === "cellXfs") formatIds.push(Number(numFmtId));
	});
	return formatIds.map((id) => customFlagsById.get(id) ?? isBuiltInDateFormat(id));
}

/** `worksheets` omits the sheets that hold no cells, such as a chart sheet. */
async function readWorkbookIndex(visitPart: VisitPart) {
	const pathsById = new Map<string | undefined, string>();
	await visitPart("xl/_rels/workbook.xml.rels", ({ attributes: { Id, Type, Target = "" } }) => {
		if (Type?.endsWith("/worksheet"))
			pathsById.set(Id, Target.startsWith("/") ? Target.slice(1) : `xl/${Target}`);
	});
	const worksheets: { name: string; path: string }[] = [];
	let isFrom1904 = false;
	await visitPart(WORKBOOK_PATH, ({ name, attributes }) => {
		if (name === "workbookPr") isFrom1904 ||= attributes.date1904 === "1" || attributes.date1904 === "true";
		if (name !== "sheet") return;
		const [, id] = Object.entries(attributes).find(([key]) => key.endsWith(":id")) ?? [];
		const path = pathsById.get(id);
		if (path) worksheets.push({ name: attributes.name ?? "", path });
	});
	return { worksheets, isFrom1904 };
}

/** Returns the cells of each sheet. `parts` is a result of `listWorkbookParts`. */
export async function readWorkbook(fileName: string, parts: ZipEntryFile[], progress: ProgressTracker) {
	const partsByPath = new Map(parts.map((part) => [part.path.toLowerCase(), part]));
	// A part is read only once, so that the limit on the parts' size bounds the work.
	function takePart(path: string) {
		const part = partsByPath.get(path.toLowerCase());
		partsByPath.delete(path.toLowerCase());
		// An error names the workbook, since the user does not know its parts.
		return part && { ...part, name: fileName };
	}
	const visitPart: VisitPart = async (path, visitElement) => {
		const part = takePart(path);
		if (part) await visitXmlElements(part, progress, visitElement);
	};

	const { worksheets, isFrom1904 } = await readWorkbookIndex(visitPart);
	const sharedStrings = await readSharedStrings(visitPart);
	const dateFlags = await readDateFlags(visitPart);
	const sheets = [];
	let cellCount = 0;
	for (const { name, path } of worksheets) {
		const part = takePart(path);
		if (!part) throw new DamagedFileError(fileName);
		const sheet = await readWorksheet(part, { fileName, sharedStrings, dateFlags, isFrom1904 }, progress);
		cellCount += sheet.rowCount * sheet.columnCount;
		assertWithinLimit("workbookCellCount", cellCount);
		sheets.push({ ...sheet, name });
	}
	return sheets;
}
