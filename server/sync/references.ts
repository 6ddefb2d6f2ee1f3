import { sql } from "kysely";

import type { TableName } from "@/contract/records";

import type { TeamWriter } from "./writeTeam";

/** Returns those of `ids` in `table` that a live shot or setup refers to. */
export async function findReferencedIds(
	{ transaction, teamId }: TeamWriter,
	table: TableName,
	ids: string[],
): Promise<Set<string>> {
	if (table === "shots" || ids.length === 0) return new Set();
	const whereLive = sql`where team_id = ${teamId} and deleted_at is null`;
	const selectReferences = {
		bags: sql`select bag_id from shots ${whereLive}`,
		setups: sql`select setup_id from shots ${whereLive}`,
		equipment: sql`
			select unnest(equipment_ids) from shots ${whereLive}
			union all select unnest(accessory_ids || array[grinder_id, basket_id, machine_id]) from setups ${whereLive}`,
	};
	const { rows } = await sql<{ id: string }>`
		select distinct id from (${selectReferences[table]}) as reference (id) where id = any(${ids}::uuid[])
	`.execute(transaction);
	return new Set(rows.map(({ id }) => id));
}
