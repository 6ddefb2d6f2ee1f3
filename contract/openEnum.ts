import { z } from "zod";

/** One of `Known`, or a value that a newer version added. */
export type OpenEnum<Known extends string> = Known | (string & {});

const ENUM_VALUE = /^[\w-]{1,40}$/;

/**
 * Defines an enum that later versions can extend. `schema` accepts and keeps a value that `labels` lacks.
 * A form must submit such a value unchanged, so use `narrowValue` and `formatValue` for reading only.
 */
export function defineOpenEnum<Known extends string>(label: string, labels: Record<Known, string>) {
	const error = `${label} is not a valid choice`;
	const schema: z.ZodType<OpenEnum<Known>, OpenEnum<Known>> = z
		.string({ error })
		.regex(ENUM_VALUE, { error });
	const values = Object.keys(labels) as Known[];
	return {
		schema,
		labels,
		values,
		narrowValue: (value: string): Known | "other" => values.find((known) => known === value) ?? "other",
		formatValue: (value: string) => formatChoice(labels, value),
	};
}

export function formatChoice(labels: Record<string, string>, value: string): string {
	return new Map(Object.entries(labels)).get(value) ?? "Other";
}
