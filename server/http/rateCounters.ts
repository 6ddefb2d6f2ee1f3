import type { RateLimiter, RateLimitName } from "./rateLimiter";

export type RateCounter = [name: RateLimitName, key: string];

/** The key of a limit that counts one requester, a client or an account, for one e-mail address. */
export function buildAddressKey(email: string, requesterKey: string): string {
	return `${email} ${requesterKey}`;
}

export async function refundCounters(rateLimiter: RateLimiter, counters: RateCounter[]): Promise<void> {
	for (const counter of counters) await rateLimiter.refund(...counter);
}

/**
 * Consumes `counters` in order, and then runs `action`. Refunds them if a later one is exhausted or `action` throws.
 * List a requester's own counters first, so that its refused requests never reach a counter that others share.
 */
export async function runWithinLimits<Result>(
	rateLimiter: RateLimiter,
	counters: RateCounter[],
	action: () => Promise<Result>,
): Promise<Result> {
	const consumedCounters: RateCounter[] = [];
	try {
		for (const counter of counters) {
			await rateLimiter.consume(...counter);
			consumedCounters.push(counter);
		}
		return await action();
	} catch (error) {
		await refundCounters(rateLimiter, consumedCounters);
		throw error;
	}
}
