import { parseStoredValue } from "@/app/core/device/parseStoredValue";
import type { KeyValueGateway, ValueScope } from "@/app/core/journal/journal.gateway";

import type { AccountDatabase } from "./AccountDatabase";
import { sql, type Sql } from "./sql";

// The team_id of a value that belongs to the account.
const NO_TEAM_ID = "";

export function buildDeleteValueStatement({ teamId = NO_TEAM_ID }: ValueScope, key: string): Sql {
	return sql`DELETE FROM key_values WHERE team_id = ${teamId} AND key = ${key}`;
}

export function createKeyValueAdapter(database: AccountDatabase): KeyValueGateway {
	return {
		async readValue({ accountId, teamId = NO_TEAM_ID }, key, schema) {
			const statement = sql`SELECT value FROM key_values WHERE team_id = ${teamId} AND key = ${key}`;
			const [row] = await database.executeSql<{ value: string }>(accountId, statement);
			return row ? parseStoredValue(schema, row.value) : null;
		},

		async writeValue({ accountId, teamId = NO_TEAM_ID }, key, value) {
			await database.executeSql(
				accountId,
				sql`REPLACE INTO key_values VALUES (${teamId}, ${key}, ${JSON.stringify(value)})`,
			);
		},

		async deleteValue(scope, key) {
			await database.executeSql(scope.accountId, buildDeleteValueStatement(scope, key));
		},
	};
}
