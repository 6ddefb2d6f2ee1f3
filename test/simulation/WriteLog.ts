import type { ServerRecord } from "@/contract/api/sync";
import { listSlots } from "@/contract/attachments";
import { TABLE_NAMES } from "@/contract/records";
import { listParentKeysByRule } from "@/contract/references";

import { RECORD_GENERATORS } from "./recordGenerators";

export const PHOTO_TABLES = TABLE_NAMES.filter((table) => listSlots(table).includes("photo"));

interface PhotoWrite {
	deviceIndex: number;
	recordId: string;
	updatedAt: string;
	state: "unsent" | "sent" | "sentBeforeRestore";
}

export interface SavedWrite {
	versionId: string;
	recordId: string;
	/** The version that the device held when the user saved this one. */
	parentId: string | undefined;
	content: string;
	/** Undefined for a write that the engine made. */
	userId?: string;
	changedNames?: string[];
	/** The records whose deletion cascades to this version. */
	cascadeSourceIds: string[];
	/** The timestamp with which the write was saved, or the earlier one that corrected a clock error. */
	updatedAt: string;
}

export function getVersionId({ id, edit_id }: Pick<ServerRecord, "id" | "edit_id">): string {
	return edit_id ?? id;
}

/** Every save writes a unique marker. */
export function getMarker({ table, fields }: Pick<ServerRecord, "table" | "fields">): string {
	return String(fields[RECORD_GENERATORS[table].markerField]);
}

/** What the users of one team saved. The invariants compare it with what the server ends up holding. */
export class WriteLog {
	readonly writes = new Map<string, SavedWrite>();
	/** Versions that a user gave up in Review. */
	readonly discardedIds = new Set<string>();
	/** Losing versions that a user restored, or that their own editor dismissed. */
	readonly resolvedIds = new Set<string>();
	/** Losing versions that no device held in Review when the server was restored. */
	readonly rolledBackIds = new Set<string>();
	readonly addedPhotoPaths = new Set<string>();
	/** Photos that a user knowingly replaced, deleted or resolved, or that no device held at a restore of the server. */
	readonly releasedPhotoPaths = new Set<string>();
	readonly sentPhotoPaths = new Set<string>();
	/** Purged records that a device brought back because it used them. That undoes a delete without a notice. */
	readonly revivedIds = new Set<string>();
	/** Each device's last photo write for each record. */
	readonly photoWrites = new Map<string, PhotoWrite>();

	addWrite(
		record: ServerRecord,
		parentId: string | undefined,
		edit?: Pick<SavedWrite, "userId" | "changedNames">,
	): void {
		const versionId = getVersionId(record);
		const content = record.deleted_at === null ? getMarker(record) : "deleted";
		this.writes.set(versionId, {
			versionId,
			recordId: record.id,
			parentId,
			content,
			...edit,
			cascadeSourceIds: listParentKeysByRule(record, "cascade").map(({ id }) => id),
			updatedAt: record.updated_at,
		});
	}

	/** Follows the edits that the engine makes itself: a corrected timestamp, or the revival of a purged parent. */
	addSentRecord(record: ServerRecord): void {
		const write = this.writes.get(getVersionId(record));
		if (write && record.updated_at < write.updatedAt) write.updatedAt = record.updated_at;
		if (write || !record.edit_id) return;
		this.addWrite(record, record.prior_edit_ids?.at(-1) ?? record.id);
		this.revivedIds.add(record.id);
	}

	addPhotoWrite(deviceIndex: number, recordId: string, updatedAt: string): void {
		this.photoWrites.set(`${deviceIndex}/${recordId}`, { deviceIndex, recordId, updatedAt, state: "unsent" });
	}

	addSentPhoto(deviceIndex: number, recordId: string, updatedAt: string): void {
		const write = this.photoWrites.get(`${deviceIndex}/${recordId}`);
		if (write && updatedAt < write.updatedAt) write.updatedAt = updatedAt;
		if (write?.state === "unsent") write.state = "sent";
	}

	/** `heldPhotoPaths` are those of the photos that a device can return. */
	addRestore(heldPhotoPaths: string[]): void {
		for (const path of this.sentPhotoPaths)
			if (!heldPhotoPaths.includes(path)) this.releasedPhotoPaths.add(path);
		for (const write of this.photoWrites.values())
			if (write.state === "sent") write.state = "sentBeforeRestore";
	}

	/** Lists `versionId` and then the versions that it derives from. */
	listLineage(versionId: string | undefined): string[] {
		return versionId === undefined
			? []
			: [versionId, ...this.listLineage(this.writes.get(versionId)?.parentId)];
	}

	/** True when a user deleted a record from which `write` cascades, directly or not. */
	hasDeletedAncestor({ cascadeSourceIds }: SavedWrite): boolean {
		return cascadeSourceIds
			.flatMap((id) => this.listWrites(id))
			.some((write) => write.content === "deleted" || this.hasDeletedAncestor(write));
	}

	listWrites(recordId: string): SavedWrite[] {
		return [...this.writes.values()].filter((write) => write.recordId === recordId);
	}
}
