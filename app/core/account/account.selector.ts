import { GatewayError } from "@/app/core/errors/GatewayError";
import type { JournalScope } from "@/app/core/journal/journal.model";

import type { AccountState } from "./account.reducer";
import type { Session } from "./session.gateway";

interface State {
	account: AccountState;
}

export function selectSession({ account }: State): Session | null {
	return account.status === "signedIn" ? account.session : null;
}

export function selectUserEmail(state: State): string {
	return selectSession(state)?.user.email ?? "";
}

export function selectIsSessionExpired({ account }: State): boolean {
	return account.status === "signedIn" && account.isExpired;
}

export function selectIsAccountDeleted(state: State): boolean {
	return selectSession(state)?.isAccountDeleted ?? false;
}

/** For use cases only: it throws when nobody is signed in. */
export function selectJournalScope(state: State): JournalScope {
	const session = selectSession(state);
	if (!session) throw new GatewayError("session_changed", `No session: status is "${state.account.status}"`);
	return { accountId: session.user.id, teamId: session.team.id };
}

export function selectIsCurrentScope(state: State, scope: JournalScope): boolean {
	const session = selectSession(state);
	return session?.user.id === scope.accountId && session.team.id === scope.teamId;
}

/** Changes exactly when the account or the workspace does. */
export function selectJournalKey(state: State): string | null {
	const session = selectSession(state);
	return session && `${session.user.id}/${session.team.id}`;
}
