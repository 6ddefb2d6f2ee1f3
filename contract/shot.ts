import { z } from "zod";

import { COMPASS_EXTENT } from "./compass";
import { formatDecimal } from "./decimal";
import { LIST_LIMITS, TEXT_LIMITS } from "./limits";
import { defineOpenEnum } from "./openEnum";
import { createRangeSchema, idSchema, timestampSchema } from "./primitives";
import { RATING_RANGE, ratingSchema } from "./rating";
import { defineRecordKind } from "./recordKind";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const SHOT_RANGES = {
	dose_g: { min: 5, max: 30, unit: "g" },
	yield_g: { min: 5, max: 150, unit: "g" },
	time_s: { min: 1, max: 120, unit: "s" },
	first_drip_s: { min: 0, max: 120, unit: "s" },
	temp_c: { min: 80, max: 100, unit: "°C" },
	rating: RATING_RANGE,
	tds_percent: { min: 0.5, max: 30, unit: "%" },
} as const;

/** Every source but "carried_over" is a measurement of this shot. All but "first_drip" start with the pump. */
export const TIME_SOURCE = defineOpenEnum("Timing", {
	carried_over: "Carried over",
	typed: "Typed",
	timer: "Timer",
	scale: "Scale",
	first_drip: "From the first drip",
});

// A setup's accessories, plus its grinder, basket and machine.
const MAX_EQUIPMENT_COUNT = LIST_LIMITS.accessories + 3;

function createCompassAxisSchema(label: string) {
	return createRangeSchema(label, { min: -COMPASS_EXTENT, max: COMPASS_EXTENT, unit: "" })
		.int({ error: `${label} must be a whole number` })
		.nullable()
		.default(null);
}

export const shotFieldsSchema = z.object({
	bag_id: z.guid({ error: "Choose a bag" }).toLowerCase(),
	// The batch of which the shot took one frozen portion.
	portion_batch_id: idSchema.nullable().default(null),
	setup_id: idSchema.nullable().default(null),
	// A copy of the setup's equipment, so that editing the setup changes no past shot.
	equipment_ids: z
		.array(idSchema)
		.max(MAX_EQUIPMENT_COUNT, { error: `A shot can list up to ${MAX_EQUIPMENT_COUNT} items of equipment` })
		.default([]),
	dose_g: createRangeSchema("Dose", SHOT_RANGES.dose_g),
	yield_g: createRangeSchema("Yield", SHOT_RANGES.yield_g),
	// The yield that the shot aimed for. Set only when a scale measured yield_g.
	target_yield_g: createRangeSchema("Target yield", SHOT_RANGES.yield_g).nullable().default(null),
	time_s: createRangeSchema("Time", SHOT_RANGES.time_s),
	// Null if unknown, as for an imported shot.
	time_source: TIME_SOURCE.schema.nullable().default(null),
	// Counted from the start of the pump.
	first_drip_s: createRangeSchema("First drip", SHOT_RANGES.first_drip_s).nullable().default(null),
	grind: createRequiredTextSchema("Grind", TEXT_LIMITS.grind),
	temp_c: createRangeSchema("Temperature", SHOT_RANGES.temp_c).nullable().default(null),
	tds_percent: createRangeSchema("TDS", SHOT_RANGES.tds_percent).nullable().default(null),
	// What the shot became, such as "flat white".
	drink: createTextSchema("Drink", TEXT_LIMITS.drink).nullable().default(null),
	strength: createCompassAxisSchema("Strength"),
	extraction: createCompassAxisSchema("Extraction"),
	descriptors: z
		.array(createRequiredTextSchema("A descriptor", TEXT_LIMITS.descriptor))
		.max(LIST_LIMITS.descriptors, { error: `A shot can have up to ${LIST_LIMITS.descriptors} descriptors` })
		.default([]),
	notes: createTextSchema("Notes", TEXT_LIMITS.notes).nullable().default(null),
	rating: ratingSchema.nullable().default(null),
	pulled_at: timestampSchema,
	// Set once by the server. A new shot may name any member of the team.
	author_id: idSchema.nullable().default(null),
	created_at: timestampSchema,
});

export type ShotFields = z.output<typeof shotFieldsSchema>;

/** The fields that a new shot copies from an earlier one. `equipment_ids` names the grinder of `grind`. */
export type Recipe = Pick<
	ShotFields,
	"setup_id" | "equipment_ids" | "dose_g" | "yield_g" | "time_s" | "grind" | "temp_c"
>;

/** Labels each `time_source` for which `time_s` is not this shot's pump time. */
const TIME_QUALIFIERS = new Map<ShotFields["time_source"], string>([
	["carried_over", "Carried over"],
	["first_drip", "From drip"],
]);

export function getTimeLabel({ time_source }: Pick<ShotFields, "time_source">): string {
	return TIME_QUALIFIERS.get(time_source) ?? "Time";
}

/** "28 s", "21 s from drip" or "28 s carried over" */
export function formatShotTime({ time_s, time_source }: Pick<ShotFields, "time_s" | "time_source">): string {
	const secondsText = `${formatDecimal(time_s)} s`;
	const qualifier = TIME_QUALIFIERS.get(time_source);
	return qualifier ? `${secondsText} ${qualifier.toLowerCase()}` : secondsText;
}

export const SHOT_KIND = defineRecordKind(shotFieldsSchema, {
	label: "Shot",
	nouns: { singular: "shot", plural: "shots" },
	searchableFields: ["descriptors", "notes"],
	fieldGroups: [
		["bag_id", "portion_batch_id"],
		["setup_id", "equipment_ids"],
		["time_s", "time_source", "first_drip_s"],
		["strength", "extraction"],
	],
	attachments: ["photo", "curve"],
	fields: {
		bag_id: { label: "Bag", type: "reference", table: "bags", onDelete: "restrict" },
		portion_batch_id: {
			label: "Frozen portion",
			type: "reference",
			table: "portion_batches",
			onDelete: "unlink",
		},
		setup_id: { label: "Setup", type: "reference", table: "setups", onDelete: "restrict" },
		equipment_ids: { label: "Equipment", type: "reference", table: "equipment", onDelete: "restrict" },
		dose_g: { label: "Dose", type: "number", unit: "g" },
		yield_g: { label: "Yield", type: "number", unit: "g" },
		target_yield_g: { label: "Target yield", type: "number", unit: "g" },
		time_s: { label: "Time", type: "number", unit: "s" },
		time_source: { label: "Timing", type: "choice", labels: TIME_SOURCE.labels },
		first_drip_s: { label: "First drip", type: "number", unit: "s" },
		grind: { label: "Grind", type: "text" },
		tds_percent: { label: "TDS", type: "number", unit: "%" },
		temp_c: { label: "Temperature", type: "temperature" },
		drink: { label: "Drink", type: "text" },
		strength: { label: "Strength", type: "number" },
		extraction: { label: "Extraction", type: "number" },
		descriptors: { label: "Descriptors", type: "text" },
		notes: { label: "Notes", type: "text" },
		rating: { label: "Rating", type: "number" },
		pulled_at: { label: "Pulled", type: "timestamp" },
		author_id: { label: null, type: "text" },
		created_at: { label: null, type: "timestamp" },
	},
});
