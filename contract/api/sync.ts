import { z } from "zod";

import { SYNC_LIMITS } from "../limits";
import { idSchema, timestampSchema } from "../primitives";
import { TABLE_NAMES, type TableName } from "../records";

/** The cursor before a team's first change, which is also the checkpoint of a team that has none. */
export const INITIAL_CURSOR = "1970-01-01T00:00:00.000000Z";

/** The tables of a request that names none. It never grows: an installed app cannot read a table that it lacks. */
export const DEFAULT_SYNC_TABLES: readonly TableName[] = ["equipment", "setups", "bags", "shots"];

/** The conflicts of one record for a request without `conflicts`. It never grows: an installed app refuses more. */
export const DEFAULT_CONFLICT_COUNT = 10;

const editIdSchema = z.string().regex(/^[\w-]{1,64}$/, { error: "Not a valid edit id" });
const editIdsSchema = z.array(editIdSchema).max(SYNC_LIMITS.priorEditCount);

const recordKeySchema = z.object({ id: idSchema, table: z.enum(TABLE_NAMES) });

/** Leaves room for the conflicts that a device adds to those of a response. */
const MAX_PUSHED_CONFLICT_COUNT = 2 * SYNC_LIMITS.conflictCount;

const fieldEditSchema = z.object({
	edit_id: editIdSchema,
	editor_id: idSchema.optional(),
	field_names: z.array(z.string().max(64)).max(100),
});

const recordVersionSchema = z.object({
	/** Validated against the table's schema in `FIELD_SCHEMAS`. Empty for a purged tombstone. */
	fields: z.looseObject({}),
	updated_at: timestampSchema,
	deleted_at: timestampSchema.nullable().default(null),
	/** A random id of the edit that made this version. A record's first version has none. */
	edit_id: editIdSchema.optional(),
	/** The latest edits that this version accounts for. They detect conflicts, and never decide who wins. */
	prior_edit_ids: editIdsSchema.optional(),
	/** Who changed which fields in the edits that this version derives from, its own last. */
	field_edits: z.array(fieldEditSchema).max(100).optional(),
});

const losingVersionSchema = recordVersionSchema.required({ edit_id: true }).extend({
	/**
	 * Present when what lost is a file. `slot` can be one that only a newer app has. `is_missing` is true from a restore
	 * of the server until a device has uploaded the file again.
	 */
	attachment: z.object({ slot: z.string(), path: z.string(), is_missing: z.boolean().optional() }).optional(),
	/** Present for the values that restoring another conflict replaced: who restored it, and when. */
	replacement: z.object({ user_id: idSchema, replaced_at: timestampSchema }).optional(),
	/** True in a push after `history_changed`, which stores it even if the record's `prior_edit_ids` list it. */
	is_resent: z.boolean().optional(),
	/** The users who have dismissed it, and do not see it. No response has this property. */
	dismissed_by: z.array(idSchema).optional(),
});

export const serverRecordSchema = recordKeySchema.extend({
	...recordVersionSchema.shape,
	/**
	 * The versions that lost to a concurrent edit, until a member restores or dismisses them. A device pushes
	 * them back, in case the server lost them to a restore.
	 */
	conflicts: z.array(losingVersionSchema).max(MAX_PUSHED_CONFLICT_COUNT).optional(),
});

export const pushRecordSchema = serverRecordSchema.extend({
	/** `updated_at` of the server version that this edit was made from. It detects conflicts only. */
	base_updated_at: timestampSchema.nullish(),
	/** The `edit_id` of each losing version that the user restored or dismissed. */
	resolved_edit_ids: z.array(editIdSchema).max(MAX_PUSHED_CONFLICT_COUNT).optional(),
});

export const syncQuerySchema = z.object({
	team: idSchema.optional(),
	tables: z
		.string()
		.max(1000)
		.optional()
		.describe(`The tables to return, separated by commas. The default is ${DEFAULT_SYNC_TABLES.join(",")}.`),
	conflicts: z
		.literal("all")
		.optional()
		.describe(
			`Returns up to ${SYNC_LIMITS.conflictCount} conflicts for each record, files included. The default is ${DEFAULT_CONFLICT_COUNT}, without files.`,
		),
	checkpoint: z.string().max(64).optional(),
	// Not `timestampSchema` itself, whose output has no microseconds.
	since: z
		.string()
		.refine((text) => timestampSchema.safeParse(text).success, { error: "Not a valid date and time" })
		.optional(),
});

export const pullQuerySchema = syncQuerySchema.extend({
	/** The most rows in the page. */
	limit: z.coerce.number().int().min(1).max(SYNC_LIMITS.pullRowCount).optional(),
});

/** Ignores a name that only a newer app knows, since this server holds no record of it. */
export function listRequestedTables({ tables }: SyncQuery): TableName[] {
	const requestedNames = tables?.split(",") ?? DEFAULT_SYNC_TABLES;
	return TABLE_NAMES.filter((table) => requestedNames.includes(table));
}

export type RejectionCode = "invalid" | "clock_ahead" | "missing_parent" | "quota_exceeded";

const rejectionSchema = z.object({
	id: z.string(),
	table: z.string(),
	code: z.string(),
	/** Shown to the user in Review. */
	reason: z.string(),
	/** With `missing_parent`: the records that the server lacks. A purged one names its tombstone. */
	missing: z
		.array(
			recordKeySchema.extend({ updated_at: timestampSchema.optional(), edit_id: editIdSchema.optional() }),
		)
		.optional(),
});

const syncPositionSchema = z.object({ checkpoint: z.string(), server_time: timestampSchema });

const changePageSchema = z.object({ rows: z.array(serverRecordSchema), cursor: z.string() });

export const pushResponseSchema = syncPositionSchema.extend({
	accepted: z.array(recordKeySchema.extend({ winner: serverRecordSchema.optional() })),
	rejected: z.array(rejectionSchema),
	/**
	 * Present when the push's `since` was up to date: what the next pull would return, less the records that
	 * were stored exactly as they were sent. It saves a device from downloading its own push.
	 */
	changes: changePageSchema.optional(),
});

export const pullResponseSchema = syncPositionSchema.extend({
	...changePageSchema.shape,
	has_more: z.boolean(),
	/** On the first of several pages: the newest shots with their bags, and the row count of all pages. */
	preview: z.object({ rows: z.array(serverRecordSchema), total_count: z.number() }).optional(),
});

export type RecordVersion = z.output<typeof recordVersionSchema>;
export type FieldEdit = z.output<typeof fieldEditSchema>;
export type LosingVersion = z.output<typeof losingVersionSchema>;
export type PushRecord = z.output<typeof pushRecordSchema>;
export type ServerRecord = z.output<typeof serverRecordSchema>;
export type Rejection = z.output<typeof rejectionSchema>;
export type MissingParent = NonNullable<Rejection["missing"]>[number];
export type SyncQuery = z.output<typeof syncQuerySchema>;
export type PullQuery = z.output<typeof pullQuerySchema>;
export type PushResponse = z.output<typeof pushResponseSchema>;
export type PullResponse = z.output<typeof pullResponseSchema>;
