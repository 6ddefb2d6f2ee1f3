import { lightFormat } from "date-fns/lightFormat";

import type { Consumption, StockGateway } from "@/app/core/stock/stock.gateway";
import { computeRemainingGrams } from "@/contract/bagStock";

import type { AccountDatabase } from "./AccountDatabase";
import { createRecordReader } from "./recordReader";
import { parseRecordView, RECORD_VIEW_SELECTION } from "./recordViews";
import { sql } from "./sql";
import { IS_SUPERSEDED_USE, OFFSET_GRAMS, USED_GRAMS } from "./stockColumns";

const SELECT_USES = {
	columns: RECORD_VIEW_SELECTION,
	clauses: sql`
		FROM (SELECT * FROM live_coffee_uses used WHERE used.fields ->> '$.amount_g' > 0 AND NOT ${IS_SUPERSEDED_USE}) record`,
};

type StockRow = Record<"weight_g" | "adjustment_g" | "consumed_g", number>;

export function createStockAdapter(database: AccountDatabase): StockGateway {
	const reader = createRecordReader(database, SELECT_USES, parseRecordView<"coffee_uses">);
	return {
		listCoffeeUses: ({ accountId, teamId }, bagId, page) =>
			reader.readPage(
				accountId,
				[sql`record.team_id = ${teamId}`, sql`record.fields ->> '$.bag_id' = ${bagId}`],
				page,
			),

		findCoffeeUse: reader.findRecord,

		async sumGramsAtHome({ accountId, teamId }) {
			const bags = await database.selectRows<StockRow>(accountId, {
				columns: {
					weight_g: sql`record.fields ->> '$.weight_g'`,
					adjustment_g: sql`record.fields ->> '$.adjustment_g'`,
					consumed_g: sql`
						(SELECT total(dose_mg) / 1000 FROM bag_totals WHERE bag_id = record.id AND team_id = record.team_id)
						+ ${USED_GRAMS} - ${OFFSET_GRAMS}`,
				},
				clauses: sql`
					FROM live_bags record WHERE record.team_id = ${teamId} AND unlikely(record.status IN ('open', 'unopened'))`,
			});
			return bags.reduce((grams, bag) => grams + computeRemainingGrams(bag, bag.consumed_g), 0);
		},

		async readConsumption({ accountId, teamId }, { start, end }) {
			const [row] = await database.selectRows<Consumption>(accountId, {
				columns: {
					consumedGrams: sql`(
						SELECT total(dose_g) FROM live_shots
						WHERE team_id = ${teamId} AND sort_value BETWEEN ${start.toISOString()} AND ${end.toISOString()}
					) + (
						SELECT total(used.fields ->> '$.amount_g') FROM live_coffee_uses used
						WHERE used.team_id = ${teamId} AND used.sort_value >= ${start.toISOString()}
							AND used.fields ->> '$.use_date' >= ${lightFormat(start, "yyyy-MM-dd")}
							AND used.fields ->> '$.purpose' <> 'gift' AND NOT ${IS_SUPERSEDED_USE}
					)`,
					firstPulledAt: sql`(SELECT min(sort_value) FROM live_shots WHERE team_id = ${teamId})`,
				},
			});
			return { consumedGrams: 0, firstPulledAt: null, ...row };
		},
	};
}
