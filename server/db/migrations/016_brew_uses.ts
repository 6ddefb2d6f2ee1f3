import { type Migration, sql } from "kysely";

/** The SQL form of `convertDeductedBrews`. Bags keep their `changed_at`, because each device converts its own. */
export const brewUsesMigration: Migration = {
	async up(database) {
		await sql`
			insert into coffee_uses (team_id, id, changed_at, updated_at, created_at, bag_id, purpose, shot_id, amount_g, offset_g)
			select bag.team_id,
				(left(bag.id::text, 18) || substr(brew.shot_id::text, 19))::uuid,
				(select max(changed_at) from checkpoints where team_id = bag.team_id)
					+ row_number() over (partition by bag.team_id order by bag.id, brew.list_index) * interval '1 microsecond',
				'2000-01-01T00:00:00Z', bag.created_at, bag.id, 'imported_brew', brew.shot_id, brew.dose_g, brew.dose_g
			from bags bag, unnest(bag.deducted_shot_ids, bag.deducted_doses_g) with ordinality brew (shot_id, dose_g, list_index)
			where brew.shot_id is not null and brew.dose_g > 0 and brew.dose_g <= 100000
			on conflict do nothing;

			update coffee_uses set byte_count = octet_length(to_json(coffee_uses)::text);
			insert into checkpoints (team_id, changed_at)
				select team_id, max(changed_at) from coffee_uses group by team_id on conflict do nothing;

			update bags set remaining_set_at = created_at
				where remaining_set_at is null and deducted_shot_ids is null and adjustment_g <> 0;
			update bags set conflicts = (
				select jsonb_agg(loser #- '{fields,deducted_shot_ids}' #- '{fields,deducted_doses_g}' order by list_index)
				from jsonb_array_elements(conflicts) with ordinality losers (loser, list_index)
			) where conflicts is not null;
			alter table bags drop deducted_shot_ids, drop deducted_doses_g;
			update bags set byte_count = octet_length(to_json(bags)::text);
		`.execute(database);
	},
};
