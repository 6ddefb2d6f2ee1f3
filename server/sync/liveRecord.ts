import type { ServerRecord } from "@/contract/api/sync";
import { getRecordKind, type RecordKey } from "@/contract/records";
import type { Database } from "@/server/db/database";
import { ApiError } from "@/server/http/apiError";

import { findRecords } from "./recordRows";

export function createNotFoundError({ table }: RecordKey): ApiError {
	return new ApiError("not_found", `This ${getRecordKind(table).nouns.singular} is not in the journal.`);
}

/** Throws the same `not_found` for an unknown record, a deleted one and another team's. */
async function getLiveRecord(database: Database, teamId: string, key: RecordKey): Promise<ServerRecord> {
	const [record] = await findRecords(database, teamId, key.table, [key.id]);
	if (record?.deleted_at === null) return record;
	throw createNotFoundError(key);
}

export function getLiveShot(database: Database, teamId: string, shotId: string): Promise<ServerRecord> {
	return getLiveRecord(database, teamId, { table: "shots", id: shotId });
}
