import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { JournalScope, SyncState } from "@/app/core/journal/journal.model";
import type { AttachmentVersion } from "@/contract/api/attachments";
import type { PullResponse, PushRecord, PushResponse } from "@/contract/api/sync";
import type { TableName } from "@/contract/records";
import type { AttachmentKey } from "@/contract/attachments";

export type SyncPosition = Pick<SyncState, "cursor" | "checkpoint">;

export interface PullOptions {
	/** By default, every table that this app knows. */
	tables?: readonly TableName[];
	rowLimit?: number;
}

export type AttachmentWrite = AttachmentKey & Pick<StoredAttachment, "updatedAt" | "basePath" | "path">;

/** The server's copy of a team's journal. */
export interface SyncGateway {
	pushRecords(scope: JournalScope, records: PushRecord[], position: SyncPosition): Promise<PushResponse>;
	pullRecords(scope: JournalScope, position: SyncPosition, options?: PullOptions): Promise<PullResponse>;
	/** Resolves to the path of `bytes`, whether or not this write won. */
	uploadAttachment(
		scope: JournalScope,
		write: AttachmentWrite,
		bytes: Uint8Array<ArrayBuffer>,
	): Promise<string>;
	deleteAttachment(scope: JournalScope, write: AttachmentWrite): Promise<void>;
	downloadAttachment(scope: JournalScope, version: AttachmentVersion): Promise<Uint8Array<ArrayBuffer>>;
	/** Resolves to a thumbnail for each of `versions`, or null where the server has none. */
	downloadThumbnails(
		scope: JournalScope,
		versions: AttachmentVersion[],
	): Promise<(Uint8Array<ArrayBuffer> | null)[]>;
}
