import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { Pool, QueryConfig } from "pg";
import {
	type RateLimiterAbstract,
	RateLimiterMemory,
	RateLimiterPostgres,
	RateLimiterRes,
} from "rate-limiter-flexible";

import { computeKeyedHash } from "@/server/secrets";

import { ApiError } from "./apiError";

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

/** How many requests each limit allows in its window. `createRateLimiter` sets the windows. */
export const DEFAULT_RATE_LIMITS = {
	requestsPerClient: 12_000,
	authRequestsPerClient: 300,
	mailsPerClient: 100,
	codesPerAddressAndClient: 5,
	dailyCodesPerAddressAndClient: 20,
	dailyCodesPerAddress: 100,
	wrongPasswordsPerAddressAndClient: 10,
	wrongPasswordsPerAddress: 100,
	wrongDeletionPasswordsPerAddress: 10,
	invitationsPerAccount: 50,
	invitationsPerAddressAndAccount: 10,
	invitationsPerAddress: 50,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimitName = keyof RateLimits;

export interface RateLimiter {
	/** Counts one request for `key`, and throws `rate_limited` when that exceeds the limit. */
	consume(name: RateLimitName, key: string): Promise<void>;
	/** Reverts one `consume`. */
	refund(name: RateLimitName, key: string): Promise<void>;
	resetCounter(name: RateLimitName, key: string): Promise<void>;
}

function createRateLimitError({ msBeforeNext }: RateLimiterRes): ApiError {
	const delaySeconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
	const delayText = formatDistanceStrict(delaySeconds * 1000, 0, { roundingMethod: "ceil" });
	return new ApiError("rate_limited", `Too many attempts. Try again in ${delayText}.`, {
		"retry-after": String(delaySeconds),
	});
}

export function createRateLimiter(pool: Pool, secret: string, limits: RateLimits): RateLimiter {
	const createSharedLimiter = (name: RateLimitName, windowSeconds: number) =>
		new RateLimiterPostgres({
			// Drops each statement's name, because transaction pooling loses prepared statements.
			storeClient: { query: ({ text, values }: QueryConfig) => pool.query(text, values) },
			storeType: "pool",
			tableName: "rate_limits",
			tableCreated: true,
			clearExpiredByTimeout: false,
			keyPrefix: name,
			points: limits[name],
			duration: windowSeconds,
		});

	const limiters: Record<RateLimitName, RateLimiterAbstract> = {
		// Counted per process: it applies to every request, so it must not cost a query.
		requestsPerClient: new RateLimiterMemory({ points: limits.requestsPerClient, duration: MINUTE_SECONDS }),
		authRequestsPerClient: createSharedLimiter("authRequestsPerClient", 15 * MINUTE_SECONDS),
		mailsPerClient: createSharedLimiter("mailsPerClient", HOUR_SECONDS),
		codesPerAddressAndClient: createSharedLimiter("codesPerAddressAndClient", 15 * MINUTE_SECONDS),
		dailyCodesPerAddressAndClient: createSharedLimiter("dailyCodesPerAddressAndClient", DAY_SECONDS),
		dailyCodesPerAddress: createSharedLimiter("dailyCodesPerAddress", DAY_SECONDS),
		wrongPasswordsPerAddressAndClient: createSharedLimiter(
			"wrongPasswordsPerAddressAndClient",
			15 * MINUTE_SECONDS,
		),
		wrongPasswordsPerAddress: createSharedLimiter("wrongPasswordsPerAddress", 15 * MINUTE_SECONDS),
		wrongDeletionPasswordsPerAddress: createSharedLimiter(
			"wrongDeletionPasswordsPerAddress",
			15 * MINUTE_SECONDS,
		),
		invitationsPerAccount: createSharedLimiter("invitationsPerAccount", DAY_SECONDS),
		invitationsPerAddressAndAccount: createSharedLimiter("invitationsPerAddressAndAccount", DAY_SECONDS),
		invitationsPerAddress: createSharedLimiter("invitationsPerAddress", DAY_SECONDS),
	};

	// Keys are hashed so that the table holds no e-mail or IP address.
	return {
		async consume(name, key) {
			try {
				await limiters[name].consume(computeKeyedHash(secret, key));
			} catch (rejection) {
				throw rejection instanceof RateLimiterRes ? createRateLimitError(rejection) : rejection;
			}
		},
		async refund(name, key) {
			await limiters[name].reward(computeKeyedHash(secret, key));
		},
		async resetCounter(name, key) {
			await limiters[name].delete(computeKeyedHash(secret, key));
		},
	};
}
