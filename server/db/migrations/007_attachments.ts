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

const ATTACHMENT_FIELDS = `
	alter table equipment add attachment_fields jsonb;
	alter table setups add attachment_fields jsonb;
	alter table bags add attachment_fields jsonb;
	alter table shots add attachment_fields jsonb;

	update shots set attachment_fields = jsonb_build_object(
		'photo_path', photo_path,
		'photo_updated_at', to_char(photo_updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
	) where photo_updated_at is not null;
	alter table shots drop photo_path, drop photo_updated_at;
`;

export const attachmentsMigration: Migration = {
	async up(database) {
		await sql.raw(ATTACHMENTS + ATTACHMENT_FIELDS).execute(database);
	},
};
