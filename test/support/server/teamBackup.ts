import { sql } from "kysely";

import { TABLE_NAMES } from "@/contract/records";
import type { Database } from "@/server/db/database";

const JOURNAL_TABLES = [...TABLE_NAMES, "attachments", "conflict_files", "checkpoints"];

/** Copies the journals of `teamIds`. The returned function puts the copy back, as restoring a backup does. */
export async function backUpTeams(database: Database, ...teamIds: string[]): Promise<() => Promise<void>> {
	const whereTeams = sql`where team_id = any(${teamIds}::uuid[])`;
	const dumps = await database
		.transaction()
		.setIsolationLevel("repeatable read")
		.execute(async (snapshot) => {
			const tableDumps = [];
			for (const table of JOURNAL_TABLES.map((name) => sql.table(name))) {
				const query = sql<{
					json: string | null;
				}>`select json_agg(stored)::text as json from ${table} stored ${whereTeams}`;
				tableDumps.push({ table, json: (await query.execute(snapshot)).rows[0]?.json });
			}
			return tableDumps;
		});

	return () =>
		database.transaction().execute(async (transaction) => {
			for (const { table, json } of dumps) {
				await sql`delete from ${table} ${whereTeams}`.execute(transaction);
				await sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json})`.execute(
					transaction,
				);
			}
		});
}
