import { createHash } from "node:crypto";

import type { Database } from "@/server/db/database";

/** Not keyed, so the record outlives a change of `AUTH_SECRET`. A random id cannot be guessed from its hash. */
function hashUserId(userId: string): string {
	return createHash("sha256").update(userId).digest("base64url");
}

/** Lets the account's devices distinguish a deletion from an expired session or a restored backup. */
export async function recordAccountDeletion(transaction: Database, userId: string): Promise<void> {
	await transaction
		.insertInto("deleted_accounts")
		.values({ id_hash: hashUserId(userId) })
		.onConflict((conflict) => conflict.doNothing())
		.execute();
}

export async function isAccountDeleted(database: Database, userId: string): Promise<boolean> {
	const row = await database
		.selectFrom("deleted_accounts")
		.select("id_hash")
		.where("id_hash", "=", hashUserId(userId))
		.executeTakeFirst();
	return row !== undefined;
}
