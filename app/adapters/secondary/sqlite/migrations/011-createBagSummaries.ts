// `person_id` is empty for the whole team, and `currency` for a bag without a price. Dates are local.
// Each primary key starts with the columns by which Insights selects a period.
const SUMMARY_TABLES = `
	CREATE TABLE bag_summaries (
		team_id TEXT NOT NULL,
		person_id TEXT NOT NULL,
		last_date TEXT NOT NULL,
		bag_id TEXT NOT NULL,
		coffee_key TEXT NOT NULL,
		rating REAL,
		would_buy_again INTEGER,
		dial_in_shot_count INTEGER,
		PRIMARY KEY (team_id, person_id, last_date, bag_id)
	) WITHOUT ROWID;
	CREATE INDEX bag_summaries_by_bag ON bag_summaries (bag_id, team_id, person_id);

	CREATE TABLE bag_summary_usage (
		team_id TEXT NOT NULL,
		person_id TEXT NOT NULL,
		unit TEXT NOT NULL,
		date TEXT NOT NULL,
		currency TEXT NOT NULL,
		bag_id TEXT NOT NULL,
		shot_count INTEGER NOT NULL,
		grams REAL NOT NULL,
		cost REAL NOT NULL,
		dose_cost REAL NOT NULL,
		PRIMARY KEY (team_id, person_id, unit, date, currency, bag_id)
	) WITHOUT ROWID;
	CREATE INDEX bag_summary_usage_by_bag ON bag_summary_usage (bag_id, team_id, person_id);

	CREATE TABLE bag_summary_ratings (
		team_id TEXT NOT NULL,
		person_id TEXT NOT NULL,
		dimension TEXT NOT NULL,
		last_date TEXT NOT NULL,
		bag_id TEXT NOT NULL,
		group_key TEXT NOT NULL,
		label TEXT NOT NULL,
		rating REAL NOT NULL,
		PRIMARY KEY (team_id, person_id, dimension, last_date, bag_id, group_key)
	) WITHOUT ROWID;
	CREATE INDEX bag_summary_ratings_by_bag ON bag_summary_ratings (bag_id, team_id, person_id);

	CREATE TABLE stale_bags (
		team_id TEXT NOT NULL,
		bag_id TEXT NOT NULL,
		PRIMARY KEY (bag_id, team_id)
	) WITHOUT ROWID;
	INSERT INTO stale_bags SELECT team_id, bag_id FROM bag_totals;
`;

/** Marks the bag that the record is, or belongs to. */
function buildBagTrigger(name: string, event: string, row: "new" | "old"): string {
	return `
		CREATE TRIGGER ${name} AFTER ${event} ON records
		WHEN ${row}.table_name = 'bags' OR ${row}.bag_id IS NOT NULL BEGIN
			INSERT INTO stale_bags VALUES (${row}.team_id, iif(${row}.table_name = 'bags', ${row}.id, ${row}.bag_id))
			ON CONFLICT DO NOTHING;
		END;`;
}

/** Marks the bag of a use that the shot supersedes, which need not be the shot's bag. */
function buildSupersededUseTrigger(name: string, event: string, row: "new" | "old"): string {
	return `
		CREATE TRIGGER ${name} AFTER ${event} ON records WHEN ${row}.table_name = 'shots' BEGIN
			INSERT INTO stale_bags SELECT team_id, bag_id FROM records
			WHERE table_name = 'coffee_uses' AND fields ->> '$.shot_id' = +${row}.id AND team_id = ${row}.team_id
			ON CONFLICT DO NOTHING;
		END;`;
}

export const CREATE_BAG_SUMMARIES = `
	${SUMMARY_TABLES}
	CREATE INDEX coffee_uses_by_shot ON records (fields ->> '$.shot_id', team_id) WHERE table_name = 'coffee_uses';
	${buildBagTrigger("mark_bag_of_inserted_record", "INSERT", "new")}
	${buildBagTrigger("mark_new_bag_of_updated_record", "UPDATE OF fields, deleted_at", "new")}
	${buildBagTrigger("mark_old_bag_of_updated_record", "UPDATE OF fields, deleted_at", "old")}
	${buildBagTrigger("mark_bag_of_deleted_record", "DELETE", "old")}
	${buildSupersededUseTrigger("mark_use_of_inserted_shot", "INSERT", "new")}
	${buildSupersededUseTrigger("mark_use_of_deleted_shot", "DELETE", "old")}
`;
