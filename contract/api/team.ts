import { z } from "zod";

import { TEXT_LIMITS } from "../limits";
import { createRequiredTextSchema } from "../text";
import { profileSchema, roleSchema } from "./accounts";

export const renameTeamRequestSchema = z.object({
	name: createRequiredTextSchema("Team name", TEXT_LIMITS.name),
});

export const teamResponseSchema = z.object({
	id: z.guid(),
	name: z.string(),
	owner_id: z.guid(),
	/** Longest-standing member first. */
	members: z.array(profileSchema.extend({ role: roleSchema })),
	/** `name` is null for a deleted account. */
	former_members: z.array(z.object({ id: z.guid(), name: z.string().nullable() })),
	invitations: z.array(z.object({ id: z.guid(), email: z.string(), expires_at: z.string() })),
});

export const invitationResponseSchema = z.object({ id: z.guid() });

export type TeamResponse = z.output<typeof teamResponseSchema>;
