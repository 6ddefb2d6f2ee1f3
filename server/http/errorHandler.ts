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

/** Sets the status and headers of `reply` for `error`, and logs the error if it is the server's fault. */
export function prepareErrorReply(error: FastifyError, reply: FastifyReply): ApiError {
	const apiError = toApiError(error);
	reply.status(ERROR_STATUSES[apiError.code]).headers(apiError.headers);
	if (reply.statusCode >= 500) reply.log.error({ err: error }, "request failed");
	return apiError;
}

export function handleError(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
	const { code, message } = prepareErrorReply(error, reply);
	reply.type("application/json").send({ code, message });
}

export function handleUnknownRoute(): never {
	throw new ApiError("not_found", "There is no such route.");
}
