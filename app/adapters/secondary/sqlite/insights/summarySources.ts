import type { BagSelection, DateRange, Dimension, InsightsFilter } from "@/app/core/insights/insights.model";

import { sql, type Sql } from "../sql";

// A figure and the list of its bags share these FROM and WHERE clauses, so that they cannot disagree.

export function buildSummarySource(teamId: string, { personId, startDate }: InsightsFilter): Sql {
	return sql`
		FROM bag_summaries WHERE team_id = ${teamId} AND person_id = ${personId} AND last_date >= ${startDate ?? ""}`;
}

export function buildUsageSource(teamId: string, { personId, unit, startDate }: InsightsFilter): Sql {
	const isOfPerson = sql`team_id = ${teamId} AND person_id = ${personId}`;
	const selectMonths = sql`SELECT * FROM bag_summary_months WHERE ${isOfPerson}`;
	const selectDays = sql`
		SELECT currency, bag_id, value ->> 0 AS date, value ->> 1 AS shot_count, value ->> 2 AS grams,
			value ->> 3 AS cost, value ->> 4 AS dose_cost
		FROM bag_summary_days, json_each(days) WHERE ${isOfPerson} AND last_date >= ${startDate ?? ""}`;
	return sql`FROM (${unit === "day" ? selectDays : selectMonths}) usage WHERE date >= ${startDate ?? ""}`;
}

export function buildRatingSource(
	teamId: string,
	{ personId, startDate }: InsightsFilter,
	dimension: Dimension,
): Sql {
	return sql`
		FROM bag_summary_ratings
		WHERE team_id = ${teamId} AND person_id = ${personId} AND dimension = ${dimension} AND last_date >= ${startDate ?? ""}`;
}

/** Selects `bag_id` and `value`, once for each bag of `selection`. */
export function selectBagValues(teamId: string, filter: InsightsFilter, selection: BagSelection): Sql {
	const summarySource = buildSummarySource(teamId, filter);
	const buildRangeSource = ({ startDate, endDate }: DateRange) =>
		sql`${buildUsageSource(teamId, { ...filter, startDate })} AND ${endDate ? sql`date < ${endDate}` : sql`TRUE`}`;

	switch (selection.kind) {
		case "used":
			return sql`SELECT bag_id, total(grams) AS value ${buildRangeSource(selection.range)} GROUP BY +bag_id`;
		case "priced":
			return sql`
				SELECT bag_id, total(cost) AS value ${buildRangeSource(selection.range)}
				AND currency = ${selection.currency ?? ""} GROUP BY +bag_id`;
		case "group":
			return sql`
				SELECT bag_id, rating AS value ${buildRatingSource(teamId, filter, selection.dimension)}
				AND group_key = ${selection.key}`;
		case "ungrouped":
			return sql`
				SELECT bag_id, rating AS value ${summarySource}
				AND bag_id NOT IN (SELECT bag_id ${buildRatingSource(teamId, filter, selection.dimension)})`;
		case "coffee":
			return sql`SELECT bag_id, rating AS value ${summarySource} AND coffee_key = ${selection.key}`;
		case "dialledIn":
			return sql`SELECT bag_id, dial_in_shot_count AS value ${summarySource} AND dial_in_shot_count IS NOT NULL`;
	}
}
