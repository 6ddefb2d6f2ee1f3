import type { TeamSummary, User } from "@/contract/api/accounts";

/** Who is signed in, and to which workspace. Tokens stay inside the adapter. */
export interface Session {
	user: User;
	team: TeamSummary;
}

export interface Credentials {
	email: string;
	password: string;
}

/** A method that resolves to a session has also stored it as the current one. */
export interface SessionGateway {
	restoreSession(): Promise<Session | null>;
	signIn(credentials: Credentials): Promise<Session>;
}
