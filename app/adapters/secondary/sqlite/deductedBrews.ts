import { sql } from "./sql";

/**
 * The grams that the `adjustment_g` of the bag `record` deducts for brews that have since been imported as shots.
 * A deleted shot counts too, so that deleting it adds its dose back.
 */
export const ALREADY_DEDUCTED_GRAMS = sql`(
	SELECT total(record.fields -> '$.deducted_doses_g' ->> brew.key)
	FROM json_each(record.fields, '$.deducted_shot_ids') brew
	WHERE EXISTS (
		SELECT 1 FROM records shot
		WHERE shot.id = brew.value AND shot.table_name = 'shots' AND shot.team_id = record.team_id
	)
)`;
