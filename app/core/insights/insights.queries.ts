import type { Page, PageCursor } from "@/app/core/journal/journal.model";
import { BAG_TABLES } from "@/app/core/bags/bags.queries";
import { createQueryFn, PAGING_OPTIONS, queryApi } from "@/app/store/queryApi";

import type { BagSelection, Insights, InsightsFilter, InsightsRequest, SelectedBag } from "./insights.model";
import { readInsights } from "./readInsights";

const PAGE_SIZE = 40;

export interface SelectedBagsRequest {
	filter: InsightsFilter;
	selection: BagSelection;
}

export const insightsQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		getInsights: build.query<Insights, InsightsRequest>({
			queryFn: createQueryFn(readInsights),
			providesTags: BAG_TABLES,
		}),
		listSelectedBags: build.infiniteQuery<Page<SelectedBag>, SelectedBagsRequest, PageCursor | null>({
			infiniteQueryOptions: PAGING_OPTIONS,
			queryFn: createQueryFn(async ({ insights }, scope, { queryArg: { filter, selection }, pageParam }) => {
				let staleBagCount = Infinity;
				while (staleBagCount > 0) staleBagCount = await insights.refreshSummaries(scope, filter.startDate);
				return insights.listSelectedBags(scope, filter, selection, { cursor: pageParam, limit: PAGE_SIZE });
			}),
			providesTags: BAG_TABLES,
		}),
	}),
});
