export type QuotaName = "records" | "attachments";

/** Returns the SQL that keeps `storage_usage` equal to the sum of `table`'s `byte_count` for each team. */
export function buildStorageUsageTriggers(table: string, quotaName: QuotaName): string {
	const action = `for each statement execute function track_storage_usage('${quotaName}')`;
	return `
		create trigger track_inserts after insert on ${table} referencing new table as new_rows ${action};
		create trigger track_deletes after delete on ${table} referencing old table as old_rows ${action};
		create trigger track_updates after update on ${table}
			referencing old table as old_rows new table as new_rows ${action};`;
}
