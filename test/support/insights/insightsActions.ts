import {
	type BagSelection,
	EVERYONE,
	type InsightsFilter,
	type InsightsRequest,
	type SelectedBag,
} from "@/app/core/insights/insights.model";
import { readInsights } from "@/app/core/insights/readInsights";
import type { PageCursor } from "@/app/core/journal/journal.model";

import type { TestApp } from "../app/startTestApp";

export const TODAY = "2026-03-11";

export async function getInsights(app: TestApp, overrides?: Partial<InsightsRequest>) {
	const request = { period: "12months", personId: EVERYONE, dimension: "origin", today: TODAY } as const;
	const { insights, staleBagCount } = await readInsights(app.gateways, app.scope, {
		...request,
		...overrides,
	});
	if (!insights) throw new Error(`staleBagCount is ${staleBagCount} after one read, expected 0`);
	return insights;
}

/** Reads pages of two bags, so that longer lists also exercise the cursor. */
export async function listSelectedBags(
	app: TestApp,
	filter: InsightsFilter,
	selection: BagSelection,
	cursor: PageCursor | null = null,
): Promise<SelectedBag[]> {
	const { items, nextCursor } = await app.gateways.insights.listSelectedBags(app.scope, filter, selection, {
		cursor,
		limit: 2,
	});
	return nextCursor ? [...items, ...(await listSelectedBags(app, filter, selection, nextCursor))] : items;
}
