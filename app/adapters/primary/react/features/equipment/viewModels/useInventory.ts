import { useMemo } from "react";

import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";

export interface Inventory {
	equipment: Equipment[];
	setups: Setup[];
}

/** Combines the equipment and setup queries into one query result. */
export function useInventory() {
	const equipmentQuery = equipmentQueries.useListEquipmentQuery();
	const setupsQuery = equipmentQueries.useListSetupsQuery();
	const equipment = equipmentQuery.data;
	const setups = setupsQuery.data;
	const data = useMemo<Inventory | undefined>(
		() => equipment && setups && { equipment, setups },
		[equipment, setups],
	);

	return {
		data,
		error: equipmentQuery.error ?? setupsQuery.error,
		isFetching: equipmentQuery.isFetching || setupsQuery.isFetching,
		refetch: () => Promise.all([equipmentQuery.refetch(), setupsQuery.refetch()]),
	};
}

/** `data` is null if no item has `equipmentId`. */
export function useEquipmentItem(equipmentId: string | undefined) {
	const query = useInventory();
	return {
		...query,
		data: query.data && (query.data.equipment.find(({ id }) => id === equipmentId) ?? null),
	};
}
