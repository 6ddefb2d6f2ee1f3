import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { RecordVersion } from "@/contract/api/sync";
import { formatEquipmentName } from "@/contract/equipment";
import { listStoredParentKeys, type RecordKey } from "@/contract/records";
import { isPurged } from "@/contract/versions";

import type { RecordNames } from "./review.model";

type VersionWithKey = RecordKey & RecordVersion;

/** A shot has no name of its own, so it takes its bag's from `names`. */
export function getRecordName({ table, fields }: VersionWithKey, names: RecordNames = {}): string {
	if (table === "shots") return names[String(fields.bag_id)] ?? "Deleted bag";
	if (table === "equipment")
		return formatEquipmentName({ brand: String(fields.brand), model: String(fields.model) });
	return String(fields.name);
}

/** Reads the names of the records that `versions` refer to. */
export async function readParentNames(
	transaction: JournalTransaction,
	versions: VersionWithKey[],
): Promise<RecordNames> {
	const hasFields = (version: RecordVersion) => !isPurged(version);
	const parents = await transaction.findRecords(versions.filter(hasFields).flatMap(listStoredParentKeys));
	return Object.fromEntries(parents.filter(hasFields).map((parent) => [parent.id, getRecordName(parent)]));
}
