import { z } from "zod";

import { idSchema, timestampSchema } from "../primitives";

export const photoReadQuerySchema = z.object({
	team: idSchema.optional(),
	size: z.literal("thumb").optional(),
});

export const photoWriteQuerySchema = z.object({
	team: idSchema.optional(),
	/** The photo's own timestamp: the later write wins. Defaults to the server's time. */
	at: timestampSchema.optional(),
});

/**
 * A shot's stored photo. The server adds both keys to the `fields` of every shot that it returns, and
 * answers an upload with them: `photo_updated_at` is later than `at` when a later write won.
 */
export const photoStateSchema = z.object({
	photo_path: z.string().nullable(),
	photo_updated_at: z.string().nullable(),
});

export type PhotoState = z.output<typeof photoStateSchema>;
