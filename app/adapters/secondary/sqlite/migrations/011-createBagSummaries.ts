// `person_id` is empty for the whole team, and `currency` for a bag without a price. Dates are local.
// Each primary key starts with the columns by which Insights selects a period.
// Only recent days are read, so a bag's `days` share a row: a JSON list of `[date, shot_count, grams, cost, dose_cost]`.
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

	CREATE TABLE bag_summary_months (
		team_id TEXT NOT NULL,
		person_id TEXT NOT NULL,
		currency TEXT NOT NULL,
		bag_id TEXT NOT NULL,
		date TEXT NOT NULL,
		shot_count INTEGER NOT NULL,
		grams REAL NOT NULL,
		cost REAL NOT NULL,
		dose_cost REAL NOT NULL,
		PRIMARY KEY (team_id, person_id, date, currency, bag_id)
	) WITHOUT ROWID;
	CREATE INDEX bag_summary_months_by_bag ON bag_summary_months (bag_id, team_id, person_id);

	CREATE TABLE bag_summary_days (
		team_id TEXT NOT NULL,
		person_id TEXT NOT NULL,
		last_date TEXT NOT NULL,
		bag_id TEXT NOT NULL,
		currency TEXT NOT NULL,
		days TEXT NOT NULL,
		PRIMARY KEY (team_id, person_id, last_date, bag_id)
	) WITHOUT ROWID;
	CREATE INDEX bag_summary_days_by_bag ON bag_summary_days (bag_id, team_id, person_id);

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
	CREATE TRIGGER mark_changed_bag AFTER DELETE ON changed_bags BEGIN
		INSERT INTO stale_bags VALUES (old.team_id, old.bag_id) ON CONFLICT DO NOTHING;
	END;
	${buildSupersededUseTrigger("mark_use_of_inserted_shot", "INSERT", "new")}
	${buildSupersededUseTrigger("mark_use_of_deleted_shot", "DELETE", "old")}
`;
