import type { Bag, BagFilter, BagGateway, BagSortOrder } from "@/app/core/bags/bags.gateway";
import { computeShotCost } from "@/app/core/bags/shotCost";
import { splitSearchTerms } from "@/app/core/journal/searchText";
import type { BagStatus } from "@/contract/bag";
import { computeRemainingGrams } from "@/contract/bagStock";
import { carryOverExcessPortions, type PortionBatch } from "@/contract/portionStock";

import type { AccountDatabase } from "./AccountDatabase";
import { createRecordReader } from "./recordReader";
import { buildPage, parseRecordView, RECORD_VIEW_SELECTION, type RecordViewRow } from "./recordViews";
import { buildTermCondition } from "./searchConditions";
import type { Selection } from "./select";
import { joinConditions, sql, type Sql } from "./sql";
import { STOCK_SELECTION, type StockColumns } from "./stockColumns";
import { buildAttachmentViewColumn, parseAttachmentView } from "./tables/attachments";

interface BagRow extends RecordViewRow, StockColumns {
	effective_status: BagStatus;
	shot_count: number;
	dosed_g: number;
	first_pulled_at: string | null;
	rating: number | null;
	photo: string | null;
	last_dose_g: number | null;
	mean_dose_g: number | null;
}

const FROM_BAG_SHOTS = sql`FROM live_shots shot WHERE shot.bag_id = record.id AND shot.team_id = record.team_id`;

const SORT_KEYS: Record<BagSortOrder, Sql> = {
	added: sql`totals.created_at`,
	roastDate: sql`totals.roast_date_key`,
	rating: sql`totals.rating_key`,
	lastUse: sql`totals.last_use_key`,
};

const IS_BAG_OF_TOTALS = sql`record.id = totals.bag_id AND record.team_id = totals.team_id`;
const FROM_BAGS = sql`FROM bag_totals totals CROSS JOIN live_bags record ON ${IS_BAG_OF_TOTALS}`;

const BAG_SELECTION: Selection<BagRow> = {
	...RECORD_VIEW_SELECTION,
	...STOCK_SELECTION,
	// Saving a shot does not write its bag, so the stored status can lag behind `totals.status`.
	effective_status: sql`totals.status`,
	shot_count: sql`totals.shot_count`,
	rating: sql`totals.rating`,
	photo: buildAttachmentViewColumn("photo"),
	last_dose_g: sql`(SELECT shot.dose_g ${FROM_BAG_SHOTS} ORDER BY shot.sort_value DESC, shot.id DESC LIMIT 1)`,
	mean_dose_g: sql`totals.mean_dose_g`,
	dosed_g: sql`totals.dose_mg / 1000.0`,
	first_pulled_at: sql`(SELECT min(shot.sort_value) ${FROM_BAG_SHOTS})`,
};

function parseBag(row: BagRow): Bag {
	const bag = parseRecordView<"bags">(row);
	// A shot can be logged with a time before the stored opened_at.
	const [openedAt = null] = [bag.opened_at, row.first_pulled_at].filter(Boolean).sort();
	const consumedGrams = row.dosed_g + row.used_g - row.offset_g;
	return {
		...bag,
		status: row.effective_status,
		opened_at: openedAt,
		photo: parseAttachmentView(row.photo),
		overallRating: row.rating,
		shotCost: computeShotCost(bag, row.mean_dose_g),
		lastDoseGrams: row.last_dose_g,
		shotCount: row.shot_count,
		dosedGrams: row.dosed_g,
		usedGrams: row.used_g,
		consumedGrams,
		remainingGrams: computeRemainingGrams(bag, consumedGrams),
		portionBatches: carryOverExcessPortions(JSON.parse(row.portion_batches) as PortionBatch[]),
		isLastShotFromPortion: row.is_last_shot_from_portion === 1,
	};
}

function buildConditions(teamId: string, { status, searchQuery = "" }: BagFilter): Sql[] {
	const conditions = [sql`totals.team_id = ${teamId}`];
	if (status) conditions.push(sql`totals.status = ${status}`);
	const termConditions = splitSearchTerms(searchQuery).map(buildTermCondition);
	if (termConditions.length > 0) {
		const isMatch = joinConditions([IS_BAG_OF_TOTALS, ...termConditions]);
		conditions.push(sql`EXISTS (SELECT 1 FROM live_bags record WHERE ${isMatch})`);
	}
	return conditions;
}

export function createBagAdapter(database: AccountDatabase): BagGateway {
	const reader = createRecordReader(database, { columns: BAG_SELECTION, clauses: FROM_BAGS }, parseBag);
	return {
		async listBags({ accountId, teamId }, filter, page) {
			const sortKey = SORT_KEYS[filter.sortOrder ?? "added"];
			const conditions = buildConditions(teamId, filter);
			if (page.cursor) {
				conditions.push(sql`(${sortKey}, totals.bag_id) < (${page.cursor.sortValue}, ${page.cursor.id})`);
			}
			const rows = await database.selectRows<BagRow>(accountId, {
				columns: { ...BAG_SELECTION, sort_value: sortKey },
				clauses: sql`
					${FROM_BAGS} WHERE ${joinConditions(conditions)}
					ORDER BY ${sortKey} DESC, totals.bag_id DESC LIMIT ${page.limit + 1}`,
			});
			return buildPage(rows, page, parseBag);
		},

		async listRecentValues({ accountId, teamId }, fieldName, bagCount) {
			const rows = await database.executeSql<{ value: string }>(
				accountId,
				sql`
					SELECT value FROM (
						SELECT fields ->> ${`$.${fieldName}`} AS value, sort_value FROM live_bags
						WHERE team_id = ${teamId} ORDER BY sort_value DESC LIMIT ${bagCount}
					) WHERE value <> '' GROUP BY value ORDER BY max(sort_value) DESC`,
			);
			return rows.map((row) => row.value);
		},

		findBag: reader.findRecord,

		async countBagsByStatus({ accountId, teamId }, searchQuery) {
			const selectCount = (status: BagStatus) => sql`(
				SELECT count(*) FROM bag_totals totals WHERE ${joinConditions(buildConditions(teamId, { status, searchQuery }))}
			)`;
			const [counts] = await database.selectRows<Record<BagStatus, number>>(accountId, {
				columns: {
					open: selectCount("open"),
					unopened: selectCount("unopened"),
					completed: selectCount("completed"),
				},
			});
			return { open: 0, unopened: 0, completed: 0, ...counts };
		},

		async findTopRatedShotId({ accountId, teamId }, bagId, authorId) {
			const [row] = await database.selectRows<{ id: string }>(accountId, {
				columns: { id: sql`id` },
				clauses: sql`
					FROM live_shots
					WHERE bag_id = ${bagId} AND team_id = ${teamId} AND fields ->> '$.rating' IS NOT NULL
						AND ${authorId ? sql`+(fields ->> '$.author_id') = ${authorId}` : sql`TRUE`}
					ORDER BY fields ->> '$.rating' DESC, sort_value DESC LIMIT 1`,
			});
			return row?.id ?? null;
		},
	};
}
