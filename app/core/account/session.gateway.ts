import type { TeamSummary, User } from "@/contract/api/accounts";

/** Who is signed in, and to which workspace. Tokens stay inside the adapter. */
export interface Session {
	user: User;
	team: TeamSummary;
	/** True once the server has confirmed the deletion. The device's copy can then only be exported or erased. */
	isAccountDeleted?: boolean;
}

export interface Credentials {
	email: string;
	password: string;
}

export type CodeRequest =
	({ purpose: "signUp" } & Credentials) | { purpose: "signIn" | "reset"; email: string };

export type SignInRequest =
	| ({ method: "password" } & Credentials)
	| { method: "code"; challengeId: string; code: string }
	| { method: "reset"; challengeId: string; code: string; newPassword: string };

/** A method that resolves to a session has also stored it as the current one. */
export interface SessionGateway {
	restoreSession(): Promise<Session | null>;
	/** Has the server mail a one-time code, and resolves to the id of its challenge. */
	requestCode(request: CodeRequest): Promise<string>;
	signIn(request: SignInRequest): Promise<Session>;
	/** Works offline. The server learns of the change with the next request for `team`. */
	setTeam(accountId: string, team: TeamSummary): Promise<Session>;
	/** Atomically replaces the stored session with a pending sign-out. Works offline. */
	beginSignOut(accountId: string): Promise<void>;
	/** Resolves to the id of the account whose sign-out has begun and not completed. */
	findPendingSignOut(): Promise<string | null>;
	completeSignOut(): Promise<void>;
	/** Sends each sign-out that the server has not confirmed. */
	revokeEndedSessions(): Promise<void>;
	/** Needs no session. False for an account that the server has no record of, as after a restore. */
	isAccountDeleted(accountId: string): Promise<boolean>;
	markAccountDeleted(accountId: string): Promise<Session>;
	/** The accounts that still have files on the device, although another account replaced their session. */
	listSuspendedAccountIds(): Promise<string[]>;
	removeSuspendedAccount(accountId: string): Promise<void>;
}
