import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { ERROR_STATUSES } from "@/contract/api/errors";
import { isDatabaseOutage } from "@/server/db/outage";

import { ApiError } from "./apiError";

function toApiError(error: FastifyError): ApiError {
	if (error instanceof ApiError) return error;
	const [issue] = error.validation ?? [];
	if (issue) {
		const fieldName = issue.instancePath.slice(1) || error.validationContext;
		return new ApiError("invalid_request", `${fieldName}: ${issue.message}`);
	}
	const status = error.statusCode ?? 500;
	if (status === 413) return new ApiError("too_large", "The request is too large.");
	if (status === 415) return new ApiError("unsupported_media_type", "This content type is not supported.");
	if (status < 500) return new ApiError("invalid_request", error.message);
	if (isDatabaseOutage(error))
		return new ApiError("unavailable", "Pucknote is unavailable. Try again shortly.");
	return new ApiError("internal_error", "Something went wrong on the server. Try again.");
}

/** Sends any error as `{code, message}`. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
	const { code, message, headers } = toApiError(error);
	const status = ERROR_STATUSES[code];
	if (status >= 500) request.log.error({ err: error }, "request failed");
	void reply.status(status).headers(headers).type("application/json").send({ code, message });
}

export function handleUnknownRoute(): never {
	throw new ApiError("not_found", "There is no such route.");
}
