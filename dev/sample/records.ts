import { randomUUID } from "node:crypto";

import type { BagFields } from "@/contract/bag";
import type { EquipmentFields } from "@/contract/equipment";
import { FIELD_SCHEMAS, type FieldsByTable, type TableName } from "@/contract/records";
import { listSetupEquipmentIds, type SetupFields } from "@/contract/setup";
import type { ShotFields } from "@/contract/shot";

import { DEFAULT_FIELDS } from "./defaultFields";

/** A valid record in the form that `POST /sync/push` accepts. */
export interface SeedRecord<Table extends TableName = TableName> {
	id: string;
	table: Table;
	fields: FieldsByTable[Table];
	updated_at: string;
	deleted_at: string | null;
}

function buildRecord<Table extends keyof typeof DEFAULT_FIELDS>(
	table: Table,
	fields: object,
): SeedRecord<Table> {
	const now = new Date().toISOString();
	return {
		id: randomUUID(),
		table,
		fields: FIELD_SCHEMAS[table].parse({ ...DEFAULT_FIELDS[table], created_at: now, ...fields }),
		updated_at: now,
		deleted_at: null,
	};
}

export function buildEquipment(fields: Partial<EquipmentFields> = {}) {
	return buildRecord("equipment", fields);
}

export function buildCareTask(
	item: SeedRecord<"equipment">,
	fields: Partial<FieldsByTable["care_tasks"]> = {},
) {
	return buildRecord("care_tasks", { equipment_id: item.id, ...fields });
}

export function buildCareCompletion(task: SeedRecord<"care_tasks">, created_at: string) {
	return buildRecord("care_completions", { task_id: task.id, created_at });
}

export function buildSetup(fields: Partial<SetupFields> = {}) {
	return buildRecord("setups", fields);
}

export function buildBag(fields: Partial<BagFields> = {}) {
	return buildRecord("bags", fields);
}

export function buildPortionBatch(
	bag: SeedRecord<"bags">,
	fields: Partial<FieldsByTable["portion_batches"]> = {},
) {
	return buildRecord("portion_batches", { bag_id: bag.id, ...fields });
}

export function buildCoffeeUse(bag: SeedRecord<"bags">, fields: Partial<FieldsByTable["coffee_uses"]> = {}) {
	return buildRecord("coffee_uses", { bag_id: bag.id, ...fields });
}

export function buildShot(
	bag: SeedRecord<"bags">,
	fields: Partial<ShotFields> = {},
	setup?: SeedRecord<"setups">,
) {
	return buildRecord("shots", {
		bag_id: bag.id,
		setup_id: setup?.id,
		equipment_ids: setup && listSetupEquipmentIds(setup.fields),
		pulled_at: new Date().toISOString(),
		...fields,
	});
}
