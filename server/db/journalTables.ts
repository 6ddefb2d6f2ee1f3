import type { FieldEdit, LosingVersion } from "@/contract/api/sync";
import type { AttachmentSlot } from "@/contract/attachments";
import type { FieldsByTable, RecordFields, TableName } from "@/contract/records";

import type { MigratedColumn } from "./migratedColumns";
import type { QuotaName } from "./storageUsageTriggers";

/** Timestamps are read as PostgreSQL's text. */
export interface RecordColumns {
	team_id: string;
	id: string;
	/** The server's own timestamp of the row's last change. It increases strictly within a team. */
	changed_at: string;
	updated_at: string;
	deleted_at: string | null;
	edit_id: string | null;
	prior_edit_ids: string[] | null;
	field_edits: FieldEdit[] | null;
	conflicts: LosingVersion[] | null;
	/** The path and timestamp of each attachment slot, in one column so that a new slot needs no migration. */
	attachment_fields: RecordFields | null;
	/** The size of the row as JSON. */
	byte_count: number;
}

/** Every field of a purged tombstone is null. */
type RecordTable<Fields> = RecordColumns & { [Name in keyof Fields]: Fields[Name] | null };

type RecordTables = { [Table in TableName]: RecordTable<FieldsByTable[Table]> };

type FieldWithoutColumn = {
	[Table in TableName]: `${Table}.${Exclude<keyof FieldsByTable[Table] & string, MigratedColumn<Table>>}`;
}[TableName];

/** Fails to compile until a migration in `MIGRATIONS` adds each field's column. */
export type AssertColumnsExist<Missing extends never = FieldWithoutColumn> = Missing;

export interface JournalTables extends RecordTables {
	attachments: {
		team_id: string;
		table_name: string;
		record_id: string;
		slot: AttachmentSlot;
		path: string;
		content: Buffer;
		thumbnail: Buffer | null;
		byte_count: number;
		editor_id: string | null;
	};
	/** The files that the records' `conflicts` refer to. */
	conflict_files: {
		team_id: string;
		table_name: string;
		record_id: string;
		path: string;
		content: Buffer;
		byte_count: number;
	};
	storage_usage: { team_id: string; quota_name: QuotaName; byte_count: string };
	checkpoints: { team_id: string; changed_at: string };
}
