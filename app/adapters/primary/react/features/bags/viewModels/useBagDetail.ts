import { useMemo } from "react";

import {
	type BagDialInState,
	useBagDialIn,
} from "@/app/adapters/primary/react/features/dialIn/viewModels/useBagDialIn";
import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { selectSession } from "@/app/core/account/account.selector";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { shotQueries } from "@/app/core/shots/shots.queries";
import { stockQueries } from "@/app/core/stock/stock.queries";

export interface BagDetail {
	bag: Bag;
	/** The loaded pages, newest first. */
	shots: Shot[];
	bestShot: Shot | null;
	accountId: string | undefined;
	setups: Setup[];
	equipment: Equipment[];
	/** Does not delay the cards above it. Those below it render once it has settled. */
	dialIn: BagDialInState;
}

/** `data` is undefined until every query has loaded, so that the layout never shifts. It is null for a deleted bag. */
export function useBagDetail(bagId: string) {
	const accountId = useAppSelector(selectSession)?.user.id;
	const bagQuery = bagQueries.useFindBagQuery(bagId);
	const shotsQuery = shotQueries.useListShotsInfiniteQuery({ bagId });
	const bestShotQuery = dialInQueries.useFindBestShotQuery(bagId);
	const setupsQuery = equipmentQueries.useListSetupsQuery();
	const equipmentQuery = equipmentQueries.useListEquipmentQuery();
	// Queued ahead of the dial-in, so that the Stock card has its rows before the cards below it render.
	stockQueries.useListCoffeeUsesInfiniteQuery(bagId);
	const dialIn = useBagDialIn(bagId);
	const queries = [bagQuery, shotsQuery, bestShotQuery, setupsQuery, equipmentQuery];

	const { items: shots, loadNextPage } = usePagedItems(shotsQuery);
	const bag = bagQuery.data;
	const bestShot = bestShotQuery.data;
	const setups = setupsQuery.data;
	const equipment = equipmentQuery.data;

	const data = useMemo((): BagDetail | null | undefined => {
		if (bag === null) return null;
		if (!bag || !shots || !setups || !equipment || bestShot === undefined) return undefined;
		return { bag, shots, bestShot, accountId, setups, equipment, dialIn };
	}, [bag, shots, bestShot, accountId, setups, equipment, dialIn]);

	return {
		data,
		error: queries.find((query) => query.isError)?.error,
		refetch: () => queries.forEach((query) => query.refetch()),
		loadNextPage,
	};
}
