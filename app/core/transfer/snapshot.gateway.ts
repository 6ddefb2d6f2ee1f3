import type { JournalScope } from "@/app/core/journal/journal.model";
import type { AttachmentSlot } from "@/contract/attachments";
import type { RecordContent, TableName } from "@/contract/records";

/** `slots` lists those that hold an attachment. */
export type SnapshotRecord = RecordContent & { slots: AttachmentSlot[] };

export type JournalCounts = Record<TableName | `${AttachmentSlot}s`, number>;

export interface SnapshotGateway {
	countRecords(scope: JournalScope): Promise<JournalCounts>;
	/**
	 * Reads every live record in one transaction, a page at a time: tables in `TABLE_NAMES` order, newest first.
	 * `visitPage` must not use the database, which would deadlock.
	 */
	readSnapshot(scope: JournalScope, visitPage: (records: SnapshotRecord[]) => Promise<void>): Promise<void>;
}
