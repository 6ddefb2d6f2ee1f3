import type { ApiErrorCode } from "@/contract/api/errors";

/** An expected refusal. The app may show `message` to the user. */
export class ApiError extends Error {
	constructor(
		readonly code: ApiErrorCode,
		message: string,
		readonly headers: Record<string, string> = {},
	) {
		super(message);
	}
}
