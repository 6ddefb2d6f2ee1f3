import type { AttachmentTransaction } from "@/app/core/attachments/attachmentStore.gateway";
import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { JournalScope, StoredRecord, SyncState } from "@/app/core/journal/journal.model";
import type { AttachmentKey } from "@/contract/attachments";
import type { RecordKey } from "@/contract/records";

export interface SyncCounts {
	/** A record and its attachments count as one change. */
	pendingCount: number;
	rejectedCount: number;
	conflictCount: number;
}

export interface SyncSummary extends SyncCounts {
	/** By the device's clock. Null until the first sync has finished. */
	lastSyncedAt: string | null;
}

export interface WorkspaceSummary extends SyncSummary {
	teamId: string;
}

export interface UnsyncedWork {
	recordCount: number;
	photoCount: number;
}

export type UnsyncedRecordKey = Pick<StoredRecord, "table" | "id" | "deleted_at" | "syncStatus">;

export interface SyncTransaction extends JournalTransaction, AttachmentTransaction {
	writeSyncState(state: SyncState): Promise<void>;
	readSyncCounts(): Promise<SyncCounts>;
	/** Pending and rejected records, oldest first. */
	listUnsyncedKeys(): Promise<UnsyncedRecordKey[]>;
	/** Pending and rejected attachments, without the removals. */
	listUnsentFiles(): Promise<AttachmentKey[]>;
	/** Live records that refer to `parent` and are pending or rejected, newest first. */
	listUnsyncedChildren(parent: RecordKey): Promise<StoredRecord[]>;
	/** Records that the stored version of each record is the server's. */
	markRecordsSynced(keys: RecordKey[]): Promise<void>;
	/** Marks every record as pending, and every attachment or removal that the device can send again. */
	markAllPending(): Promise<void>;
	/** Rejected records first, then records with a conflict. */
	listRecordsToReview(limit: number): Promise<StoredRecord[]>;
	/** Synced tombstones from before `threshold` that still have their fields, and no conflict or unsent file. */
	listExpiredTombstones(threshold: string, limit: number): Promise<StoredRecord[]>;
	/** Leaves no tombstones. */
	eraseRecords(keys: RecordKey[]): Promise<void>;
	/** Erases the team's records, attachment rows, values and sync state. */
	eraseTeam(): Promise<void>;
}

/** The parts of the device's database that only sync uses. */
export interface SyncStoreGateway {
	runTransaction<Result>(
		scope: JournalScope,
		work: (transaction: SyncTransaction) => Promise<Result>,
	): Promise<Result>;
	/** Covers each of the account's workspaces that has synced on this device or has unsynced records. */
	listWorkspaceSummaries(accountId: string): Promise<WorkspaceSummary[]>;
	/** Without `teamId`, it counts over all the account's teams. */
	countUnsyncedWork(accountId: string, teamId?: string): Promise<UnsyncedWork>;
}
