import { strToU8, zipSync } from "fflate";

type Cell = string | number | { serial: number };

const STYLES = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>';

function formatCell(cell: Cell): string {
	if (typeof cell === "string") return `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
	return typeof cell === "number" ? `<c><v>${cell}</v></c>` : `<c s="1"><v>${cell.serial}</v></c>`;
}

export function formatRows(...rows: Cell[][]): string {
	return rows.map((cells) => `<row>${cells.map(formatCell).join("")}</row>`).join("");
}

interface WorkbookOptions {
	chartSheetNames?: string[];
	propertiesXml?: string;
	/** Adds or replaces parts. */
	xmlByPath?: Record<string, string>;
}

export function buildWorkbook(
	rowsBySheetName: Record<string, string>,
	{ chartSheetNames = [], propertiesXml = "", xmlByPath = {} }: WorkbookOptions = {},
) {
	const names = Object.keys(rowsBySheetName);
	const type = "http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet";
	const parts = [
		["xl/styles.xml", STYLES],
		[
			"xl/workbook.xml",
			`<workbook>${propertiesXml}<sheets>${[...names, ...chartSheetNames].map((name) => `<sheet name="${name}" r:id="${name}"/>`).join("")}</sheets></workbook>`,
		],
		[
			"xl/_rels/workbook.xml.rels",
			`<Relationships>${names.map((name) => `<Relationship Id="${name}" Type="${type}" Target="worksheets/${name}.xml"/>`).join("")}</Relationships>`,
		],
		...names.map((name) => [
			`xl/worksheets/${name}.xml`,
			`<worksheet><sheetData>${rowsBySheetName[name]}</sheetData></worksheet>`,
		]),
		...Object.entries(xmlByPath),
	];
	return {
		name: "log.xlsx",
		content: zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml!)]))),
	};
}
