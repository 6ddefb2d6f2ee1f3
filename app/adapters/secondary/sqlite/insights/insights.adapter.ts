import type { InsightsGateway } from "@/app/core/insights/insights.gateway";
import type { BagCounts, SelectedBag } from "@/app/core/insights/insights.model";

import type { AccountDatabase } from "../AccountDatabase";
import { buildPage, parseRecordView, type RecordViewRow } from "../recordViews";
import { sql, type Sql } from "../sql";
import { listStaleBagIds, summarizeBags } from "./staleBags";
import { buildRatingSource, buildSummarySource, buildUsageSource, selectBagValues } from "./summarySources";

type SelectedBagRow = RecordViewRow & Pick<SelectedBag, "value">;
type DialInRow = Record<"bagCount" | "meanShotCount" | "earliest" | "latest", number>;

const ID_LENGTH = 36;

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
			database.executeSql(
				accountId,
				sql`
					SELECT date, nullif(currency, '') AS currency, total(shot_count) AS shotCount, total(grams) AS grams,
						total(cost) AS cost, total(dose_cost) AS doseCost
					${buildUsageSource(teamId, filter)} GROUP BY date, bag_summary_usage.currency`,
			),

		async countBags({ accountId, teamId }, filter, dimension) {
			const [counts] = await database.executeSql<BagCounts>(
				accountId,
				sql`
					SELECT count(*) AS total,
						(SELECT count(DISTINCT +bag_id) ${buildUsageSource(teamId, filter)} AND currency = '') AS unpriced,
						count(*) - (
							SELECT count(*) FROM (SELECT 1 ${buildRatingSource(teamId, filter, dimension)} GROUP BY last_date, bag_id)
						) AS ungrouped
					${buildSummarySource(teamId, filter)}`,
			);
			return { total: 0, unpriced: 0, ungrouped: 0, ...counts };
		},

		// Of the spellings of a group, the last in text order with a capital is the label: "Kenya" over "KENYA" and "kenya".
		listRatingGroups: ({ accountId, teamId }, filter, dimension) =>
			database.executeSql(
				accountId,
				sql`
					SELECT group_key AS key, coalesce(max(label) FILTER (WHERE label < 'a'), min(label)) AS label,
						avg(rating) AS rating, count(*) AS bagCount
					${buildRatingSource(teamId, filter, dimension)} GROUP BY group_key`,
			),

		// The maximum of a text that starts with `last_date` ends with the value of the latest bag.
		listCoffeesToBuy: ({ accountId, teamId }, filter, { minRating, limit }) =>
			database.executeSql(
				accountId,
				sql`
					SELECT key, substr(latest_bag, -${ID_LENGTH}) AS bagId, rating, bagCount FROM (
						SELECT coffee_key AS key, round(avg(rating), 6) AS rating, count(*) AS bagCount,
							max(last_date || bag_id) AS latest_bag, max(last_date || bag_id || would_buy_again) AS latest_verdict
						${buildSummarySource(teamId, filter)} GROUP BY coffee_key
					)
					WHERE coalesce(substr(latest_verdict, -1) = '1', rating >= ${minRating})
					ORDER BY rating DESC, latest_verdict IS NULL, bagCount DESC, latest_bag DESC LIMIT ${limit}`,
			),

		async countDialInShots({ accountId, teamId }, filter, trendBagCount) {
			const source = sql`${buildSummarySource(teamId, filter)} AND dial_in_shot_count IS NOT NULL`;
			const selectTrendMean = (direction: Sql) => sql`
				SELECT avg(dial_in_shot_count) FROM (
					SELECT dial_in_shot_count ${source} ORDER BY last_date ${direction}, bag_id ${direction} LIMIT ${trendBagCount}
				)`;
			const [row] = await database.executeSql<DialInRow>(
				accountId,
				sql`
					SELECT count(*) AS bagCount, avg(dial_in_shot_count) AS meanShotCount,
						(${selectTrendMean(sql`ASC`)}) AS earliest, (${selectTrendMean(sql`DESC`)}) AS latest
					${source} HAVING bagCount > 0`,
			);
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
