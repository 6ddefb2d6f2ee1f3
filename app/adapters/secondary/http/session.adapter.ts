import type { Session, SessionGateway, SignInRequest } from "@/app/core/account/session.gateway";
import {
	accountStatusResponseSchema,
	challengeResponseSchema,
	sessionResponseSchema,
} from "@/contract/api/accounts";

import { createJsonReader, type HttpClient, readNoContent } from "./HttpClient";
import type { SessionClient } from "./SessionClient";
import type { SessionStore, StoredSession } from "./SessionStore";

const CODE_REQUEST_PATHS = { signUp: "/auth/sign-up", signIn: "/auth/code/request", reset: "/auth/reset" };

function omitTokens({ user, team, isAccountDeleted }: StoredSession): Session {
	return { user, team, isAccountDeleted };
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

export function createSessionAdapter(
	http: HttpClient,
	sessionClient: SessionClient,
	store: SessionStore,
): SessionGateway {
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

		setTeam: async (accountId, team) => omitTokens(await sessionClient.updateSession(accountId, { team })),
		beginSignOut: (accountId) => sessionClient.beginSignOut(accountId),
		findPendingSignOut: async () => (await store.readState()).signedOutAccountId,
		completeSignOut: () => store.updateState(() => ({ signedOutAccountId: null })),

		async revokeEndedSessions() {
			for (const accessToken of (await store.readState()).unrevokedTokens) {
				await http.sendRequest({
					method: "POST",
					path: "/auth/sign-out",
					accessToken,
					readResponse: readNoContent,
				});
				await store.updateState(({ unrevokedTokens }) => ({
					unrevokedTokens: unrevokedTokens.filter((token) => token !== accessToken),
				}));
			}
		},

		async isAccountDeleted(accountId) {
			const status = await http.sendRequest({
				method: "GET",
				path: `/auth/accounts/${accountId}`,
				readResponse: createJsonReader(accountStatusResponseSchema),
			});
			return status.is_deleted;
		},

		markAccountDeleted: async (accountId) =>
			omitTokens(await sessionClient.updateSession(accountId, { isAccountDeleted: true })),
		listSuspendedAccountIds: async () => (await store.readState()).suspendedAccountIds,
		removeSuspendedAccount: (accountId) =>
			store.updateState(({ suspendedAccountIds }) => ({
				suspendedAccountIds: suspendedAccountIds.filter((id) => id !== accountId),
			})),
	};
}
