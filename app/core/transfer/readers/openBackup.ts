import type { z } from "zod";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import {
	ATTACHMENT_FIELD_NAMES,
	ATTACHMENT_SLOTS,
	type AttachmentKey,
	formatAttachmentKey,
	listAttachmentKeys,
	SLOT_NAMES,
} from "@/contract/attachments";
import { formatCount } from "@/contract/counts";
import { convertDeductedBrews } from "@/contract/deductedBrews";
import { findExceededJsonLimit } from "@/contract/jsonStructure";
import {
	FIELD_NAMES,
	getRecordKind,
	isTableName,
	type RecordFields,
	type TableName,
} from "@/contract/records";

import {
	BACKUP_VERSION,
	backupVersionSchema,
	getBackupFileName,
	getMissingCountName,
	manifestSchema,
	recordFileSchema,
} from "../backupFormat";
import { DamagedFileError, readJson, type SourceFile } from "../files/sourceFile";
import { DEFAULT_IMPORT_OPTIONS } from "../import.model";
import type { ImportSource } from "../ImportSource";
import type { ProgressTracker } from "../ProgressTracker";

// For one record. A full batch of such records is within the server's limits, so none can block sync.
const UNKNOWN_FIELD_LIMITS = { length: 100_000, depth: 8, containerCount: 50 };

const NEWER_BACKUP_MESSAGE =
	"This backup was made by a newer version of Pucknote. Update the app to import it.";

async function parseFile<Content>(
	file: SourceFile,
	schema: z.ZodType<Content>,
	progress: ProgressTracker,
): Promise<Content> {
	const result = schema.safeParse(await readJson(file, progress));
	if (!result.success) throw new DamagedFileError("This backup", result.error);
	return result.data;
}

/** Returns the fields that a newer version added, which this one can keep but cannot validate. */
function pickUnknownFields(table: TableName, fields: RecordFields): RecordFields | undefined {
	const isUnknown = (name: string) =>
		!FIELD_NAMES[table].includes(name) && !ATTACHMENT_FIELD_NAMES.includes(name);
	const names = Object.keys(fields).filter(isUnknown);
	if (names.length === 0) return undefined;
	const unknownFields = Object.fromEntries(names.map((name) => [name, fields[name]]));
	const json = JSON.stringify(unknownFields);
	if (json.length > UNKNOWN_FIELD_LIMITS.length || findExceededJsonLimit(json, UNKNOWN_FIELD_LIMITS)) {
		throw new RuleViolationError(NEWER_BACKUP_MESSAGE);
	}
	return unknownFields;
}

export async function openBackup(
	manifestFile: SourceFile,
	files: SourceFile[],
	openProgress: ProgressTracker,
): Promise<ImportSource> {
	const { version } = await parseFile(manifestFile, backupVersionSchema, openProgress);
	if (version > BACKUP_VERSION) throw new RuleViolationError(NEWER_BACKUP_MESSAGE);
	const manifest = await parseFile(manifestFile, manifestSchema, openProgress);
	const filesByName = new Map(files.map((file) => [file.name, file]));

	return {
		format: "backup",
		headers: [],
		defaultOptions: DEFAULT_IMPORT_OPTIONS,
		async readRecords(batch, progress) {
			const oversizedKeys: AttachmentKey[] = [];
			function addAttachment(key: AttachmentKey) {
				const file = filesByName.get(getBackupFileName(key));
				if (!file) return;
				if (file.byteCount > ATTACHMENT_SLOTS[key.slot].maxBytes) oversizedKeys.push(key);
				else batch.attachmentFiles.set(formatAttachmentKey(key), file);
			}

			await progress.processItems(
				"Reading the backup",
				[...new Set(manifest.record_files)],
				async (fileName) => {
					const file = filesByName.get(fileName);
					if (!file) throw new DamagedFileError("This backup");
					const records = await parseFile(file, recordFileSchema, progress);
					for (const { table, id, fields: storedFields } of records) {
						if (!isTableName(table)) throw new RuleViolationError(NEWER_BACKUP_MESSAGE);
						const row = { label: `${getRecordKind(table).label} ${id}`, cells: [] };
						const { fields, uses } =
							table === "bags" ? convertDeductedBrews(id, storedFields) : { fields: storedFields, uses: [] };
						batch.addRecord({ table, id, fields, row, unknownFields: pickUnknownFields(table, fields) });
						for (const use of uses) batch.addRecord({ ...use, row });
						for (const key of listAttachmentKeys({ table, id })) addAttachment(key);
					}
				},
			);
			for (const slot of SLOT_NAMES) {
				const oversizedCount = oversizedKeys.filter((key) => key.slot === slot).length;
				const missingCount = (manifest[getMissingCountName(slot)] ?? 0) + oversizedCount;
				if (missingCount === 0) continue;
				batch.notices.push(
					`${formatCount(missingCount, `${slot} is`, `${slot}s are`)} missing from this backup, or too large to import.`,
				);
			}
		},
	};
}
