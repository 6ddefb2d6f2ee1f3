import { z } from "zod";

import { idSchema, timestampSchema } from "../primitives";
import { TABLE_NAMES } from "../records";

const recordVersionSchema = z.object({
	/** Validated against the table's schema in `FIELD_SCHEMAS`. Empty for a purged tombstone. */
	fields: z.record(z.string(), z.unknown()),
	updated_at: timestampSchema,
	deleted_at: timestampSchema.nullable().default(null),
});

const recordSchema = recordVersionSchema.extend({ id: idSchema, table: z.enum(TABLE_NAMES) });

export const pushRecordSchema = recordSchema.extend({
	/** `updated_at` of the server version that this edit was made from. It detects conflicts only. */
	base_updated_at: timestampSchema.nullish(),
	/** `updated_at` of a losing version that the user restored or dismissed. The server drops that version. */
	resolved_conflict_at: timestampSchema.nullish(),
});

export const serverRecordSchema = recordSchema.extend({
	/** The version that lost a concurrent edit, until a member restores or dismisses it. */
	conflict: recordVersionSchema.optional(),
});

export const pushQuerySchema = z.object({
	team: idSchema.optional(),
	checkpoint: z.string().max(64).optional(),
	/** Identifies the device's database, so that its retries and consecutive edits are not conflicts. */
	device: idSchema.optional(),
});

export const pullQuerySchema = z.object({
	team: idSchema.optional(),
	checkpoint: z.string().max(64).optional(),
	since: z.string().max(64).optional(),
});

export type RejectionCode = "invalid" | "clock_ahead" | "missing_parent";

const syncPositionSchema = z.object({ checkpoint: z.string(), server_time: z.string() });

export const pushResponseSchema = syncPositionSchema.extend({
	accepted: z.array(
		z.object({ id: z.string(), table: z.enum(TABLE_NAMES), winner: serverRecordSchema.optional() }),
	),
	rejected: z.array(
		z.object({
			id: z.string(),
			table: z.string(),
			code: z.string(),
			/** Shown to the user in Review. */
			reason: z.string(),
			/** With `missing_parent`: the referenced records that the server lacks or has purged. */
			missing: z.array(z.object({ id: z.string(), table: z.enum(TABLE_NAMES) })).optional(),
		}),
	),
});

export const pullResponseSchema = syncPositionSchema.extend({
	rows: z.array(serverRecordSchema),
	cursor: z.string(),
	has_more: z.boolean(),
});

export type RecordVersion = z.output<typeof recordVersionSchema>;
export type PushRecord = z.output<typeof pushRecordSchema>;
export type ServerRecord = z.output<typeof serverRecordSchema>;
export type PushQuery = z.output<typeof pushQuerySchema>;
export type PullQuery = z.output<typeof pullQuerySchema>;
export type PushResponse = z.output<typeof pushResponseSchema>;
export type PullResponse = z.output<typeof pullResponseSchema>;
