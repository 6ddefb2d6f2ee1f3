// An unsent attachment replaces the file that its record last named.
export const ADD_EDIT_TRACKING = `
	ALTER TABLE records ADD COLUMN field_edits TEXT;
	ALTER TABLE attachments ADD COLUMN base_path TEXT;

	UPDATE attachments SET base_path = (
		SELECT coalesce(fields ->> (slot || '_path'), '') FROM records
		WHERE id = record_id AND records.table_name = attachments.table_name AND records.team_id = attachments.team_id
	) WHERE sync_status <> 'synced' AND path IS NULL;
`;
