import { z } from "zod";

import { type EquipmentKind, equipmentFieldsSchema } from "@/contract/equipment";
import { createOptionalTextInputSchema } from "@/contract/formInputs";
import { setupFieldsSchema } from "@/contract/setup";

import type { Equipment, Setup } from "./equipment.gateway";

export const equipmentFormSchema = z.object({
	kind: equipmentFieldsSchema.shape.kind,
	brand: equipmentFieldsSchema.shape.brand.unwrap(),
	model: equipmentFieldsSchema.shape.model,
	notes: createOptionalTextInputSchema(equipmentFieldsSchema.shape.notes.unwrap()),
});

export type EquipmentFormValues = z.input<typeof equipmentFormSchema>;
export type EquipmentFormOutput = z.output<typeof equipmentFormSchema>;

export function buildEquipmentValues(
	item: Equipment | null,
	defaultKind: EquipmentKind,
): EquipmentFormValues {
	if (!item) return { kind: defaultKind, brand: "", model: "", notes: "" };
	return { kind: item.kind, brand: item.brand, model: item.model, notes: item.notes ?? "" };
}

export const setupFormSchema = z.object({
	name: setupFieldsSchema.shape.name,
	grinder_id: setupFieldsSchema.shape.grinder_id.unwrap(),
	basket_id: setupFieldsSchema.shape.basket_id.unwrap(),
	machine_id: setupFieldsSchema.shape.machine_id.unwrap(),
	accessory_ids: setupFieldsSchema.shape.accessory_ids.unwrap(),
});

export type SetupFormValues = z.output<typeof setupFormSchema>;

export function buildSetupValues(setup: Setup | null): SetupFormValues {
	if (!setup) return { name: "", grinder_id: null, basket_id: null, machine_id: null, accessory_ids: [] };
	const { name, grinder_id, basket_id, machine_id, accessory_ids } = setup;
	return { name, grinder_id, basket_id, machine_id, accessory_ids };
}
