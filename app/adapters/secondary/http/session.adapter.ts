import type { Session, SessionGateway } from "@/app/core/account/session.gateway";
import { type SessionResponse, sessionResponseSchema } from "@/contract/api/accounts";

import { createJsonReader, type HttpClient } from "./HttpClient";
import type { SessionClient } from "./SessionClient";

function omitTokens({ user, team }: SessionResponse): Session {
	return { user, team };
}

export function createSessionAdapter(http: HttpClient, sessionClient: SessionClient): SessionGateway {
	async function startSession(path: string, json: unknown): Promise<Session> {
		const readResponse = createJsonReader(sessionResponseSchema);
		const session = await http.sendRequest({ method: "POST", path, json, readResponse });
		await sessionClient.saveSession(session);
		return omitTokens(session);
	}

	return {
		async restoreSession() {
			const session = await sessionClient.loadSession();
			return session && omitTokens(session);
		},
		signIn: (credentials) => startSession("/auth/sign-in", credentials),
	};
}
