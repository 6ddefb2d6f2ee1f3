import { sum } from "d3-array";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";

import { MANIFEST_FILE_NAME } from "../backupFormat";
import type { PickedFile } from "../documents.gateway";
import { listWorkbookParts } from "../files/workbook/readWorkbook";
import { isZipFile, listZipEntries } from "../files/readZip";
import { isJsonFile, parseJson, readText, type SourceFile, SPREADSHEET_ADVICE } from "../files/sourceFile";
import type { ImportSource } from "../ImportSource";
import { assertWithinLimit } from "../importLimits";
import type { ProgressTracker } from "../ProgressTracker";
import { isBeanconquerorBackup, openBeanconqueror, PART_FILE_NAME } from "./beanconqueror/openBeanconqueror";
import { openBackup } from "./openBackup";
import { openShotFiles } from "./shotFiles/openShotFiles";
import { hasShotSignature } from "./shotFiles/readShotFile";
import { openSpreadsheet } from "./spreadsheet/openSpreadsheet";
import { openWorkbook } from "./spreadsheet/openWorkbook";
import { parseCsvRows } from "./spreadsheet/parseCsvRows";
import { readSheet } from "./spreadsheet/readSheet";

// A leading dot marks the metadata files that macOS adds to a zip file.
const TEXT_ENTRY_NAME = /^[^.].*\.(?:json|csv|tsv|shot)$/i;

/** Replaces a zip file with its entries, and checks every size limit before any content is read. */
async function unpackFiles(pickedFiles: PickedFile[]) {
	assertWithinLimit("fileCount", pickedFiles.length);
	const [onlyFile] = pickedFiles.length === 1 ? pickedFiles : [];
	const zipEntries = onlyFile && (await isZipFile(onlyFile)) ? await listZipEntries(onlyFile) : null;
	const allFiles: SourceFile[] =
		zipEntries ??
		pickedFiles.map((file) => ({ ...file, readContent: () => file.readBytes(0, file.byteCount) }));
	const textFiles = zipEntries?.filter((entry) => TEXT_ENTRY_NAME.test(entry.name)) ?? allFiles;
	const workbookParts = listWorkbookParts(zipEntries ?? []);

	assertWithinLimit(
		"textFileBytes",
		sum(workbookParts, (part) => part.byteCount),
	);
	for (const file of textFiles) assertWithinLimit("textFileBytes", file.byteCount);
	const totalByteCount = sum(textFiles, (file) => file.byteCount);
	assertWithinLimit("totalTextBytes", totalByteCount);
	return { allFiles, textFiles, workbookParts };
}

/** Detects the format of `pickedFiles` and parses them. `today` is a calendar date. */
export async function openImportSource(
	pickedFiles: PickedFile[],
	today: string,
	progress: ProgressTracker,
): Promise<ImportSource> {
	const { allFiles, textFiles, workbookParts } = await unpackFiles(pickedFiles);
	const [firstFile] = pickedFiles;
	if (firstFile && workbookParts.length > 0)
		return openWorkbook(firstFile.name, workbookParts, today, progress);
	const manifestFile = textFiles.find((file) => file.name === MANIFEST_FILE_NAME);
	if (manifestFile) return openBackup(manifestFile, allFiles, progress);

	const partFiles = textFiles.length > 1 ? textFiles.filter((file) => PART_FILE_NAME.test(file.name)) : [];
	const [mainFile, ...otherFiles] = textFiles.filter((file) => !partFiles.includes(file));
	if (!mainFile)
		throw new RuleViolationError(
			`This isn’t a backup or a spreadsheet that Pucknote reads. ${SPREADSHEET_ADVICE}`,
		);
	if (otherFiles.length > 0) return openShotFiles(textFiles, progress);

	const text = await readText(mainFile, progress);
	if (hasShotSignature(text)) return openShotFiles(textFiles, progress);
	if (!isJsonFile(mainFile.name, text))
		return openSpreadsheet(await readSheet(await parseCsvRows(text, progress), progress), today, progress);
	const content = await parseJson(text, mainFile.name, progress);
	if (isBeanconquerorBackup(content))
		return openBeanconqueror({ name: mainFile.name, content }, partFiles, progress);
	return openShotFiles(textFiles, progress);
}
