import { z } from "zod";

import { PASSWORD_LIMITS, TEXT_LIMITS } from "../limits";
import { idSchema } from "../primitives";
import { createTextSchema, toSingleLine } from "../text";

export const CODE_LENGTH = 6;

const EMAIL_MESSAGE = "Enter a valid e-mail address";

export const emailSchema = z
	.string({ error: EMAIL_MESSAGE })
	.trim()
	.toLowerCase()
	.max(TEXT_LIMITS.email, { error: EMAIL_MESSAGE, abort: true })
	.regex(z.regexes.email, { error: EMAIL_MESSAGE });

const passwordSchema = z.string({ error: "Enter your password" }).max(PASSWORD_LIMITS.maxLength, {
	error: `A password can be at most ${PASSWORD_LIMITS.maxLength} characters`,
});
const currentPasswordSchema = passwordSchema.min(1, { error: "Enter your password" });
const newPasswordSchema = passwordSchema.min(PASSWORD_LIMITS.minLength, {
	error: `Use at least ${PASSWORD_LIMITS.minLength} characters`,
});

const codeSchema = z
	.string()
	.trim()
	.regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), { error: `Enter the ${CODE_LENGTH}-digit code` });

export const emailRequestSchema = z.object({ email: emailSchema });
export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const verifyCodeRequestSchema = z.object({ challenge_id: idSchema, code: codeSchema });
export const confirmResetRequestSchema = verifyCodeRequestSchema.extend({ password: newPasswordSchema });
export const refreshRequestSchema = z.object({
	refresh_token: z.string().min(1).max(200),
	team_id: idSchema.optional(),
	/** True when the user has not switched to `team_id`, so that the next sign-in does not open it. */
	is_background: z.boolean().optional(),
});
export type RefreshRequest = z.infer<typeof refreshRequestSchema>;
export const displayNameSchema = createTextSchema("Your name", TEXT_LIMITS.displayName);
/** A blank name is null. */
export const updateAccountRequestSchema = z.object({
	display_name: displayNameSchema.transform((name) => toSingleLine(name) || null).nullable(),
});
export const deleteAccountRequestSchema = z.object({ password: currentPasswordSchema });

export const roleSchema = z.enum(["owner", "member"]);
const userSchema = z.object({ id: z.guid(), email: z.string() });
export const profileSchema = userSchema.extend({ display_name: z.string().nullable() });
const teamSummarySchema = z.object({ id: z.guid(), name: z.string(), role: roleSchema });

export const challengeResponseSchema = z.object({ challenge_id: z.guid() });

export const accountStatusResponseSchema = z.object({ is_deleted: z.boolean() });

export const sessionResponseSchema = z.object({
	access_token: z.string(),
	refresh_token: z.string(),
	/** Seconds until `access_token` expires. */
	expires_in: z.number(),
	user: userSchema,
	team: teamSummarySchema,
});

export const accountResponseSchema = z.object({
	user: profileSchema,
	teams: z.array(
		teamSummarySchema.extend({
			member_count: z.number(),
			/** True if the user owns the team and did not create it. Only then can its owner leave or delete it. */
			is_inherited: z.boolean(),
			/** Who becomes owner if this account is deleted. Null unless the user owns a team with other members. */
			successor_email: z.string().nullable(),
		}),
	),
	invitations: z.array(
		z.object({
			id: z.guid(),
			team_id: z.guid(),
			team_name: z.string(),
			owner_email: z.string(),
			owner_display_name: z.string().nullable(),
			expires_at: z.string(),
		}),
	),
	/** Teams with a recorded removal or departure of this user. Only these may be wiped from a device. */
	removed_teams: z.array(z.object({ id: z.guid(), name: z.string() })),
});

export type Role = z.output<typeof roleSchema>;
export type User = z.output<typeof userSchema>;
export type Profile = z.output<typeof profileSchema>;
export type TeamSummary = z.output<typeof teamSummarySchema>;
export type SessionResponse = z.output<typeof sessionResponseSchema>;
export type AccountResponse = z.output<typeof accountResponseSchema>;
