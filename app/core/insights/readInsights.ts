import { sort } from "d3-array";

import type { JournalScope } from "@/app/core/journal/journal.model";
import type { Gateways } from "@/app/store/gateways";

import { rankGroups, TREND_BAG_COUNT } from "./findings";
import type { Insights, InsightsFilter, InsightsRequest, InsightsResult } from "./insights.model";
import { refreshSummaries } from "./refreshSummaries";
import { buildFilter, buildTimeline, fitsChartOfDays, sumUsage } from "./timeline";

const BUY_AGAIN_OPTIONS = { minRating: 4, limit: 10 };

/** A journal that is only days old is read by day, whatever the period, so that its chart has several bars. */
async function readUsage({ insights }: Gateways, scope: JournalScope, filter: InsightsFilter, today: string) {
	const usage = await insights.listUsage(scope, filter);
	if (filter.unit === "day" || !fitsChartOfDays(usage, "month", today)) return { filter, usage };
	const dayFilter: InsightsFilter = { ...filter, unit: "day" };
	const dayUsage = await insights.listUsage(scope, dayFilter);
	return fitsChartOfDays(dayUsage, "day", today) ? { filter: dayFilter, usage: dayUsage } : { filter, usage };
}

async function readFigures(
	gateways: Gateways,
	scope: JournalScope,
	request: InsightsRequest,
): Promise<Insights> {
	const { insights } = gateways;
	const { dimension, today } = request;
	const { filter, usage } = await readUsage(gateways, scope, buildFilter(request), today);
	const [bagCounts, groups, dialIn, coffeesToBuy] = await Promise.all([
		insights.countBags(scope, filter, dimension),
		insights.listRatingGroups(scope, filter, dimension),
		insights.countDialInShots(scope, filter, TREND_BAG_COUNT),
		insights.listCoffeesToBuy(scope, filter, BUY_AGAIN_OPTIONS),
	]);
	return {
		request,
		filter,
		totals: sumUsage(usage),
		timeline: buildTimeline(filter, today, usage),
		bagCounts,
		ratingGroups: dimension === "roastAge" ? sort(groups, (group) => group.key) : rankGroups(groups),
		coffeesToBuy,
		dialIn,
	};
}

export async function readInsights(
	gateways: Gateways,
	scope: JournalScope,
	request: InsightsRequest,
): Promise<InsightsResult> {
	const staleBagCount = await refreshSummaries(gateways, scope, buildFilter(request).startDate);
	return { staleBagCount, insights: staleBagCount > 0 ? null : await readFigures(gateways, scope, request) };
}
