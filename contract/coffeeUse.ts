import { z } from "zod";

import { BAG_RANGES } from "./bag";
import { TEXT_LIMITS } from "./limits";
import { defineOpenEnum } from "./openEnum";
import { portionCountSchema } from "./portionBatch";
import { calendarDateSchema, createRangeSchema, idSchema, timestampSchema } from "./primitives";
import { defineRecordKind } from "./recordKind";
import { createTextSchema } from "./text";

export const USE_PURPOSE = defineOpenEnum("Used for", {
	filter: "Filter",
	purge: "Purge",
	gift: "Gift",
	other: "Other",
	imported_brew: "Imported brew",
});

/** Coffee that left a bag other than as the dose of a shot. */
export const coffeeUseFieldsSchema = z.object({
	bag_id: idSchema,
	purpose: USE_PURPOSE.schema.default("other"),
	amount_g: createRangeSchema("Amount", BAG_RANGES.remaining_g),
	// Null if unknown, as for some imported brews.
	use_date: calendarDateSchema.nullable().default(null),
	// Both are set when the coffee came from frozen portions.
	portion_batch_id: idSchema.nullable().default(null),
	portion_count: portionCountSchema.nullable().default(null),
	// For a brew that an import left out, its id as a shot. That shot, once imported, supersedes this use.
	shot_id: idSchema.nullable().default(null),
	// The grams that the bag's `adjustment_g` also deducts for this brew. Stock adds them back.
	offset_g: createRangeSchema("Offset", BAG_RANGES.remaining_g).default(0),
	notes: createTextSchema("Note", TEXT_LIMITS.notes).nullable().default(null),
	created_at: timestampSchema,
});

export type CoffeeUseFields = z.output<typeof coffeeUseFieldsSchema>;

export const COFFEE_USE_KIND = defineRecordKind(coffeeUseFieldsSchema, {
	label: "Use of coffee",
	nouns: { singular: "use of coffee", plural: "uses of coffee" },
	searchableFields: [],
	fieldGroups: [["amount_g", "portion_batch_id", "portion_count"]],
	attachments: [],
	fields: {
		bag_id: { label: "Bag", type: "reference", table: "bags", onDelete: "cascade" },
		purpose: { label: "Used for", type: "choice", labels: USE_PURPOSE.labels },
		amount_g: { label: "Amount", type: "number", unit: "g" },
		use_date: { label: "Date", type: "date" },
		portion_batch_id: {
			label: "Frozen batch",
			type: "reference",
			table: "portion_batches",
			onDelete: "unlink",
		},
		portion_count: { label: "Portions", type: "number" },
		shot_id: { label: null, type: "text" },
		offset_g: { label: null, type: "number", unit: "g" },
		notes: { label: "Note", type: "text" },
		created_at: { label: null, type: "timestamp" },
	},
});
