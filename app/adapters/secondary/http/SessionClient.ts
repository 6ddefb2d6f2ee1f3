import type { Session } from "@/app/core/account/session.gateway";
import { TaskQueue } from "@/app/core/concurrency/TaskQueue";
import { GatewayError, hasErrorCode } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";
import { type RefreshRequest, sessionResponseSchema } from "@/contract/api/accounts";

import { createJsonReader, type HttpClient, type HttpRequest } from "./HttpClient";
import type { SessionStore, StoredSession } from "./SessionStore";

/** Stores the session and sends authenticated requests. */
export class SessionClient {
	// Orders every change of the session, so a slow refresh cannot overwrite a later sign-in.
	private readonly queue = new TaskQueue();
	/** `team` is the open workspace. The tokens can be for another team until a request names this one. */
	private session: StoredSession | null = null;
	/** By team id, the access tokens for workspaces that are not open. */
	private readonly backgroundTokens = new Map<string, string>();

	constructor(
		private readonly http: HttpClient,
		private readonly store: SessionStore,
	) {}

	loadSession(): Promise<StoredSession | null> {
		return this.queue.runTask(async () => {
			this.session = (await this.store.readState()).session;
			return this.session;
		});
	}

	/** Suspends the account of the session that `session` replaces, if it is another. */
	saveSession(session: StoredSession): Promise<StoredSession> {
		return this.queue.runTask(async () => {
			await this.store.updateState((state) => {
				const accountIds = state.suspendedAccountIds.concat(state.session?.user.id ?? []);
				return { session, suspendedAccountIds: accountIds.filter((id) => id !== session.user.id) };
			});
			this.session = session;
			this.backgroundTokens.clear();
			return session;
		});
	}

	updateSession(accountId: string, changes: Partial<Session>): Promise<StoredSession> {
		return this.queue.runTask(() => this.storeSession({ ...this.getSession(accountId), ...changes }));
	}

	/** Keeps only the access token, which can end its session even after it has expired. */
	beginSignOut(accountId: string): Promise<void> {
		return this.queue.runTask(async () => {
			const accessToken = this.getSession(accountId).access_token;
			await this.store.updateState(({ unrevokedTokens }) => ({
				session: null,
				signedOutAccountId: accountId,
				unrevokedTokens: [...unrevokedTokens, accessToken],
			}));
			this.session = null;
			this.backgroundTokens.clear();
		});
	}

	/** Refreshes the tokens once if they have expired, and once if they are not for `request.query.team`. */
	async sendRequest<Result>(accountId: string, request: HttpRequest<Result>): Promise<Result> {
		const teamId = request.query?.team ?? undefined;
		let hasRefreshed = false;
		let hasSwitchedTeam = false;
		for (;;) {
			const accessToken = this.getSession(accountId, teamId).access_token;
			try {
				return await this.sendWithToken(accountId, { ...request, accessToken });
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
		const teamRequest = { ...request, query: { ...request.query, team: teamId } };
		return teamId === this.session?.team.id
			? this.sendRequest(accountId, teamRequest)
			: this.sendBackgroundRequest({ accountId, teamId }, teamRequest);
	}

	private async sendWithToken<Result>(accountId: string, request: HttpRequest<Result>): Promise<Result> {
		const result = await this.http.sendRequest(request);
		// Drops a response that arrives after a sign-out or an account switch.
		this.getSession(accountId);
		return result;
	}

	private async sendBackgroundRequest<Result>(
		scope: JournalScope,
		request: HttpRequest<Result>,
	): Promise<Result> {
		const accessToken = await this.getBackgroundToken(scope);
		try {
			return await this.sendWithToken(scope.accountId, { ...request, accessToken });
		} catch (error) {
			if (!hasErrorCode(error, "unauthorized")) throw error;
			const newAccessToken = await this.getBackgroundToken(scope, accessToken);
			return this.sendWithToken(scope.accountId, { ...request, accessToken: newAccessToken });
		}
	}

	/** The open workspace keeps its own access token, so requests for both can be in flight. */
	private getBackgroundToken(
		{ accountId, teamId }: JournalScope,
		rejectedAccessToken?: string,
	): Promise<string> {
		return this.queue.runTask(async () => {
			const session = this.getSession(accountId);
			const cachedToken = this.backgroundTokens.get(teamId);
			if (cachedToken !== undefined && cachedToken !== rejectedAccessToken) return cachedToken;
			const { access_token, refresh_token } = await this.requestTokens({
				refresh_token: session.refresh_token,
				team_id: teamId,
				is_background: true,
			});
			await this.storeSession({ ...session, refresh_token });
			this.backgroundTokens.set(teamId, access_token);
			return access_token;
		});
	}

	private requestTokens(json: RefreshRequest) {
		const readResponse = createJsonReader(sessionResponseSchema);
		return this.http.sendRequest({ method: "POST", path: "/auth/refresh", json, readResponse });
	}

	private refreshTokens(accountId: string, rejectedAccessToken: string, teamId?: string): Promise<void> {
		return this.queue.runTask(async () => {
			const session = this.getSession(accountId, teamId);
			// A concurrent request has refreshed already.
			if (session.access_token !== rejectedAccessToken) return;
			const refreshedSession = await this.requestTokens({
				refresh_token: session.refresh_token,
				team_id: teamId,
			});
			// The server moves a removed member to their own team, but only the user changes the open workspace.
			await this.storeSession({ ...refreshedSession, team: session.team });
		});
	}

	private async storeSession(session: StoredSession): Promise<StoredSession> {
		await this.store.updateState(() => ({ session }));
		this.session = session;
		return session;
	}

	/** Throws `session_changed` unless `accountId` is signed in and `teamId`, if given, is the open workspace. */
	private getSession(accountId: string, teamId?: string): StoredSession {
		if (this.session?.user.id !== accountId) {
			throw new GatewayError("session_changed", `accountId ${accountId} is not signed in`);
		}
		if (teamId && teamId !== this.session.team.id) {
			throw new GatewayError("session_changed", `teamId ${teamId} is not the open workspace`);
		}
		return this.session;
	}
}
