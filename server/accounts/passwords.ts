import { hash, verify } from "@node-rs/argon2";

import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { type RateCounter, refundCounters, runWithinLimits } from "@/server/http/rateCounters";

export interface Credentials {
	email: string;
	password: string;
}

// OWASP's recommended cost for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they encode accented letters, and the same password must work on each. */
function normalizePassword(password: string): string {
	return password.normalize("NFKC");
}

export function hashPassword(password: string): Promise<string> {
	return hash(normalizePassword(password), ARGON2_OPTIONS);
}

async function verifyCredentials(database: Database, { email, password }: Credentials) {
	const user = await database
		.selectFrom("users")
		.select(["id", "password_hash"])
		.where("email", "=", email)
		.executeTakeFirst();
	if (!user) {
		// Costs as much as a verification, so the response time does not reveal that the address is unknown.
		await hashPassword(password);
		return null;
	}
	return (await verify(user.password_hash, normalizePassword(password))) ? user : null;
}

/** Returns the user with these credentials, or null. Only wrong credentials count towards `counters`. */
export async function findUserByCredentials(
	{ database, rateLimiter }: Dependencies,
	credentials: Credentials,
	counters: RateCounter[],
) {
	// Counted before the check and refunded on success, so that concurrent guesses cannot exceed a limit.
	const user = await runWithinLimits(rateLimiter, counters, () => verifyCredentials(database, credentials));
	if (user) await refundCounters(rateLimiter, counters);
	return user;
}
