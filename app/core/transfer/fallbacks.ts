import { z } from "zod";

import { bagFieldsSchema } from "@/contract/bag";
import { createDecimalInputSchema } from "@/contract/formInputs";
import { calendarDateSchema } from "@/contract/primitives";
import { shotFieldsSchema } from "@/contract/shot";

import { FALLBACK_NAMES, type FallbackName, type ImportOptions } from "./import.model";
import type { ImportBatch } from "./ImportBatch";

const FALLBACK_SCHEMAS: Record<FallbackName, z.ZodType> = {
	date: calendarDateSchema,
	year: z
		.string()
		.trim()
		.regex(/^(19|20)\d\d$/, { error: "Enter a year like 2026" }),
	dose: createDecimalInputSchema("Dose", "g", shotFieldsSchema.shape.dose_g),
	grind: shotFieldsSchema.shape.grind,
	coffee: bagFieldsSchema.shape.name,
	roaster: bagFieldsSchema.shape.roaster,
	bagWeight: createDecimalInputSchema("Weight", "g", bagFieldsSchema.shape.weight_g),
};

/** Returns a message for each invalid fallback in use. A blank one is valid: it rejects the rows that need it. */
export function listFallbackErrors(
	{ fallbacks }: ImportOptions,
	missingCounts: ImportBatch["missingCounts"],
) {
	const errors: Partial<Record<FallbackName, string>> = {};
	for (const name of FALLBACK_NAMES) {
		if (!missingCounts[name] || fallbacks[name].trim() === "") continue;
		const message = FALLBACK_SCHEMAS[name].safeParse(fallbacks[name]).error?.issues[0]?.message;
		if (message) errors[name] = message;
	}
	return errors;
}
