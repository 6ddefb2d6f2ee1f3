import { z } from "zod";

import { formatPriceInput, parsePrice } from "@/app/core/money/priceInput";
import { BAG_RANGES, bagFieldsSchema } from "@/contract/bag";
import { getBagPrice } from "@/contract/bagFigures";
import { changeBagWeight, computeRemainingGrams } from "@/contract/bagStock";
import { formatDecimal, parseDecimal } from "@/contract/decimal";
import { createDecimalInputSchema, createOptionalTextInputSchema } from "@/contract/formInputs";
import { createRangeSchema } from "@/contract/primitives";

import type { Bag } from "./bags.gateway";
import { listFreezeDateIssues } from "./freezeDateIssues";

const { shape } = bagFieldsSchema;

const frozenPeriodSchema = z.object({
	freeze_date: shape.freeze_date.unwrap(),
	thaw_date: shape.thaw_date.unwrap(),
});

function findPriceError(text: string, currency: string | null): string | undefined {
	if (text.trim() === "") return undefined;
	const { price, error } = parsePrice(text, currency);
	return price ? shape.price.safeParse(price.amount).error?.issues[0]?.message : error;
}

export const bagFormSchema = z
	.object({
		roaster: shape.roaster,
		name: shape.name,
		origin: createOptionalTextInputSchema(shape.origin.unwrap()),
		process: createOptionalTextInputSchema(shape.process.unwrap()),
		variety: createOptionalTextInputSchema(shape.variety.unwrap()),
		is_decaf: shape.is_decaf.unwrap(),
		tasting_notes: createOptionalTextInputSchema(shape.tasting_notes.unwrap()),
		price: z.string(),
		currency: shape.currency.unwrap(),
		draftPhotoFileName: z.string().nullable(),
		isSavedPhotoRemoved: z.boolean(),
		roast_level: shape.roast_level.unwrap(),
		roast_date: shape.roast_date.unwrap(),
		...frozenPeriodSchema.shape,
		// Clearing both dates of a period removes it.
		past_freezes: z.array(frozenPeriodSchema),
		weight_g: createDecimalInputSchema("Weight", "g", shape.weight_g),
		// Null until the user edits it. While it is null or blank, the remaining grams are computed.
		remaining_g: createDecimalInputSchema(
			"Remaining",
			"g",
			createRangeSchema("Remaining", BAG_RANGES.remaining_g).nullable(),
		).nullable(),
		notes: createOptionalTextInputSchema(shape.notes.unwrap()),
	})
	.superRefine((bag, context) => {
		for (const issue of listFreezeDateIssues(bag)) context.addIssue({ code: "custom", ...issue });
		const message = findPriceError(bag.price, bag.currency);
		if (message) context.addIssue({ code: "custom", path: ["price"], message });
	})
	.transform((bag) => {
		const { price } = parsePrice(bag.price, bag.currency);
		const past_freezes = bag.past_freezes.flatMap(({ freeze_date, thaw_date }) =>
			freeze_date && thaw_date ? { freeze_date, thaw_date } : [],
		);
		return { ...bag, past_freezes, price: price?.amount ?? null, currency: price?.currency ?? null };
	});

export type BagFormValues = z.input<typeof bagFormSchema>;
export type BagFormOutput = z.output<typeof bagFormSchema>;

export const NEW_BAG_VALUES: BagFormValues = {
	roaster: "",
	name: "",
	origin: "",
	process: "",
	variety: "",
	is_decaf: false,
	tasting_notes: "",
	price: "",
	currency: null,
	draftPhotoFileName: null,
	isSavedPhotoRemoved: false,
	roast_level: null,
	roast_date: null,
	freeze_date: null,
	thaw_date: null,
	past_freezes: [],
	weight_g: "",
	remaining_g: null,
	notes: "",
};

/** The values for a new bag of the same coffee: full, and without the dates or the verdict of `bag`. */
export function buildBagCopyValues(bag: Bag): BagFormValues {
	const price = getBagPrice(bag);
	return {
		...NEW_BAG_VALUES,
		roaster: bag.roaster,
		name: bag.name,
		origin: bag.origin ?? "",
		process: bag.process ?? "",
		variety: bag.variety ?? "",
		is_decaf: bag.is_decaf,
		tasting_notes: bag.tasting_notes ?? "",
		price: price ? formatPriceInput(price) : "",
		currency: bag.currency,
		roast_level: bag.roast_level,
		weight_g: String(bag.weight_g),
		notes: bag.notes ?? "",
	};
}

export function buildBagEditValues(bag: Bag): BagFormValues {
	const { roast_date, freeze_date, thaw_date, past_freezes } = bag;
	return { ...buildBagCopyValues(bag), roast_date, freeze_date, thaw_date, past_freezes };
}

/** The text of the Remaining field until the user edits it. `bag` is null for a new bag. */
export function computeRemainingText(weightText: string, bag: Bag | null): string {
	const weightGrams = parseDecimal(weightText, "g");
	if (weightGrams === null) return "";
	if (!bag) return formatDecimal(weightGrams);
	return formatDecimal(computeRemainingGrams(changeBagWeight(bag, weightGrams), bag.consumedGrams));
}
