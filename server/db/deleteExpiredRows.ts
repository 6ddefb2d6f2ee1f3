import type { Dependencies } from "@/server/dependencies";

/** Reclaims space only: every reader checks expiry itself. Safe to run in several processes at once. */
export async function deleteExpiredRows({ batchDatabase: database, clock }: Dependencies): Promise<void> {
	const now = clock.now().toISOString();
	await database.deleteFrom("challenges").where("expires_at", "<=", now).execute();
	await database.deleteFrom("invitations").where("expires_at", "<=", now).execute();
	await database
		.deleteFrom("rate_limits")
		.where("expire", "<=", String(Date.parse(now)))
		.execute();
	await database.deleteFrom("session_tokens").where("refresh_expires_at", "<=", now).execute();
	await database
		.deleteFrom("sessions")
		.where(({ not, exists, selectFrom }) =>
			not(
				exists(selectFrom("session_tokens").select("session_id").whereRef("session_id", "=", "sessions.id")),
			),
		)
		.execute();
}
