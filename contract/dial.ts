import { z } from "zod";

import { TEXT_LIMITS } from "./limits";
import { defineOpenEnum } from "./openEnum";
import { createRangeSchema } from "./primitives";
import { createRequiredTextSchema } from "./text";

/** "dotted" is turn, number and click. */
export const DIAL_NOTATION = defineOpenEnum("Notation", {
	number: "12.5",
	dotted: "1.4.2",
	lettered: "7C",
	text: "Free text",
});

export const FINER_DIRECTION = defineOpenEnum("Finer is", {
	lower: "A lower number",
	higher: "A higher number",
});

function createRingSizeSchema(label: string) {
	return createRangeSchema(label, { min: 2, max: 100, unit: "" })
		.int({ error: `${label} must be a whole number` })
		.nullable()
		.default(null);
}

/** What the user has stated about a grinder's dial. The app infers a null field from the grinder's shots. */
export const dialFieldsSchema = z.object({
	dial_notation: DIAL_NOTATION.schema.nullable().default(null),
	dial_min: createRequiredTextSchema("Lowest setting", TEXT_LIMITS.grind).nullable().default(null),
	dial_max: createRequiredTextSchema("Highest setting", TEXT_LIMITS.grind).nullable().default(null),
	dial_finer: FINER_DIRECTION.schema.nullable().default(null),
	// Each of the rest applies to one notation.
	dial_step: createRangeSchema("Smallest step", { min: 0.01, max: 100, unit: "" }).nullable().default(null),
	dial_numbers_per_turn: createRingSizeSchema("Numbers in a turn"),
	dial_clicks_per_number: createRingSizeSchema("Clicks in a number"),
	dial_last_letter: z
		.string()
		.toUpperCase()
		.regex(/^[B-Z]$/, { error: "Last letter must be one letter from B to Z" })
		.nullable()
		.default(null),
});

export type DialFields = z.output<typeof dialFieldsSchema>;

export const DIAL_FIELD_DEFINITIONS = {
	dial_notation: { label: "Notation", type: "choice", labels: DIAL_NOTATION.labels },
	dial_min: { label: "Lowest setting", type: "text" },
	dial_max: { label: "Highest setting", type: "text" },
	dial_finer: { label: "Finer is", type: "choice", labels: FINER_DIRECTION.labels },
	dial_step: { label: "Smallest step", type: "number" },
	dial_numbers_per_turn: { label: "Numbers in a turn", type: "number" },
	dial_clicks_per_number: { label: "Clicks in a number", type: "number" },
	dial_last_letter: { label: "Last letter", type: "text" },
} as const;
