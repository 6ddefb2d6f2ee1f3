import { type Migration, sql } from "kysely";

// The table is altered and not copied, so the photos' bytes are not rewritten.
const ATTACHMENTS = `
	alter table photos rename to attachments;
	alter table attachments rename shot_id to record_id;
	alter table attachments rename image to content;
	alter table attachments
		drop constraint photos_pkey,
		drop constraint photos_team_id_shot_id_fkey,
		alter thumbnail drop not null,
		add table_name text,
		add slot text,
		add path text;

	update attachments set table_name = 'shots', slot = 'photo', path = shots.photo_path
		from shots where shots.team_id = attachments.team_id and shots.id = attachments.record_id;

	alter table attachments
		alter path set not null,
		add primary key (team_id, record_id, table_name, slot),
		add foreign key (team_id) references teams on delete cascade;
`;

export const attachmentsMigration: Migration = {
	async up(database) {
		await sql.raw(ATTACHMENTS).execute(database);
	},
};
