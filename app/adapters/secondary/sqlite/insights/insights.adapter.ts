import { computeShotCost } from "@/app/core/bags/shotCost";
import type { DatedUsage, InsightsGateway } from "@/app/core/insights/insights.gateway";
import type { BagCounts, Coffee, RatingGroup, SelectedBag } from "@/app/core/insights/insights.model";

import type { AccountDatabase } from "../AccountDatabase";
import { buildPage, parseRecordView, RECORD_VIEW_SELECTION, type RecordViewRow } from "../recordViews";
import { sql, type Sql } from "../sql";
import { listStaleBagIds, summarizeBags } from "./staleBags";
import { buildRatingSource, buildSummarySource, buildUsageSource, selectBagValues } from "./summarySources";

type SelectedBagRow = RecordViewRow & Pick<SelectedBag, "value">;
interface CoffeeRow extends RecordViewRow {
	coffee_key: string;
	mean_rating: number | null;
	bagCount: number;
	mean_dose_g: number | null;
}
type DialInRow = Record<"bagCount" | "meanShotCount" | "earliest" | "latest", number>;

const ID_LENGTH = 36;

function parseCoffee(row: CoffeeRow): Coffee {
	const bag = parseRecordView<"bags">(row);
	return {
		key: row.coffee_key,
		bagId: bag.id,
		name: bag.name,
		roaster: bag.roaster,
		shotCost: computeShotCost(bag, row.mean_dose_g),
		rating: row.mean_rating,
		bagCount: row.bagCount,
	};
}

function parseSelectedBag(row: SelectedBagRow): SelectedBag {
	const { id, name = null, roaster = null } = parseRecordView<"bags">(row);
	return { id, name, roaster, lastDate: row.sort_value, value: row.value };
}

export function createInsightsAdapter(database: AccountDatabase): InsightsGateway {
	return {
		listStaleBagIds: ({ accountId, teamId }, startDate) =>
			database.runTransaction(accountId, (executeSql) => listStaleBagIds(executeSql, teamId, startDate)),

		summarizeBags: ({ accountId, teamId }, bagIds) =>
			database.runTransaction(accountId, (executeSql) => summarizeBags(executeSql, teamId, bagIds)),

		listUsage: ({ accountId, teamId }, filter) =>
			database.selectRows<DatedUsage>(accountId, {
				columns: {
					date: sql`date`,
					currency: sql`nullif(currency, '')`,
					shotCount: sql`total(shot_count)`,
					grams: sql`total(grams)`,
					cost: sql`total(cost)`,
					doseCost: sql`total(dose_cost)`,
				},
				clauses: sql`${buildUsageSource(teamId, filter)} GROUP BY date, usage.currency`,
			}),

		async countBags({ accountId, teamId }, filter, dimension) {
			const selectGroupedBags = sql`SELECT 1 ${buildRatingSource(teamId, filter, dimension)} GROUP BY last_date, bag_id`;
			const [counts] = await database.selectRows<BagCounts>(accountId, {
				columns: {
					total: sql`count(*)`,
					unpriced: sql`(SELECT count(DISTINCT +bag_id) ${buildUsageSource(teamId, filter)} AND currency = '')`,
					ungrouped: sql`count(*) - (SELECT count(*) FROM (${selectGroupedBags}))`,
				},
				clauses: buildSummarySource(teamId, filter),
			});
			return { total: 0, unpriced: 0, ungrouped: 0, ...counts };
		},

		// Of the spellings of a group, the last in text order with a capital is the label: "Kenya" over "KENYA" and "kenya".
		listRatingGroups: ({ accountId, teamId }, filter, dimension) =>
			database.selectRows<RatingGroup>(accountId, {
				columns: {
					key: sql`group_key`,
					label: sql`coalesce(max(label) FILTER (WHERE label < 'a'), min(label))`,
					rating: sql`avg(rating)`,
					bagCount: sql`count(*)`,
				},
				clauses: sql`${buildRatingSource(teamId, filter, dimension)} GROUP BY group_key`,
			}),

		// The maximum of a text that starts with `last_date` ends with the value of the latest bag.
		async listCoffeesToBuy({ accountId, teamId }, filter, { minRating, limit }) {
			const bestFirst = sql`ORDER BY mean_rating DESC, latest_verdict IS NULL, bagCount DESC, latest_bag DESC`;
			const rows = await database.selectRows<CoffeeRow>(accountId, {
				columns: {
					...RECORD_VIEW_SELECTION,
					coffee_key: sql`coffee_key`,
					mean_rating: sql`mean_rating`,
					bagCount: sql`bagCount`,
					mean_dose_g: sql`totals.mean_dose_g`,
				},
				clauses: sql`
					FROM (
						SELECT coffee_key, round(avg(rating), 6) AS mean_rating, count(*) AS bagCount,
							max(last_date || bag_id) AS latest_bag, max(last_date || bag_id || would_buy_again) AS latest_verdict
						${buildSummarySource(teamId, filter)} GROUP BY coffee_key
						HAVING coalesce(substr(latest_verdict, -1) = '1', mean_rating >= ${minRating})
						${bestFirst} LIMIT ${limit}
					)
					CROSS JOIN bag_totals totals ON totals.bag_id = substr(latest_bag, -${ID_LENGTH}) AND totals.team_id = ${teamId}
					CROSS JOIN live_bags record ON record.id = totals.bag_id AND record.team_id = totals.team_id
					${bestFirst}`,
			});
			return rows.map(parseCoffee);
		},

		async countDialInShots({ accountId, teamId }, filter, trendBagCount) {
			const source = sql`${buildSummarySource(teamId, filter)} AND dial_in_shot_count IS NOT NULL`;
			const selectTrendMean = (direction: Sql) => sql`
				SELECT avg(dial_in_shot_count) FROM (
					SELECT dial_in_shot_count ${source} ORDER BY last_date ${direction}, bag_id ${direction} LIMIT ${trendBagCount}
				)`;
			const [row] = await database.selectRows<DialInRow>(accountId, {
				columns: {
					bagCount: sql`count(*)`,
					meanShotCount: sql`avg(dial_in_shot_count)`,
					earliest: sql`(${selectTrendMean(sql`ASC`)})`,
					latest: sql`(${selectTrendMean(sql`DESC`)})`,
				},
				clauses: sql`${source} HAVING bagCount > 0`,
			});
			if (!row) return null;
			const { bagCount, meanShotCount, ...trend } = row;
			return { bagCount, meanShotCount, trend: bagCount >= 2 * trendBagCount ? trend : null };
		},

		async listSelectedBags({ accountId, teamId }, filter, selection, page) {
			const { cursor } = page;
			const rows = await database.executeSql<SelectedBagRow>(
				accountId,
				sql`
					SELECT 'bags' AS table_name, page.bag_id AS id, coalesce(bag.fields, '{}') AS fields, bag.sync_status,
						page.last_date AS sort_value, page.value
					FROM (
						SELECT summary.bag_id, summary.last_date, selected.value
						FROM (${selectBagValues(teamId, filter, selection)}) selected
						CROSS JOIN bag_summaries summary INDEXED BY bag_summaries_by_bag
							ON summary.bag_id = selected.bag_id AND summary.team_id = ${teamId} AND summary.person_id = ${filter.personId}
						WHERE ${cursor ? sql`(summary.last_date, summary.bag_id) < (${cursor.sortValue}, ${cursor.id})` : sql`TRUE`}
						ORDER BY summary.last_date DESC, summary.bag_id DESC LIMIT ${page.limit + 1}
					) page LEFT JOIN live_bags bag ON bag.id = page.bag_id AND bag.team_id = ${teamId}
					ORDER BY page.last_date DESC, page.bag_id DESC`,
			);
			return buildPage(rows, page, parseSelectedBag);
		},
	};
}
