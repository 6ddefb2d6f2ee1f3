import type { StoredRecord } from "@/app/core/journal/journal.model";
import { buildSearchText } from "@/app/core/journal/searchText";

import { type ExecuteSql, sql } from "../sql";
import { addShotWords } from "./shotWords";

/** Oldest first, because ascending keys fill the pages of an index, and descending keys leave them half empty. */
function buildSortedEntries(records: StoredRecord[]) {
	return records
		.map((record) => ({
			record,
			searchText: buildSearchText(record.table, record.fields),
			sortValue: String(record.fields.pulled_at ?? record.fields.created_at),
		}))
		.sort(
			(left, right) => Number(left.sortValue > right.sortValue) - Number(left.sortValue < right.sortValue),
		);
}

export async function putRecords(executeSql: ExecuteSql, teamId: string, records: StoredRecord[]) {
	if (records.length === 0) return;
	const entries = buildSortedEntries(records);
	const shotEntries = entries.filter(({ record }) => record.table === "shots");
	await addShotWords(executeSql, teamId, shotEntries);

	// Arrays in column order, which SQLite reads twice as fast as objects.
	const rows = entries.map(({ record, searchText }) => [
		record.table,
		record.id,
		record.updated_at,
		record.deleted_at,
		searchText,
		record.syncStatus,
		record.baseUpdatedAt,
		record.serverVersion,
		record.rejectionReason,
		record.edit_id,
		record.prior_edit_ids,
		record.resolvedEditIds,
		record.conflicts?.length ? record.conflicts : null,
		record.field_edits,
	]);
	// Inside `rows`, SQLite would parse and format the fields once more.
	const fieldObjects = entries.map(({ record }) => record.fields);
	// One statement over json_each is about ten times faster than one statement per row.
	// Without MATERIALIZED, json_each would format the whole row as text again for each column.
	await executeSql(sql`
		WITH input_rows AS MATERIALIZED (SELECT key, jsonb(value) AS cells FROM json_each(${JSON.stringify(rows)}))
		INSERT INTO records (
			team_id, fields, table_name, id, updated_at, deleted_at, search_text,
			sync_status, base_updated_at, server_version, rejection_reason,
			edit_id, prior_edit_ids, resolved_edit_ids, conflicts, field_edits
		)
		SELECT ${teamId}, field_objects.value,
			cells ->> '$[0]', cells ->> '$[1]', cells ->> '$[2]', cells ->> '$[3]', cells ->> '$[4]',
			cells ->> '$[5]', cells ->> '$[6]', cells ->> '$[7]', cells ->> '$[8]', cells ->> '$[9]',
			cells ->> '$[10]', cells ->> '$[11]', cells ->> '$[12]', cells ->> '$[13]'
		FROM json_each(${JSON.stringify(fieldObjects)}) field_objects CROSS JOIN input_rows USING (key) WHERE TRUE
		ON CONFLICT DO UPDATE SET
			fields = excluded.fields, updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
			search_text = excluded.search_text, sync_status = excluded.sync_status,
			base_updated_at = excluded.base_updated_at, server_version = excluded.server_version,
			rejection_reason = excluded.rejection_reason, edit_id = excluded.edit_id,
			prior_edit_ids = excluded.prior_edit_ids, resolved_edit_ids = excluded.resolved_edit_ids,
			conflicts = excluded.conflicts, field_edits = excluded.field_edits`);
}
