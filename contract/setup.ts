import { z } from "zod";

import { LIST_LIMITS, TEXT_LIMITS } from "./limits";
import { idSchema, timestampSchema } from "./primitives";
import { defineRecordKind } from "./recordKind";
import { createRequiredTextSchema } from "./text";

export const setupFieldsSchema = z.object({
	name: createRequiredTextSchema("Name", TEXT_LIMITS.name),
	grinder_id: idSchema.nullable().default(null),
	basket_id: idSchema.nullable().default(null),
	machine_id: idSchema.nullable().default(null),
	accessory_ids: z
		.array(idSchema)
		.max(LIST_LIMITS.accessories, { error: `A setup can have up to ${LIST_LIMITS.accessories} accessories` })
		.default([]),
	retired_at: timestampSchema.nullable().default(null),
	created_at: timestampSchema,
});

export type SetupFields = z.output<typeof setupFieldsSchema>;

type SetupSlots = Pick<SetupFields, "grinder_id" | "basket_id" | "machine_id" | "accessory_ids">;

export function listSetupEquipmentIds(setup: SetupSlots): string[] {
	return [setup.grinder_id, setup.basket_id, setup.machine_id, ...setup.accessory_ids].filter(
		(id) => id !== null,
	);
}

export const SETUP_KIND = defineRecordKind(setupFieldsSchema, {
	label: "Setup",
	nouns: { singular: "setup", plural: "setups" },
	formatName: ({ name }) => name,
	searchableFields: [],
	attachments: [],
	fields: {
		name: { label: "Name", type: "text" },
		grinder_id: { label: "Grinder", type: "reference", table: "equipment", onDelete: "restrict" },
		basket_id: { label: "Basket", type: "reference", table: "equipment", onDelete: "restrict" },
		machine_id: { label: "Machine", type: "reference", table: "equipment", onDelete: "restrict" },
		accessory_ids: { label: "Accessories", type: "reference", table: "equipment", onDelete: "restrict" },
		retired_at: { label: "Retired", type: "timestamp" },
		created_at: { label: null, type: "timestamp" },
	},
});
