import type { BagCoffee, DialInGateway } from "@/app/core/dialIn/dialIn.gateway";
import { buildSearchText } from "@/app/core/journal/searchText";

import type { AccountDatabase } from "./AccountDatabase";
import { sql } from "./sql";

// Keeps the cost of a starting recipe the same for any journal.
const SAME_COFFEE_BAG_COUNT = 100;

const MAX_CODE_POINT = "\u{10FFFF}";

export function createDialInAdapter(database: AccountDatabase): DialInGateway {
	return {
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
