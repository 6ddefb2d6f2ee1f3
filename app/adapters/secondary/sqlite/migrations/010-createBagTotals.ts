// One row per bag, so that neither a card nor a sort order reads the bag's shots.
// `stored_status` is null while the bag is deleted or not yet pulled. Each sort key is text, in descending order.
const BAG_TOTALS = `
	CREATE TABLE bag_totals (
		team_id TEXT NOT NULL,
		bag_id TEXT NOT NULL,
		stored_status TEXT,
		created_at TEXT,
		roast_date TEXT,
		would_buy_again INTEGER,
		shot_count INTEGER NOT NULL,
		dose_mg INTEGER NOT NULL,
		last_pulled_at TEXT,
		last_use_date TEXT,
		dialled_in_at TEXT,
		rating REAL,
		mean_dose_g REAL AS (dose_mg / 1000.0 / shot_count),
		status TEXT AS (iif(stored_status = 'unopened' AND shot_count > 0, 'open', stored_status)),
		roast_date_key TEXT AS (coalesce(roast_date, '') || ' ' || created_at),
		rating_key TEXT AS (printf('%.3f %d ', rating, coalesce(2 * would_buy_again, 1)) || created_at),
		last_use_key TEXT AS (max(coalesce(last_pulled_at, ''), coalesce(last_use_date, '')) || ' ' || created_at),
		PRIMARY KEY (team_id, bag_id)
	) WITHOUT ROWID;

	CREATE INDEX bag_totals_by_creation ON bag_totals (team_id, status, created_at, bag_id);
	CREATE INDEX bag_totals_by_roast_date ON bag_totals (team_id, status, roast_date_key, bag_id);
	CREATE INDEX bag_totals_by_rating ON bag_totals (team_id, status, rating_key, bag_id);
	CREATE INDEX bag_totals_by_last_use ON bag_totals (team_id, status, last_use_key, bag_id);
`;

/** Lists the bag that the record is, or belongs to. */
function buildChangeTrigger(name: string, event: string, row: "new" | "old"): string {
	return `
		CREATE TRIGGER ${name} AFTER ${event} ON records
		WHEN ${row}.table_name = 'bags' OR ${row}.bag_id IS NOT NULL BEGIN
			INSERT INTO changed_bags VALUES (${row}.team_id, iif(${row}.table_name = 'bags', ${row}.id, ${row}.bag_id))
			ON CONFLICT DO NOTHING;
		END;`;
}

// SQLite has no statement-level triggers. This queue lets a bulk write compute each bag's totals once, not per shot.
const CHANGED_BAGS = `
	CREATE TABLE changed_bags (team_id TEXT NOT NULL, bag_id TEXT NOT NULL, PRIMARY KEY (bag_id, team_id)) WITHOUT ROWID;
	${buildChangeTrigger("queue_bag_of_inserted_record", "INSERT", "new")}
	${buildChangeTrigger("queue_new_bag_of_updated_record", "UPDATE OF fields, deleted_at", "new")}
	${buildChangeTrigger("queue_old_bag_of_updated_record", "UPDATE OF fields, deleted_at", "old")}
	${buildChangeTrigger("queue_bag_of_deleted_record", "DELETE", "old")}
`;

const IS_IN_BAG = "bag_id = old.bag_id AND team_id = old.team_id";
const IS_LIVE_USE = "table_name = 'coffee_uses' AND deleted_at IS NULL";
const USE_DATE = "coalesce(fields ->> '$.use_date', sort_value)";
const SHOT_RATING = "fields ->> '$.rating'";
const FROM_RATED_SHOTS = `
	FROM records INDEXED BY shots_by_rating
	WHERE table_name = 'shots' AND deleted_at IS NULL AND ${SHOT_RATING} IS NOT NULL AND ${IS_IN_BAG}`;

const MIN_DIALLED_IN_RATING = 4;
const MAX_DIAL_IN_RATING_COUNT = 8;

/**
 * The time of the bag's first shot with `MIN_DIALLED_IN_RATING`. Earlier shots rate the recipe and not the coffee, so
 * no mean includes them. It is null after more than `MAX_DIAL_IN_RATING_COUNT` ratings, which do count against the coffee.
 */
const SELECT_DIALLED_IN_AT = `
	SELECT dialled_in_at FROM (
		SELECT min(sort_value) AS dialled_in_at ${FROM_RATED_SHOTS} AND ${SHOT_RATING} >= ${MIN_DIALLED_IN_RATING}
	) WHERE (SELECT count(*) ${FROM_RATED_SHOTS} AND sort_value < dialled_in_at) <= ${MAX_DIAL_IN_RATING_COUNT}`;

const TOTALS_TRIGGER = `
	CREATE TRIGGER compute_totals_of_changed_bag AFTER DELETE ON changed_bags BEGIN
		REPLACE INTO bag_totals
		SELECT old.team_id, old.bag_id, bag.status, bag.sort_value,
			bag.fields ->> '$.roast_date', bag.fields ->> '$.would_buy_again', shot_count, dose_mg, last_pulled_at,
			(SELECT max(${USE_DATE}) FROM records WHERE ${IS_LIVE_USE} AND ${IS_IN_BAG}),
			dialled_in_at,
			coalesce(
				bag.fields ->> '$.rating',
				(SELECT avg(${SHOT_RATING}) ${FROM_RATED_SHOTS} AND sort_value >= coalesce(dialled_in_at, ''))
			)
		FROM (
			SELECT count(*) AS shot_count, total(round(dose_g * 1000)) AS dose_mg, max(sort_value) AS last_pulled_at
			FROM live_shots WHERE ${IS_IN_BAG}
		)
		LEFT JOIN (${SELECT_DIALLED_IN_AT})
		LEFT JOIN live_bags bag ON bag.id = old.bag_id AND bag.team_id = old.team_id;
	END;
`;

export const CREATE_BAG_TOTALS = `
	CREATE INDEX coffee_uses_by_bag_and_date ON records (bag_id, team_id, ${USE_DATE}) WHERE ${IS_LIVE_USE};
	${BAG_TOTALS}
	${CHANGED_BAGS}
	${TOTALS_TRIGGER}

	INSERT INTO changed_bags SELECT team_id, id FROM live_bags UNION SELECT team_id, bag_id FROM live_shots;
	DELETE FROM changed_bags;
`;
