import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { LosingVersion } from "@/contract/api/sync";

/** The other unsynced records that Discard would change. */
export interface DiscardEffects {
	/** Those that cannot exist without the discarded record, and are discarded too. */
	dependents: StoredRecord[];
	/** Those that stay, each without its reference. */
	unlinkedRecords: StoredRecord[];
}

export interface RejectionItem extends DiscardEffects {
	record: StoredRecord;
	/** Set when the record itself is synced, and this attachment of it is not. */
	attachment?: StoredAttachment;
}

export interface Conflict {
	record: StoredRecord;
	loser: LosingVersion;
}

export interface ConflictItem extends Conflict {
	/** All that has been taken from a bag, and 0 for any other record. */
	consumedGrams: number;
	/** When a file lost, the one that its slot holds instead. */
	keptFile?: StoredAttachment;
}

/** The names of the records that the items refer to, by id. */
export type RecordNames = Record<string, string>;

export interface Review {
	rejections: RejectionItem[];
	conflicts: ConflictItem[];
	names: RecordNames;
}
