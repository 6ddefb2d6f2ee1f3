import { type BagFields, bagFieldsSchema } from "@/contract/bag";
import { type EquipmentFields, equipmentFieldsSchema } from "@/contract/equipment";
import { type SetupFields, setupFieldsSchema } from "@/contract/setup";
import { type ShotFields, shotFieldsSchema } from "@/contract/shot";
import { DEFAULT_FIELDS } from "@/dev/sample/defaultFields";

const created_at = "2026-03-10T08:00:00.000Z";

// Overrides are applied after parsing, so a test can build invalid fields.

export function buildBagFields(overrides: Partial<BagFields> = {}): BagFields {
	return { ...bagFieldsSchema.parse({ ...DEFAULT_FIELDS.bags, created_at }), ...overrides };
}

export function buildShotFields(bagId: string, overrides: Partial<ShotFields> = {}): ShotFields {
	return {
		...shotFieldsSchema.parse({ ...DEFAULT_FIELDS.shots, bag_id: bagId, pulled_at: created_at, created_at }),
		...overrides,
	};
}

export function buildEquipmentFields(overrides: Partial<EquipmentFields> = {}): EquipmentFields {
	return {
		...equipmentFieldsSchema.parse({ ...DEFAULT_FIELDS.equipment, created_at }),
		...overrides,
	};
}

export function buildSetupFields(overrides: Partial<SetupFields> = {}): SetupFields {
	return { ...setupFieldsSchema.parse({ ...DEFAULT_FIELDS.setups, created_at }), ...overrides };
}
