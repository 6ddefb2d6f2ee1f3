import type { CareTaskFields } from "@/contract/careTask";
import type { EquipmentKind } from "@/contract/equipment";

export type CarePreset = Pick<CareTaskFields, "name" | "interval_unit" | "interval_amount">;

const CARE_PRESETS: Record<EquipmentKind, CarePreset[]> = {
	grinder: [
		{ name: "Clean the burrs", interval_unit: "grams", interval_amount: 3000 },
		{ name: "Brush the chute", interval_unit: "days", interval_amount: 7 },
	],
	machine: [
		{ name: "Backflush", interval_unit: "shots", interval_amount: 50 },
		{ name: "Descale", interval_unit: "days", interval_amount: 90 },
		{ name: "Change the water filter", interval_unit: "days", interval_amount: 60 },
		{ name: "Replace the gasket", interval_unit: "days", interval_amount: 365 },
	],
	basket: [{ name: "Soak in cleaner", interval_unit: "shots", interval_amount: 50 }],
	accessory: [{ name: "Deep clean", interval_unit: "days", interval_amount: 14 }],
};

/** The presets for `kind` whose names none of `tasks` has. */
export function listUnusedPresets(kind: EquipmentKind, tasks: readonly { name: string }[]): CarePreset[] {
	const usedNames = new Set(tasks.map(({ name }) => name.toLowerCase()));
	return CARE_PRESETS[kind].filter(({ name }) => !usedNames.has(name.toLowerCase()));
}
