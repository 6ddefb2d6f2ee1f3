import { z } from "zod";

import { LIST_LIMITS, TEXT_LIMITS } from "./limits";
import { currencySchema } from "./money";
import { calendarDateSchema, createRangeSchema, timestampSchema } from "./primitives";
import { ratingSchema } from "./rating";
import { defineRecordKind } from "./recordKind";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const BAG_STATUSES = ["open", "unopened", "completed"] as const;
export type BagStatus = (typeof BAG_STATUSES)[number];

export const ROAST_LEVELS = ["light", "medium", "dark"] as const;
export type RoastLevel = (typeof ROAST_LEVELS)[number];

export const BAG_RANGES = {
	weight_g: { min: 1, max: 100_000, unit: "g" },
	remaining_g: { min: 0, max: 100_000, unit: "g" },
	adjustment_g: { min: -10_000_000, max: 10_000_000, unit: "g" },
	price: { min: 0, max: 100_000_000, unit: "" },
} as const;

const pastFreezeSchema = z.object({ freeze_date: calendarDateSchema, thaw_date: calendarDateSchema });
type PastFreeze = z.output<typeof pastFreezeSchema>;

export const bagFieldsSchema = z.object({
	roaster: createRequiredTextSchema("Roaster", TEXT_LIMITS.name),
	name: createRequiredTextSchema("Coffee name", TEXT_LIMITS.name),
	origin: createTextSchema("Origin", TEXT_LIMITS.name).nullable().default(null),
	process: createTextSchema("Process", TEXT_LIMITS.name).nullable().default(null),
	variety: createTextSchema("Variety", TEXT_LIMITS.name).nullable().default(null),
	is_decaf: z.boolean({ error: "Decaf must be yes or no" }).default(false),
	tasting_notes: createTextSchema("Tasting notes", TEXT_LIMITS.tastingNotes).nullable().default(null),
	roast_level: z
		.enum(ROAST_LEVELS, { error: "Roast level must be light, medium or dark" })
		.nullable()
		.default(null),
	roast_date: calendarDateSchema.nullable().default(null),
	freeze_date: calendarDateSchema.nullable().default(null),
	thaw_date: calendarDateSchema.nullable().default(null),
	// The periods in the freezer before the one from `freeze_date`, oldest first.
	past_freezes: z
		.array(pastFreezeSchema)
		.max(LIST_LIMITS.pastFreezes, { error: "This bag has been frozen too many times" })
		.default([]),
	weight_g: createRangeSchema("Weight", BAG_RANGES.weight_g),
	adjustment_g: createRangeSchema("Adjustment", BAG_RANGES.adjustment_g).default(0),
	remaining_set_at: timestampSchema.nullable().default(null),
	// The price of the whole bag, in major units of `currency`. Read both through `getBagPrice`.
	price: createRangeSchema("Price", BAG_RANGES.price).nullable().default(null),
	currency: currencySchema.nullable().default(null),
	// The verdict on the bag. Without one, the ratings of its shots count.
	rating: ratingSchema.nullable().default(null),
	would_buy_again: z.boolean({ error: "Would buy again must be yes or no" }).nullable().default(null),
	status: z.enum(BAG_STATUSES, { error: "A bag must be unopened, open or completed" }).default("unopened"),
	opened_at: timestampSchema.nullable().default(null),
	completed_at: timestampSchema.nullable().default(null),
	notes: createTextSchema("Notes", TEXT_LIMITS.notes).nullable().default(null),
	created_at: timestampSchema,
});

export type BagFields = z.output<typeof bagFieldsSchema>;

export const BAG_KIND = defineRecordKind(bagFieldsSchema, {
	label: "Bag",
	nouns: { singular: "bag", plural: "bags" },
	formatName: ({ name }) => name,
	searchableFields: ["roaster", "name", "origin", "process", "variety", "tasting_notes", "notes"],
	attachments: ["photo"],
	fieldGroups: [
		["weight_g", "adjustment_g", "remaining_set_at"],
		["price", "currency"],
		["status", "completed_at"],
		["freeze_date", "thaw_date", "past_freezes"],
	],
	fields: {
		roaster: { label: "Roaster", type: "text" },
		name: { label: "Name", type: "text" },
		origin: { label: "Origin", type: "text" },
		process: { label: "Process", type: "text" },
		variety: { label: "Variety", type: "text" },
		is_decaf: { label: "Decaf", type: "boolean" },
		tasting_notes: { label: "Tasting notes", type: "text" },
		roast_level: { label: "Roast level", type: "text" },
		roast_date: { label: "Roast date", type: "date" },
		freeze_date: { label: "Frozen", type: "date" },
		thaw_date: { label: "Thawed", type: "date" },
		past_freezes: {
			label: "Frozen earlier",
			type: "object",
			formatValue: ({ freeze_date, thaw_date }: PastFreeze) => `${freeze_date} to ${thaw_date}`,
		},
		weight_g: { label: "Weight", type: "number", unit: "g" },
		adjustment_g: { label: "Remaining", type: "number", unit: "g" },
		remaining_set_at: { label: null, type: "timestamp" },
		price: { label: "Price", type: "number" },
		currency: { label: "Currency", type: "text" },
		rating: { label: "Rating", type: "number" },
		would_buy_again: { label: "Would buy again", type: "boolean" },
		status: { label: "Status", type: "text" },
		opened_at: { label: "Opened", type: "timestamp" },
		completed_at: { label: "Completed", type: "timestamp" },
		notes: { label: "Notes", type: "text" },
		created_at: { label: null, type: "timestamp" },
	},
});
