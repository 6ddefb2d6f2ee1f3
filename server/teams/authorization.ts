import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { idSchema } from "@/contract/primitives";
import { ApiError } from "@/server/http/apiError";

import { createNotAMemberError } from "./membership";

const teamQuerySchema = z.object({ team: idSchema.optional() });

export function createOwnerOnlyError(): ApiError {
	return new ApiError("owner_only", "Only the team’s owner can do this.");
}

/** An `onRequest` hook for routes that read or write the data of the access token's team. */
export async function requireMembership({ caller, query }: FastifyRequest): Promise<void> {
	const { data, error } = teamQuerySchema.safeParse(query);
	if (error) throw new ApiError("invalid_request", "team: Not a valid id");
	// Checked first, so that `not_a_member` always refers to the team that the request names.
	if (data.team && data.team !== caller.teamId) {
		throw new ApiError("wrong_team", "This sign-in is for a different workspace.");
	}
	if (caller.role === null) throw createNotAMemberError();
}

/** An `onRequest` hook that follows `requireMembership`. */
export async function requireOwner({ caller }: FastifyRequest): Promise<void> {
	if (caller.role !== "owner") throw createOwnerOnlyError();
}
