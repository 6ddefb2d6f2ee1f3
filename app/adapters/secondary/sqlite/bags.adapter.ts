import type { Bag, BagFilter, BagGateway } from "@/app/core/bags/bags.gateway";
import { splitSearchTerms } from "@/app/core/journal/searchText";
import type { BagStatus } from "@/contract/bag";
import { computeRemainingGrams } from "@/contract/bagStock";
import type { PortionBatch } from "@/contract/portionStock";

import type { AccountDatabase } from "./AccountDatabase";
import { ALREADY_DEDUCTED_GRAMS } from "./deductedBrews";
import { createRecordReader } from "./recordReader";
import { parseRecordView, RECORD_VIEW_COLUMNS, type RecordViewRow } from "./recordViews";
import { buildTermCondition } from "./searchConditions";
import { joinConditions, sql, type Sql } from "./sql";
import { STOCK_COLUMNS, type StockColumns } from "./stockColumns";

interface BagRow extends RecordViewRow, StockColumns {
	effective_status: BagStatus;
	shot_count: number;
	dosed_g: number;
	first_pulled_at: string | null;
}

const FROM_BAG_SHOTS = sql`FROM live_shots shot WHERE shot.bag_id = record.id AND shot.team_id = record.team_id`;

// Saving a shot does not write its bag, so the stored status can lag until the next pull.
const EFFECTIVE_STATUS = sql`
	CASE WHEN record.status = 'unopened' AND EXISTS (SELECT 1 ${FROM_BAG_SHOTS}) THEN 'open' ELSE record.status END`;

// Each condition tests the stored status first, so that SQLite uses the status index.
const STATUS_CONDITIONS: Record<BagStatus, Sql> = {
	open: sql`unlikely(record.status IN ('open', 'unopened')) AND ${EFFECTIVE_STATUS} = 'open'`,
	unopened: sql`record.status = 'unopened' AND ${EFFECTIVE_STATUS} = 'unopened'`,
	completed: sql`record.status = 'completed'`,
};

const SELECT_BAGS = sql`
	SELECT ${RECORD_VIEW_COLUMNS},
		${EFFECTIVE_STATUS} AS effective_status,
		${STOCK_COLUMNS},
		(SELECT count(*) ${FROM_BAG_SHOTS}) AS shot_count,
		(SELECT total(shot.dose_g) ${FROM_BAG_SHOTS}) - ${ALREADY_DEDUCTED_GRAMS} AS dosed_g,
		(SELECT min(shot.sort_value) ${FROM_BAG_SHOTS}) AS first_pulled_at
	FROM live_bags record`;

function parseBag(row: BagRow): Bag {
	const bag = parseRecordView<"bags">(row);
	// A shot can be logged with a time before the stored opened_at.
	const [openedAt = null] = [bag.opened_at, row.first_pulled_at].filter(Boolean).sort();
	const consumedGrams = row.dosed_g + row.used_g - row.offset_g;
	return {
		...bag,
		status: row.effective_status,
		opened_at: openedAt,
		shotCount: row.shot_count,
		dosedGrams: row.dosed_g,
		usedGrams: row.used_g,
		consumedGrams,
		remainingGrams: computeRemainingGrams(bag, consumedGrams),
		portionBatches: JSON.parse(row.portion_batches) as PortionBatch[],
		isLastShotFromPortion: row.is_last_shot_from_portion === 1,
	};
}

function buildConditions(teamId: string, { status, searchQuery = "" }: BagFilter): Sql[] {
	const conditions = [sql`record.team_id = ${teamId}`];
	if (status) conditions.push(STATUS_CONDITIONS[status]);
	return [...conditions, ...splitSearchTerms(searchQuery).map(buildTermCondition)];
}

export function createBagAdapter(database: AccountDatabase): BagGateway {
	const reader = createRecordReader(database, SELECT_BAGS, parseBag);
	return {
		listBags: ({ accountId, teamId }, filter, page) =>
			reader.readPage(accountId, buildConditions(teamId, filter), page),

		findBag: reader.findRecord,

		async countBagsByStatus({ accountId, teamId }, searchQuery) {
			const selectCount = (status: BagStatus) => sql`
				SELECT count(*) FROM live_bags record WHERE ${joinConditions(buildConditions(teamId, { status, searchQuery }))}`;
			const [counts] = await database.executeSql<Record<BagStatus, number>>(
				accountId,
				sql`
					SELECT (${selectCount("open")}) AS open,
						(${selectCount("unopened")}) AS unopened,
						(${selectCount("completed")}) AS completed`,
			);
			return { open: 0, unopened: 0, completed: 0, ...counts };
		},

		async findTopRatedShotId({ accountId, teamId }, bagId, authorId) {
			const [row] = await database.executeSql<{ id: string }>(
				accountId,
				sql`
					SELECT id FROM live_shots
					WHERE bag_id = ${bagId} AND team_id = ${teamId} AND fields ->> '$.rating' IS NOT NULL
						AND ${authorId ? sql`+(fields ->> '$.author_id') = ${authorId}` : sql`TRUE`}
					ORDER BY fields ->> '$.rating' DESC, sort_value DESC LIMIT 1`,
			);
			return row?.id ?? null;
		},
	};
}
