import type { z } from "zod";

/**
 * What deleting the parent does to a record that refers to it.
 * - `restrict`: the parent cannot be deleted.
 * - `cascade`: the record is hidden while the parent is deleted, and is purged with it.
 * - `unlink`: the record stays. Its link leads to no live record, and is cleared when the parent is purged.
 */
export type DeleteRule = "restrict" | "unlink" | "cascade";

type ScalarType<Value, Rule extends DeleteRule> = [Value] extends [string]
	? | { type: "text" | "date" | "timestamp" }
		| { type: "choice"; labels: Record<string, string> }
		| { type: "reference"; table: string; onDelete: Rule }
	: [Value] extends [number]
		? { type: "number"; unit?: string } | { type: "temperature" }
		: [Value] extends [boolean]
			? { type: "boolean" }
			: { type: "object"; formatValue(value: Value): string };

/** A list has the type of its items. Only a required id can cascade, and only an optional one can be unlinked. */
type ValueType<Value> = [NonNullable<Value>] extends [(infer Item)[]]
	? ScalarType<Item, "restrict" | "unlink">
	: ScalarType<NonNullable<Value>, "restrict" | (null extends Value ? "unlink" : "cascade")>;

/** `label` is null for a field that the user does not edit, which Review leaves out. */
type FieldDefinitionOf<Value> = { label: string | null } & ValueType<Value>;

export type FieldDefinition =
	| FieldDefinitionOf<string>
	| FieldDefinitionOf<string | null>
	| FieldDefinitionOf<number>
	| FieldDefinitionOf<boolean>
	| FieldDefinitionOf<object>;

export interface RecordKind<Fields = Record<string, unknown>, Slot extends string = string> {
	/** As in a heading, such as "Equipment". */
	label: string;
	/** As after a count, such as "items of equipment". */
	nouns: { singular: string; plural: string };
	/** Without it, a record takes the name of its required parent. */
	formatName?(fields: Fields): string;
	/** In the order of the search text. */
	searchableFields: readonly (keyof Fields & string)[];
	/** Fields whose values only make sense together. Review restores a whole group. */
	fieldGroups?: readonly (readonly (keyof Fields & string)[])[];
	/** The slots in which a record can hold a file. */
	attachments: readonly Slot[];
}

/** Requires `kind.fields` to define each field of `schema`, with a type that fits the field's values. */
export function defineRecordKind<
	Schema extends z.ZodObject & z.ZodType<{ created_at: string }>,
	const Definitions extends { [Name in keyof z.output<Schema>]: FieldDefinitionOf<z.output<Schema>[Name]> },
	Slot extends string = never,
>(schema: Schema, kind: RecordKind<z.output<Schema>, Slot> & { fields: Definitions }) {
	return { ...kind, schema };
}
