import { useMemo } from "react";

import {
	type BagDialInState,
	useBagDialIn,
} from "@/app/adapters/primary/react/features/dialIn/viewModels/useBagDialIn";
import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { bagQueries } from "@/app/core/bags/bags.queries";
import type { Setup } from "@/app/core/equipment/equipment.gateway";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { shotQueries } from "@/app/core/shots/shots.queries";

export interface BagDetail {
	bag: Bag;
	/** The loaded pages, newest first. */
	shots: Shot[];
	bestShot: Shot | null;
	setups: Setup[];
	/** Does not delay the cards above it. Those below it render once it has settled. */
	dialIn: BagDialInState;
}

/** `data` is undefined until every query has loaded, so that the layout never shifts. It is null for a deleted bag. */
export function useBagDetail(bagId: string) {
	const bagQuery = bagQueries.useFindBagQuery(bagId);
	const shotsQuery = shotQueries.useListShotsInfiniteQuery({ bagId });
	const bestShotQuery = bagQueries.useFindBestShotQuery(bagId);
	const setupsQuery = equipmentQueries.useListSetupsQuery();
	const dialIn = useBagDialIn(bagId);
	const queries = [bagQuery, shotsQuery, bestShotQuery, setupsQuery];

	const { items: shots, loadNextPage } = usePagedItems(shotsQuery);
	const bag = bagQuery.data;
	const bestShot = bestShotQuery.data;
	const setups = setupsQuery.data;

	const data = useMemo((): BagDetail | null | undefined => {
		if (bag === null) return null;
		if (!bag || !shots || !setups || bestShot === undefined) return undefined;
		return { bag, shots, bestShot, setups, dialIn };
	}, [bag, shots, bestShot, setups, dialIn]);

	return {
		data,
		error: queries.find((query) => query.isError)?.error,
		refetch: () => queries.forEach((query) => query.refetch()),
		loadNextPage,
	};
}
