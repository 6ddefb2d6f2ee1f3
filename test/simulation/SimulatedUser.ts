import { selectJournalScope } from "@/app/core/account/account.selector";
import { openAttachment } from "@/app/core/attachments/usecases/downloadAttachments";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import type { JournalWriter } from "@/app/core/journal/JournalWriter";
import { listOpenConflicts } from "@/app/core/journal/recordVersions";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { discardRejectedRecord } from "@/app/core/sync/usecases/discardRejection";
import { dismissConflict } from "@/app/core/sync/usecases/resolveConflict";
import type { AttachmentKey } from "@/contract/attachments";
import type { RecordKey, TableName } from "@/contract/records";
import { listDifferingFields } from "@/contract/versions";
import { encodeWeightCurve, type WeightCurve } from "@/contract/weightCurve";
import { buildAttachmentPath } from "@/server/attachments/paths";

import { assertRestoreUndoable } from "./conflictInvariants";
import type { UserStep } from "./history";
import type { SimulatedDevice } from "./SimulatedDevice";
import { getVersionId, PHOTO_TABLES, type WriteLog } from "./WriteLog";

const VALID_MARKER_YEAR = 2020;
export const INVALID_MARKER_YEAR = 1999;

/** Performs one step through the app's use cases, and logs each write that the app reports as saved. */
export class SimulatedUser {
	constructor(
		readonly device: SimulatedDevice,
		/** The open journal at the start of the step. */
		readonly records: StoredRecord[],
		private readonly log: WriteLog,
		readonly step: UserStep,
	) {}

	/** A unique value that is valid both as text and as a timestamp. */
	createMarker(): string {
		const sequenceNumber = Number(this.device.gateways.ids.createId().slice(-12));
		return new Date(
			Date.UTC(this.step.isInvalid ? INVALID_MARKER_YEAR : VALID_MARKER_YEAR) + sequenceNumber,
		).toISOString();
	}

	chooseItem<Item>(items: Item[]): Item | undefined {
		return items[this.step.choice % items.length];
	}

	listLiveRecords(...tables: TableName[]): StoredRecord[] {
		return this.records.filter(({ table, deleted_at }) => tables.includes(table) && deleted_at === null);
	}

	chooseId(table: TableName): string | undefined {
		return this.chooseItem(this.listLiveRecords(table))?.id;
	}

	async saveRecord(key: RecordKey, write: (writer: JournalWriter, previous?: StoredRecord) => Promise<void>) {
		let previous: StoredRecord | undefined;
		let saved: StoredRecord | undefined;
		const isSaved = await this.device.runUseCase(
			writeJournal(async (writer) => {
				[previous] = await writer.transaction.findRecords([key]);
				await write(writer, previous);
				[saved] = await writer.transaction.findRecords([key]);
			}),
		);
		if (isSaved) this.logChange(previous, saved);
		return isSaved;
	}

	async deleteRecord({ table, id }: RecordKey) {
		let seenPaths: string[] = [];
		const isSaved = await this.saveRecord({ table, id }, async (writer) => {
			seenPaths = await this.listPhotoPaths(writer, { table, id, slot: "photo" });
			await writer.deleteRecord({ table, id });
		});
		if (isSaved) for (const path of seenPaths) this.log.releasedPhotoPaths.add(path);
	}

	async setPhoto(jpeg: Uint8Array<ArrayBuffer> | null) {
		const key = this.choosePhotoKey();
		if (!key) return;
		const { ids, attachmentFiles } = this.device.gateways;
		const fileName = `${ids.createId()}.jpg`;
		let updatedAt = "";
		let seenPaths: string[] = [];
		const isSaved = await this.device.runUseCase(
			writeJournal(async (writer) => {
				seenPaths = await this.listPhotoPaths(writer, key);
				if (jpeg) await attachmentFiles.writeFile(this.device.options.session.user.id, fileName, jpeg);
				await writer.setAttachment(key, jpeg && fileName);
				updatedAt = (await writer.transaction.findAttachments([key]))[0]!.updatedAt;
			}),
		);
		if (!isSaved) return;
		this.log.addPhotoWrite(this.step.deviceIndex, key.id, updatedAt);
		for (const path of seenPaths) this.log.releasedPhotoPaths.add(path);
		if (jpeg) this.log.addedPhotoPaths.add(buildAttachmentPath(key, jpeg));
	}

	async setCurve(curve: WeightCurve) {
		const id = this.chooseId("shots");
		if (!id) return;
		const { ids, attachmentFiles } = this.device.gateways;
		const fileName = `${ids.createId()}.curve`;
		await this.device.runUseCase(
			writeJournal(async (writer) => {
				await attachmentFiles.writeFile(this.userId, fileName, encodeWeightCurve(curve));
				await writer.setAttachment({ table: "shots", id, slot: "curve" }, fileName);
			}),
		);
	}

	async openPhoto() {
		const key = this.choosePhotoKey();
		if (key) await this.device.runUseCase(openAttachment(key));
	}

	/** Saves the unchanged form of each record whose attachment is in Review. */
	async resendAttachments() {
		await this.device.runUseCase(async (dispatch, getState, { syncStore }) => {
			const attachments = await syncStore.runTransaction(selectJournalScope(getState()), (transaction) =>
				transaction.listRejectedAttachments(this.records.length),
			);
			for (const { table, id } of attachments) {
				await dispatch(writeJournal((writer) => writer.saveForm(table, id, {}, { originalFields: {} })));
			}
		});
	}

	async resolveConflict(createUseCase: typeof dismissConflict) {
		const record = this.chooseItem(this.records.filter(({ conflicts }) => conflicts));
		const loser = record && this.chooseItem(listOpenConflicts(record));
		if (!record || !loser || !(await this.device.runUseCase(createUseCase(record, loser.edit_id)))) return;
		const write = this.log.writes.get(loser.edit_id);
		const isOwnWrite = (write?.userId ?? this.userId) === this.userId;
		if (write && (isOwnWrite || createUseCase !== dismissConflict)) this.log.resolvedIds.add(loser.edit_id);
		if (loser.attachment) this.log.releasedPhotoPaths.add(loser.attachment.path);
		const saved = (await this.device.readRecords()).find(({ id }) => id === record.id);
		if (saved) assertRestoreUndoable(record, saved);
		this.logChange(record, saved);
	}

	async discardRejection() {
		const rejected = this.chooseItem(this.records.filter(({ syncStatus }) => syncStatus === "error"));
		if (!rejected || !(await this.device.runUseCase(discardRejectedRecord(rejected)))) return;
		const listVersionIds = (records: StoredRecord[]) =>
			records.flatMap((record) => this.log.listLineage(getVersionId(record)));
		const keptIds = listVersionIds(await this.device.readRecords());
		for (const versionId of listVersionIds(this.records)) {
			if (!keptIds.includes(versionId)) this.log.discardedIds.add(versionId);
		}
	}

	private choosePhotoKey(): AttachmentKey | undefined {
		const record = this.chooseItem(this.listLiveRecords(...PHOTO_TABLES));
		return record && { table: record.table, id: record.id, slot: "photo" };
	}

	private logChange(previous: StoredRecord | undefined, saved: StoredRecord | undefined) {
		const parentId = previous && getVersionId(previous);
		if (!saved || getVersionId(saved) === parentId) return;
		const changedNames = previous && listDifferingFields(saved.table, previous, saved);
		this.log.addWrite(saved, parentId, { userId: this.userId, changedNames });
	}

	private get userId(): string {
		return this.device.options.session.user.id;
	}

	/** Lists the server path, present or future, of the photo that the device shows for `key`. */
	private async listPhotoPaths({ transaction }: JournalWriter, key: AttachmentKey): Promise<string[]> {
		const [photo] = await transaction.findAttachments([key]);
		if (photo?.path) return [photo.path];
		const jpeg =
			photo?.fileName && (await this.device.gateways.attachmentFiles.readFile(this.userId, photo.fileName));
		return jpeg ? [buildAttachmentPath(key, jpeg)] : [];
	}
}
