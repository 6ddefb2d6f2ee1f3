import { z } from "zod";

import { buildFileName } from "@/app/core/attachments/attachment.model";
import type { AttachmentKey, AttachmentSlot } from "@/contract/attachments";
import { idSchema } from "@/contract/primitives";

export const BACKUP_FORMAT = "pucknote-backup";
/**
 * Increase it for a change that an older app would misread. A new field or kind is none: a reader of version 2
 * keeps an unknown field, and refuses an unknown kind.
 */
export const BACKUP_VERSION = 2;

export const MANIFEST_FILE_NAME = "pucknote.json";

export const backupVersionSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

/** The other properties are named by `getMissingCountName`. */
export const manifestSchema = backupVersionSchema
	.extend({
		exported_at: z.string(),
		record_files: z.array(z.string()),
	})
	.catchall(z.int().catch(0));

export const recordFileSchema = z.array(
	z.object({ table: z.string(), id: idSchema, fields: z.record(z.string(), z.unknown()) }),
);

export function getBackupFileName({ id, slot }: AttachmentKey): string {
	return buildFileName(id, slot);
}

/** The manifest's count of the attachments in `slot` that the export could not get. */
export function getMissingCountName(slot: AttachmentSlot) {
	return `missing_${slot}_count` as const;
}
