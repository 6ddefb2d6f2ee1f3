import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { formatCount } from "@/contract/counts";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import { getRecordName } from "@/app/core/sync/review/recordNames";
import type { ConflictItem, RejectionItem } from "@/app/core/sync/review/review.model";
import { getRecordKind, listFieldDefinitions } from "@/contract/records";
import { isPurged, listDifferingFields } from "@/contract/versions";

import { type DisplayContext, formatFieldValue } from "./fieldTexts";

function getNoun({ table }: StoredRecord): string {
	return getRecordKind(table).label.toLowerCase();
}

export function describeRecord(record: StoredRecord, context: DisplayContext) {
	const { table, fields } = record;
	const pulledAt =
		typeof fields.pulled_at === "string" ? ` · ${formatDayAndTime(fields.pulled_at, context.today)}` : "";
	return { label: getRecordKind(table).label + pulledAt, name: getRecordName(record, context.names) };
}

export function explainRejection({ attachment, record }: RejectionItem) {
	if (attachment) {
		return {
			reason: attachment.rejectionReason,
			hint: `The ${getNoun(record)} itself is synced. The ${attachment.slot} stays on this phone and will be tried again. To send it now or replace it, tap Fix and save.`,
		};
	}
	const subject = record.serverVersion ? "Your change" : `This ${getNoun(record)}`;
	return {
		reason: record.rejectionReason,
		hint: `${subject} stays on this phone until you fix or discard it.`,
	};
}

export function explainDiscard({ attachment, record, dependents }: RejectionItem) {
	if (attachment) {
		return {
			title: `Discard this ${attachment.slot}?`,
			message: `The ${getNoun(record)} goes back to the ${attachment.slot} it had before, if any.`,
		};
	}
	const noun = getNoun(record);
	if (record.serverVersion) {
		const outcome = record.serverVersion.deleted_at
			? "stays deleted"
			: "goes back to its last synced version";
		return {
			title: "Discard your change?",
			message: `The ${noun} ${outcome}. Nothing else depends on the change.`,
		};
	}
	const title = `Discard this ${noun}?`;
	const message = "It never synced, so it will be gone for good.";
	if (dependents.length === 0) return { title, message };
	const consequence =
		record.table === "bags"
			? `${formatCount(dependents.length, "unsynced shot")} from it will be discarded too:`
			: "These use it, and will be kept without it:";
	return { title, message: `${message} ${consequence}` };
}

export function explainConflict({ record, loser }: ConflictItem): string {
	const noun = getNoun(record);
	if (record.deleted_at)
		return `One phone edited this ${noun} and another deleted it. Restore brings it back with the edit.`;
	if (loser.deleted_at)
		return `One phone deleted this ${noun} and another edited it afterwards, so it was kept.`;
	return `Two phones edited this ${noun} before they synced. The later edit was kept. Restore swaps in the other.`;
}

export function listDifferences({ record, loser }: ConflictItem, context: DisplayContext) {
	if (isPurged(loser)) return [];
	const names = listDifferingFields(record.table, record, loser);
	return listFieldDefinitions(record.table)
		.filter(({ name, label }) => label !== null && names.includes(name))
		.map((field) => ({
			label: field.label,
			kept: isPurged(record) ? "Erased" : formatFieldValue(field, record.fields[field.name], context),
			other: formatFieldValue(field, loser.fields[field.name], context),
		}));
}
