import { parseStoredValue } from "@/app/core/device/parseStoredValue";
import type { JournalTransaction, KeyValueGateway, ValueScope } from "@/app/core/journal/journal.gateway";

import type { AccountDatabase } from "./AccountDatabase";
import { type ExecuteSql, sql, type Sql } from "./sql";

// The team_id of a value that belongs to the account.
const NO_TEAM_ID = "";

type ValueStore = Pick<JournalTransaction, "readValue" | "writeValue" | "deleteValue">;

function buildValueSource(teamId: string, key: string): Sql {
	return sql`FROM key_values WHERE team_id = ${teamId} AND key = ${key}`;
}

export function createValueStore(executeSql: ExecuteSql, { teamId = NO_TEAM_ID }: ValueScope): ValueStore {
	return {
		async readValue(key, schema) {
			const [row] = await executeSql<{ value: string }>(sql`SELECT value ${buildValueSource(teamId, key)}`);
			return row ? parseStoredValue(schema, row.value) : null;
		},

		async writeValue(key, value) {
			await executeSql(sql`REPLACE INTO key_values VALUES (${teamId}, ${key}, ${JSON.stringify(value)})`);
		},

		async deleteValue(key) {
			await executeSql(sql`DELETE ${buildValueSource(teamId, key)}`);
		},
	};
}

export function createKeyValueAdapter(database: AccountDatabase): KeyValueGateway {
	const openStore = (scope: ValueScope) =>
		createValueStore((statement) => database.executeSql(scope.accountId, statement), scope);
	return {
		async readValue({ accountId, teamId = NO_TEAM_ID }, key, schema) {
			const [row] = await database.selectRows<{ value: string }>(accountId, {
				columns: { value: sql`value` },
				clauses: buildValueSource(teamId, key),
			});
			return row ? parseStoredValue(schema, row.value) : null;
		},
		writeValue: (scope, key, value) => openStore(scope).writeValue(key, value),
		deleteValue: (scope, key) => openStore(scope).deleteValue(key),
	};
}
