import type { Page, PageCursor } from "@/app/core/journal/journal.model";
import { createQueryFn, PAGING_OPTIONS, queryApi } from "@/app/store/queryApi";
import type { BagStatus } from "@/contract/bag";

import type { Bag, BagFilter, SuggestedBagField } from "./bags.gateway";
import { type BagOptionFilter, readBagOptions } from "./readBagOptions";

const PAGE_SIZE = 30;
const SUGGESTION_BAG_COUNT = 300;

/** The tables from which a `Bag` is derived. */
export const BAG_TABLES = ["bags", "shots", "coffee_uses", "portion_batches"] as const;

export const bagQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		listBags: build.infiniteQuery<Page<Bag>, BagFilter, PageCursor | null>({
			infiniteQueryOptions: PAGING_OPTIONS,
			queryFn: createQueryFn(({ bags }, scope, { queryArg, pageParam }) =>
				bags.listBags(scope, queryArg, { cursor: pageParam, limit: PAGE_SIZE }),
			),
			providesTags: BAG_TABLES,
		}),
		listBagOptions: build.infiniteQuery<Page<Bag>, BagOptionFilter, PageCursor | null>({
			infiniteQueryOptions: PAGING_OPTIONS,
			queryFn: createQueryFn((gateways, scope, { queryArg, pageParam }) =>
				readBagOptions(gateways, scope, queryArg, pageParam),
			),
			providesTags: BAG_TABLES,
		}),
		findBag: build.query<Bag | null, string>({
			queryFn: createQueryFn(({ bags }, scope, id) => bags.findBag(scope, id)),
			providesTags: BAG_TABLES,
		}),
		listRecentBagValues: build.query<string[], SuggestedBagField>({
			queryFn: createQueryFn(({ bags }, scope, fieldName) =>
				bags.listRecentValues(scope, fieldName, SUGGESTION_BAG_COUNT),
			),
			providesTags: ["bags"],
		}),
		countBagsByStatus: build.query<Record<BagStatus, number>, string | void>({
			queryFn: createQueryFn(({ bags }, scope, searchQuery) =>
				bags.countBagsByStatus(scope, searchQuery ?? ""),
			),
			providesTags: ["bags", "shots"],
		}),
	}),
});
