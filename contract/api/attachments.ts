import { z } from "zod";

import { type AttachmentKey, SLOT_NAMES } from "../attachments";
import { idSchema, timestampSchema } from "../primitives";
import { TABLE_NAMES } from "../records";

export const THUMBNAILS_PER_REQUEST = 50;

/**
 * Lists the length of each file in a response's body, separated by commas. Unlike Content-Length, it is not
 * changed by compression or a proxy.
 */
export const BYTE_COUNTS_HEADER = "x-byte-counts";

export function buildAttachmentRoute({ table, id, slot }: AttachmentKey): string {
	return table === "shots" && slot === "photo" ? `/photos/${id}` : `/${table}/${id}/${slot}`;
}

const pathSchema = z.string().regex(/^[ -~]{0,128}$/, { error: "Not a valid attachment path" });

export const attachmentReadQuerySchema = z.object({
	team: idSchema.optional(),
	size: z.literal("thumb").optional(),
	/** The expected path. An attachment that has been replaced since is a 404, unless a conflict holds it. */
	path: pathSchema.optional(),
});

export const attachmentWriteQuerySchema = z.object({
	team: idSchema.optional(),
	/** The attachment's own timestamp: the later write wins. Defaults to the server's time. */
	at: timestampSchema.optional(),
	/** The path that this write replaces, or "" for none. With it, a file that loses unseen becomes a conflict. */
	base_path: pathSchema.optional(),
	/** The path that the uploaded file had before a restore of the server, and keeps. */
	path: pathSchema.optional(),
});

export const uploadResponseSchema = z.object({
	/** The path of the uploaded bytes. It differs from the record's path when another write won. */
	upload_path: z.string(),
});

export const thumbnailRequestSchema = z
	.array(z.object({ table: z.enum(TABLE_NAMES), id: idSchema, slot: z.enum(SLOT_NAMES), path: pathSchema }))
	.min(1)
	.max(THUMBNAILS_PER_REQUEST);

/** One version of an attachment on the server. */
export type AttachmentVersion = AttachmentKey & { path: string };
