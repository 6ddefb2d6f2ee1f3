import { RuleViolationError } from "@/app/core/errors/RuleViolationError";

import { MANIFEST_FILE_NAME } from "../backupFormat";
import type { PickedFile } from "../documents.gateway";
import { isZipFile, listZipEntries } from "../files/readZip";
import { parseJson, readText, SAVE_AS_CSV_ADVICE, type SourceFile } from "../files/sourceFile";
import type { ImportSource } from "../ImportSource";
import { assertWithinLimit } from "../importLimits";
import type { ProgressTracker } from "../ProgressTracker";
import { isBeanconquerorBackup, openBeanconqueror, PART_FILE_NAME } from "./beanconqueror/openBeanconqueror";
import { openBackup } from "./openBackup";
import { openVisualizer } from "./openVisualizer";
import { openSpreadsheet } from "./spreadsheet/openSpreadsheet";

// A leading dot marks the metadata files that macOS adds to a zip file.
const TEXT_ENTRY_NAME = /^[^.].*\.(?:json|csv|tsv)$/i;
const JSON_FILE_NAME = /\.json$/i;
const JSON_START = /^\s*(?:\{|\[\s*[{\]])/;
const MIXED_FILES_MESSAGE =
	"Choose one backup or spreadsheet at a time. Only Visualizer’s JSON shots can be imported together.";

/** Replaces a zip file with its entries, and checks every size limit before any content is read. */
async function unpackFiles(
	pickedFiles: PickedFile[],
): Promise<{ allFiles: SourceFile[]; textFiles: SourceFile[] }> {
	assertWithinLimit("fileCount", pickedFiles.length);
	const [onlyFile] = pickedFiles.length === 1 ? pickedFiles : [];
	const zipEntries = onlyFile && (await isZipFile(onlyFile)) ? await listZipEntries(onlyFile) : null;
	const allFiles =
		zipEntries ??
		pickedFiles.map((file) => ({ ...file, readContent: () => file.readBytes(0, file.byteCount) }));
	const textFiles = zipEntries?.filter((entry) => TEXT_ENTRY_NAME.test(entry.name)) ?? allFiles;

	for (const file of textFiles) assertWithinLimit("textFileBytes", file.byteCount);
	const totalByteCount = textFiles.reduce((total, file) => total + file.byteCount, 0);
	assertWithinLimit("totalTextBytes", totalByteCount);
	return { allFiles, textFiles };
}

/** Detects the format of `pickedFiles` and parses them. `today` is a calendar date. */
export async function openImportSource(
	pickedFiles: PickedFile[],
	today: string,
	progress: ProgressTracker,
): Promise<ImportSource> {
	const { allFiles, textFiles } = await unpackFiles(pickedFiles);
	const manifestFile = textFiles.find((file) => file.name === MANIFEST_FILE_NAME);
	if (manifestFile) return openBackup(manifestFile, allFiles);

	const partFiles = textFiles.length > 1 ? textFiles.filter((file) => PART_FILE_NAME.test(file.name)) : [];
	const [mainFile, ...otherFiles] = textFiles.filter((file) => !partFiles.includes(file));
	if (!mainFile) throw new RuleViolationError(`This isn’t a backup or a CSV file. ${SAVE_AS_CSV_ADVICE}`);
	if (otherFiles.length > 0) {
		if (!textFiles.every((file) => JSON_FILE_NAME.test(file.name)))
			throw new RuleViolationError(MIXED_FILES_MESSAGE);
		return openVisualizer(textFiles, progress);
	}

	const text = await readText(mainFile);
	const isJson = JSON_FILE_NAME.test(mainFile.name) || JSON_START.test(text);
	if (!isJson) return openSpreadsheet(text, today, progress);
	const content = parseJson(text, mainFile.name);
	if (isBeanconquerorBackup(content))
		return openBeanconqueror({ name: mainFile.name, content }, partFiles, progress);
	return openVisualizer(textFiles, progress);
}
