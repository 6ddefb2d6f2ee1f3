import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Role } from "@/contract/api/accounts";
import type { Dependencies } from "@/server/dependencies";
import { addBearerSecurity } from "@/server/http/openApi";
import { computeKeyedHash } from "@/server/secrets";
import { getRole } from "@/server/teams/membership";

import { createUnauthorizedError } from "./sessions";

export interface Caller {
	userId: string;
	email: string;
	/** The team that the access token was issued for. */
	teamId: string;
	/** Null when the user is no longer a member of `teamId`. */
	role: Role | null;
}

declare module "fastify" {
	interface FastifyRequest {
		/** Set on the routes of a scope that was passed to `requireAccessToken`. */
		caller: Caller;
	}
}

export function readBearerToken(request: FastifyRequest): string {
	const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "") ?? [];
	if (!token) throw createUnauthorizedError();
	return token;
}

/** Reads the token and the membership together on every request, so a removal takes effect at once. */
async function getCaller({ database, settings, clock }: Dependencies, accessToken: string): Promise<Caller> {
	const { userId, email, teamId, ownerId } = await database
		.selectFrom("session_tokens")
		.innerJoin("sessions", "sessions.id", "session_tokens.session_id")
		.innerJoin("users", "users.id", "sessions.user_id")
		.leftJoin("memberships", (join) =>
			join
				.onRef("memberships.team_id", "=", "session_tokens.team_id")
				.onRef("memberships.user_id", "=", "users.id"),
		)
		.leftJoin("teams", "teams.id", "memberships.team_id")
		.select([
			"users.id as userId",
			"users.email",
			"session_tokens.team_id as teamId",
			"teams.owner_id as ownerId",
		])
		.where("access_hash", "=", computeKeyedHash(settings.authSecret, accessToken))
		.where("access_expires_at", ">", clock.now().toISOString())
		.executeTakeFirstOrThrow(createUnauthorizedError);
	return { userId, email, teamId, role: ownerId === null ? null : getRole(userId, ownerId) };
}

/** Makes every route of `scope` answer 401, before its body is read, unless it has a valid access token. */
export function requireAccessToken(scope: FastifyInstance, dependencies: Dependencies): void {
	scope.decorateRequest("caller");
	scope.addHook("onRoute", addBearerSecurity);
	scope.addHook("onRequest", async (request) => {
		request.caller = await getCaller(dependencies, readBearerToken(request));
	});
}
