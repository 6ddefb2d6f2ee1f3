import { formatCount } from "@/contract/counts";

import type { JournalCounts } from "./snapshot.gateway";

export function createEmptyCounts(): JournalCounts {
	return { equipment: 0, setups: 0, bags: 0, shots: 0, photos: 0 };
}

/** Returns phrases such as "46 shots" and "2 bags". Counts of zero are omitted. */
export function listCountPhrases(counts: JournalCounts): string[] {
	const phrases = [
		counts.shots > 0 && formatCount(counts.shots, "shot"),
		counts.bags > 0 && formatCount(counts.bags, "bag"),
		counts.equipment > 0 && formatCount(counts.equipment, "item of equipment", "items of equipment"),
		counts.setups > 0 && formatCount(counts.setups, "setup"),
		counts.photos > 0 && formatCount(counts.photos, "photo"),
	];
	return phrases.filter((phrase) => phrase !== false);
}

export function formatJournalCounts(counts: JournalCounts): string {
	return listCountPhrases(counts).join(", ");
}
