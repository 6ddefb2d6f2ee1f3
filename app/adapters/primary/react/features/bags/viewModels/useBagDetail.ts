import { skipToken } from "@reduxjs/toolkit/query/react";
import { useMemo } from "react";

import {
	type BagDialInState,
	useBagDialIn,
} from "@/app/adapters/primary/react/features/dialIn/viewModels/useBagDialIn";
import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useIsPainted } from "@/app/adapters/primary/react/hooks/useIsPainted";
import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { useIsDeferredContentMounted } from "@/app/adapters/primary/react/ui/DeferredContent";
import { selectSession } from "@/app/core/account/account.selector";
import { bagDetailQueries, type BagWithRecipes } from "@/app/core/bags/bagDetail.queries";
import { shotQueries } from "@/app/core/shots/shots.queries";

export interface BagDetail extends BagWithRecipes {
	accountId: string | undefined;
	dialIn: BagDialInState;
}

/** `data` is undefined until the advice has settled too, so that the layout never shifts. It is null for a deleted bag. */
export function useBagDetail(bagId: string) {
	const accountId = useAppSelector(selectSession)?.user.id;
	const { currentData: bagWithRecipes, error, refetch } = bagDetailQueries.useFindBagWithRecipesQuery(bagId);
	const dialIn = useBagDialIn(bagId);
	const data = useMemo(
		(): BagDetail | null | undefined =>
			dialIn.isSettled ? bagWithRecipes && { ...bagWithRecipes, accountId, dialIn } : undefined,
		[bagWithRecipes, accountId, dialIn],
	);
	return { data, error, refetch };
}

/** The rows load once the deferred sections above them are painted, or they would flash in those sections' position. */
export function useBagShots(bagId: string) {
	const isHeaderPainted = useIsPainted(useIsDeferredContentMounted());
	const query = shotQueries.useListShotsInfiniteQuery(isHeaderPainted ? { bagId } : skipToken);
	const { items: shots = [], loadNextPage } = usePagedItems(query);
	return { shots, loadNextPage, hasError: query.isError, refetch: query.refetch };
}
