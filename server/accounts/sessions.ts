import { addDays } from "date-fns/addDays";
import { addSeconds } from "date-fns/addSeconds";

import type { SessionResponse, TeamSummary, User } from "@/contract/api/accounts";
import type { Database } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/apiError";
import { computeKeyedHash, generateToken } from "@/server/secrets";
import { createNotAMemberError } from "@/server/teams/membership";
import { getPreferredTeam } from "@/server/teams/teams";

import { ACCESS_TOKEN_LIFETIME_SECONDS, REFRESH_TOKEN_LIFETIME_DAYS } from "./limits";

interface TokenGrant {
	sessionId: string;
	parentRefreshHash: string | null;
	user: User;
	team: TeamSummary;
}

export function createUnauthorizedError(): ApiError {
	return new ApiError("unauthorized", "Sign in to continue.", { "www-authenticate": "Bearer" });
}

async function issueTokens(
	{ settings, clock }: Dependencies,
	transaction: Database,
	{ sessionId, parentRefreshHash, user, team }: TokenGrant,
): Promise<SessionResponse> {
	const accessToken = generateToken();
	const refreshToken = generateToken();
	await transaction
		.insertInto("session_tokens")
		.values({
			access_hash: computeKeyedHash(settings.authSecret, accessToken),
			refresh_hash: computeKeyedHash(settings.authSecret, refreshToken),
			parent_refresh_hash: parentRefreshHash,
			session_id: sessionId,
			team_id: team.id,
			access_expires_at: addSeconds(clock.now(), ACCESS_TOKEN_LIFETIME_SECONDS),
			refresh_expires_at: addDays(clock.now(), REFRESH_TOKEN_LIFETIME_DAYS),
		})
		.execute();
	return {
		access_token: accessToken,
		refresh_token: refreshToken,
		expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
		user: { id: user.id, email: user.email },
		team,
	};
}

/** Opens a session in the team that the user last switched to. */
export async function createSession(
	dependencies: Dependencies,
	transaction: Database,
	user: User,
): Promise<SessionResponse> {
	const { last_team_id } = await transaction
		.selectFrom("users")
		.select("last_team_id")
		.where("id", "=", user.id)
		.executeTakeFirstOrThrow();
	const team = await getPreferredTeam(transaction, user.id, last_team_id);
	const session = await transaction
		.insertInto("sessions")
		.values({ user_id: user.id, created_at: dependencies.clock.now() })
		.returning("id")
		.executeTakeFirstOrThrow();
	return issueTokens(dependencies, transaction, {
		sessionId: session.id,
		parentRefreshHash: null,
		user,
		team,
	});
}

function lockSession(transaction: Database, refreshHash: string, now: Date) {
	return transaction
		.selectFrom("session_tokens")
		.innerJoin("sessions", "sessions.id", "session_tokens.session_id")
		.innerJoin("users", "users.id", "sessions.user_id")
		.select(["sessions.id", "user_id", "email", "team_id", "used_refresh_hash", "parent_refresh_hash"])
		.where("refresh_hash", "=", refreshHash)
		.where("refresh_expires_at", ">", now.toISOString())
		.forUpdate("sessions")
		.executeTakeFirstOrThrow(createUnauthorizedError);
}

/**
 * Exchanges `refreshToken` for a new pair, in the team `teamId` if one is given.
 * A token works until one of its successors is used, so a lost response signs nobody out. Any older token
 * can only be a copy, and ends the session.
 */
export async function refreshSession(
	dependencies: Dependencies,
	refreshToken: string,
	teamId?: string,
	{ isBackground = false } = {},
): Promise<SessionResponse> {
	const { database, settings, clock } = dependencies;
	const refreshHash = computeKeyedHash(settings.authSecret, refreshToken);
	const response = await database.transaction().execute(async (transaction) => {
		const session = await lockSession(transaction, refreshHash, clock.now());
		const isRetry = session.used_refresh_hash === refreshHash;
		const isSuccessor = session.used_refresh_hash === session.parent_refresh_hash;
		if (!isRetry && !isSuccessor) {
			// Returns instead of throwing, so that the deletion commits.
			await transaction.deleteFrom("sessions").where("id", "=", session.id).execute();
			return null;
		}

		const team = await getPreferredTeam(transaction, session.user_id, teamId ?? session.team_id);
		if (teamId && team.id !== teamId) throw createNotAMemberError();
		await transaction
			.updateTable("sessions")
			.set({ used_refresh_hash: refreshHash })
			.where("id", "=", session.id)
			.execute();
		return issueTokens(dependencies, transaction, {
			sessionId: session.id,
			parentRefreshHash: refreshHash,
			user: { id: session.user_id, email: session.email },
			team,
		});
	});
	if (!response) throw createUnauthorizedError();
	if (teamId && !isBackground) {
		// Outside the transaction: a password reset locks the user and then the sessions, which could deadlock.
		await database
			.updateTable("users")
			.set({ last_team_id: teamId })
			.where("id", "=", response.user.id)
			.execute();
	}
	return response;
}

/** Ends the session of `accessToken`, expired or not. Does nothing if the session has already ended. */
export async function endSession({ database, settings }: Dependencies, accessToken: string): Promise<void> {
	await database
		.deleteFrom("sessions")
		.using("session_tokens")
		.whereRef("session_tokens.session_id", "=", "sessions.id")
		.where("access_hash", "=", computeKeyedHash(settings.authSecret, accessToken))
		.execute();
}
