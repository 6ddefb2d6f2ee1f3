import type { z } from "zod";

import { parseStoredValue } from "@/app/core/device/parseStoredValue";
import type { JournalTransaction, KeyValueGateway, ValueScope } from "@/app/core/journal/journal.gateway";

import type { AccountDatabase } from "./AccountDatabase";
import { type ExecuteSql, sql } from "./sql";

// The team_id of a value that belongs to the account.
const NO_TEAM_ID = "";

type ValueStore = Pick<JournalTransaction, "readValue" | "writeValue" | "deleteValue">;

export function createValueStore(executeSql: ExecuteSql, { teamId = NO_TEAM_ID }: ValueScope): ValueStore {
	return {
		async readValue(key, schema) {
			const statement = sql`SELECT value FROM key_values WHERE team_id = ${teamId} AND key = ${key}`;
			const [row] = await executeSql<{ value: string }>(statement);
			return row ? parseStoredValue(schema, row.value) : null;
		},

		async writeValue(key, value) {
			await executeSql(sql`REPLACE INTO key_values VALUES (${teamId}, ${key}, ${JSON.stringify(value)})`);
		},

		async deleteValue(key) {
			await executeSql(sql`DELETE FROM key_values WHERE team_id = ${teamId} AND key = ${key}`);
		},
	};
}

export function createKeyValueAdapter(database: AccountDatabase): KeyValueGateway {
	const openStore = (scope: ValueScope) =>
		createValueStore((statement) => database.executeSql(scope.accountId, statement), scope);
	return {
		readValue: (scope, key, schema) => openStore(scope).readValue(key, schema),
		writeValue: (scope, key, value) => openStore(scope).writeValue(key, value),
		deleteValue: (scope, key) => openStore(scope).deleteValue(key),

		async readValues<Values>(
			{ accountId, teamId = NO_TEAM_ID }: ValueScope,
			schemasByKey: Record<keyof Values, z.ZodType>,
		) {
			const keysJson = JSON.stringify(Object.keys(schemasByKey));
			const rows = await database.executeSql<{ key: string; value: string }>(
				accountId,
				sql`
					SELECT key, value FROM key_values
					WHERE team_id = ${teamId} AND key IN (SELECT value FROM json_each(${keysJson}))`,
			);
			const entries = Object.entries<z.ZodType>(schemasByKey).map(([key, schema]) => {
				const row = rows.find((candidate) => candidate.key === key);
				return [key, row ? parseStoredValue(schema, row.value) : null];
			});
			return Object.fromEntries(entries) as Values;
		},
	};
}
