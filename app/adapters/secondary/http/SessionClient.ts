import type { SessionStorageGateway } from "@/app/core/account/sessionStorage.gateway";
import { TaskQueue } from "@/app/core/concurrency/TaskQueue";
import { GatewayError, hasErrorCode } from "@/app/core/errors/GatewayError";
import { type SessionResponse, sessionResponseSchema } from "@/contract/api/accounts";

import { createJsonReader, type HttpClient, type HttpRequest } from "./HttpClient";

/** Holds the session's tokens and sends authenticated requests, with one refresh after a 401. */
export class SessionClient {
	// Orders every change of the session, so a slow refresh cannot overwrite a later sign-in.
	private readonly queue = new TaskQueue();
	private session: SessionResponse | null = null;

	constructor(
		private readonly http: HttpClient,
		private readonly storage: SessionStorageGateway,
	) {}

	loadSession(): Promise<SessionResponse | null> {
		return this.queue.runTask(async () => {
			const serializedSession = await this.storage.readSession();
			this.session =
				serializedSession === null ? null : sessionResponseSchema.parse(JSON.parse(serializedSession));
			return this.session;
		});
	}

	saveSession(session: SessionResponse): Promise<void> {
		return this.queue.runTask(() => this.storeSession(session));
	}

	async sendRequest<Result>(accountId: string, request: HttpRequest<Result>): Promise<Result> {
		const accessToken = this.getSession(accountId).access_token;
		try {
			return await this.http.sendRequest({ ...request, accessToken });
		} catch (error) {
			if (!hasErrorCode(error, "unauthorized")) throw error;
			await this.refreshTokens(accountId, accessToken);
			return this.http.sendRequest({ ...request, accessToken: this.getSession(accountId).access_token });
		}
	}

	private refreshTokens(accountId: string, rejectedAccessToken: string): Promise<void> {
		return this.queue.runTask(async () => {
			const session = this.getSession(accountId);
			// A concurrent request has refreshed already.
			if (session.access_token !== rejectedAccessToken) return;
			const refreshedSession = await this.http.sendRequest({
				method: "POST",
				path: "/auth/refresh",
				json: { refresh_token: session.refresh_token },
				readResponse: createJsonReader(sessionResponseSchema),
			});
			// Only the user changes workspace. A token for another team gets `wrong_team` on its next use.
			await this.storeSession({ ...refreshedSession, team: session.team });
		});
	}

	private async storeSession(session: SessionResponse): Promise<void> {
		await this.storage.writeSession(JSON.stringify(session));
		this.session = session;
	}

	private getSession(accountId: string): SessionResponse {
		if (this.session?.user.id !== accountId) {
			throw new GatewayError("session_changed", `accountId ${accountId} is not signed in`);
		}
		return this.session;
	}
}
