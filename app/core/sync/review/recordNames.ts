import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { RecordVersion } from "@/contract/api/sync";
import { getRecordKind, getRecordNoun, type RecordKey } from "@/contract/records";
import { listParentKeys } from "@/contract/references";
import { isPurged } from "@/contract/versions";

import type { RecordNames } from "./review.model";

type VersionWithKey = RecordKey & RecordVersion;

/** A record with no name of its own, such as a shot, takes its required parent's from `names`. */
export function getRecordName(record: VersionWithKey, names: RecordNames = {}): string {
	const kind = getRecordKind(record.table);
	if (isPurged(record)) return `Deleted ${getRecordNoun(record.table)}`;
	if (kind.formatName) return kind.formatName(record.fields);
	const parent = listParentKeys(record).find(({ reference }) => reference.isRequired);
	if (!parent) return kind.label;
	return names[parent.id] ?? `Deleted ${getRecordNoun(parent.table)}`;
}

/** Reads the names of the records that `versions` refer to, directly or through another record. */
export async function readParentNames(
	transaction: JournalTransaction,
	versions: VersionWithKey[],
): Promise<RecordNames> {
	const parentKeys = versions.flatMap(listParentKeys);
	if (parentKeys.length === 0) return {};
	const parents = (await transaction.findRecords(parentKeys)).filter((parent) => !isPurged(parent));
	const names = await readParentNames(transaction, parents);
	for (const parent of parents) names[parent.id] = getRecordName(parent, names);
	return names;
}
