import type { z } from "zod";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import {
	ATTACHMENT_SLOTS,
	type AttachmentKey,
	formatAttachmentKey,
	listAttachmentKeys,
	SLOT_NAMES,
} from "@/contract/attachments";
import { formatCount } from "@/contract/counts";

import {
	BACKUP_VERSION,
	backupVersionSchema,
	getBackupFileName,
	getMissingCountName,
	manifestSchema,
	recordFileSchema,
} from "../backupFormat";
import { DamagedFileError, readJson, type SourceFile } from "../files/sourceFile";
import { DEFAULT_IMPORT_OPTIONS, type ImportSource } from "../import.model";

const RECORD_NOUNS = { equipment: "Equipment", setups: "Setup", bags: "Bag", shots: "Shot" };

async function parseFile<Content>(file: SourceFile, schema: z.ZodType<Content>): Promise<Content> {
	const result = schema.safeParse(await readJson(file));
	if (!result.success) throw new DamagedFileError("This backup", result.error);
	return result.data;
}

export async function openBackup(manifestFile: SourceFile, files: SourceFile[]): Promise<ImportSource> {
	const { version } = await parseFile(manifestFile, backupVersionSchema);
	if (version > BACKUP_VERSION) {
		throw new RuleViolationError(
			"This backup was made by a newer version of Pucknote. Update the app to import it.",
		);
	}
	const manifest = await parseFile(manifestFile, manifestSchema);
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
					for (const record of await parseFile(file, recordFileSchema)) {
						batch.addRecord({
							...record,
							row: { label: `${RECORD_NOUNS[record.table]} ${record.id}`, cells: [] },
						});
						for (const key of listAttachmentKeys(record)) addAttachment(key);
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
