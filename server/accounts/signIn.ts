import type { SessionResponse } from "@/contract/api/accounts";
import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { buildAddressKey, type RateCounter } from "@/server/http/rateCounters";

import { type CodeAttempt, consumeChallenge, createInvalidCodeError, verifyCode } from "./challenges";
import { createAccount } from "./createAccount";
import { type Credentials, findUserByCredentials, hashPassword } from "./passwords";
import { createSession } from "./sessions";

/** The hint is for passwords that `revokeAllAccess` invalidated. Every address gets it, so it reveals no account. */
function createWrongCredentialsError(): ApiError {
	return new ApiError(
		"wrong_credentials",
		"That e-mail and password don’t match. If they used to work, tap “Forgot password?” to set a new one.",
	);
}

function listPasswordCounters(email: string, clientKey: string): RateCounter[] {
	return [
		["wrongPasswordsPerAddressAndClient", buildAddressKey(email, clientKey)],
		["wrongPasswordsPerAddress", email],
	];
}

/** The lock makes a concurrent password reset or account deletion wait, and then end the new session too. */
function lockUser(transaction: Database, email: string) {
	return transaction
		.selectFrom("users")
		.select(["id", "email", "password_hash"])
		.where("email", "=", email)
		.forShare()
		.executeTakeFirst();
}

export async function signInWithPassword(
	dependencies: Dependencies,
	credentials: Credentials,
	clientKey: string,
): Promise<SessionResponse> {
	const counters = listPasswordCounters(credentials.email, clientKey);
	const verifiedUser = await findUserByCredentials(dependencies, credentials, counters);
	if (!verifiedUser) throw createWrongCredentialsError();
	return dependencies.database.transaction().execute(async (transaction) => {
		const user = await lockUser(transaction, credentials.email);
		// The password can be reset while Argon2 verifies the old one.
		if (user?.password_hash !== verifiedUser.password_hash) throw createWrongCredentialsError();
		return createSession(dependencies, transaction, user);
	});
}

/** Completes a sign-in or sign-up challenge. Only a sign-up challenge has a password hash. */
export async function signInWithCode(
	dependencies: Dependencies,
	attempt: CodeAttempt,
	clientKey: string,
): Promise<SessionResponse> {
	const email = await verifyCode(dependencies, attempt, ["sign_up", "sign_in"], clientKey);
	return dependencies.database.transaction().execute(async (transaction) => {
		const { password_hash } = await consumeChallenge(transaction, attempt.challenge_id);
		const user = password_hash
			? await createAccount(transaction, email, password_hash, dependencies.clock.now())
			: await lockUser(transaction, email);
		if (!user) throw createInvalidCodeError();
		return createSession(dependencies, transaction, user);
	});
}

/** Sets the password, ends the account's sessions and outstanding challenges, and opens a new session. */
export async function resetPassword(
	dependencies: Dependencies,
	{ password, ...attempt }: CodeAttempt & { password: string },
	clientKey: string,
): Promise<SessionResponse> {
	const { rateLimiter } = dependencies;
	const email = await verifyCode(dependencies, attempt, ["reset"], clientKey);
	// Failed attempts at the old password must not block the new one.
	for (const counter of listPasswordCounters(email, clientKey)) await rateLimiter.resetCounter(...counter);
	await rateLimiter.resetCounter("wrongDeletionPasswordsPerAddress", email);
	const passwordHash = await hashPassword(password);
	return dependencies.database.transaction().execute(async (transaction) => {
		await consumeChallenge(transaction, attempt.challenge_id);
		const user = await transaction
			.updateTable("users")
			.set({ password_hash: passwordHash })
			.where("email", "=", email)
			.returning(["id", "email"])
			.executeTakeFirstOrThrow(createInvalidCodeError);
		await transaction.deleteFrom("sessions").where("user_id", "=", user.id).execute();
		await transaction.deleteFrom("challenges").where("email", "=", email).execute();
		return createSession(dependencies, transaction, user);
	});
}
