import { type Migration, sql } from "kysely";

export const peopleMigration: Migration = {
	async up(database) {
		await sql`
			alter table users add display_name text;

			create table former_members (
				team_id uuid not null references teams on delete cascade,
				-- No foreign key: the team keeps the shots of a deleted account.
				user_id uuid not null,
				name text,
				primary key (team_id, user_id)
			);
			create index on former_members (user_id);

			insert into former_members (team_id, user_id, name)
			select team_id, user_id, split_part(users.email, '@', 1)
			from (
				select team_id, author_id as user_id from shots where author_id is not null
				except select team_id, user_id from memberships
			) as authors
			left join users on users.id = user_id;

			update share_links set revoked_at = now() from shots
			where shots.team_id = share_links.team_id and shots.id = shot_id and revoked_at is null
				and author_id is not null and not exists (select from users where users.id = author_id);

			create table deleted_accounts (id_hash text primary key);
		`.execute(database);
	},
};
