import { sql } from "kysely";

import type { ServerRecord } from "@/contract/api/sync";
import type { TableName } from "@/contract/records";
import { listParentKeys, listReferencesTo, type Reference, unlinkParents } from "@/contract/references";

import { selectTeamRows, toServerRecord } from "./recordRows";
import type { TeamWriter } from "./writeTeam";

function selectLiveChildren({ transaction, teamId }: TeamWriter, reference: Reference, parentIds: string[]) {
	const column = sql.id(reference.fieldName);
	return selectTeamRows(transaction, teamId, reference.childTable)
		.where("deleted_at", "is", null)
		.where(
			reference.isList
				? sql<boolean>`${column} && ${parentIds}::uuid[]`
				: sql<boolean>`${column} = any(${parentIds}::uuid[])`,
		);
}

/** Returns those of `ids` in `table` whose deletion a live record restricts. */
export async function findIdsInUse(
	writer: TeamWriter,
	table: TableName,
	ids: string[],
): Promise<Set<string>> {
	if (ids.length === 0) return new Set();
	const referencedIds = new Set<string>();
	for (const reference of listReferencesTo(table, "restrict")) {
		const column = sql.id<string>(reference.fieldName);
		const rows = await selectLiveChildren(writer, reference, ids)
			.select((reference.isList ? sql<string>`unnest(${column})` : column).as("parentId"))
			.distinct()
			.execute();
		for (const { parentId } of rows) referencedIds.add(parentId);
	}
	return new Set(ids.filter((id) => referencedIds.has(id)));
}

/**
 * Makes the deletion of `tombstones` final for the live records that refer to them. `updated_at` stays, so this
 * wins over no edit. A cascading child takes its parent's `deleted_at`, which makes it due for the purge too.
 */
export async function detachChildren(writer: TeamWriter, table: TableName, tombstones: ServerRecord[]) {
	const deletedAtById = new Map(tombstones.map(({ id, deleted_at }) => [id, deleted_at]));

	function detachChild(child: ServerRecord, reference: Reference): ServerRecord {
		const keys = listParentKeys(child).filter(
			(key) => key.reference === reference && deletedAtById.has(key.id),
		);
		if (reference.onDelete === "unlink") return unlinkParents(child, keys);
		const [deleted_at = null] = keys.map(({ id }) => deletedAtById.get(id));
		return { ...child, deleted_at };
	}

	for (const reference of [...listReferencesTo(table, "unlink"), ...listReferencesTo(table, "cascade")]) {
		const rows = await selectLiveChildren(writer, reference, [...deletedAtById.keys()])
			.selectAll()
			.execute();
		await writer.putRecords(
			rows.map((row) => detachChild(toServerRecord(reference.childTable, row), reference)),
		);
	}
}
