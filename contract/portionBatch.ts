import { z } from "zod";

import { TEXT_LIMITS } from "./limits";
import { calendarDateSchema, createRangeSchema, idSchema, timestampSchema } from "./primitives";
import { defineRecordKind } from "./recordKind";
import { createTextSchema } from "./text";

export const PORTION_RANGES = {
	portion_count: { min: 1, max: 1000, unit: "" },
	portion_g: { min: 1, max: 100, unit: "g" },
} as const;

export const portionCountSchema = createRangeSchema("Portions", PORTION_RANGES.portion_count).int({
	error: "Portions must be a whole number",
});

/** Equal doses of one bag, frozen on one day. The shots and uses that refer to it determine how many remain. */
export const portionBatchFieldsSchema = z.object({
	bag_id: idSchema,
	portion_count: portionCountSchema,
	portion_g: createRangeSchema("A portion", PORTION_RANGES.portion_g),
	freeze_date: calendarDateSchema,
	notes: createTextSchema("Note", TEXT_LIMITS.notes).nullable().default(null),
	created_at: timestampSchema,
});

export type PortionBatchFields = z.output<typeof portionBatchFieldsSchema>;

export const PORTION_BATCH_KIND = defineRecordKind(portionBatchFieldsSchema, {
	label: "Frozen batch",
	nouns: { singular: "frozen batch", plural: "frozen batches" },
	searchableFields: [],
	attachments: [],
	fields: {
		bag_id: { label: "Bag", type: "reference", table: "bags", onDelete: "cascade" },
		portion_count: { label: "Portions", type: "number" },
		portion_g: { label: "Each portion", type: "number", unit: "g" },
		freeze_date: { label: "Frozen", type: "date" },
		notes: { label: "Note", type: "text" },
		created_at: { label: null, type: "timestamp" },
	},
});
