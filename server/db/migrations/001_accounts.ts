import { type Migration, sql } from "kysely";

export const accountsMigration: Migration = {
	async up(database) {
		await sql`
			create table users (
				id uuid primary key default gen_random_uuid(),
				email text not null unique check (email = lower(email)),
				password_hash text not null,
				-- A preference with no foreign key: it applies only while a matching membership exists.
				last_team_id uuid,
				created_at timestamptz not null
			);

			create table challenges (
				id uuid primary key,
				email text not null,
				purpose text not null check (purpose in ('sign_up', 'sign_in', 'reset')),
				code_hash text not null,
				password_hash text check ((password_hash is not null) = (purpose = 'sign_up')),
				attempt_count integer not null default 0,
				expires_at timestamptz not null
			);
			create index on challenges (email);

			create table sessions (
				id uuid primary key default gen_random_uuid(),
				user_id uuid not null references users on delete cascade,
				used_refresh_hash text,
				created_at timestamptz not null
			);
			create index on sessions (user_id);

			create table session_tokens (
				refresh_hash text primary key,
				access_hash text not null unique,
				parent_refresh_hash text,
				session_id uuid not null references sessions on delete cascade,
				-- No foreign key: a session outlives the team that it was opened for.
				team_id uuid not null,
				access_expires_at timestamptz not null,
				refresh_expires_at timestamptz not null
			);
			create index on session_tokens (session_id);
			create index on session_tokens (refresh_expires_at);

			-- The columns are those of rate-limiter-flexible. Unlogged, since counters need not survive a crash.
			create unlogged table rate_limits (
				key varchar(255) primary key,
				points integer not null default 0,
				expire bigint
			);
		`.execute(database);
	},
};
