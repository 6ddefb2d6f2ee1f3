import { z } from "zod";

import { LIST_LIMITS, TEXT_LIMITS } from "./limits";
import { calendarDateSchema, createRangeSchema, idSchema, timestampSchema } from "./primitives";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const BAG_STATUSES = ["open", "unopened", "completed"] as const;
export type BagStatus = (typeof BAG_STATUSES)[number];

export const ROAST_LEVELS = ["light", "medium", "dark"] as const;
export type RoastLevel = (typeof ROAST_LEVELS)[number];

export const BAG_RANGES = {
	weight_g: { min: 1, max: 100_000, unit: "g" },
	remaining_g: { min: 0, max: 100_000, unit: "g" },
	adjustment_g: { min: -10_000_000, max: 10_000_000, unit: "g" },
} as const;

export const bagFieldsSchema = z.object({
	roaster: createRequiredTextSchema("Roaster", TEXT_LIMITS.name),
	name: createRequiredTextSchema("Coffee name", TEXT_LIMITS.name),
	origin: createTextSchema("Origin", TEXT_LIMITS.name).nullable().default(null),
	process: createTextSchema("Process", TEXT_LIMITS.name).nullable().default(null),
	roast_level: z
		.enum(ROAST_LEVELS, { error: "Roast level must be light, medium or dark" })
		.nullable()
		.default(null),
	roast_date: calendarDateSchema.nullable().default(null),
	freeze_date: calendarDateSchema.nullable().default(null),
	thaw_date: calendarDateSchema.nullable().default(null),
	weight_g: createRangeSchema("Weight", BAG_RANGES.weight_g),
	adjustment_g: createRangeSchema("Adjustment", BAG_RANGES.adjustment_g).default(0),
	// Parallel lists of the brews that an import left out and deducted through `adjustment_g`.
	// They keep a brew that is imported later, on any device, from being deducted twice.
	deducted_shot_ids: z.array(idSchema).max(LIST_LIMITS.deductedBrews).nullable().default(null),
	deducted_doses_g: z.array(z.number()).max(LIST_LIMITS.deductedBrews).nullable().default(null),
	status: z.enum(BAG_STATUSES, { error: "A bag must be unopened, open or completed" }).default("unopened"),
	opened_at: timestampSchema.nullable().default(null),
	completed_at: timestampSchema.nullable().default(null),
	notes: createTextSchema("Notes", TEXT_LIMITS.notes).nullable().default(null),
	created_at: timestampSchema,
});

export type BagFields = z.output<typeof bagFieldsSchema>;
