import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { LosingVersion } from "@/contract/api/sync";

export interface RejectionItem {
	record: StoredRecord;
	/** Set when the record itself is synced, and this attachment of it is not. */
	attachment?: StoredAttachment;
	/** The unsynced records that Discard would change too. */
	dependents: StoredRecord[];
}

export interface ConflictItem {
	record: StoredRecord;
	loser: LosingVersion;
}

/** The names of bags, setups and equipment, by id. */
export type RecordNames = Record<string, string>;

export interface Review {
	rejections: RejectionItem[];
	conflicts: ConflictItem[];
	names: RecordNames;
}
