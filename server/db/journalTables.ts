import type { PhotoState } from "@/contract/api/photos";
import type { LosingVersion } from "@/contract/api/sync";
import type { AttachmentSlot } from "@/contract/attachments";
import type { FieldsByTable } from "@/contract/records";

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
	conflicts: LosingVersion[] | null;
}

/** Every field of a purged tombstone is null. */
type RecordTable<Fields> = RecordColumns & { [Name in keyof Fields]: Fields[Name] | null };

export interface JournalTables {
	equipment: RecordTable<FieldsByTable["equipment"]>;
	setups: RecordTable<FieldsByTable["setups"]>;
	bags: RecordTable<FieldsByTable["bags"]>;
	shots: RecordTable<FieldsByTable["shots"] & PhotoState>;
	attachments: {
		team_id: string;
		table_name: string;
		record_id: string;
		slot: AttachmentSlot;
		path: string;
		content: Buffer;
		thumbnail: Buffer | null;
	};
	checkpoints: { team_id: string; changed_at: string };
}
