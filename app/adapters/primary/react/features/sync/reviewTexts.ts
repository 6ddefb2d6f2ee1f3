import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import type { StoredRecord } from "@/app/core/journal/journal.model";
import { getRecordName } from "@/app/core/sync/review/recordNames";
import type { RejectionItem } from "@/app/core/sync/review/review.model";
import { countRecords, formatJournalCounts } from "@/app/core/transfer/counts";
import { getRecordKind, getRecordNoun } from "@/contract/records";

import type { DisplayContext } from "./fieldTexts";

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
			hint: `The ${getRecordNoun(record.table)} itself is synced. The ${attachment.slot} stays on this phone and will be tried again. To send it now or replace it, tap Fix and save.`,
		};
	}
	const subject = record.serverVersion ? "Your change" : `This ${getRecordNoun(record.table)}`;
	return {
		reason: record.rejectionReason,
		hint: `${subject} stays on this phone until you fix or discard it.`,
	};
}

interface DiscardExplanation {
	title: string;
	message: string;
	/** The records that `message` introduces. */
	listedRecords?: StoredRecord[];
}

export function explainDiscard({
	attachment,
	record,
	dependents,
	unlinkedRecords,
}: RejectionItem): DiscardExplanation {
	if (attachment) {
		return {
			title: `Discard this ${attachment.slot}?`,
			message: `The ${getRecordNoun(record.table)} goes back to the ${attachment.slot} it had before, if any.`,
		};
	}
	const noun = getRecordNoun(record.table);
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
	if (dependents.length > 0) {
		const counts = formatJournalCounts(countRecords(dependents), "unsynced");
		return {
			title,
			message: `${message} ${counts} from it will be discarded too:`,
			listedRecords: dependents,
		};
	}
	if (unlinkedRecords.length === 0) return { title, message };
	return {
		title,
		message: `${message} These use it, and will be kept without it:`,
		listedRecords: unlinkedRecords,
	};
}
