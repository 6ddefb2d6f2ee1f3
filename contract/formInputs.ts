import { z } from "zod";

import { type DecimalUnit, parseDecimal } from "./decimal";

/** Reads a text input for a nullable field. Blank text becomes null. */
export function createOptionalTextInputSchema(fieldSchema: z.ZodType<string | null, string | null>) {
	return z
		.string()
		.transform((text) => text.trim() || null)
		.pipe(fieldSchema);
}

/** Reads a text input for a numeric field. Blank text becomes null, which `fieldSchema` accepts or rejects. */
export function createDecimalInputSchema<Output>(
	label: string,
	unit: DecimalUnit | undefined,
	fieldSchema: z.ZodType<Output>,
) {
	return z
		.string()
		.refine((text) => text.trim() === "" || parseDecimal(text, unit) !== null, {
			error: `${label} must be a plain number`,
		})
		.transform((text): unknown => parseDecimal(text, unit))
		.pipe(fieldSchema);
}
