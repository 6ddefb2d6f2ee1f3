import { hash, verify } from "@node-rs/argon2";

import type { Dependencies } from "@/server/dependencies";

// OWASP's recommended cost for Argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Keyboards differ in how they encode accented letters, and the same password must work on each. */
function normalizePassword(password: string): string {
	return password.normalize("NFKC");
}

export function hashPassword(password: string): Promise<string> {
	return hash(normalizePassword(password), ARGON2_OPTIONS);
}

/** Returns the user with these credentials, or null. Failures count towards the address's rate limit. */
export async function findUserByCredentials(
	{ database, rateLimiter }: Dependencies,
	email: string,
	password: string,
) {
	// Counted before the check and refunded on success, so that concurrent guesses cannot exceed the limit.
	await rateLimiter.consume("wrongPasswordsPerAddress", email);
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
	if (!(await verify(user.password_hash, normalizePassword(password)))) return null;
	await rateLimiter.refund("wrongPasswordsPerAddress", email);
	return user;
}
