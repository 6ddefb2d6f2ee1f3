import { z } from "zod";

import { LIST_LIMITS, TEXT_LIMITS } from "./limits";
import { idSchema, timestampSchema } from "./primitives";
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
