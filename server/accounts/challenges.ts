import { randomInt, randomUUID } from "node:crypto";

import { addMinutes } from "date-fns/addMinutes";

import { CODE_LENGTH } from "@/contract/api/accounts";
import type { Database } from "@/server/db/database";
import type { ChallengePurpose } from "@/server/db/tables";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { buildAddressKey, type RateCounter, runWithinLimits } from "@/server/http/rateCounters";
import { computeKeyedHash, generateToken } from "@/server/secrets";

import { renderAccountExistsMail, renderCodeMail, renderNoAccountMail } from "./accountMails";
import { CODE_LIFETIME_MINUTES, MAX_CODE_ATTEMPTS } from "./limits";
import { hashPassword } from "./passwords";

type ChallengeRequest =
	{ purpose: "sign_up"; email: string; password: string } | { purpose: "sign_in" | "reset"; email: string };

export interface CodeAttempt {
	challenge_id: string;
	code: string;
}

export function createInvalidCodeError(): ApiError {
	return new ApiError("invalid_code", "That code is wrong or has expired. Check it, or ask for a new one.");
}

function generateCode(): string {
	return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

function hashCode(secret: string, challengeId: string, code: string): string {
	return computeKeyedHash(secret, `${challengeId}:${code}`);
}

/** Mails `email` and returns the code, or a value that no code matches if the address is ineligible for `purpose`. */
async function sendCode(
	{ database, mailer }: Dependencies,
	{ purpose, email }: ChallengeRequest,
): Promise<string> {
	const user = await database.selectFrom("users").select("id").where("email", "=", email).executeTakeFirst();
	const isEligible = purpose === "sign_up" ? user === undefined : user !== undefined;
	if (!isEligible) {
		await mailer.sendMail(email, user ? renderAccountExistsMail() : renderNoAccountMail());
		return generateToken();
	}
	const code = generateCode();
	await mailer.sendMail(email, renderCodeMail(purpose, code));
	return code;
}

/**
 * Mails a code, stores its challenge and returns the challenge's id. Known and unknown addresses run the same
 * queries and get one mail each, so neither the response time nor an SMTP failure distinguishes them.
 */
export async function createChallenge(
	dependencies: Dependencies,
	request: ChallengeRequest,
	clientKey: string,
): Promise<string> {
	const { database, rateLimiter, settings, clock } = dependencies;
	const { purpose, email } = request;
	const counters: RateCounter[] = [
		["mailsPerClient", clientKey],
		["codesPerAddressAndClient", buildAddressKey(email, clientKey)],
		["dailyCodesPerAddressAndClient", buildAddressKey(email, clientKey)],
		["dailyCodesPerAddress", email],
	];
	const code = await runWithinLimits(rateLimiter, counters, () => sendCode(dependencies, request));

	const id = randomUUID();
	await database
		.insertInto("challenges")
		.values({
			id,
			email,
			purpose,
			code_hash: hashCode(settings.authSecret, id, code),
			password_hash: request.purpose === "sign_up" ? await hashPassword(request.password) : null,
			expires_at: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
		})
		.execute();
	return id;
}

/**
 * Counts one attempt, and returns the challenge's address if the code is correct. Otherwise throws `invalid_code`.
 * Runs outside any transaction, so that a rollback cannot revert the count.
 */
export async function verifyCode(
	{ database, rateLimiter, settings, clock }: Dependencies,
	{ challenge_id, code }: CodeAttempt,
	purposes: ChallengePurpose[],
	clientKey: string,
): Promise<string> {
	const challenge = await database
		.updateTable("challenges")
		.set((eb) => ({ attempt_count: eb("attempt_count", "+", 1) }))
		.where("id", "=", challenge_id)
		.where("purpose", "in", purposes)
		.where("attempt_count", "<", MAX_CODE_ATTEMPTS)
		.where("expires_at", ">", clock.now().toISOString())
		.returning(["email", "code_hash"])
		.executeTakeFirst();
	if (challenge?.code_hash !== hashCode(settings.authSecret, challenge_id, code))
		throw createInvalidCodeError();

	// A correct code is not counted, so one account can sign in on several devices in a row.
	await rateLimiter.refund("codesPerAddressAndClient", buildAddressKey(challenge.email, clientKey));
	return challenge.email;
}

/** Deletes and returns a verified challenge. Of several concurrent calls, only one succeeds. */
export function consumeChallenge(transaction: Database, challengeId: string) {
	return transaction
		.deleteFrom("challenges")
		.where("id", "=", challengeId)
		.returning("password_hash")
		.executeTakeFirstOrThrow(createInvalidCodeError);
}
