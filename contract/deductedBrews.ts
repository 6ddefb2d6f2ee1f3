import { z } from "zod";

import { coffeeUseFieldsSchema } from "./coffeeUse";
import { LIST_LIMITS } from "./limits";
import { idSchema } from "./primitives";
import type { RecordFields } from "./records";

// Release 1.0 deducts the brews that an import leaves out through the bag's `adjustment_g`, and lists them in
// `deducted_shot_ids` and `deducted_doses_g`. A conversion leaves `adjustment_g` alone, so that a bag has the same
// remaining grams in either form, whichever version wrote it last. Each use has an equal `offset_g` instead.

const brewSchema = z.object({ shot_id: idSchema, amount_g: coffeeUseFieldsSchema.shape.amount_g.positive() });
const listSchema = z.array(z.unknown()).max(LIST_LIMITS.deductedBrews).catch([]);

/** Joins the halves of two UUIDs, which the database migrations can do in SQL too. */
export function deriveBrewUseId(bagId: string, shotId: string): string {
	return bagId.slice(0, 18) + shotId.slice(18);
}

/** Converts the fields of a bag that release 1.0 wrote. Any other bag keeps its fields and gets no uses. */
export function convertDeductedBrews(
	bagId: string,
	{ deducted_shot_ids, deducted_doses_g, ...fields }: RecordFields,
) {
	// Without the lists, an adjustment comes from setting Remaining.
	if (deducted_shot_ids === null && fields.adjustment_g) fields.remaining_set_at ??= fields.created_at;

	const doses = listSchema.parse(deducted_doses_g);
	const uses = listSchema
		.parse(deducted_shot_ids)
		.flatMap((shot_id, index) => brewSchema.safeParse({ shot_id, amount_g: doses[index] }).data ?? [])
		.map((brew) => ({
			table: "coffee_uses" as const,
			id: deriveBrewUseId(bagId, brew.shot_id),
			fields: {
				...brew,
				bag_id: bagId,
				purpose: "imported_brew",
				offset_g: brew.amount_g,
				created_at: fields.created_at,
			},
		}));
	return { fields, uses };
}
