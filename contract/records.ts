import { z } from "zod";

import type { FieldDefinition, RecordKind } from "./recordKind";
import { RECORD_KINDS } from "./recordKinds";

export type TableName = keyof typeof RECORD_KINDS;

export type FieldsByTable = { [Table in TableName]: z.output<(typeof RECORD_KINDS)[Table]["schema"]> };

/** The fields of a record of any kind, including those that a newer version added. */
export type RecordFields = Record<string, unknown>;

/** Narrows a reference's `table`, so that naming a kind that `RECORD_KINDS` lacks does not compile. */
type KnownFieldDefinition = FieldDefinition & { table?: TableName };

interface AnyRecordKind extends RecordKind {
	attachments: readonly (typeof RECORD_KINDS)[TableName]["attachments"][number][];
	schema: z.ZodObject<Record<string, z.ZodType>>;
	fields: Record<string, KnownFieldDefinition>;
}

export function getRecordKind(table: TableName): AnyRecordKind {
	return RECORD_KINDS[table];
}

/** As in "its bag" or "this equipment". */
export function getRecordNoun(table: TableName): string {
	return getRecordKind(table).label.toLowerCase();
}

export function listFieldDefinitions(table: TableName) {
	return Object.entries(getRecordKind(table).fields).map(([name, definition]) => ({ name, ...definition }));
}

function listWithAncestors(table: TableName): TableName[] {
	const parentTables = listFieldDefinitions(table).flatMap((field) => field.table ?? []);
	return [...parentTables.flatMap(listWithAncestors), table];
}

/** In dependency order: a record refers only to tables listed before its own. */
export const TABLE_NAMES: readonly TableName[] = [
	...new Set((Object.keys(RECORD_KINDS) as TableName[]).flatMap(listWithAncestors)),
];

export function isTableName(name: string): name is TableName {
	return Object.hasOwn(RECORD_KINDS, name);
}

export function mapTables<Value>(getValue: (table: TableName) => Value): Record<TableName, Value> {
	return Object.fromEntries(TABLE_NAMES.map((table) => [table, getValue(table)])) as Record<TableName, Value>;
}

export const FIELD_SCHEMAS = mapTables((table): z.ZodType => RECORD_KINDS[table].schema) as {
	[Table in TableName]: z.ZodType<FieldsByTable[Table]>;
};

export const FIELD_NAMES = mapTables((table) => Object.keys(getRecordKind(table).schema.shape));

/** The default of each optional field. A record stored before a field was added reads as having it. */
export const FIELD_DEFAULTS = mapTables((table): RecordFields => {
	const entries = Object.entries(getRecordKind(table).schema.shape).filter(
		([, schema]) => schema instanceof z.ZodDefault,
	);
	return Object.fromEntries(entries.map(([name, schema]) => [name, schema.parse(undefined)]));
});

export interface RecordKey {
	table: TableName;
	id: string;
}

export function formatRecordKey({ table, id }: { table: string; id: string }): string {
	return `${table}/${id}`;
}

export function indexByRecordKey<Item extends { table: string; id: string }>(items: Item[]) {
	return new Map(items.map((item) => [formatRecordKey(item), item]));
}

/** A record's identity and validated fields, discriminated by `table`. */
export type RecordContent<Tables extends TableName = TableName> = {
	[Table in Tables]: { table: Table; id: string; fields: FieldsByTable[Table] };
}[Tables];
