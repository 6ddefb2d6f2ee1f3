import { format } from "date-fns/format";

import { formatAttachmentCounts } from "@/app/core/transfer/counts";
import type { StaleJournal } from "@/app/core/transfer/usecases/syncForExport";
import type { AttachmentKey } from "@/contract/attachments";
import { formatCount } from "@/contract/counts";

/** Says what an export lacks, for the sheet that precedes sharing it. */
export function describeExportGaps(staleJournal: StaleJournal | null, missingAttachments: AttachmentKey[]) {
	const verb = missingAttachments.length === 1 ? "is" : "are";
	const attachmentText = `${formatAttachmentCounts(missingAttachments)} ${verb} missing`;
	if (staleJournal === null) {
		return {
			title: attachmentText,
			message:
				"Everything else is in the backup. To include what couldn’t be downloaded, check your connection and export again.",
		};
	}
	const { lastSyncedAt, shotCount } = staleJournal;
	const attachmentSentence = missingAttachments.length > 0 ? ` ${attachmentText} too.` : "";
	if (lastSyncedAt === null) {
		return {
			title: "Part of this journal is missing",
			message: `This phone hasn’t finished fetching it, and has only ${formatCount(shotCount, "shot")}.${attachmentSentence} Export again once it can sync.`,
		};
	}
	return {
		title: "Recent changes may be missing",
		message: `This phone couldn’t sync first. Its own changes are included, but none that other phones made after ${format(lastSyncedAt, "d MMM yyyy, H:mm")}.${attachmentSentence}`,
	};
}
