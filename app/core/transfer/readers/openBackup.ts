import type { z } from "zod";

import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { formatCount } from "@/contract/counts";
import { PHOTO_LIMITS } from "@/contract/limits";

import {
	BACKUP_VERSION,
	backupVersionSchema,
	getBackupPhotoName,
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
			let missingPhotoCount = manifest.missing_photo_count;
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
						const photo = record.table === "shots" && filesByName.get(getBackupPhotoName(record.id));
						if (!photo) continue;
						if (photo.byteCount <= PHOTO_LIMITS.uploadBytes) batch.photosByShotId.set(record.id, photo);
						else missingPhotoCount += 1;
					}
				},
			);
			if (missingPhotoCount > 0) {
				batch.notices.push(
					`${formatCount(missingPhotoCount, "photo is", "photos are")} missing from this backup, or too large to import.`,
				);
			}
		},
	};
}
