import { listZipEntries } from "@/app/core/transfer/files/readZip";
import { listWorkbookParts, readWorkbook } from "@/app/core/transfer/files/workbook/readWorkbook";
import { ProgressTracker } from "@/app/core/transfer/ProgressTracker";
import { FakeClock } from "@/test/fakes/FakeClock";
import { buildWorkbook } from "@/test/support/transfer/workbookFixture";

async function readCellsByRow(rowsXml: string, xmlByPath?: Record<string, string>) {
	const { name, content } = buildWorkbook({ Log: rowsXml }, { xmlByPath });
	const entries = await listZipEntries({
		name,
		byteCount: content.length,
		readBytes: async (offset, byteCount) => content.slice(offset, offset + byteCount),
	});
	const [sheet] = await readWorkbook(name, listWorkbookParts(entries), new ProgressTracker(new FakeClock()));
	return Object.fromEntries(sheet!.cellsByRowNumber);
}

async function readCell(cellXml: string, xmlByPath?: Record<string, string>) {
	return (await readCellsByRow(`<row>${cellXml}</row>`, xmlByPath))[1]?.[0];
}

it.each([
	["a number without its float noise", "<c><v>18.100000000000001</v></c>", "18.1"],
	["a formula's number", "<c><f>A2*2</f><v>3.6E1</v></c>", "36"],
	["a formula's text", '<c t="str"><f>B1</f><v>007</v></c>', "007"],
	["a formula's escaped characters", '<c t="str"><f>B1</f><v>a_x000A_b</v></c>', "a\nb"],
	["an inline string beside a cached value", '<c t="inlineStr"><v>18</v><is><t>18</t></is></c>', "18"],
	["an integer to 15 digits", "<c><v>1234567890123456</v></c>", "1234567890123460"],
	["a checkbox", '<c t="b"><v>0</v></c>', "false"],
	["an error as empty", '<c t="e"><v>#N/A</v></c>', ""],
	["an ISO 8601 date", '<c t="d"><v>2026-03-01T07:30:00Z</v></c>', "2026-03-01 07:30:00"],
	["an inexact ISO 8601 date", '<c t="d"><v>2026-03-01T23:59:59.99999979</v></c>', "2026-03-02"],
	["an inexact ISO 8601 time", '<c t="d"><v>00:00:27.99999999999998925</v></c>', "00:00:28"],
	["an ISO 8601 date without a time", '<c t="d"><v>2026-03-01</v></c>', "2026-03-01"],
	["escaped characters", '<c t="inlineStr"><is><t>R&amp;D&#233;_x000A_a</t></is></c>', "R&Dé\na"],
	["an element with a namespace prefix", "<x:c><x:v>18</x:v></x:c>", "18"],
])("reads %s", async (_name, cellXml, expectedText) => {
	expect(await readCell(cellXml)).toBe(expectedText);
});

it("joins the runs of a shared string, without its phonetic guide", async () => {
	const runsXml = "<r><rPr><b/></rPr><t>Very </t></r><r><t>sweet</t></r><rPh><t>swiːt</t></rPh>";
	const xmlByPath = { "xl/sharedStrings.xml": `<sst><si><t/></si><si>${runsXml}</si></sst>` };

	expect(await readCell('<c t="s"><v>1</v></c>', xmlByPath)).toBe("Very sweet");
});

it.each([
	["dd\\.mm\\.yyyy", "2026-03-01"],
	["[$-409]d mmm yy;@", "2026-03-01"],
	["[h]:mm:ss.0", "2026-03-01"],
	["dd/mm/yyyy;0;;@", "2026-03-01"],
	["[$-411]aaa", "2026-03-01"],
	["General", "46082"],
	["General s", "46082"],
	["Standard", "46082"],
	["General&quot; secs&quot;", "46082"],
	["0.0\\ \\s", "46082"],
	["[Red]General", "46082"],
])("reads 46082 in the format %s as %s", async (formatCode, expectedText) => {
	const stylesXml = `<styleSheet>
		<numFmts><numFmt numFmtId="164" formatCode="${formatCode}"/></numFmts>
		<cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
		<cellXfs><xf numFmtId="0"><alignment/></xf><xf numFmtId="164"/></cellXfs>
	</styleSheet>`;

	expect(await readCell('<c s="1"><v>46082</v></c>', { "xl/styles.xml": stylesXml })).toBe(expectedText);
});

it("puts a cell without an address after the previous one", async () => {
	const rowsXml = '<row r="3"><c r="B3"/><c><v>1</v></c></row><row><c><v>2</v></c></row>';

	expect(await readCellsByRow(rowsXml)).toEqual({ 3: [undefined, undefined, "1"], 4: ["2"] });
});

it("finds a sheet by an absolute path", async () => {
	const relationshipXml = '<Relationship Id="Log" Type="/worksheet" Target="/xl/worksheets/Log.xml"/>';

	expect(await readCell("<c><v>18</v></c>", { "xl/_rels/workbook.xml.rels": relationshipXml })).toBe("18");
});

it("rejects a sheet whose XML is truncated", async () => {
	const xmlByPath = { "xl/worksheets/Log.xml": "<worksheet><sheetData><row><c><v>3" };

	await expect(readCellsByRow("", xmlByPath)).rejects.toThrow("log.xlsx is damaged or incomplete");
});
