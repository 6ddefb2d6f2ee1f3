import { type Migration, sql } from "kysely";

export const teamsMigration: Migration = {
	async up(database) {
		await sql`
			create table teams (
				id uuid primary key default gen_random_uuid(),
				name text not null,
				owner_id uuid not null references users,
				created_at timestamptz not null
			);
			create index on teams (owner_id);

			create table memberships (
				team_id uuid not null references teams on delete cascade,
				user_id uuid not null references users on delete cascade,
				join_order bigint generated always as identity,
				created_at timestamptz not null,
				primary key (team_id, user_id)
			);
			create index on memberships (user_id);

			create table invitations (
				id uuid primary key default gen_random_uuid(),
				team_id uuid not null references teams on delete cascade,
				email text not null,
				expires_at timestamptz not null,
				unique (team_id, email)
			);
			create index on invitations (email);

			create table removals (
				user_id uuid not null references users on delete cascade,
				-- No foreign key: a device must learn of the removal even if the team is deleted afterwards.
				team_id uuid not null,
				team_name text not null,
				created_at timestamptz not null,
				primary key (user_id, team_id)
			);
		`.execute(database);
	},
};
