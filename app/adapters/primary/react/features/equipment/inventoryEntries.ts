import type { CareStatus } from "@/app/core/care/careStatus";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { listActiveEquipment } from "@/app/core/equipment/equipmentLists";
import { EQUIPMENT_KINDS } from "@/contract/equipment";

import { KIND_PRESENTATION } from "./equipmentKinds";
import type { Inventory } from "./viewModels/useInventory";

export const SETUPS_TITLE = "Setups";

type RowContent = { key: string } & (
	| { type: "care"; status: CareStatus }
	| { type: "setup"; setup: Setup }
	| { type: "item"; item: Equipment }
	| { type: "noSetups" }
);

/** A row and its position in its section. */
export type InventoryEntry = RowContent & { sectionTitle: string; isFirst: boolean; isLast: boolean };

const buildCareRow = (status: CareStatus): RowContent => ({ type: "care", key: status.task.id, status });
const buildSetupRow = (setup: Setup): RowContent => ({ type: "setup", key: setup.id, setup });
const buildItemRow = (item: Equipment): RowContent => ({ type: "item", key: item.id, item });
const isRetired = ({ retired_at }: Equipment | Setup) => retired_at !== null;

function buildSection(sectionTitle: string, rows: RowContent[]): InventoryEntry[] {
	return rows.map((row, index) => ({
		...row,
		sectionTitle,
		isFirst: index === 0,
		isLast: index === rows.length - 1,
	}));
}

/** Flattens the Equipment tab's sections for a virtualized list. A task that was just done stays, for Undo. */
export function buildInventoryEntries(
	{ equipment, setups }: Inventory,
	careStatuses: CareStatus[],
): InventoryEntry[] {
	const setupRows = setups.filter((setup) => !isRetired(setup)).map(buildSetupRow);
	return [
		...buildSection(
			"Care",
			careStatuses.filter(({ isDue, isJustDone }) => isDue || isJustDone).map(buildCareRow),
		),
		...buildSection(SETUPS_TITLE, setupRows.length > 0 ? setupRows : [{ type: "noSetups", key: "noSetups" }]),
		...EQUIPMENT_KINDS.flatMap((kind) =>
			buildSection(
				KIND_PRESENTATION[kind].pluralLabel,
				listActiveEquipment(kind, equipment).map(buildItemRow),
			),
		),
		...buildSection("Retired", [
			...equipment.filter(isRetired).map(buildItemRow),
			...setups.filter(isRetired).map(buildSetupRow),
		]),
	];
}
