import { getCalendarDate } from "@/app/adapters/primary/react/format/dates";
import { bagQueries } from "@/app/core/bags/bags.queries";
import { stockQueries } from "@/app/core/stock/stock.queries";
import { PREFETCH_OPTIONS } from "@/app/store/queryApi";
import type { AppThunk } from "@/app/store/types";

import { describeShotCost } from "../bagText";
import { INITIAL_BAG_FILTER } from "./useBagList";

export function prefetchBagsTab(): AppThunk<Promise<void>> {
	return async (dispatch, _getState, { clock }) => {
		const { countBagsByStatus, listBags } = bagQueries.endpoints;
		const today = getCalendarDate(clock.getTime());
		void dispatch(countBagsByStatus.initiate(INITIAL_BAG_FILTER.searchQuery, PREFETCH_OPTIONS));
		void dispatch(stockQueries.endpoints.getCoffeeAtHome.initiate(today, PREFETCH_OPTIONS));
		const { data } = await dispatch(listBags.initiate(INITIAL_BAG_FILTER, PREFETCH_OPTIONS));
		// The first price in a currency loads locale data, which takes as long as rendering the list.
		data?.pages[0]?.items.forEach(describeShotCost);
	};
}
