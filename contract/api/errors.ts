import { z } from "zod";

/** The HTTP status of each error code that the API returns. */
export const ERROR_STATUSES = {
	invalid_request: 400,
	invalid_photo: 400,
	invalid_code: 401,
	wrong_credentials: 401,
	unauthorized: 401,
	not_a_member: 403,
	owner_only: 403,
	not_found: 404,
	already_a_member: 409,
	owner_cannot_leave: 409,
	cannot_delete_team: 409,
	team_full: 409,
	quota_exceeded: 409,
	clock_ahead: 409,
	history_changed: 409,
	wrong_team: 409,
	too_large: 413,
	unsupported_media_type: 415,
	rate_limited: 429,
	internal_error: 500,
	unavailable: 503,
	mail_unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof ERROR_STATUSES;

// `code` is any string, so an installed app can still read an error that a newer server adds.
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });
