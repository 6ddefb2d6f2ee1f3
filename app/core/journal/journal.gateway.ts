import type { z } from "zod";

import type { StoredAttachment } from "@/app/core/attachments/attachment.model";
import type { AttachmentKey } from "@/contract/attachments";
import type { DeleteRule } from "@/contract/recordKind";
import type { RecordKey } from "@/contract/records";

import type {
	JournalScope,
	RecordView,
	StoredRecord,
	StoredShot,
	StoredShotFilter,
	SyncState,
} from "./journal.model";

/** One account's database is open at a time. An operation on any other fails with `session_changed`. */
export interface DatabaseGateway {
	/** Opens and migrates the account's database, and closes the previous one. */
	openDatabase(accountId: string): Promise<void>;
	/** Closes the open database, after the operations that are already queued. */
	closeDatabase(): Promise<void>;
	deleteDatabase(accountId: string): Promise<void>;
}

export interface JournalTransaction {
	findRecords(keys: RecordKey[]): Promise<StoredRecord[]>;
	putRecords(records: StoredRecord[]): Promise<void>;
	listLiveBags(): Promise<RecordView<"bags">[]>;
	listStoredShots(filter: StoredShotFilter): Promise<StoredShot[]>;
	/** True when a live record refers to `key` under one of `rules`. By default, when one restricts its deletion. */
	isReferenced(key: RecordKey, rules?: DeleteRule[]): Promise<boolean>;
	findAttachments(keys: AttachmentKey[]): Promise<StoredAttachment[]>;
	putAttachments(attachments: StoredAttachment[]): Promise<void>;
	eraseAttachments(keys: AttachmentKey[]): Promise<void>;
	readSyncState(): Promise<SyncState>;
	/** Increases with every write to the open database. */
	readRevision(): Promise<number>;
	/** These three access the team's entries of `KeyValueGateway`, such as the draft of the record being saved. */
	readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
	writeValue(key: string, value: unknown): Promise<void>;
	deleteValue(key: string): Promise<void>;
}

export interface JournalGateway {
	/** Runs `work` atomically. `work` must use only `transaction`: another database call would deadlock. */
	runTransaction<Result>(
		scope: JournalScope,
		work: (transaction: JournalTransaction) => Promise<Result>,
	): Promise<Result>;
}

/** Without `teamId`, the value belongs to the account. */
export interface ValueScope {
	accountId: string;
	teamId?: string;
}

/** JSON values that stay on the device: drafts, preferences and cached responses. */
export interface KeyValueGateway {
	/** Resolves to null when there is no value, or `parseStoredValue` cannot fit it to `schema`. */
	readValue<Value>(scope: ValueScope, key: string, schema: z.ZodType<Value>): Promise<Value | null>;
	writeValue(scope: ValueScope, key: string, value: unknown): Promise<void>;
	deleteValue(scope: ValueScope, key: string): Promise<void>;
}
