import { type AttachmentSlot, SLOT_NAMES } from "@/contract/attachments";
import { formatCount } from "@/contract/counts";

import type { JournalCounts } from "./snapshot.gateway";

export function countAttachments(attachments: { slot: AttachmentSlot }[]) {
	const counts = {} as Pick<JournalCounts, `${AttachmentSlot}s`>;
	for (const name of SLOT_NAMES) counts[`${name}s`] = attachments.filter(({ slot }) => slot === name).length;
	return counts;
}

export function createEmptyCounts(): JournalCounts {
	return { equipment: 0, setups: 0, bags: 0, shots: 0, ...countAttachments([]) };
}

/** Returns phrases such as "46 shots" and "2 bags". Counts of zero are omitted. */
export function listCountPhrases(counts: JournalCounts): string[] {
	const phrases = [
		counts.shots > 0 && formatCount(counts.shots, "shot"),
		counts.bags > 0 && formatCount(counts.bags, "bag"),
		counts.equipment > 0 && formatCount(counts.equipment, "item of equipment", "items of equipment"),
		counts.setups > 0 && formatCount(counts.setups, "setup"),
		...SLOT_NAMES.map((slot) => counts[`${slot}s`] > 0 && formatCount(counts[`${slot}s`], slot)),
	];
	return phrases.filter((phrase) => phrase !== false);
}

export function formatJournalCounts(counts: JournalCounts): string {
	return listCountPhrases(counts).join(", ");
}

/** Returns text such as "3 photos". */
export function formatAttachmentCounts(attachments: { slot: AttachmentSlot }[]): string {
	return formatJournalCounts({ ...createEmptyCounts(), ...countAttachments(attachments) });
}
