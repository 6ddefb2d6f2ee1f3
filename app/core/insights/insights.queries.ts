import type { Page, PageCursor } from "@/app/core/journal/journal.model";
import { BAG_TABLES } from "@/app/core/bags/bags.queries";
import { createQueryFn, PAGING_OPTIONS, queryApi } from "@/app/store/queryApi";

import type {
	BagSelection,
	InsightsFilter,
	InsightsRequest,
	InsightsResult,
	SelectedBag,
} from "./insights.model";
import { readInsights } from "./readInsights";
import { refreshSummaries } from "./refreshSummaries";

const PAGE_SIZE = 40;

export interface SelectedBagsRequest {
	filter: InsightsFilter;
	selection: BagSelection;
}

export const insightsQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		getInsights: build.query<InsightsResult, InsightsRequest>({
			queryFn: createQueryFn(readInsights),
			providesTags: BAG_TABLES,
		}),
		listSelectedBags: build.infiniteQuery<Page<SelectedBag>, SelectedBagsRequest, PageCursor | null>({
			infiniteQueryOptions: PAGING_OPTIONS,
			queryFn: createQueryFn(async (gateways, scope, { queryArg: { filter, selection }, pageParam }) => {
				let staleBagCount = Infinity;
				while (staleBagCount > 0) staleBagCount = await refreshSummaries(gateways, scope, filter.startDate);
				return gateways.insights.listSelectedBags(scope, filter, selection, {
					cursor: pageParam,
					limit: PAGE_SIZE,
				});
			}),
			providesTags: BAG_TABLES,
		}),
	}),
});
