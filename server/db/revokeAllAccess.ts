import type { Database } from "./database";

/** Ends every session, code, invitation and share link. A backup may hold some that were revoked after it was taken. */
export async function revokeAllAccess(database: Database, now: Date): Promise<void> {
	await database.transaction().execute(async (transaction) => {
		await transaction.deleteFrom("sessions").execute();
		await transaction.deleteFrom("challenges").execute();
		await transaction.deleteFrom("invitations").execute();
		await transaction
			.updateTable("share_links")
			.set({ revoked_at: now })
			.where("revoked_at", "is", null)
			.execute();
	});
}
