import { randomUUID } from "node:crypto";

import type { SessionResponse } from "@/contract/api/accounts";
import { hashPassword } from "@/server/accounts/passwords";
import { createSession, refreshSession } from "@/server/accounts/sessions";
import { createAccount } from "@/server/accounts/createAccount";
import { addMember } from "@/server/teams/membership";
import { removeMember } from "@/server/teams/removeMember";

import { type ApiResponse, createRequestSender, type SendRequest } from "./apiClient";
import type { TestServer } from "./testServer";

export const TEST_PASSWORD = "a long enough password";

/** One signed-in device. */
export interface TestAccount {
	userId: string;
	email: string;
	teamId: string;
	session: SessionResponse;
	/** Sends a request with the session's access token. */
	request: SendRequest;
}

let testPasswordHash: Promise<string> | undefined;

export function generateEmail(role = "barista"): string {
	return `${role}+${randomUUID()}@example.com`;
}

export function toTestAccount(server: TestServer, session: SessionResponse): TestAccount {
	return {
		userId: session.user.id,
		email: session.user.email,
		teamId: session.team.id,
		session,
		request: createRequestSender(server.app, session.access_token),
	};
}

/** Creates a signed-in owner of a new team, with `TEST_PASSWORD`, without the cost of mail or of Argon2. */
export async function createTestAccount(server: TestServer, email = generateEmail()): Promise<TestAccount> {
	testPasswordHash ??= hashPassword(TEST_PASSWORD);
	const passwordHash = await testPasswordHash;
	const session = await server.database.transaction().execute(async (transaction) => {
		const user = await createAccount(transaction, email, passwordHash, server.clock.now());
		if (!user) throw new Error(`An account with the email ${email} already exists`);
		return createSession(server.dependencies, transaction, user);
	});
	return toTestAccount(server, session);
}

/** Returns `account` with new tokens, for the team `teamId` if one is given. */
export async function refreshAccount(
	server: TestServer,
	account: TestAccount,
	teamId?: string,
): Promise<TestAccount> {
	return toTestAccount(
		server,
		await refreshSession(server.dependencies, account.session.refresh_token, teamId),
	);
}

/** Creates an account that is a member of `owner`'s team and is signed in to that team. */
export async function createTestMember(
	server: TestServer,
	owner: TestAccount,
	email = generateEmail("member"),
): Promise<TestAccount> {
	const account = await createTestAccount(server, email);
	await addMember(server.database, { teamId: owner.teamId, userId: account.userId }, server.clock.now());
	return refreshAccount(server, account, owner.teamId);
}

export function signIn(server: TestServer, email: string, password = TEST_PASSWORD): Promise<ApiResponse> {
	return server.request("POST", "/auth/sign-in", { email, password });
}

/** Creates an account whose access token is for `owner`'s team, from which it has been removed. */
export async function createRemovedMember(server: TestServer, owner: TestAccount): Promise<TestAccount> {
	const member = await createTestMember(server, owner);
	await removeMember(server.dependencies, owner, member.userId);
	return member;
}
