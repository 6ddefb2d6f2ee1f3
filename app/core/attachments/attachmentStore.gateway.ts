import type { LosingVersion } from "@/contract/api/sync";
import type { AttachmentKey, AttachmentSlot } from "@/contract/attachments";
import type { RecordKey } from "@/contract/records";

import type { StoredAttachment } from "./attachment.model";

/** A synced attachment whose content the server holds. */
export interface UploadedAttachment extends StoredAttachment {
	path: string;
	/** The latest of its record's date, `updatedAt` and `openedAt`. */
	usedAt: string;
}

export interface EvictionThresholds {
	openedBefore: string;
	/** Applies only to a file that the user added on this device. */
	addedBefore: string;
}

/** Of deleted records, the lists of uploads include only the unsent files, and those of downloads nothing. */
export interface AttachmentTransaction {
	/** The unsynced attachments of synced records whose `retryAt` has passed: fewest failures, then newest. */
	listDueUploads(currentTimestamp: string): Promise<AttachmentKey[]>;
	/** The attachments of synced records that have the status "error", newest first. */
	listRejectedAttachments(limit: number): Promise<StoredAttachment[]>;
	/** Fewest failures first, then by descending date of the record. */
	listMissingThumbnails(
		slot: AttachmentSlot,
		excludedPaths: string[],
		limit: number,
	): Promise<UploadedAttachment[]>;
	/** Of those without their full file, the one with the fewest failures and then the latest `usedAt`. */
	findMissingAttachment(excludedPaths: string[]): Promise<UploadedAttachment | undefined>;
	/** The synced attachments that have their full file and meet both `thresholds`, by `usedAt`. */
	listEvictableAttachments(thresholds: EvictionThresholds, limit: number): Promise<UploadedAttachment[]>;
	/** The synced attachments that have their full file and no `byteCount`. */
	listUnmeasuredAttachments(limit: number): Promise<(UploadedAttachment & { fileName: string })[]>;
	sumCachedBytes(): Promise<number>;
	/** The conflicts in which a file lost, in all the account's teams. */
	listFileConflicts(): Promise<(RecordKey & { teamId: string; loser: LosingVersion })[]>;
	/** The file names in the attachment rows of all the account's teams. */
	listAttachmentFileNames(): Promise<string[]>;
}
