import { z } from "zod";

import { type AttachmentSlot, readAttachmentState } from "@/contract/attachments";
import type { RecordFields } from "@/contract/records";

const unsyncedViewSchema = z.object({ syncStatus: z.enum(["pending", "error"]) });

/**
 * Returns the path of the file in `slot` when a form loaded `originalFields`, or "" for none. It is undefined if
 * the server did not have that file yet.
 */
export function getSeenPath(originalFields: RecordFields, slot: AttachmentSlot): string | undefined {
	if (unsyncedViewSchema.safeParse(originalFields[slot]).success) return undefined;
	return readAttachmentState(originalFields, slot).path ?? "";
}
