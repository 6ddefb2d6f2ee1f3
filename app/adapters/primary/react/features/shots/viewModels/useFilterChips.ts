import { skipToken } from "@reduxjs/toolkit/query/react";

import { prefetchBagPicker } from "@/app/adapters/primary/react/features/bags/viewModels/useBagPicker";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import type { Shot, ShotFilter } from "@/app/core/shots/shots.gateway";
import { prefetchShots } from "@/app/core/shots/usecases/prefetchShots";

export function useBagFilterChip(filter: ShotFilter, firstShot: Shot | undefined) {
	const { bagId } = filter;
	const dispatch = useAppDispatch();
	const { currentData: bag } = bagQueries.useFindBagQuery(bagId && !firstShot ? bagId : skipToken);
	return {
		label: bagId ? (firstShot?.bagName ?? bag?.name ?? "One bag") : "All bags",
		prefetchBags: () => void dispatch(prefetchBagPicker("filter")),
		prefetchBagShots: (nextBagId: string | null) =>
			void dispatch(prefetchShots({ ...filter, bagId: nextBagId ?? undefined })),
	};
}

export function useSetupFilterLabel(setupId: string | undefined): string {
	const { data: setups } = equipmentQueries.useListSetupsQuery(setupId ? undefined : skipToken);
	return setupId ? (setups?.find(({ id }) => id === setupId)?.name ?? "One setup") : "All setups";
}
