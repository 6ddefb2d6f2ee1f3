import { formatCount } from "@/contract/counts";
import { type EquipmentKind, formatEquipmentName } from "@/contract/equipment";
import { listSetupEquipmentIds } from "@/contract/setup";
import type { ShotFields } from "@/contract/shot";

import type { Equipment, Setup } from "./equipment.gateway";

/** Returns the items in the order of `equipmentIds`. An id that has not been pulled yet is skipped. */
export function findEquipmentByIds(
	equipmentIds: readonly string[],
	equipment: readonly Equipment[],
): Equipment[] {
	return equipmentIds.flatMap((id) => equipment.find((item) => item.id === id) ?? []);
}

/** The grinder among a shot's or a setup's `equipmentIds`. */
export function findGrinder(
	equipmentIds: readonly string[],
	equipment: readonly Equipment[],
): Equipment | null {
	return findEquipmentByIds(equipmentIds, equipment).find((item) => item.kind === "grinder") ?? null;
}

/** Returns text such as "Niche Zero · VST 18 g", retired items included. */
export function describeEquipment(equipmentIds: readonly string[], equipment: readonly Equipment[]): string {
	return findEquipmentByIds(equipmentIds, equipment).map(formatEquipmentName).join(" · ");
}

export function containsRetiredItem(setup: Setup, equipment: readonly Equipment[]): boolean {
	return findEquipmentByIds(listSetupEquipmentIds(setup), equipment).some((item) => item.retired_at !== null);
}

export function listSetupsContaining(equipmentId: string, setups: readonly Setup[]): Setup[] {
	return setups.filter((setup) => listSetupEquipmentIds(setup).includes(equipmentId));
}

export function listActiveEquipment(kind: EquipmentKind, equipment: readonly Equipment[]): Equipment[] {
	return equipment.filter((item) => item.kind === kind && item.retired_at === null);
}

export function formatSetupNames(setups: readonly Setup[]): string {
	return setups.map((setup) => `“${setup.name}”`).join(", ");
}

/** Why the item's kind cannot change, or null. A shot finds its grinder by kind among its equipment. */
export function describeKindRestriction(item: Equipment, setups: readonly Setup[]): string | null {
	if (item.shotCount > 0) return `Used in ${formatCount(item.shotCount, "shot")}, so its kind can’t change.`;
	const containingSetups = listSetupsContaining(item.id, setups);
	if (containingSetups.length === 0) return null;
	return `To change its kind, first take it out of ${formatSetupNames(containingSetups)}.`;
}

/**
 * The setup that follows `previous`: the same one, or another with its grinder if it is retired or deleted.
 * The journal's first shot takes the only setup.
 */
export function findNextSetup(
	previous: Pick<ShotFields, "setup_id" | "equipment_ids"> | undefined,
	setups: readonly Setup[],
	equipment: readonly Equipment[],
): Setup | undefined {
	const activeSetups = setups.filter(({ retired_at }) => retired_at === null);
	if (!previous) return activeSetups.length === 1 ? activeSetups[0] : undefined;
	const grinderId = findGrinder(previous.equipment_ids, equipment)?.id;
	return (
		activeSetups.find(({ id }) => id === previous.setup_id) ??
		activeSetups.find(({ grinder_id }) => grinder_id === grinderId)
	);
}
