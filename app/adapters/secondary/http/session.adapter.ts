import type { Session, SessionGateway, SignInRequest } from "@/app/core/account/session.gateway";
import {
	challengeResponseSchema,
	type SessionResponse,
	sessionResponseSchema,
} from "@/contract/api/accounts";

import { createJsonReader, type HttpClient } from "./HttpClient";
import type { SessionClient } from "./SessionClient";

const CODE_REQUEST_PATHS = { signUp: "/auth/sign-up", signIn: "/auth/code/request", reset: "/auth/reset" };

function omitTokens({ user, team }: SessionResponse): Session {
	return { user, team };
}

function encodeSignInRequest(request: SignInRequest) {
	switch (request.method) {
		case "password":
			return { path: "/auth/sign-in", json: { email: request.email, password: request.password } };
		case "code":
			return { path: "/auth/code/verify", json: { challenge_id: request.challengeId, code: request.code } };
		case "reset":
			return {
				path: "/auth/reset/confirm",
				json: { challenge_id: request.challengeId, code: request.code, password: request.newPassword },
			};
	}
}

export function createSessionAdapter(http: HttpClient, sessionClient: SessionClient): SessionGateway {
	return {
		async restoreSession() {
			const session = await sessionClient.loadSession();
			return session && omitTokens(session);
		},

		async requestCode({ purpose, ...json }) {
			const challenge = await http.sendRequest({
				method: "POST",
				path: CODE_REQUEST_PATHS[purpose],
				json,
				readResponse: createJsonReader(challengeResponseSchema),
			});
			return challenge.challenge_id;
		},

		async signIn(request) {
			const session = await http.sendRequest({
				method: "POST",
				...encodeSignInRequest(request),
				readResponse: createJsonReader(sessionResponseSchema),
			});
			return omitTokens(await sessionClient.saveSession(session));
		},

		setTeam: async (accountId, team) => omitTokens(await sessionClient.setTeam(accountId, team)),
		beginSignOut: (accountId) => sessionClient.beginSignOut(accountId),
		findPendingSignOut: () => sessionClient.findPendingSignOut(),
		completeSignOut: () => sessionClient.completeSignOut(),
	};
}
