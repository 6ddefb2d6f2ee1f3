import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { LosingVersion } from "@/contract/api/sync";

export interface RejectionItem {
	/** With "rejectedPhoto", `record` is the photo's shot. */
	kind: "rejectedRecord" | "rejectedPhoto";
	record: StoredRecord;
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
