import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { formatCount } from "@/contract/counts";
import { createJsonScanner } from "@/contract/jsonStructure";

import { assertWithinLimit, JSON_FILE_LIMITS } from "../importLimits";
import type { ProgressTracker } from "../ProgressTracker";

export const SPREADSHEET_ADVICE =
	"Choose the Excel workbook (.xlsx) itself, or save the sheet as .xlsx or CSV UTF-8.";

const JSON_FILE_NAME = /\.json$/i;
const JSON_START = /^\s*(?:\{|\[\s*[{\]])/;

const JSON_LIMIT_MESSAGES = {
	depth: `is nested too deeply. A JSON file can have up to ${formatCount(JSON_FILE_LIMITS.depth, "level")}.`,
	containerCount: `is too large. A JSON file can hold up to ${formatCount(JSON_FILE_LIMITS.containerCount, "list")} and objects.`,
};

/** A picked file, or an entry of a picked zip file. */
export interface SourceFile {
	/** Without directories. */
	name: string;
	byteCount: number;
	readContent(progress: ProgressTracker): Promise<Uint8Array<ArrayBuffer>>;
}

export class DamagedFileError extends RuleViolationError {
	constructor(fileName: string, cause?: unknown) {
		super(`${fileName} is damaged or incomplete. Export it again and choose the new file.`, { cause });
	}
}

export async function readText(file: SourceFile, progress: ProgressTracker): Promise<string> {
	assertWithinLimit("textFileBytes", file.byteCount);
	const bytes = await file.readContent(progress);
	// Expo implements `TextDecoder` in JavaScript.
	const decoder = new TextDecoder("utf-8", { fatal: true });
	const parts: string[] = [];
	await progress.processRanges(bytes.length, (startOffset, endOffset) => {
		try {
			parts.push(
				decoder.decode(bytes.subarray(startOffset, endOffset), { stream: endOffset < bytes.length }),
			);
		} catch (cause) {
			throw new RuleViolationError(`${file.name} isn’t UTF-8 text. ${SPREADSHEET_ADVICE}`, { cause });
		}
	});
	return parts.join("");
}

export function isJsonFile(fileName: string, text: string): boolean {
	return JSON_FILE_NAME.test(fileName) || JSON_START.test(text);
}

export async function parseJson(text: string, fileName: string, progress: ProgressTracker): Promise<unknown> {
	const scanText = createJsonScanner(JSON_FILE_LIMITS);
	await progress.processRanges(text.length, (startOffset, endOffset) => {
		const limitName = scanText(text.slice(startOffset, endOffset));
		if (limitName) throw new RuleViolationError(`${fileName} ${JSON_LIMIT_MESSAGES[limitName]}`);
	});
	try {
		return JSON.parse(text);
	} catch (cause) {
		throw new DamagedFileError(fileName, cause);
	}
}

export async function readJson(file: SourceFile, progress: ProgressTracker): Promise<unknown> {
	return parseJson(await readText(file, progress), file.name, progress);
}
