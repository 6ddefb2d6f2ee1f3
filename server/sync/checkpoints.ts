import { INITIAL_CURSOR } from "@/contract/api/sync";
import { timestampSchema } from "@/contract/primitives";
import type { Database } from "@/server/db/database";
import { ApiError } from "@/server/http/apiError";

import { toChangeTimestamp } from "./changeTimestamp";

function selectCheckpoints(database: Database, teamId: string) {
	return database.selectFrom("checkpoints").select("changed_at").where("team_id", "=", teamId);
}

async function isKnownCheckpoint(database: Database, teamId: string, checkpoint: string): Promise<boolean> {
	if (checkpoint === INITIAL_CURSOR) return true;
	if (!timestampSchema.safeParse(checkpoint).success) return false;
	const query = selectCheckpoints(database, teamId).where("changed_at", "=", toChangeTimestamp(checkpoint));
	return (await query.executeTakeFirst()) !== undefined;
}

/**
 * Returns the change timestamp of the team's last commit. Throws `history_changed` when `clientCheckpoint`
 * names a commit that the database lacks, as it does after a restore from a backup.
 */
export async function readLatestCheckpoint(
	database: Database,
	teamId: string,
	clientCheckpoint = INITIAL_CURSOR,
): Promise<string> {
	const row = await selectCheckpoints(database, teamId)
		.orderBy("changed_at", "desc")
		.limit(1)
		.executeTakeFirst();
	const latestCheckpoint = row ? toChangeTimestamp(row.changed_at) : INITIAL_CURSOR;
	if (
		clientCheckpoint !== latestCheckpoint &&
		!(await isKnownCheckpoint(database, teamId, clientCheckpoint))
	) {
		throw new ApiError("history_changed", "The server was restored from a backup. Sync everything again.");
	}
	return latestCheckpoint;
}
