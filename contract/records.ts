import type { z } from "zod";

import { type BagFields, bagFieldsSchema } from "./bag";
import { type EquipmentFields, equipmentFieldsSchema } from "./equipment";
import { listSetupEquipmentIds, type SetupFields, setupFieldsSchema } from "./setup";
import { type ShotFields, shotFieldsSchema } from "./shot";

/** In dependency order: a record refers only to tables listed before its own. */
export const TABLE_NAMES = ["equipment", "setups", "bags", "shots"] as const;
export type TableName = (typeof TABLE_NAMES)[number];

export interface FieldsByTable {
	equipment: EquipmentFields;
	setups: SetupFields;
	bags: BagFields;
	shots: ShotFields;
}

export const FIELD_SCHEMAS: { [Table in TableName]: z.ZodType<FieldsByTable[Table]> } = {
	equipment: equipmentFieldsSchema,
	setups: setupFieldsSchema,
	bags: bagFieldsSchema,
	shots: shotFieldsSchema,
};

export type FieldName = { [Table in TableName]: keyof FieldsByTable[Table] }[TableName];

export const FIELD_NAMES: Record<TableName, FieldName[]> = {
	equipment: equipmentFieldsSchema.keyof().options,
	setups: setupFieldsSchema.keyof().options,
	bags: bagFieldsSchema.keyof().options,
	shots: shotFieldsSchema.keyof().options,
};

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

function toEquipmentKey(id: string): RecordKey {
	return { table: "equipment", id };
}

/** Lists the records that `record` refers to. */
export function listParentKeys(record: RecordContent): RecordKey[] {
	if (record.table === "setups") return listSetupEquipmentIds(record.fields).map(toEquipmentKey);
	if (record.table !== "shots") return [];
	const { bag_id, setup_id, equipment_ids } = record.fields;
	const setupKeys: RecordKey[] = setup_id === null ? [] : [{ table: "setups", id: setup_id }];
	return [{ table: "bags", id: bag_id }, ...setupKeys, ...equipment_ids.map(toEquipmentKey)];
}

/** As `listParentKeys`, for a record whose fields were validated when it was stored. It must not be purged. */
export function listStoredParentKeys(record: RecordKey & { fields: Record<string, unknown> }): RecordKey[] {
	return listParentKeys(record as RecordContent);
}
