import { buildWordUpsert } from "./012-createShotWords";

// `addShotWords` now counts the words of each written shot, once per batch. Only their removal remains a trigger.
const REPLACE_WORD_TRIGGERS = `
	DROP TRIGGER shot_words_add_inserted;
	DROP TRIGGER shot_words_replace_updated;
	CREATE TRIGGER shot_words_remove_replaced AFTER UPDATE OF search_text ON records BEGIN ${buildWordUpsert("old", -1)} END;
`;

// A trigger cannot share its statement's parsed JSON, so reading `new.fields` would parse each shot again.
const REPLACE_COUNT_TRIGGER = `
	ALTER TABLE records ADD COLUMN equipment_list TEXT AS (fields -> '$.equipment_ids');
	DROP TRIGGER count_inserted_shot;
	CREATE TRIGGER count_inserted_shot AFTER INSERT ON records
	WHEN new.table_name = 'shots' AND new.deleted_at IS NULL BEGIN
		INSERT INTO shot_counts VALUES (new.team_id, coalesce(new.setup_id, ''), new.equipment_list, 1, round(new.dose_g * 1000))
		ON CONFLICT DO UPDATE SET shot_count = shot_count + 1, dose_mg = dose_mg + excluded.dose_mg;
	END;
`;

// Its random keys made each batch of summaries rewrite most of its pages. `bag_summaries` leads to the same rows.
const DROP_RATING_INDEX = "DROP INDEX bag_summary_ratings_by_bag;";

export const SPEED_UP_BULK_WRITES = REPLACE_WORD_TRIGGERS + REPLACE_COUNT_TRIGGER + DROP_RATING_INDEX;
