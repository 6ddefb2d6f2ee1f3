import { z } from "zod";

import type { Bag } from "@/app/core/bags/bags.gateway";
import { STARTER_RECIPE } from "@/app/core/shots/recipe";
import { countShotsLeft } from "@/contract/bagStock";
import { clampNumber } from "@/contract/clampNumber";
import { formatCount } from "@/contract/counts";
import { formatDecimal } from "@/contract/decimal";
import { createDecimalInputSchema, createOptionalTextInputSchema } from "@/contract/formInputs";
import { PORTION_RANGES, portionBatchFieldsSchema } from "@/contract/portionBatch";
import { computeFrozenGrams, computeLooseGrams, type PortionBatch } from "@/contract/portionStock";

const { shape } = portionBatchFieldsSchema;

const formSchema = z.object({
	portion_count: createDecimalInputSchema("Portions", undefined, shape.portion_count),
	portion_g: createDecimalInputSchema("A portion", "g", shape.portion_g),
	freeze_date: shape.freeze_date,
	notes: createOptionalTextInputSchema(shape.notes.unwrap()),
});

export type PortionBatchFormValues = z.input<typeof formSchema>;
export type PortionBatchFormOutput = z.output<typeof formSchema>;

/** The grams that the untaken portions of `batch` can hold. */
export function computeAvailableGrams(bag: Bag, batch: PortionBatch | null): number {
	return computeLooseGrams(bag) + (batch ? computeFrozenGrams([batch]) : 0);
}

function findCountError(
	bag: Bag,
	batch: PortionBatch | null,
	{ portion_count, portion_g }: PortionBatchFormOutput,
) {
	const takenCount = batch?.takenCount ?? 0;
	if (portion_count < takenCount) return `You have already used ${formatCount(takenCount, "portion")}`;
	const maxCount = takenCount + countShotsLeft(computeAvailableGrams(bag, batch), portion_g);
	if (portion_count <= maxCount) return null;
	return maxCount === 0
		? "The bag has less than one portion left"
		: `The bag has enough for ${formatCount(maxCount, "portion")}`;
}

/** `batch` is null for a new one. */
export function createPortionBatchFormSchema(bag: Bag, batch: PortionBatch | null) {
	return formSchema
		.superRefine((fields, context) => {
			const message = findCountError(bag, batch, fields);
			if (message) context.addIssue({ code: "custom", path: ["portion_count"], message });
		})
		.refine(({ freeze_date }) => bag.roast_date === null || freeze_date >= bag.roast_date, {
			path: ["freeze_date"],
			error: "Freeze date can’t be before the roast date",
		});
}

export function canFreezePortions(bag: Bag): boolean {
	return computeLooseGrams(bag) >= PORTION_RANGES.portion_g.min;
}

/** As many portions of its last dose as the bag holds, or one smaller portion if it holds less than a dose. */
export function buildNewBatchValues(bag: Bag, today: string): PortionBatchFormValues {
	const doseGrams = bag.lastDoseGrams ?? STARTER_RECIPE.dose_g;
	const looseGrams = computeLooseGrams(bag);
	const portionGrams = clampNumber(looseGrams, { min: PORTION_RANGES.portion_g.min, max: doseGrams });
	const portionCount = Math.max(1, countShotsLeft(looseGrams, portionGrams));
	return {
		portion_count: String(portionCount),
		portion_g: formatDecimal(portionGrams),
		freeze_date: today,
		notes: "",
	};
}

export function buildBatchEditValues({
	portion_count,
	portion_g,
	freeze_date,
	notes,
}: PortionBatch): PortionBatchFormValues {
	return {
		portion_count: String(portion_count),
		portion_g: String(portion_g),
		freeze_date,
		notes: notes ?? "",
	};
}
