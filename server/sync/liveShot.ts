import type { ServerRecord } from "@/contract/api/sync";
import type { Database } from "@/server/db/database";
import { ApiError } from "@/server/http/apiError";

import { findRecords } from "./recordRows";

/** Throws the same `not_found` for an unknown shot, a deleted one and another team's. */
export async function getLiveShot(database: Database, teamId: string, shotId: string): Promise<ServerRecord> {
	const [shot] = await findRecords(database, teamId, "shots", [shotId]);
	if (shot?.deleted_at !== null) throw new ApiError("not_found", "This shot is not in the journal.");
	return shot;
}
