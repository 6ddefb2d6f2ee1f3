import type { FastifyRequest } from "fastify";
import ipaddr from "ipaddr.js";

import type { RateLimiter, RateLimitName } from "./rateLimiter";

/** A client is an IPv4 address or an IPv6 /64, since one subscriber controls a whole /64. */
export function getClientKey({ ip }: FastifyRequest): string {
	if (!ipaddr.isValid(ip)) return "unknown";
	const address = ipaddr.process(ip);
	return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}

export function createClientRateLimitHook(rateLimiter: RateLimiter, name: RateLimitName) {
	return async (request: FastifyRequest) => rateLimiter.consume(name, getClientKey(request));
}
