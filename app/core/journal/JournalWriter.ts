import { buildPendingAttachment, isUnsentUpload, NO_FAILURES } from "@/app/core/attachments/attachment.model";
import type { IdGateway } from "@/app/core/device/device.gateway";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import type { LosingVersion } from "@/contract/api/sync";
import { type AttachmentKey, listAttachmentKeys } from "@/contract/attachments";
import { isOpenConflict } from "@/contract/conflicts";
import {
	FIELD_SCHEMAS,
	type FieldsByTable,
	getRecordNoun,
	type RecordFields,
	type RecordKey,
	type TableName,
} from "@/contract/records";
import { listParentKeysByRule } from "@/contract/references";
import { computeEditTimestamp, isPurged, isSameValue } from "@/contract/versions";

import { pickChangedFields } from "./changedFields";
import type { JournalTransaction } from "./journal.gateway";
import type { StoredRecord } from "./journal.model";
import { buildEdit, buildOverwrittenVersion, getServerVersion } from "./recordVersions";

interface FormEdit<Table extends TableName> {
	/** The record's fields when the form loaded it. */
	originalFields: RecordFields;
	/** By default, the form's fields that differ from `originalFields`. */
	changes?: Partial<FieldsByTable[Table]>;
}

function validateFields(table: TableName, fields: RecordFields): RecordFields {
	const result = FIELD_SCHEMAS[table].safeParse(fields);
	if (!result.success) throw new RuleViolationError(result.error.issues[0]?.message);
	// Keeps any field that a newer version of the app added.
	return { ...fields, ...result.data };
}

/** The user's writes within one transaction. Each is validated, timestamped and marked pending. */
export class JournalWriter {
	readonly changedTables = new Set<TableName>();

	constructor(
		readonly transaction: JournalTransaction,
		readonly correctedTimeMs: number,
		private readonly ids: IdGateway,
		readonly userId: string,
	) {}

	/** The device's time, corrected by the last known offset from the server's. */
	get currentTimestamp(): string {
		return new Date(this.correctedTimeMs).toISOString();
	}

	/** A repeated call with the same `id` overwrites the record, so a double tap creates only one. */
	async createRecord<Table extends TableName>(
		table: Table,
		id: string,
		fields: Partial<FieldsByTable[Table]>,
	) {
		const [previous] = await this.transaction.findRecords([{ table, id }]);
		const validFields = validateFields(table, { created_at: this.currentTimestamp, ...fields });
		await this.putPendingRecord({ table, id, fields: validFields, deleted_at: null }, previous);
	}

	/** Applies `changes` to the stored fields. It also restores a record that was deleted during the edit. */
	async updateRecord<Table extends TableName>(
		table: Table,
		id: string,
		changes: Partial<FieldsByTable[Table]>,
		editorId = this.userId,
	) {
		const [previous] = await this.transaction.findRecords([{ table, id }]);
		if (!previous) throw new RuleViolationError("This is no longer in your journal.");
		const isUnchanged = Object.keys(changes).length === 0 && previous.deleted_at === null;
		// Saving a rejected record submits it again, even unchanged.
		if (isUnchanged && previous.syncStatus !== "error") return;
		const validFields = validateFields(table, { ...previous.fields, ...changes });
		await this.putPendingRecord({ table, id, fields: validFields, deleted_at: null }, previous, editorId);
	}

	/**
	 * Saves `formFields`: all of them for a new record or one that is gone, and otherwise only the changes.
	 * If those overwrite a value that sync stored while the form was open, the stored version is kept for Review.
	 */
	async saveForm<Table extends TableName>(
		table: Table,
		id: string,
		formFields: Partial<FieldsByTable[Table]>,
		edit: FormEdit<Table> | null,
	) {
		const [stored] = edit ? await this.transaction.findRecords([{ table, id }]) : [];
		if (!edit || !stored || isPurged(stored)) return this.createRecord(table, id, formFields);

		const { originalFields, changes = pickChangedFields(originalFields, formFields) } = edit;
		const unseenNames = Object.keys(changes).filter(
			(name) => !isSameValue(originalFields[name], stored.fields[name]),
		);
		await this.addConflict(stored, unseenNames);
		await this.updateRecord(table, id, changes);
		await this.resubmitRejectedAttachments({ table, id });
	}

	/** With `keepsUnsentFiles`, the record's unsent files are still uploaded, and wait in Review. */
	async deleteRecord(key: RecordKey, { keepsUnsentFiles = false } = {}) {
		const [previous] = await this.transaction.findRecords([key]);
		if (!previous || previous.deleted_at !== null) return;
		if (await this.transaction.isReferenced(key)) {
			throw new RuleViolationError("This is in use, so it can’t be deleted.");
		}
		await this.putPendingRecord(
			{ ...key, fields: previous.fields, deleted_at: this.currentTimestamp },
			previous,
		);
		if (keepsUnsentFiles) return;
		const attachments = await this.transaction.findAttachments(listAttachmentKeys(key));
		await this.transaction.eraseAttachments(attachments.filter(isUnsentUpload));
	}

	/** Keeps the values of `fieldNames` in `stored` for Review. Call it before the write that overwrites them. */
	async addConflict(stored: StoredRecord, fieldNames: string[], flags?: Pick<LosingVersion, "replacement">) {
		if (stored.deleted_at !== null || fieldNames.length === 0) return;
		const loser = buildOverwrittenVersion(stored, fieldNames, this.ids.createId(), this.userId);
		const conflicts = [...(stored.conflicts ?? []), { ...loser, ...flags }];
		await this.transaction.putRecords([{ ...stored, conflicts }]);
	}

	/**
	 * `fileName` names a file that `AttachmentFilesGateway` already holds. Null removes the attachment.
	 * `seenPath` is the file that the user replaces knowingly, or "" for none. By default it is the stored one.
	 */
	async setAttachment(key: AttachmentKey, fileName: string | null, seenPath?: string) {
		const [previous] = await this.transaction.findAttachments([key]);
		const updatedAt = computeEditTimestamp(this.correctedTimeMs, previous?.updatedAt ?? null);
		const basePath = seenPath ?? previous?.path ?? previous?.basePath ?? "";
		await this.transaction.putAttachments([
			{ ...buildPendingAttachment(key, fileName, updatedAt), basePath },
		]);
		this.changedTables.add(key.table);
	}

	private async resubmitRejectedAttachments(key: RecordKey) {
		for (const attachment of await this.transaction.findAttachments(listAttachmentKeys(key))) {
			if (attachment.syncStatus !== "error") continue;
			await this.transaction.putAttachments([{ ...attachment, ...NO_FAILURES, syncStatus: "pending" }]);
			this.changedTables.add(key.table);
		}
	}

	/** A record that cascades from a deleted parent would be saved where the user cannot see it. */
	private async assertParentsLive(child: Pick<StoredRecord, "table" | "fields">) {
		for (const key of listParentKeysByRule(child, "cascade")) {
			const [parent] = await this.transaction.findRecords([key]);
			if (parent?.deleted_at !== null) {
				throw new RuleViolationError(`That ${getRecordNoun(key.table)} is no longer in your journal.`);
			}
			await this.assertParentsLive(parent);
		}
	}

	private async putPendingRecord(
		content: Pick<StoredRecord, "table" | "id" | "fields" | "deleted_at">,
		previous: StoredRecord | undefined,
		editorId = this.userId,
	) {
		if (content.deleted_at === null) await this.assertParentsLive(content);
		const updated_at = computeEditTimestamp(this.correctedTimeMs, previous?.updated_at ?? null);
		const version = { ...content, updated_at };
		const editedVersion = {
			...version,
			...(previous && buildEdit(previous, version, this.ids.createId(), editorId)),
		};
		await this.transaction.putRecords([
			{
				...previous,
				...editedVersion,
				conflicts: previous?.conflicts?.filter((loser) => isOpenConflict(editedVersion, loser)),
				syncStatus: "pending",
				baseUpdatedAt: previous?.baseUpdatedAt ?? null,
				serverVersion: previous ? getServerVersion(previous) : null,
				rejectionReason: null,
			},
		]);
		this.changedTables.add(content.table);
	}
}
