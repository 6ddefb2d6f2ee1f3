import type { ColumnType, Generated, GeneratedAlways } from "kysely";

import type { JournalTables } from "./journalTables";

/** Read as PostgreSQL's text in UTC, such as `2027-01-07 08:30:00.123456+00`. */
type Timestamp = ColumnType<string, Date | string, Date | string>;

export type ChallengePurpose = "sign_up" | "sign_in" | "reset";

interface UsersTable {
	id: Generated<string>;
	email: string;
	password_hash: string;
	display_name: string | null;
	last_team_id: string | null;
	created_at: Timestamp;
}

interface DeletedAccountsTable {
	id_hash: string;
}

interface ChallengesTable {
	id: string;
	email: string;
	purpose: ChallengePurpose;
	code_hash: string;
	password_hash: string | null;
	attempt_count: Generated<number>;
	expires_at: Timestamp;
}

interface SessionsTable {
	id: Generated<string>;
	user_id: string;
	/** The refresh token that was presented last. */
	used_refresh_hash: string | null;
	created_at: Timestamp;
}

interface SessionTokensTable {
	refresh_hash: string;
	access_hash: string;
	/** The refresh token that was exchanged for this pair. Null for the first pair of a session. */
	parent_refresh_hash: string | null;
	session_id: string;
	team_id: string;
	access_expires_at: Timestamp;
	refresh_expires_at: Timestamp;
}

interface TeamsTable {
	id: Generated<string>;
	name: string;
	owner_id: string;
	created_at: Timestamp;
}

interface MembershipsTable {
	team_id: string;
	user_id: string;
	/** Lowest for the longest-standing member. */
	join_order: GeneratedAlways<string>;
	created_at: Timestamp;
}

interface InvitationsTable {
	id: Generated<string>;
	team_id: string;
	email: string;
	expires_at: Timestamp;
}

interface RemovalsTable {
	user_id: string;
	team_id: string;
	team_name: string;
	created_at: Timestamp;
}

interface FormerMembersTable {
	team_id: string;
	user_id: string;
	/** The name that the team knew the user by. Null once the account is deleted. */
	name: string | null;
}

interface ShareLinksTable {
	token: string;
	team_id: string;
	shot_id: string;
	created_by: string;
	created_at: Timestamp;
	revoked_at: Timestamp | null;
}

interface RateLimitsTable {
	key: string;
	points: number;
	/** Milliseconds since the Unix epoch. */
	expire: string | null;
}

export interface Tables extends JournalTables {
	users: UsersTable;
	deleted_accounts: DeletedAccountsTable;
	challenges: ChallengesTable;
	sessions: SessionsTable;
	session_tokens: SessionTokensTable;
	teams: TeamsTable;
	memberships: MembershipsTable;
	invitations: InvitationsTable;
	removals: RemovalsTable;
	former_members: FormerMembersTable;
	share_links: ShareLinksTable;
	rate_limits: RateLimitsTable;
}
