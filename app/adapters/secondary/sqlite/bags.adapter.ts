import type { Bag, BagFilter, BagGateway } from "@/app/core/bags/bags.gateway";
import { splitSearchTerms } from "@/app/core/journal/searchText";
import type { BagStatus } from "@/contract/bag";
import { computeRemainingGrams } from "@/contract/bagStock";

import type { AccountDatabase } from "./AccountDatabase";
import {
	buildPage,
	buildPageClauses,
	parseRecordView,
	RECORD_VIEW_COLUMNS,
	type RecordViewRow,
} from "./recordViews";
import { sql, type Sql } from "./sql";

interface BagRow extends RecordViewRow {
	effective_status: BagStatus;
	shot_count: number;
	dosed_g: number;
	first_pulled_at: string | null;
}

const FROM_BAG_SHOTS = sql`FROM live_shots shot WHERE shot.bag_id = record.id AND shot.team_id = record.team_id`;

// Saving a shot does not write its bag, so the stored status can lag until the next pull.
const EFFECTIVE_STATUS = sql`
	CASE WHEN record.status = 'unopened' AND EXISTS (SELECT 1 ${FROM_BAG_SHOTS}) THEN 'open' ELSE record.status END`;

const SELECT_BAGS = sql`
	SELECT ${RECORD_VIEW_COLUMNS},
		${EFFECTIVE_STATUS} AS effective_status,
		(SELECT count(*) ${FROM_BAG_SHOTS}) AS shot_count,
		(SELECT total(shot.dose_g) ${FROM_BAG_SHOTS}) AS dosed_g,
		(SELECT min(shot.sort_value) ${FROM_BAG_SHOTS}) AS first_pulled_at
	FROM live_bags record`;

function parseBag(row: BagRow): Bag {
	const bag = parseRecordView<"bags">(row);
	return {
		...bag,
		status: row.effective_status,
		opened_at: bag.opened_at ?? row.first_pulled_at,
		shotCount: row.shot_count,
		dosedGrams: row.dosed_g,
		remainingGrams: computeRemainingGrams(bag, row.dosed_g),
	};
}

function buildConditions(teamId: string, { status, searchQuery = "" }: BagFilter): Sql[] {
	const conditions = [sql`record.team_id = ${teamId}`];
	if (status) {
		// The condition on the stored status is redundant, but it lets SQLite use the status index.
		conditions.push(
			status === "open"
				? sql`unlikely(record.status IN ('open', 'unopened'))`
				: sql`record.status = ${status}`,
		);
		conditions.push(sql`${EFFECTIVE_STATUS} = ${status}`);
	}
	for (const term of splitSearchTerms(searchQuery)) conditions.push(sql`instr(record.search_text, ${term})`);
	return conditions;
}

export function createBagAdapter(database: AccountDatabase): BagGateway {
	return {
		async listBags({ accountId, teamId }, filter, page) {
			const statement = sql`${SELECT_BAGS} ${buildPageClauses(buildConditions(teamId, filter), page)}`;
			return buildPage(await database.executeSql<BagRow>(accountId, statement), page, parseBag);
		},

		async findBag({ accountId, teamId }, id) {
			const statement = sql`${SELECT_BAGS} WHERE record.team_id = ${teamId} AND record.id = ${id}`;
			const [row] = await database.executeSql<BagRow>(accountId, statement);
			return row ? parseBag(row) : null;
		},

		async countBagsByStatus({ accountId, teamId }) {
			const rows = await database.executeSql<{ effective_status: BagStatus; bag_count: number }>(
				accountId,
				sql`
					SELECT ${EFFECTIVE_STATUS} AS effective_status, count(*) AS bag_count
					FROM live_bags record WHERE record.team_id = ${teamId} GROUP BY effective_status`,
			);
			const counts = { open: 0, unopened: 0, completed: 0 };
			for (const row of rows) counts[row.effective_status] = row.bag_count;
			return counts;
		},
	};
}
