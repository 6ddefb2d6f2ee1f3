import { z } from "zod";

// Other apps' files change type between versions, so a field of an unexpected type reads as not entered.

export const lenientTextSchema = z
	.union([z.string().trim(), z.number().transform(String)])
	.nullish()
	.transform((text) => text ?? "")
	.catch("");

/** A number as cell text. These apps write 0 for a number that was not entered, which becomes "". */
export const lenientNumberTextSchema = lenientTextSchema.transform((text) =>
	Number(text) === 0 ? "" : text,
);

export function createLenientListSchema<Item extends z.ZodType>(itemSchema: Item) {
	return z.array(itemSchema).default([]).catch([]);
}
