import { type BagFields, bagFieldsSchema } from "@/contract/bag";
import { type EquipmentFields, equipmentFieldsSchema } from "@/contract/equipment";
import { type SetupFields, setupFieldsSchema } from "@/contract/setup";
import { type ShotFields, shotFieldsSchema } from "@/contract/shot";

const created_at = "2026-03-10T08:00:00.000Z";

// Overrides are applied after parsing, so a test can build invalid fields.

export function buildBagFields(overrides: Partial<BagFields> = {}): BagFields {
	const fields = { roaster: "Harbour Lane", name: "Guji Hambela", weight_g: 250, created_at };
	return { ...bagFieldsSchema.parse(fields), ...overrides };
}

export function buildShotFields(bagId: string, overrides: Partial<ShotFields> = {}): ShotFields {
	const recipe = { dose_g: 18, yield_g: 36, time_s: 28, grind: "12" };
	return {
		...shotFieldsSchema.parse({ bag_id: bagId, ...recipe, pulled_at: created_at, created_at }),
		...overrides,
	};
}

export function buildEquipmentFields(overrides: Partial<EquipmentFields> = {}): EquipmentFields {
	return {
		...equipmentFieldsSchema.parse({ kind: "grinder", brand: "Niche", model: "Zero", created_at }),
		...overrides,
	};
}

export function buildSetupFields(overrides: Partial<SetupFields> = {}): SetupFields {
	return { ...setupFieldsSchema.parse({ name: "Morning bar", created_at }), ...overrides };
}
