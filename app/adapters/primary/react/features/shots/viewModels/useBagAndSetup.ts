import { skipToken } from "@reduxjs/toolkit/query/react";

import { useInventory } from "@/app/adapters/primary/react/features/equipment/viewModels/useInventory";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { findEquipmentByIds } from "@/app/core/equipment/equipmentLists";
import type { ShotFormValues } from "@/app/core/shots/shotFormValues";

type ShotLinks = Pick<ShotFormValues, "bag_id" | "setup_id" | "equipment_ids">;

/** Resolves a shot's links. `bag` and `setup` are undefined while they load, and null when there is none. */
export function useBagAndSetup({ bag_id, setup_id, equipment_ids }: ShotLinks) {
	const { currentData: bag } = bagQueries.useFindBagQuery(bag_id ?? skipToken);
	const { data: inventory, isFetching } = useInventory();
	const setup = inventory?.setups.find(({ id }) => id === setup_id);
	// A setup that was just added is missing until the list has been refetched.
	const isSetupAbsent = setup_id === null || (inventory !== undefined && !isFetching);
	return {
		bag: bag_id === null ? null : bag,
		setup: setup ?? (isSetupAbsent ? null : undefined),
		equipment: findEquipmentByIds(equipment_ids, inventory?.equipment ?? []),
	};
}
