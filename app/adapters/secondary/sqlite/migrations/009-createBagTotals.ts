// One row per bag, so that neither a card nor a sort order reads the bag's shots.
// `stored_status` is null while the bag is deleted or not yet pulled. Each sort key is text, in descending order.
const BAG_TOTALS = `
	CREATE TABLE bag_totals (
		team_id TEXT NOT NULL,
		bag_id TEXT NOT NULL,
		stored_status TEXT,
		created_at TEXT,
		roast_date TEXT,
		verdict_rating INTEGER,
		would_buy_again INTEGER,
		shot_count INTEGER NOT NULL DEFAULT 0,
		dose_mg INTEGER NOT NULL DEFAULT 0,
		rated_count INTEGER NOT NULL DEFAULT 0,
		rating_sum INTEGER NOT NULL DEFAULT 0,
		dial_in_rated_count INTEGER,
		dial_in_rating_sum INTEGER,
		last_pulled_at TEXT,
		last_use_date TEXT,
		status TEXT AS (iif(stored_status = 'unopened' AND shot_count > 0, 'open', stored_status)),
		rating REAL AS (coalesce(
			verdict_rating,
			1.0 * (rating_sum - coalesce(dial_in_rating_sum, 0)) / (rated_count - coalesce(dial_in_rated_count, 0))
		)),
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

type TriggerRow = "new" | "old";

/** Runs the statement for "new" when a live record of `table` appears, and the one for "old" when it disappears. */
function buildTriggers(table: string, buildStatement: (row: TriggerRow) => string): string {
	const buildTrigger = (name: string, event: string, row: TriggerRow) => `
		CREATE TRIGGER bag_totals_${name}_${table} AFTER ${event} ON records
		WHEN ${row}.table_name = '${table}' AND ${row}.deleted_at IS NULL BEGIN ${buildStatement(row)}; END;`;
	// SQLite fires the two update triggers in no defined order, so the statements must commute.
	return [
		buildTrigger("add_inserted", "INSERT", "new"),
		buildTrigger("add_updated", "UPDATE OF fields, deleted_at", "new"),
		buildTrigger("remove_updated", "UPDATE OF fields, deleted_at", "old"),
		buildTrigger("remove_deleted", "DELETE", "old"),
	].join("");
}

/** `selectKeys` yields `team_id` and `bag_id`. */
function buildBagUpsert(selectKeys: string): string {
	return `
		INSERT INTO bag_totals (team_id, bag_id, stored_status, created_at, roast_date, verdict_rating, would_buy_again)
		SELECT keys.team_id, keys.bag_id, bag.status, bag.sort_value,
			bag.fields ->> '$.roast_date', bag.fields ->> '$.rating', bag.fields ->> '$.would_buy_again'
		FROM (${selectKeys}) keys LEFT JOIN live_bags bag ON bag.id = keys.bag_id AND bag.team_id = keys.team_id
		WHERE TRUE
		ON CONFLICT DO UPDATE SET
			stored_status = excluded.stored_status, created_at = excluded.created_at, roast_date = excluded.roast_date,
			verdict_rating = excluded.verdict_rating, would_buy_again = excluded.would_buy_again`;
}

function buildShotUpsert(selectChanges: string): string {
	return `
		INSERT INTO bag_totals (team_id, bag_id, shot_count, dose_mg, rated_count, rating_sum, last_pulled_at)
		${selectChanges}
		ON CONFLICT DO UPDATE SET
			shot_count = shot_count + excluded.shot_count, dose_mg = dose_mg + excluded.dose_mg,
			rated_count = rated_count + excluded.rated_count, rating_sum = rating_sum + excluded.rating_sum,
			last_pulled_at = excluded.last_pulled_at`;
}

const MAX_DIAL_IN_RATING_COUNT = 8;
const SHOT_RATING = "fields ->> '$.rating'";
const FROM_RATED_SHOTS = `
	FROM records INDEXED BY shots_by_rating
	WHERE table_name = 'shots' AND deleted_at IS NULL AND ${SHOT_RATING} IS NOT NULL
		AND bag_id = bag_totals.bag_id AND team_id = bag_totals.team_id`;

/** Totals the ratings that `omitDialInShots` omits. The limit bounds the work, however many shots a bag has. */
const UPDATE_DIAL_IN_TOTALS = `
	UPDATE bag_totals SET (dial_in_rated_count, dial_in_rating_sum) = (
		SELECT count(*), total(shot_rating) FROM (
			SELECT ${SHOT_RATING} AS shot_rating ${FROM_RATED_SHOTS} AND ${SHOT_RATING} IN (1, 2, 3)
				AND sort_value < (SELECT min(sort_value) ${FROM_RATED_SHOTS} AND ${SHOT_RATING} IN (4, 5))
			LIMIT ${MAX_DIAL_IN_RATING_COUNT + 1}
		) HAVING count(*) <= ${MAX_DIAL_IN_RATING_COUNT}
	)`;

function buildShotChange(row: TriggerRow): string {
	const sign = row === "new" ? 1 : -1;
	const upsert = buildShotUpsert(`VALUES (
		${row}.team_id, ${row}.bag_id, ${sign}, ${sign} * round(${row}.dose_g * 1000),
		${sign} * (${row}.fields ->> '$.rating' IS NOT NULL), ${sign} * coalesce(${row}.fields ->> '$.rating', 0),
		(SELECT max(sort_value) FROM live_shots WHERE bag_id = ${row}.bag_id AND team_id = ${row}.team_id)
	)`);
	return `${upsert};
		${UPDATE_DIAL_IN_TOTALS}
		WHERE team_id = ${row}.team_id AND bag_id = ${row}.bag_id AND ${row}.${SHOT_RATING} IS NOT NULL`;
}

const IS_LIVE_USE = "table_name = 'coffee_uses' AND deleted_at IS NULL";
const USE_DATE = "coalesce(fields ->> '$.use_date', sort_value)";

function buildUseUpsert(selectDates: string): string {
	return `
		INSERT INTO bag_totals (team_id, bag_id, last_use_date) ${selectDates}
		ON CONFLICT DO UPDATE SET last_use_date = excluded.last_use_date`;
}

function buildUseChange(row: TriggerRow): string {
	return buildUseUpsert(`VALUES (${row}.team_id, ${row}.bag_id, (
		SELECT max(${USE_DATE}) FROM records
		WHERE ${IS_LIVE_USE} AND bag_id = ${row}.bag_id AND team_id = ${row}.team_id
	))`);
}

export const CREATE_BAG_TOTALS = `
	${BAG_TOTALS}
	CREATE INDEX coffee_uses_by_bag_and_date ON records (bag_id, team_id, ${USE_DATE}) WHERE ${IS_LIVE_USE};

	${buildTriggers("bags", (row) => buildBagUpsert(`SELECT ${row}.team_id AS team_id, ${row}.id AS bag_id`))}
	${buildTriggers("shots", buildShotChange)}
	${buildTriggers("coffee_uses", buildUseChange)}

	${buildBagUpsert("SELECT team_id, id AS bag_id FROM live_bags")};
	${buildShotUpsert(`
		SELECT team_id, bag_id, count(*), total(round(dose_g * 1000)),
			count(fields ->> '$.rating'), total(fields ->> '$.rating'), max(sort_value)
		FROM live_shots GROUP BY bag_id, team_id`)};
	${UPDATE_DIAL_IN_TOTALS};
	${buildUseUpsert(`SELECT team_id, bag_id, max(${USE_DATE}) FROM records WHERE ${IS_LIVE_USE} GROUP BY bag_id, team_id`)};
`;
