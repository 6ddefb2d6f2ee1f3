import { DIMENSIONS, type Usage } from "@/app/core/insights/insights.model";
import { type BagSummary, summarizeBag } from "@/app/core/insights/summarizeBag";

import { type ExecuteSql, sql, type Sql } from "../sql";
import { readBagRecords } from "./readBagRecords";

const TABLES_INDEXED_BY_BAG = [
	sql`bag_summaries`,
	sql`bag_summary_months`,
	sql`bag_summary_days`,
	sql`stale_bags`,
];
export const SUMMARY_TABLES = [sql`bag_summary_ratings`, ...TABLES_INDEXED_BY_BAG];

const TIME_ZONE_KEY = "summaryTimeZone";

/** Includes an offset from `Date`, whose cached time zone can lag behind that of `Intl`. */
function serializeTimeZone(): string {
	return JSON.stringify([
		Intl.DateTimeFormat().resolvedOptions().timeZone,
		new Date(2020, 0).getTimezoneOffset(),
	]);
}

/** Summaries hold local dates, so a change of time zone makes them all stale. */
async function updateTimeZone(executeSql: ExecuteSql, teamId: string): Promise<void> {
	const timeZone = serializeTimeZone();
	const changedRows = await executeSql(sql`
		UPDATE key_values SET value = ${timeZone}
		WHERE team_id = ${teamId} AND key = ${TIME_ZONE_KEY} AND value <> ${timeZone} RETURNING key`);
	if (changedRows.length === 0) return;
	await executeSql(
		sql`INSERT OR IGNORE INTO stale_bags SELECT team_id, bag_id FROM bag_summaries WHERE team_id = ${teamId}`,
	);
}

/**
 * Skips a bag if both its records and its stored summary end before `startDate`.
 * The order is by date, so that a batch writes few pages of the summary tables.
 */
export async function listStaleBagIds(executeSql: ExecuteSql, teamId: string, startDate: string | null) {
	await updateTimeZone(executeSql, teamId);
	// `last_pulled_at` is in UTC, which is less than a day behind any local time.
	// A bag without shots may be dated by its completion, which `bag_totals` does not hold.
	const mayBeInPeriod = sql`
		totals.last_pulled_at >= date(${startDate}, '-1 day') OR totals.last_use_date >= date(${startDate}, '-1 day')
		OR totals.last_pulled_at IS NULL
		OR bag_id IN (
			SELECT bag_id FROM bag_summaries WHERE team_id = ${teamId} AND person_id = '' AND last_date >= ${startDate}
		)`;
	// One row, because each batch lists the whole backlog again.
	const [row] = await executeSql<{ bag_ids: string }>(sql`
		SELECT json_group_array(bag_id ORDER BY totals.last_pulled_at DESC NULLS FIRST) AS bag_ids
		FROM stale_bags LEFT JOIN bag_totals totals USING (team_id, bag_id)
		WHERE team_id = ${teamId} AND (${startDate === null ? sql`TRUE` : mayBeInPeriod})`);
	return JSON.parse(row?.bag_ids ?? "[]") as string[];
}

/** Each row lists its values in the column order of `table`, without the leading `team_id`. */
async function insertRows(executeSql: ExecuteSql, teamId: string, table: Sql, rows: unknown[][]) {
	const columns = rows[0]?.map((_value, index) => `value ->> '$[${index}]'`);
	if (!columns) return;
	await executeSql(sql`
		WITH input_rows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(rows)}))
		INSERT INTO ${table} SELECT ${teamId}, ${sql([columns.join(", ")])} FROM input_rows`);
}

function listUsageValues({ date, shotCount, grams, cost, doseCost }: Usage & { date: string }) {
	return [date, shotCount, grams, cost, doseCost];
}

async function insertSummaries(
	executeSql: ExecuteSql,
	teamId: string,
	summaries: (BagSummary & { bagId: string })[],
) {
	const summaryRows = summaries.map(
		({ personId, lastDate, bagId, coffeeKey, rating, wouldBuyAgain, dialInShotCount }) => {
			return [personId, lastDate, bagId, coffeeKey, rating, wouldBuyAgain, dialInShotCount];
		},
	);
	const monthRows = summaries.flatMap(({ personId, currency, bagId, usageByUnit }) =>
		usageByUnit.month.map((usage) => [personId, currency ?? "", bagId, ...listUsageValues(usage)]),
	);
	const dayRows = summaries.map(({ personId, lastDate, bagId, currency, usageByUnit }) => {
		return [personId, lastDate, bagId, currency ?? "", usageByUnit.day.map(listUsageValues)];
	});
	const ratingRows = summaries.flatMap(({ personId, lastDate, bagId, ratings }) =>
		ratings.map((row) => [personId, row.dimension, lastDate, bagId, row.key, row.label, row.rating]),
	);
	await insertRows(executeSql, teamId, sql`bag_summaries`, summaryRows);
	await insertRows(executeSql, teamId, sql`bag_summary_months`, monthRows);
	await insertRows(executeSql, teamId, sql`bag_summary_days`, dayRows);
	await insertRows(executeSql, teamId, sql`bag_summary_ratings`, ratingRows);
}

async function deleteSummaries(executeSql: ExecuteSql, teamId: string, selectBagIds: Sql) {
	// The unary plus keeps SQLite from scanning the team's rows by the primary key.
	const isOfBags = sql`bag_id IN (${selectBagIds}) AND +team_id = ${teamId}`;
	await executeSql(sql`
		DELETE FROM bag_summary_ratings WHERE (team_id, person_id, dimension, last_date, bag_id) IN (
			SELECT team_id, person_id, CAST(dimension.value AS TEXT), last_date, bag_id
			FROM bag_summaries CROSS JOIN json_each(${JSON.stringify(DIMENSIONS)}) dimension WHERE ${isOfBags}
		)`);
	for (const table of TABLES_INDEXED_BY_BAG) await executeSql(sql`DELETE FROM ${table} WHERE ${isOfBags}`);
}

export async function summarizeBags(executeSql: ExecuteSql, teamId: string, bagIds: string[]): Promise<void> {
	await executeSql(
		sql`INSERT OR IGNORE INTO key_values VALUES (${teamId}, ${TIME_ZONE_KEY}, ${serializeTimeZone()})`,
	);
	// The time zone may have changed since `bagIds` were listed.
	await updateTimeZone(executeSql, teamId);
	const selectBagIds = sql`SELECT value FROM json_each(${JSON.stringify(bagIds)})`;
	await deleteSummaries(executeSql, teamId, selectBagIds);
	const bags = await readBagRecords(executeSql, teamId, selectBagIds);
	const summaries = bags.flatMap((records) =>
		summarizeBag(records).map((summary) => ({ ...summary, bagId: records.bagId })),
	);
	await insertSummaries(executeSql, teamId, summaries);
}
