import { group } from "d3-array";

import { type BagRecords, type BagSummary, summarizeBag } from "@/app/core/insights/summarizeBag";
import type { BagFields } from "@/contract/bag";
import { FIELD_DEFAULTS } from "@/contract/records";

import { parseFields, parseRecordView, RECORD_VIEW_COLUMNS, type RecordViewRow } from "../recordViews";
import { type ExecuteSql, sql, type Sql } from "../sql";
import { IS_SUPERSEDED_USE } from "../stockColumns";
import { SUMMARY_TABLES } from "./summarySources";

const TIME_ZONE_KEY = "summaryTimeZone";

/** Stands for a bag that is deleted or not pulled yet, whose shots still count. */
const MISSING_BAG = { ...FIELD_DEFAULTS.bags, roaster: "", name: "" } as BagFields;

/** Includes an offset from `Date`, whose cached time zone can lag behind that of `Intl`. */
function serializeTimeZone(): string {
	return JSON.stringify([
		Intl.DateTimeFormat().resolvedOptions().timeZone,
		new Date(2020, 0).getTimezoneOffset(),
	]);
}

/** Summaries hold local dates, so a change of time zone makes them all stale. */
async function recordTimeZone(executeSql: ExecuteSql, teamId: string): Promise<void> {
	const changedRows = await executeSql(sql`
		INSERT INTO key_values VALUES (${teamId}, ${TIME_ZONE_KEY}, ${serializeTimeZone()})
		ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value RETURNING key`);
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
	await recordTimeZone(executeSql, teamId);
	// `last_pulled_at` is in UTC, which is less than a day behind any local time.
	// A bag without shots may be dated by its completion, which `bag_totals` does not hold.
	const mayBeInPeriod = sql`
		totals.last_pulled_at >= date(${startDate}, '-1 day') OR totals.last_use_date >= date(${startDate}, '-1 day')
		OR totals.last_pulled_at IS NULL
		OR bag_id IN (
			SELECT bag_id FROM bag_summaries WHERE team_id = ${teamId} AND person_id = '' AND last_date >= ${startDate}
		)`;
	const rows = await executeSql<{ bag_id: string }>(sql`
		SELECT bag_id FROM stale_bags LEFT JOIN bag_totals totals USING (team_id, bag_id)
		WHERE team_id = ${teamId} AND (${startDate === null ? sql`TRUE` : mayBeInPeriod})
		ORDER BY totals.last_pulled_at DESC NULLS FIRST`);
	return rows.map((row) => row.bag_id);
}

async function readBagRecords(executeSql: ExecuteSql, teamId: string, selectBagIds: Sql) {
	const isInTeam = sql`record.team_id = ${teamId}`;
	const rows = await executeSql<RecordViewRow & { bag_id: string }>(sql`
		WITH batch AS MATERIALIZED (${selectBagIds})
		SELECT batch.value AS bag_id, ${RECORD_VIEW_COLUMNS}
		FROM batch CROSS JOIN live_bags record ON record.id = batch.value AND ${isInTeam}
		UNION ALL SELECT batch.value, ${RECORD_VIEW_COLUMNS}
		FROM batch CROSS JOIN live_shots record ON record.bag_id = batch.value AND ${isInTeam}
		UNION ALL SELECT batch.value, ${RECORD_VIEW_COLUMNS}
		FROM batch CROSS JOIN live_portion_batches record ON record.fields ->> '$.bag_id' = +batch.value AND ${isInTeam}
		UNION ALL SELECT batch.value, ${RECORD_VIEW_COLUMNS}
		FROM batch CROSS JOIN (SELECT * FROM live_coffee_uses used WHERE NOT ${IS_SUPERSEDED_USE}) record
			ON record.fields ->> '$.bag_id' = +batch.value AND ${isInTeam}
		ORDER BY sort_value, id`);

	const rowsByBagId = group(
		rows,
		(row) => row.bag_id,
		(row) => row.table_name,
	);
	return [...rowsByBagId].map(([bagId, rowsByTable]) => {
		const [bagRow] = rowsByTable.get("bags") ?? [];
		const batches = (rowsByTable.get("portion_batches") ?? []).map(parseRecordView<"portion_batches">);
		const records: BagRecords = {
			bag: bagRow ? parseFields<"bags">(bagRow) : MISSING_BAG,
			shots: (rowsByTable.get("shots") ?? []).map(parseFields<"shots">),
			uses: (rowsByTable.get("coffee_uses") ?? []).map(parseFields<"coffee_uses">),
			freezeDatesByBatchId: new Map(batches.map((batch) => [batch.id, batch.freeze_date])),
		};
		return { bagId, records };
	});
}

/** Each row lists its values in the column order of `table`, without the leading `team_id`. */
async function insertRows(executeSql: ExecuteSql, teamId: string, table: Sql, rows: unknown[][]) {
	const columns = rows[0]?.map((_value, index) => `value ->> ${index}`);
	if (!columns) return;
	await executeSql(sql`
		WITH input_rows AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${JSON.stringify(rows)}))
		INSERT INTO ${table} SELECT ${teamId}, ${sql([columns.join(", ")])} FROM input_rows`);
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
	const usageRows = summaries.flatMap(({ personId, currency, bagId, usage }) =>
		usage.map(({ unit, date, shotCount, grams, cost, doseCost }) => {
			return [personId, unit, date, currency ?? "", bagId, shotCount, grams, cost, doseCost];
		}),
	);
	const ratingRows = summaries.flatMap(({ personId, lastDate, bagId, ratings }) =>
		ratings.map((row) => [personId, row.dimension, lastDate, bagId, row.key, row.label, row.rating]),
	);
	await insertRows(executeSql, teamId, sql`bag_summaries`, summaryRows);
	await insertRows(executeSql, teamId, sql`bag_summary_usage`, usageRows);
	await insertRows(executeSql, teamId, sql`bag_summary_ratings`, ratingRows);
}

export async function summarizeBags(executeSql: ExecuteSql, teamId: string, bagIds: string[]): Promise<void> {
	// The time zone may have changed since `bagIds` were listed.
	await recordTimeZone(executeSql, teamId);
	const selectBagIds = sql`SELECT value FROM json_each(${JSON.stringify(bagIds)})`;
	for (const table of SUMMARY_TABLES) {
		// The unary plus keeps SQLite from scanning the team's rows by the primary key.
		await executeSql(sql`DELETE FROM ${table} WHERE bag_id IN (${selectBagIds}) AND +team_id = ${teamId}`);
	}
	const bags = await readBagRecords(executeSql, teamId, selectBagIds);
	const summaries = bags.flatMap(({ bagId, records }) =>
		summarizeBag(records).map((summary) => ({ ...summary, bagId })),
	);
	await insertSummaries(executeSql, teamId, summaries);
}
