import type { BagDates } from "@/contract/roastAge";
import type { BagCoffee, DialInGateway } from "@/app/core/dialIn/dialIn.gateway";
import { buildSearchText } from "@/app/core/journal/searchText";

import type { AccountDatabase } from "./AccountDatabase";
import { buildGrinderShotClauses } from "./grinders.adapter";
import { sql } from "./sql";

// Keeps the cost of a starting recipe the same for any journal.
const SAME_COFFEE_BAG_COUNT = 100;

const MAX_CODE_POINT = "\u{10FFFF}";

/** `past_freezes` and `batches` are JSON. */
type FreezeDatesRow = Omit<BagDates, "past_freezes"> & { id: string; past_freezes: string; batches: string };

export function createDialInAdapter(database: AccountDatabase): DialInGateway {
	return {
		async listFreezeDates({ accountId, teamId }, filter, page) {
			const rows = await database.selectRows<FreezeDatesRow>(accountId, {
				columns: {
					id: sql`bag.id`,
					roast_date: sql`bag.fields ->> '$.roast_date'`,
					freeze_date: sql`bag.fields ->> '$.freeze_date'`,
					thaw_date: sql`bag.fields ->> '$.thaw_date'`,
					past_freezes: sql`coalesce(bag.fields ->> '$.past_freezes', '[]')`,
					batches: sql`(
						SELECT json_group_object(batch.id, batch.fields ->> '$.freeze_date') FROM live_portion_batches batch
						WHERE batch.fields ->> '$.bag_id' = +bag.id AND batch.team_id = bag.team_id
					)`,
				},
				clauses: sql`
					FROM (
						SELECT DISTINCT bag_id FROM (SELECT record.bag_id ${buildGrinderShotClauses(teamId, filter, page)})
					) shots
					CROSS JOIN live_bags bag ON bag.id = shots.bag_id AND bag.team_id = ${teamId}`,
				isCached: true,
			});
			return rows.map(({ past_freezes, batches, ...bag }) => ({
				...bag,
				past_freezes: JSON.parse(past_freezes) as BagDates["past_freezes"],
				freezeDatesByBatchId: JSON.parse(batches) as Record<string, string>,
			}));
		},

		listBagCoffees({ accountId, teamId }, { roaster, name }, bagIds) {
			// A bag's search text starts with its roaster and name.
			const prefix = buildSearchText("bags", { roaster, name });
			const sameCoffeeBags = sql`
				SELECT id FROM live_bags
				WHERE team_id = ${teamId} AND search_text BETWEEN ${prefix} AND ${prefix + MAX_CODE_POINT}
				ORDER BY search_text DESC, sort_value DESC LIMIT ${SAME_COFFEE_BAG_COUNT}`;
			return database.selectRows<BagCoffee>(accountId, {
				columns: {
					id: sql`bag.id`,
					roaster: sql`bag.fields ->> '$.roaster'`,
					name: sql`bag.fields ->> '$.name'`,
					roast_level: sql`bag.fields ->> '$.roast_level'`,
				},
				clauses: sql`
					FROM (
						SELECT value AS id FROM json_each(${JSON.stringify(bagIds)}) UNION SELECT id FROM (${sameCoffeeBags})
					) candidates
					CROSS JOIN live_bags bag ON bag.id = candidates.id AND bag.team_id = ${teamId}
					ORDER BY bag.sort_value DESC, bag.id DESC`,
			});
		},
	};
}
