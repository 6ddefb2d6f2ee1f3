import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { formatByteCount, GIGABYTE, MEGABYTE } from "@/contract/byteCounts";
import { formatCount } from "@/contract/counts";
import type { JsonLimits } from "@/contract/jsonStructure";

export const IMPORT_LIMITS = {
	fileCount: 5000,
	zipBytes: 20 * GIGABYTE,
	zipEntryCount: 200_000,
	/** One text file or workbook, picked or unpacked. It is held in memory whole. */
	textFileBytes: 50 * MEGABYTE,
	totalTextBytes: 250 * MEGABYTE,
	rowCount: 100_000,
	columnCount: 500,
	rowLength: 1_000_000,
	/** Rows times columns, summed over the sheets. */
	workbookCellCount: 5_000_000,
	/** Of XML, HTML and Tcl. */
	markupDepth: 64,
} as const;

export const JSON_FILE_LIMITS: JsonLimits = { depth: 64, containerCount: 1_000_000 };

type LimitName = keyof typeof IMPORT_LIMITS;

const LIMIT_MESSAGES: Record<LimitName, (limit: number) => string> = {
	fileCount: (limit) => `Choose up to ${formatCount(limit, "file")} at a time.`,
	zipBytes: (limit) => `A zip file can be up to ${formatByteCount(limit)}.`,
	zipEntryCount: (limit) => `A zip file can hold up to ${formatCount(limit, "file")}.`,
	textFileBytes: (limit) =>
		`A spreadsheet, shot or JSON file can be up to ${formatByteCount(limit)}, unpacked.`,
	totalTextBytes: (limit) => `One import can hold up to ${formatByteCount(limit)} of text, unpacked.`,
	rowCount: (limit) => `One import can hold up to ${formatCount(limit, "row")}.`,
	columnCount: (limit) => `A spreadsheet can have up to ${formatCount(limit, "column")}.`,
	rowLength: (limit) =>
		`A row can have up to ${formatCount(limit, "character")}. Look for a quotation mark that isn’t closed.`,
	workbookCellCount: (limit) => `A workbook can have up to ${formatCount(limit, "cell")}.`,
	markupDepth: (limit) => `A file’s content can be nested up to ${formatCount(limit, "level")} deep.`,
};

export function assertWithinLimit(limitName: LimitName, value: number): void {
	const limit = IMPORT_LIMITS[limitName];
	if (value > limit) throw new RuleViolationError(`This is too large. ${LIMIT_MESSAGES[limitName](limit)}`);
}
