import { z } from "zod";

import type { SessionStorageGateway } from "@/app/core/account/sessionStorage.gateway";
import { TaskQueue } from "@/app/core/concurrency/TaskQueue";
import { parseStoredValue } from "@/app/core/device/parseStoredValue";
import { GatewayError, hasErrorCode } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import { type SessionResponse, sessionResponseSchema, type TeamSummary } from "@/contract/api/accounts";

import { createJsonReader, type HttpClient, type HttpRequest, readNoContent } from "./HttpClient";

const pendingSignOutSchema = z.object({ signedOutAccountId: z.guid() });

/** Stores the session and sends authenticated requests. */
export class SessionClient {
	// Orders every change of the session, so a slow refresh cannot overwrite a later sign-in.
	private readonly queue = new TaskQueue();
	/** `team` is the open workspace. The tokens can be for another team until a request names this one. */
	private session: SessionResponse | null = null;

	constructor(
		private readonly http: HttpClient,
		private readonly storage: SessionStorageGateway,
	) {}

	loadSession(): Promise<SessionResponse | null> {
		return this.queue.runTask(async () => {
			this.session = await this.readStoredValue(sessionResponseSchema);
			return this.session;
		});
	}

	saveSession(session: SessionResponse): Promise<SessionResponse> {
		return this.queue.runTask(() => this.storeSession(session));
	}

	setTeam(accountId: string, team: TeamSummary): Promise<SessionResponse> {
		return this.queue.runTask(() => this.storeSession({ ...this.getSession(accountId), team }));
	}

	beginSignOut(accountId: string): Promise<void> {
		return this.queue.runTask(async () => {
			const accessToken = this.getSession(accountId).access_token;
			await this.storage.writeSession(JSON.stringify({ signedOutAccountId: accountId }));
			this.session = null;
			// Not awaited. If it fails, no copy of the tokens remains and they expire on the server.
			this.http
				.sendRequest({ method: "POST", path: "/auth/sign-out", accessToken, readResponse: readNoContent })
				.catch(() => undefined);
		});
	}

	async findPendingSignOut(): Promise<string | null> {
		const pendingSignOut = await this.queue.runTask(() => this.readStoredValue(pendingSignOutSchema));
		return pendingSignOut?.signedOutAccountId ?? null;
	}

	completeSignOut(): Promise<void> {
		return this.queue.runTask(() => this.storage.clearSession());
	}

	/** Refreshes the tokens once if they have expired, and once if they are not for `request.query.team`. */
	async sendRequest<Result>(accountId: string, request: HttpRequest<Result>): Promise<Result> {
		const teamId = request.query?.team ?? undefined;
		let hasRefreshed = false;
		let hasSwitchedTeam = false;
		for (;;) {
			const accessToken = this.getSession(accountId, teamId).access_token;
			try {
				const result = await this.http.sendRequest({ ...request, accessToken });
				// Drops a response that arrives after a sign-out or an account switch.
				this.getSession(accountId);
				return result;
			} catch (error) {
				if (hasErrorCode(error, "unauthorized") && !hasRefreshed) {
					hasRefreshed = true;
					await this.refreshTokens(accountId, accessToken);
				} else if (hasErrorCode(error, "wrong_team") && !hasSwitchedTeam) {
					hasSwitchedTeam = true;
					await this.refreshTokens(accountId, accessToken, teamId);
				} else {
					throw error;
				}
			}
		}
	}

	sendTeamRequest<Result>(
		{ accountId, teamId }: JournalScope,
		request: HttpRequest<Result>,
	): Promise<Result> {
		return this.sendRequest(accountId, { ...request, query: { ...request.query, team: teamId } });
	}

	private refreshTokens(accountId: string, rejectedAccessToken: string, teamId?: string): Promise<void> {
		return this.queue.runTask(async () => {
			const session = this.getSession(accountId, teamId);
			// A concurrent request has refreshed already.
			if (session.access_token !== rejectedAccessToken) return;
			const refreshedSession = await this.http.sendRequest({
				method: "POST",
				path: "/auth/refresh",
				json: { refresh_token: session.refresh_token, team_id: teamId },
				readResponse: createJsonReader(sessionResponseSchema),
			});
			// The server moves a removed member to their own team, but only the user changes the open workspace.
			await this.storeSession({ ...refreshedSession, team: session.team });
		});
	}

	private async readStoredValue<Value>(schema: z.ZodType<Value>): Promise<Value | null> {
		const serializedValue = await this.storage.readSession();
		return serializedValue === null ? null : parseStoredValue(schema, serializedValue);
	}

	private async storeSession(session: SessionResponse): Promise<SessionResponse> {
		await this.storage.writeSession(JSON.stringify(session));
		this.session = session;
		return session;
	}

	/** Throws `session_changed` unless `accountId` is signed in and `teamId`, if given, is the open workspace. */
	private getSession(accountId: string, teamId?: string): SessionResponse {
		if (this.session?.user.id !== accountId) {
			throw new GatewayError("session_changed", `accountId ${accountId} is not signed in`);
		}
		if (teamId && teamId !== this.session.team.id) {
			throw new GatewayError("session_changed", `teamId ${teamId} is not the open workspace`);
		}
		return this.session;
	}
}
