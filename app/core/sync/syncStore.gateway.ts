import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { JournalScope, StoredPhoto, StoredRecord, SyncState } from "@/app/core/journal/journal.model";
import type { RecordKey } from "@/contract/records";

export interface SyncCounts {
	/** A shot and its photo count as one change. */
	pendingCount: number;
	rejectedCount: number;
	conflictCount: number;
}

export interface UnsyncedWork {
	recordCount: number;
	photoCount: number;
}

export type UnsyncedRecordKey = Pick<StoredRecord, "table" | "id" | "deleted_at" | "syncStatus">;

export interface SyncTransaction extends JournalTransaction {
	writeSyncState(state: SyncState): Promise<void>;
	readSyncCounts(): Promise<SyncCounts>;
	/** Pending and rejected records, oldest first. */
	listUnsyncedKeys(): Promise<UnsyncedRecordKey[]>;
	/** Live records that refer to `parent` and are pending or rejected, newest first. */
	listUnsyncedChildren(parent: RecordKey): Promise<StoredRecord[]>;
	/** Records that the stored version of each record is the server's. */
	markRecordsSynced(keys: RecordKey[]): Promise<void>;
	/** Marks every record as pending, and every photo or photo removal that the device can send again. */
	markAllPending(): Promise<void>;
	/** Rejected records first, then records with a conflict. */
	listRecordsToReview(limit: number): Promise<StoredRecord[]>;
	/** Synced tombstones that still have their fields and were deleted before `threshold`. */
	listExpiredTombstones(threshold: string, limit: number): Promise<StoredRecord[]>;
	/** Leaves no tombstones. */
	eraseRecords(keys: RecordKey[]): Promise<void>;
	erasePhotos(shotIds: string[]): Promise<void>;
	/** Erases the team's records, photo rows, values and sync state. */
	eraseTeam(): Promise<void>;
	/** The ids of the live, synced shots whose photo has `syncStatus`. */
	listPhotoShotIds(syncStatus: "pending" | "error"): Promise<string[]>;
	/** Photos of live shots that lack their full-size file: those without a thumbnail first, then newest first. */
	listMissingPhotos(excludedShotIds: string[], limit: number): Promise<StoredPhoto[]>;
	/** The file names in the photo rows of all the account's teams. */
	listPhotoFileNames(): Promise<string[]>;
}

/** The parts of the device's database that only sync uses. */
export interface SyncStoreGateway {
	runTransaction<Result>(
		scope: JournalScope,
		work: (transaction: SyncTransaction) => Promise<Result>,
	): Promise<Result>;
	/** Without `teamId`, it counts over all the account's teams. */
	countUnsyncedWork(accountId: string, teamId?: string): Promise<UnsyncedWork>;
}
