import { sql } from "kysely";

import type { PushRecord, ServerRecord } from "@/contract/api/sync";
import { convertDeductedBrews } from "@/contract/deductedBrews";
import type { TableName } from "@/contract/records";
import { IMPORT_TIMESTAMP, isPurged } from "@/contract/versions";
import type { Database } from "@/server/db/database";

import type { TeamWriter } from "./writeTeam";

// Translates between uses and the lists that release 1.0 keeps on a bag. See `contract/deductedBrews.ts`.

/** About 2 MB of JSON. */
const MAX_BREWS_PER_RESPONSE = 50_000;

/** Only a bag that is new to the server gives `uses`, because an import never changes a stored bag's lists. */
export async function convertPushedBags(writer: TeamWriter, pushedRecords: PushRecord[]) {
	const conversions = pushedRecords.map((record) => {
		if (record.table !== "bags") return { record, uses: [] };
		const { fields, uses } = convertDeductedBrews(record.id, record.fields);
		return { record: { ...record, fields }, uses };
	});
	const importedBags = conversions.filter(({ uses }) => uses.length > 0);
	const storedIds = new Set(
		(await writer.findRecords(importedBags.map(({ record }) => record))).map(({ id }) => id),
	);
	return {
		records: conversions.map(({ record }) => record),
		uses: importedBags
			.flatMap(({ record, uses }) => (storedIds.has(record.id) ? [] : uses))
			.map((use): PushRecord => ({ ...use, updated_at: IMPORT_TIMESTAMP, deleted_at: null })),
	};
}

/** Adds the lists to each bag in `records`, in place, unless the client syncs uses. */
export async function addDeductedBrews(
	database: Database,
	{ teamId, tables }: { teamId: string; tables: readonly TableName[] },
	records: ServerRecord[],
): Promise<void> {
	const bags = records.filter((record) => record.table === "bags" && !isPurged(record));
	if (bags.length === 0 || tables.includes("coffee_uses")) return;
	const { rows } = await sql<{ bag_id: string; shot_ids: string[]; doses_g: number[] }>`
		select bag_id, json_agg(shot_id order by changed_at) as shot_ids, json_agg(offset_g order by changed_at) as doses_g
		from (
			select bag_id, shot_id, offset_g, changed_at from coffee_uses
			where team_id = ${teamId} and bag_id = any(${bags.map(({ id }) => id)}::uuid[])
				and offset_g > 0 and shot_id is not null and deleted_at is null
			limit ${MAX_BREWS_PER_RESPONSE}
		) brew group by bag_id
	`.execute(database);
	const listsByBagId = new Map(rows.map((row) => [row.bag_id, row]));
	for (const bag of bags) {
		const lists = listsByBagId.get(bag.id);
		const isAdjustedByImport = bag.fields.adjustment_g !== 0 && bag.fields.remaining_set_at === null;
		const emptyList = isAdjustedByImport ? [] : null;
		bag.fields = {
			...bag.fields,
			deducted_shot_ids: lists?.shot_ids ?? emptyList,
			deducted_doses_g: lists?.doses_g ?? emptyList,
		};
	}
}
