import { z } from "zod";

import { formatInteger } from "./decimal";

// With the `u` flag, this class matches only a surrogate that has no partner.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

/** Removes NUL and replaces lone surrogates, either of which aborts a PostgreSQL statement. */
export function sanitizeText(text: string): string {
	return text.replaceAll("\0", "").replace(LONE_SURROGATE, "\uFFFD").trim();
}

/** Replaces each run of white space and control characters with one space. */
export function toSingleLine(text: string): string {
	return text.replace(/[\s\p{Cc}]+/gu, " ").trim();
}

/** Counts code points, so an emoji is one character. */
function isWithinLength(text: string, maxLength: number): boolean {
	if (text.length <= maxLength) return true;
	return text.length <= maxLength * 2 && Array.from(text).length <= maxLength;
}

export function createTextSchema(label: string, maxLength: number) {
	return z
		.string({ error: `${label} is required` })
		.overwrite(sanitizeText)
		.refine((text) => isWithinLength(text, maxLength), {
			error: () => `${label} can be at most ${formatInteger(maxLength)} characters`,
		});
}

export function createRequiredTextSchema(label: string, maxLength: number) {
	return createTextSchema(label, maxLength).min(1, { error: `${label} is required` });
}
