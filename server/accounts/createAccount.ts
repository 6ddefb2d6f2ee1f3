import type { User } from "@/contract/api/accounts";
import type { Database } from "@/server/db/database";
import { createPersonalTeam } from "@/server/teams/teams";

/** Returns undefined if `email` already has an account. */
export async function createAccount(
	transaction: Database,
	email: string,
	passwordHash: string,
	now: Date,
): Promise<User | undefined> {
	const user = await transaction
		.insertInto("users")
		.values({ email, password_hash: passwordHash, created_at: now })
		.onConflict((conflict) => conflict.column("email").doNothing())
		.returning(["id", "email"])
		.executeTakeFirst();
	if (user) await createPersonalTeam(transaction, user, now);
	return user;
}
