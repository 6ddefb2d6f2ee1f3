import { z } from "zod";

import { DIAL_FIELD_DEFINITIONS, dialFieldsSchema } from "./dial";
import { TEXT_LIMITS } from "./limits";
import { timestampSchema } from "./primitives";
import { defineRecordKind } from "./recordKind";
import { createRequiredTextSchema, createTextSchema } from "./text";

export const EQUIPMENT_KINDS = ["grinder", "basket", "machine", "accessory"] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

export const equipmentFieldsSchema = z.object({
	kind: z.enum(EQUIPMENT_KINDS, { error: "Choose a grinder, basket, machine or accessory" }),
	// Empty for an unbranded or home-made item.
	brand: createTextSchema("Brand", TEXT_LIMITS.name).default(""),
	model: createRequiredTextSchema("Model", TEXT_LIMITS.name),
	notes: createTextSchema("Notes", TEXT_LIMITS.notes).nullable().default(null),
	...dialFieldsSchema.shape,
	retired_at: timestampSchema.nullable().default(null),
	created_at: timestampSchema,
});

export type EquipmentFields = z.output<typeof equipmentFieldsSchema>;

export function formatEquipmentName({ brand, model }: Pick<EquipmentFields, "brand" | "model">): string {
	return `${brand} ${model}`.trim();
}

export const EQUIPMENT_KIND = defineRecordKind(equipmentFieldsSchema, {
	label: "Equipment",
	nouns: { singular: "item of equipment", plural: "items of equipment" },
	formatName: formatEquipmentName,
	searchableFields: [],
	fieldGroups: [dialFieldsSchema.keyof().options],
	attachments: [],
	fields: {
		kind: { label: "Kind", type: "text" },
		brand: { label: "Brand", type: "text" },
		model: { label: "Model", type: "text" },
		notes: { label: "Notes", type: "text" },
		...DIAL_FIELD_DEFINITIONS,
		retired_at: { label: "Retired", type: "timestamp" },
		created_at: { label: null, type: "timestamp" },
	},
});
