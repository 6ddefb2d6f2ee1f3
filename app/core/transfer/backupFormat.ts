import { z } from "zod";

import { idSchema } from "@/contract/primitives";
import { TABLE_NAMES } from "@/contract/records";

export const BACKUP_FORMAT = "pucknote-backup";
/** Increase it for any change that an older app would misread or drop, such as a new field. */
export const BACKUP_VERSION = 1;

export const MANIFEST_FILE_NAME = "pucknote.json";

export const backupVersionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

export const manifestSchema = backupVersionSchema.extend({
	exported_at: z.string(),
	record_files: z.array(z.string()),
	missing_photo_count: z.int(),
});

export type Manifest = z.output<typeof manifestSchema>;

export const recordFileSchema = z.array(
	z.object({ table: z.enum(TABLE_NAMES), id: idSchema, fields: z.record(z.string(), z.unknown()) }),
);

export function getBackupPhotoName(shotId: string): string {
	return `${shotId}.jpg`;
}
