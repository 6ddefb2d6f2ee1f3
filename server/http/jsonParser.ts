import type { FastifyInstance } from "fastify";

import { formatInteger } from "@/contract/decimal";
import { findExceededJsonLimit, type JsonLimits } from "@/contract/jsonStructure";

import { ApiError } from "./apiError";

export const JSON_BODY_LIMITS: JsonLimits = { depth: 32, containerCount: 100_000 };

const LIMIT_MESSAGES = {
	depth: `JSON can be nested at most ${JSON_BODY_LIMITS.depth} levels deep.`,
	containerCount: `JSON can hold at most ${formatInteger(JSON_BODY_LIMITS.containerCount)} arrays and objects.`,
};

/** Accepts an empty body, because many clients send `Content-Type: application/json` with every request. */
export function registerJsonParser(app: FastifyInstance): void {
	// By default a `__proto__` or `constructor` key rejects the body, so one record would block a whole push.
	const parseJson = app.getDefaultJsonParser("remove", "remove");
	app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) => {
		if (body === "") return done(null);
		const limitName = findExceededJsonLimit(body, JSON_BODY_LIMITS);
		if (limitName) return done(new ApiError("invalid_request", LIMIT_MESSAGES[limitName]));
		return parseJson(request, body, done);
	});
}
