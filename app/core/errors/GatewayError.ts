import type { ApiErrorCode } from "@/contract/api/errors";

export type GatewayErrorCode =
	| ApiErrorCode
	| "network"
	| "timeout"
	/** The response is not this API's JSON, as from a proxy or a captive portal. */
	| "unexpected_response"
	/** The account that started the operation is no longer the signed-in one. */
	| "session_changed"
	/** A newer version of the app wrote the device's database. */
	| "database_too_new";

export class GatewayError extends Error {
	override readonly name = "GatewayError";

	constructor(
		readonly code: GatewayErrorCode,
		message: string,
		options?: ErrorOptions,
	) {
		super(message, options);
	}
}

export function hasErrorCode(error: unknown, ...codes: GatewayErrorCode[]): boolean {
	return error instanceof GatewayError && codes.includes(error.code);
}
