import { z } from "zod";

import type { Bag } from "@/app/core/bags/bags.gateway";
import { BAG_RANGES } from "@/contract/bag";
import { coffeeUseFieldsSchema } from "@/contract/coffeeUse";
import { formatDecimal, roundDecimal } from "@/contract/decimal";
import { createDecimalInputSchema, createOptionalTextInputSchema } from "@/contract/formInputs";
import { portionCountSchema } from "@/contract/portionBatch";
import {
	computeLooseGrams,
	countPortionsLeft,
	findPortionBatch,
	hasPortionsLeft,
	type PortionBatch,
} from "@/contract/portionStock";
import { createRangeSchema } from "@/contract/primitives";

import type { CoffeeUse } from "./stock.gateway";

const { shape } = coffeeUseFieldsSchema;

const commonSchema = z.object({
	purpose: shape.purpose.unwrap(),
	amount_g: z.string(),
	portion_batch_id: z.string().nullable(),
	portion_count: z.string(),
	use_date: shape.use_date.unwrap(),
	notes: createOptionalTextInputSchema(shape.notes.unwrap()),
});

const looseUseSchema = commonSchema.extend({
	source: z.literal("bag"),
	amount_g: createDecimalInputSchema(
		"Amount",
		"g",
		createRangeSchema("Amount", { ...BAG_RANGES.weight_g, min: 0.1 }),
	),
});

const portionUseSchema = commonSchema.extend({
	source: z.literal("portions"),
	portion_count: createDecimalInputSchema("Portions", undefined, portionCountSchema),
});

const formSchema = z.discriminatedUnion("source", [looseUseSchema, portionUseSchema]);

export type CoffeeUseFormValues = z.input<typeof formSchema>;

/** The portions that `use` can take from `batch`: those that are left, and those that it already has. */
export function countAvailablePortions(batch: PortionBatch, use: CoffeeUse | null): number {
	const ownCount = use?.portion_batch_id === batch.id ? (use.portion_count ?? 0) : 0;
	return countPortionsLeft([batch]) + ownCount;
}

/** The grams that `use` can take from outside the portions: those that are left, and those that it already has. */
function computeUsableGrams(bag: Bag, use: CoffeeUse | null): number {
	const ownGrams = use && !findPortionBatch(bag, use.portion_batch_id) ? use.amount_g : 0;
	return roundDecimal(computeLooseGrams(bag) + ownGrams, 1);
}

/** `use` is null for a new one. */
export function createCoffeeUseFormSchema(bag: Bag, use: CoffeeUse | null) {
	return formSchema.transform((values, context) => {
		const fields = {
			bag_id: bag.id,
			purpose: values.purpose,
			use_date: values.use_date,
			notes: values.notes,
		};
		if (values.source === "bag") {
			const usableGrams = computeUsableGrams(bag, use);
			if (roundDecimal(values.amount_g, 1) > usableGrams) {
				context.addIssue({
					code: "custom",
					path: ["amount_g"],
					message: `Only ${formatDecimal(usableGrams)} g is in the bag. If it holds more, edit its Remaining.`,
				});
				return z.NEVER;
			}
			return { ...fields, amount_g: values.amount_g, portion_batch_id: null, portion_count: null };
		}
		const { portion_batch_id, portion_count } = values;
		const batch = findPortionBatch(bag, portion_batch_id);
		if (!batch || portion_count > countAvailablePortions(batch, use)) {
			context.addIssue({
				code: "custom",
				path: ["portion_count"],
				message: "There aren’t that many portions left",
			});
			return z.NEVER;
		}
		return {
			...fields,
			amount_g: roundDecimal(portion_count * batch.portion_g),
			portion_batch_id,
			portion_count,
		};
	});
}

export function buildCoffeeUseValues(bag: Bag, use: CoffeeUse | null, today: string): CoffeeUseFormValues {
	const defaultBatch = computeLooseGrams(bag) === 0 ? bag.portionBatches.find(hasPortionsLeft) : null;
	const batch = use ? findPortionBatch(bag, use.portion_batch_id) : defaultBatch;
	return {
		source: batch ? "portions" : "bag",
		purpose: use?.purpose ?? "filter",
		amount_g: use ? String(use.amount_g) : "",
		portion_batch_id: batch?.id ?? null,
		portion_count: String(use?.portion_count ?? 1),
		use_date: use ? use.use_date : today,
		notes: use?.notes ?? "",
	};
}
