import type { JournalScope, SyncState } from "@/app/core/journal/journal.model";
import type { PhotoReadQuery } from "@/contract/api/photos";
import type { PullResponse, PushRecord, PushResponse } from "@/contract/api/sync";

export type SyncPosition = Pick<SyncState, "cursor" | "checkpoint">;

/** The server's copy of a team's journal. */
export interface SyncGateway {
	pushRecords(scope: JournalScope, records: PushRecord[], position: SyncPosition): Promise<PushResponse>;
	pullRecords(scope: JournalScope, position: SyncPosition, rowLimit?: number): Promise<PullResponse>;
	/** Resolves to the `photo_path` of `jpeg`, whether or not this write won. */
	uploadPhoto(
		scope: JournalScope,
		shotId: string,
		updatedAt: string,
		jpeg: Uint8Array<ArrayBuffer>,
	): Promise<string>;
	deletePhoto(scope: JournalScope, shotId: string, updatedAt: string): Promise<void>;
	downloadPhoto(scope: JournalScope, shotId: string, query: PhotoReadQuery): Promise<Uint8Array<ArrayBuffer>>;
}
