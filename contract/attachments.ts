import { PHOTO_LIMITS } from "./limits";
import { formatRecordKey, getRecordKind, type RecordFields, type RecordKey, type TableName } from "./records";
import { CURVE_LIMITS } from "./weightCurve";

interface SlotDefinition {
	contentType: string;
	/** Distinct for each slot: a backup names a file by its record's id and this extension. */
	fileExtension: string;
	maxBytes: number;
	hasThumbnail: boolean;
}

/** The kinds of file that a record can hold, one of each. A slot's name is also its noun in the user's text. */
export const ATTACHMENT_SLOTS = {
	photo: {
		contentType: "image/jpeg",
		fileExtension: "jpg",
		maxBytes: PHOTO_LIMITS.uploadBytes,
		hasThumbnail: true,
	},
	curve: {
		contentType: "application/json",
		fileExtension: "curve",
		maxBytes: CURVE_LIMITS.byteCount,
		hasThumbnail: false,
	},
} satisfies Record<string, SlotDefinition>;

export type AttachmentSlot = keyof typeof ATTACHMENT_SLOTS;

export const SLOT_NAMES = Object.keys(ATTACHMENT_SLOTS) as AttachmentSlot[];

export interface AttachmentKey extends RecordKey {
	slot: AttachmentSlot;
}

/** A slot's content on the server. A removal has `updatedAt` and no `path`. */
export interface AttachmentState {
	path: string | null;
	updatedAt: string | null;
}

export function listSlots(table: TableName): readonly AttachmentSlot[] {
	return getRecordKind(table).attachments;
}

export function listAttachmentKeys({ table, id }: RecordKey): AttachmentKey[] {
	return listSlots(table).map((slot) => ({ table, id, slot }));
}

export function formatAttachmentKey(key: AttachmentKey): string {
	return `${formatRecordKey(key)}/${key.slot}`;
}

export function readAttachmentState(fields: RecordFields, slot: string): AttachmentState {
	const readText = (name: string) => (typeof fields[name] === "string" ? fields[name] : null);
	return { path: readText(`${slot}_path`), updatedAt: readText(`${slot}_updated_at`) };
}

/** Returns the two fields that the server adds to a record for each of its slots. */
export function buildAttachmentFields(slot: AttachmentSlot, { path, updatedAt }: AttachmentState) {
	return { [`${slot}_path`]: path, [`${slot}_updated_at`]: updatedAt };
}

/** Returns the fields of all the slots of `table`, with null for each that `fields` lacks. */
export function pickAttachmentFields(table: TableName, fields: RecordFields): RecordFields {
	const slotFields = listSlots(table).map((slot) =>
		buildAttachmentFields(slot, readAttachmentState(fields, slot)),
	);
	return Object.assign({}, ...slotFields);
}

export const ATTACHMENT_FIELD_NAMES = SLOT_NAMES.flatMap((slot) =>
	Object.keys(buildAttachmentFields(slot, { path: null, updatedAt: null })),
);
