import type { LosingVersion, RecordVersion } from "@/contract/api/sync";
import type { FieldsByTable, RecordKey, TableName } from "@/contract/records";

/** One team's journal in one account's database. */
export interface JournalScope {
	accountId: string;
	teamId: string;
}

export type SyncStatus = "synced" | "pending" | "error";

/** A record as the device stores it, live or deleted, with its sync state. */
export interface StoredRecord extends RecordKey, RecordVersion {
	syncStatus: SyncStatus;
	/** `updated_at` of the server version that this record derives from. Null before the first sync. */
	baseUpdatedAt: string | null;
	/** The server's version of a record that is not synced, for Discard. */
	serverVersion: RecordVersion | null;
	/** Why the server rejected the record, while `syncStatus` is "error". */
	rejectionReason: string | null;
	/** The versions that lost to a concurrent edit, for Review. */
	conflicts?: LosingVersion[];
	/** The losing versions that the user restored or dismissed, until the server acknowledges that. */
	resolvedEditIds?: string[];
}

export type StoredShot = StoredRecord & { fields: FieldsByTable["shots"] };

/** The live shots of some periods, each from its start to before its end, or of a bag; or the unpurged deleted shots. */
export type StoredShotFilter =
	{ periods: [start: string, end: string][] } | { bagId: string } | { isDeleted: true };

/** A live record as screens read it. */
export type RecordView<Table extends TableName> = FieldsByTable[Table] & {
	id: string;
	syncStatus: SyncStatus;
};

export interface SyncState {
	cursor: string | null;
	checkpoint: string | null;
	/** The tables of which the device holds every change up to `cursor`. */
	pulledTables: readonly string[];
	/** The server's clock minus the device's, at the last response. */
	clockOffsetMs: number;
	lastSyncedAt: string | null;
}

/** The sort key of the last row of a page. */
export interface PageCursor {
	sortValue: string;
	id: string;
	/** For a list that consists of several groups, each with an order of its own. */
	groupIndex?: number;
}

export interface Page<Item> {
	items: Item[];
	nextCursor: PageCursor | null;
}

export interface PageRequest {
	cursor: PageCursor | null;
	limit: number;
}
