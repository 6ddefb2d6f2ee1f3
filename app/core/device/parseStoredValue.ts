import { z } from "zod";

type Schema = z.core.$ZodType;

// In order of preference. `undefined` selects the default that the field's schema declares.
const FALLBACK_VALUES = [undefined, null, "", false, 0, [], {}];

function isValid(schema: Schema, value: unknown): boolean {
	return z.safeParse(schema, value).success;
}

function repairField(schema: Schema, value: unknown): unknown {
	const candidates = [value, ...FALLBACK_VALUES].map((candidate) => repairValue(schema, candidate));
	return candidates.find((candidate) => isValid(schema, candidate));
}

function repairValue(schema: Schema, value: unknown): unknown {
	if (isValid(schema, value)) return value;
	if (schema instanceof z.ZodNullable || schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
		return repairValue(schema.unwrap(), value);
	}
	if (schema instanceof z.ZodArray && Array.isArray(value)) {
		const elements = value.map((element) => repairValue(schema.element, element));
		return elements.filter((element) => isValid(schema.element, element));
	}
	const fields = z.looseObject({}).safeParse(value).data;
	if (schema instanceof z.ZodObject && fields) {
		const fieldSchemas = Object.entries<Schema>(schema.shape);
		return Object.fromEntries(fieldSchemas.map(([name, field]) => [name, repairField(field, fields[name])]));
	}
	return value;
}

/**
 * Parses JSON that another release of the app may have written. A missing or invalid field gets its schema's
 * default or the empty value of its type, and an unknown field or invalid array element is dropped.
 * Returns null if a field that has neither, such as an id, is missing or invalid.
 */
export function parseStoredValue<Value>(schema: z.ZodType<Value>, json: string): Value | null {
	const value: unknown = JSON.parse(json);
	// A stored value is parsed about once per launch, which takes less time than compiling its parser.
	return (
		schema.safeParse(value, { jitless: true }).data ??
		schema.safeParse(repairValue(schema, value)).data ??
		null
	);
}

/** Returns `schema` with a default for every field. */
export function addFieldDefaults<Shape extends z.ZodRawShape>(
	schema: z.ZodObject<Shape>,
	defaults: Record<keyof Shape, unknown>,
): z.ZodObject<Shape> {
	const fieldSchemas = Object.entries(schema.shape).map(([name, field]) => [
		name,
		z.prefault(field, defaults[name]),
	]);
	return z.object(Object.fromEntries(fieldSchemas)) as z.ZodObject<Shape>;
}
