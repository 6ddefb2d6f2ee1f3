import { parseISO } from "date-fns/parseISO";

import { BAG_TABLES } from "@/app/core/bags/bags.queries";
import type { Page, PageCursor } from "@/app/core/journal/journal.model";
import { createQueryFn, PAGING_OPTIONS, queryApi } from "@/app/store/queryApi";

import { computeDaysAtHome, getPacePeriod } from "./daysAtHome";
import type { CoffeeUse } from "./stock.gateway";

const FIRST_PAGE_SIZE = 3;
const PAGE_SIZE = 20;

export interface CoffeeAtHome {
	grams: number;
	dayCount: number | null;
}

export const stockQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		listCoffeeUses: build.infiniteQuery<Page<CoffeeUse>, string, PageCursor | null>({
			infiniteQueryOptions: PAGING_OPTIONS,
			queryFn: createQueryFn(({ stock }, scope, { queryArg: bagId, pageParam: cursor }) =>
				stock.listCoffeeUses(scope, bagId, { cursor, limit: cursor ? PAGE_SIZE : FIRST_PAGE_SIZE }),
			),
			providesTags: BAG_TABLES,
		}),
		findCoffeeUse: build.query<CoffeeUse | null, string>({
			queryFn: createQueryFn(({ stock }, scope, id) => stock.findCoffeeUse(scope, id)),
			providesTags: ["bags", "coffee_uses"],
		}),
		/** The argument is today's calendar date. */
		getCoffeeAtHome: build.query<CoffeeAtHome, string>({
			queryFn: createQueryFn(async ({ stock }, scope, calendarDate) => {
				const today = parseISO(calendarDate);
				const [grams, consumption] = await Promise.all([
					stock.sumGramsAtHome(scope),
					stock.readConsumption(scope, getPacePeriod(today)),
				]);
				return { grams, dayCount: computeDaysAtHome(grams, consumption, today) };
			}),
			providesTags: BAG_TABLES,
		}),
	}),
});
