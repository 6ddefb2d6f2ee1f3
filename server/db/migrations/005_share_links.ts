import { type Migration, sql } from "kysely";

export const shareLinksMigration: Migration = {
	async up(database) {
		await sql`
			create table share_links (
				token text primary key,
				team_id uuid not null,
				shot_id uuid not null,
				created_by uuid not null,
				created_at timestamptz not null,
				revoked_at timestamptz,
				foreign key (team_id, shot_id) references shots (team_id, id) on delete cascade,
				-- A member's links end with their membership: by removal, departure or account deletion.
				foreign key (team_id, created_by) references memberships (team_id, user_id) on delete cascade
			);
			create unique index on share_links (team_id, shot_id) where revoked_at is null;
			create index on share_links (shot_id);
			create index on share_links (created_by);

			create function revoke_share_link() returns trigger language plpgsql as $$
			begin
				update share_links set revoked_at = now()
				where team_id = new.team_id and shot_id = new.id and revoked_at is null;
				return null;
			end $$;

			create trigger revoke_share_link_on_delete after update of deleted_at on shots for each row
				when (old.deleted_at is null and new.deleted_at is not null)
				execute function revoke_share_link();

			-- A delete that arrives after a later edit only adds a losing version, and must revoke the link too.
			create trigger revoke_share_link_on_losing_delete after update of conflicts on shots for each row
				when (not coalesce(old.conflicts, '[]') @> jsonb_path_query_array(new.conflicts, '$[*] ? (@.deleted_at != null)'))
				execute function revoke_share_link();
		`.execute(database);
	},
};
