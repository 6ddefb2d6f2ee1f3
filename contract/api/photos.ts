import { z } from "zod";

import { idSchema, timestampSchema } from "../primitives";

export const photoReadQuerySchema = z.object({
	team: idSchema.optional(),
	size: z.literal("thumb").optional(),
	/** The expected `photo_path`. A photo that has been replaced since is a 404. */
	path: z.string().max(128).optional(),
});

export const photoWriteQuerySchema = z.object({
	team: idSchema.optional(),
	/** The photo's own timestamp: the later write wins. Defaults to the server's time. */
	at: timestampSchema.optional(),
});

/** A shot's stored photo. The server adds both keys to the `fields` of every shot that it returns. */
export const photoStateSchema = z.object({
	photo_path: z.string().nullable().default(null),
	photo_updated_at: z.string().nullable().default(null),
});

export const photoUploadResponseSchema = photoStateSchema.extend({
	/** The path of the uploaded bytes. It differs from `photo_path` when another write won. */
	upload_path: z.string(),
});

export type PhotoState = z.output<typeof photoStateSchema>;
export type PhotoReadQuery = z.output<typeof photoReadQuerySchema>;
export type PhotoUploadResponse = z.output<typeof photoUploadResponseSchema>;
