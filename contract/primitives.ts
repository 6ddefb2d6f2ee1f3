import { z } from "zod";

export const idSchema = z.guid({ error: "Not a valid id" }).toLowerCase();

/** The server accepts new dates in these years. The schemas are wider, because stored records have later ones. */
export const PLAUSIBLE_YEARS = { min: 1900, max: 2099 } as const;

const CANONICAL_TIMESTAMP = /^(19|[2-9]\d)\d\d-.{14}\.\d{3}Z$/;

function normalizeTimestamp(timestamp: string): string {
	return CANONICAL_TIMESTAMP.test(timestamp) ? timestamp : new Date(timestamp).toISOString();
}

/** An instant in the form of `Date.toISOString()`, so two timestamps compare correctly as strings. */
export const timestampSchema = z.iso
	.datetime({ offset: true, abort: true, error: "Not a valid date and time" })
	.overwrite(normalizeTimestamp)
	.refine((timestamp) => CANONICAL_TIMESTAMP.test(timestamp), { error: "Not a valid date and time" });

/** A date with no time zone, such as `2027-01-07`. */
export const calendarDateSchema = z.iso
	.date({ abort: true, error: "Not a valid date" })
	.refine((date) => date >= "1900-01-01", { error: "Not a valid date" });

export interface NumericRange {
	min: number;
	max: number;
	unit: string;
}

function formatRangeMessage(label: string, { min, max, unit }: NumericRange): string {
	return `${label} must be between ${min} and ${max} ${unit}`.trim();
}

export function createRangeSchema(label: string, range: NumericRange) {
	const error = formatRangeMessage(label, range);
	return z
		.number({ error: (issue) => (issue.input == null ? `${label} is required` : error) })
		.min(range.min, { error })
		.max(range.max, { error });
}
