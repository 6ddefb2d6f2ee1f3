import { type AttachmentSlot, SLOT_NAMES } from "@/contract/attachments";
import { formatCount } from "@/contract/counts";
import { getRecordKind, mapTables, type RecordKey, TABLE_NAMES, type TableName } from "@/contract/records";

import type { JournalCounts } from "./snapshot.gateway";

export function countAttachments(attachments: { slot: AttachmentSlot }[]) {
	const counts = {} as Pick<JournalCounts, `${AttachmentSlot}s`>;
	for (const name of SLOT_NAMES) counts[`${name}s`] = attachments.filter(({ slot }) => slot === name).length;
	return counts;
}

export function createEmptyCounts(): JournalCounts {
	return { ...mapTables(() => 0), ...countAttachments([]) };
}

export function countRecords(records: RecordKey[]): JournalCounts {
	const counts = createEmptyCounts();
	for (const { table } of records) counts[table] += 1;
	return counts;
}

const TABLE_DISPLAY_ORDER = [...new Set<TableName>(["shots", "bags", ...TABLE_NAMES])];

/** Returns phrases such as "46 shots", or "46 new shots" with an `adjective`. Counts of zero are omitted. */
export function listCountPhrases(counts: JournalCounts, adjective?: string): string[] {
	const prefix = adjective ? `${adjective} ` : "";
	return [
		...TABLE_DISPLAY_ORDER.map((table) => ({ count: counts[table], ...getRecordKind(table).nouns })),
		...SLOT_NAMES.map((slot) => ({ count: counts[`${slot}s`], singular: slot, plural: `${slot}s` })),
	]
		.filter(({ count }) => count > 0)
		.map(({ count, singular, plural }) => formatCount(count, prefix + singular, prefix + plural));
}

export function formatJournalCounts(counts: JournalCounts, adjective?: string): string {
	return listCountPhrases(counts, adjective).join(", ");
}

/** Returns text such as "3 photos". */
export function formatAttachmentCounts(attachments: { slot: AttachmentSlot }[]): string {
	return formatJournalCounts({ ...createEmptyCounts(), ...countAttachments(attachments) });
}
