import { IMPORT_TIMESTAMP_LIMIT } from "@/contract/versions";

import type { Selection } from "./select";
import { sql } from "./sql";

// A unary plus drops an id column's text affinity, which would keep SQLite from using an expression index.

/** True when the use `used` is a brew that has since been imported as a shot, even one that the user then deleted. */
export const IS_SUPERSEDED_USE = sql`EXISTS (
	SELECT 1 FROM records shot
	WHERE shot.id = used.fields ->> '$.shot_id' AND shot.table_name = 'shots' AND shot.team_id = used.team_id
		AND (shot.deleted_at IS NULL OR shot.updated_at >= ${IMPORT_TIMESTAMP_LIMIT})
)`;

const FROM_BAG_USES = sql`
	FROM live_coffee_uses used WHERE used.fields ->> '$.bag_id' = +record.id AND used.team_id = record.team_id`;

export const USED_GRAMS = sql`(SELECT total(used.fields ->> '$.amount_g') ${FROM_BAG_USES} AND NOT ${IS_SUPERSEDED_USE})`;
export const OFFSET_GRAMS = sql`(SELECT total(used.fields ->> '$.offset_g') ${FROM_BAG_USES})`;

const FROM_BAG_BATCHES = sql`
	FROM live_portion_batches batch WHERE batch.fields ->> '$.bag_id' = +record.id AND batch.team_id = record.team_id`;

// An app that does not know portions keeps the link when it moves a shot to another bag.
const FROM_BATCH_SHOTS = sql`
	FROM live_shots shot
	WHERE shot.fields ->> '$.portion_batch_id' = +batch.id AND shot.team_id = batch.team_id AND +shot.bag_id = record.id`;

const TAKEN_PORTION_COUNT = sql`(SELECT count(*) ${FROM_BATCH_SHOTS}) + (
	SELECT total(used.fields ->> '$.portion_count') ${FROM_BAG_USES} AND used.fields ->> '$.portion_batch_id' = +batch.id
)`;

export interface StockColumns {
	used_g: number;
	offset_g: number;
	/** `PortionBatch[]` as JSON. */
	portion_batches: string;
	is_last_shot_from_portion: 0 | 1;
}

/** The `StockColumns` of the bag `record`. */
export const STOCK_SELECTION: Selection<StockColumns> = {
	used_g: USED_GRAMS,
	offset_g: OFFSET_GRAMS,
	portion_batches: sql`(
		SELECT json_group_array(
			json_set(batch.fields, '$.id', batch.id, '$.takenCount', ${TAKEN_PORTION_COUNT})
			ORDER BY batch.fields ->> '$.freeze_date', batch.sort_value, batch.id
		) ${FROM_BAG_BATCHES}
	)`,
	is_last_shot_from_portion: sql`EXISTS (
		SELECT 1 ${FROM_BAG_BATCHES} AND (SELECT max(shot.sort_value) ${FROM_BATCH_SHOTS}) = (
			SELECT max(sort_value) FROM live_shots WHERE bag_id = record.id AND team_id = record.team_id
		)
	)`,
};
