import type { BagDates } from "@/contract/roastAge";
import type { BagCoffee, DialInGateway } from "@/app/core/dialIn/dialIn.gateway";
import { buildSearchText } from "@/app/core/journal/searchText";

import type { AccountDatabase } from "./AccountDatabase";
import { sql } from "./sql";

// Keeps the cost of a starting recipe the same for any journal.
const SAME_COFFEE_BAG_COUNT = 100;

const MAX_CODE_POINT = "\u{10FFFF}";

/** `past_freezes` and `batches` are JSON. */
type FreezeDatesRow = Omit<BagDates, "past_freezes"> & { id: string; past_freezes: string; batches: string };

export function createDialInAdapter(database: AccountDatabase): DialInGateway {
	return {
		async listFreezeDates({ accountId, teamId }, bagIds) {
			const rows = await database.selectCachedRows<FreezeDatesRow>(
				accountId,
				sql`
					SELECT bag.id,
						bag.fields ->> '$.roast_date' AS roast_date,
						bag.fields ->> '$.freeze_date' AS freeze_date,
						bag.fields ->> '$.thaw_date' AS thaw_date,
						coalesce(bag.fields ->> '$.past_freezes', '[]') AS past_freezes,
						(
							SELECT json_group_object(batch.id, batch.fields ->> '$.freeze_date') FROM live_portion_batches batch
							WHERE batch.fields ->> '$.bag_id' = +bag.id AND batch.team_id = bag.team_id
						) AS batches
					FROM json_each(${JSON.stringify([...new Set(bagIds)])}) requested
					CROSS JOIN live_bags bag ON bag.id = requested.value AND bag.team_id = ${teamId}`,
			);
			return rows.map(({ past_freezes, batches, ...bag }) => ({
				...bag,
				past_freezes: JSON.parse(past_freezes) as BagDates["past_freezes"],
				freezeDatesByBatchId: JSON.parse(batches) as Record<string, string>,
			}));
		},

		listBagCoffees({ accountId, teamId }, { roaster, name }, bagIds) {
			// A bag's search text starts with its roaster and name.
			const prefix = buildSearchText("bags", { roaster, name });
			return database.executeSql<BagCoffee>(
				accountId,
				sql`
					WITH same_coffee_bags AS (
						SELECT id FROM live_bags
						WHERE team_id = ${teamId} AND search_text BETWEEN ${prefix} AND ${prefix + MAX_CODE_POINT}
						ORDER BY search_text DESC, sort_value DESC LIMIT ${SAME_COFFEE_BAG_COUNT}
					), candidates AS (
						SELECT value AS id FROM json_each(${JSON.stringify(bagIds)}) UNION SELECT id FROM same_coffee_bags
					)
					SELECT bag.id,
						bag.fields ->> '$.roaster' AS roaster,
						bag.fields ->> '$.name' AS name,
						bag.fields ->> '$.roast_level' AS roast_level
					FROM candidates
					CROSS JOIN live_bags bag ON bag.id = candidates.id AND bag.team_id = ${teamId}
					ORDER BY bag.sort_value DESC, bag.id DESC`,
			);
		},
	};
}
