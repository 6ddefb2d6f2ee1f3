// The vocabulary of the shots' search text, and a period that contains every shot with each word.
// A search term has no space, so it matches a text exactly when it matches one of that text's words.
const SHOT_WORDS = `
	CREATE TABLE shot_words (
		team_id TEXT NOT NULL,
		search_text TEXT NOT NULL,
		occurrence_count INTEGER NOT NULL,
		min_sort_value TEXT,
		max_sort_value TEXT,
		PRIMARY KEY (search_text, team_id)
	) WITHOUT ROWID;

	CREATE TRIGGER shot_words_delete_unused AFTER UPDATE ON shot_words WHEN new.occurrence_count = 0 BEGIN
		DELETE FROM shot_words WHERE search_text = new.search_text AND team_id = new.team_id;
	END;
`;

/** Adds `increment` to the count of each word of the shot `row`. `source` declares `row` outside a trigger. */
export function buildWordUpsert(row: string, increment: 1 | -1, source = ""): string {
	return `
		INSERT INTO shot_words
		SELECT ${row}.team_id, word.value, ${increment}, ${row}.sort_value, ${row}.sort_value
		FROM ${source} json_each('[' || replace(json_quote(${row}.search_text), ' ', '","') || ']') word
		WHERE ${row}.table_name = 'shots' AND word.value <> ''
		ON CONFLICT DO UPDATE SET
			occurrence_count = occurrence_count + excluded.occurrence_count,
			min_sort_value = min(min_sort_value, excluded.min_sort_value),
			max_sort_value = max(max_sort_value, excluded.max_sort_value);`;
}

export const CREATE_SHOT_WORDS = `
	${SHOT_WORDS}

	CREATE TRIGGER shot_words_add_inserted AFTER INSERT ON records BEGIN ${buildWordUpsert("new", 1)} END;
	CREATE TRIGGER shot_words_remove_deleted AFTER DELETE ON records BEGIN ${buildWordUpsert("old", -1)} END;
	CREATE TRIGGER shot_words_replace_updated AFTER UPDATE OF fields ON records
	WHEN (new.search_text, new.sort_value) IS NOT (old.search_text, old.sort_value) BEGIN
		${buildWordUpsert("old", -1)}
		${buildWordUpsert("new", 1)}
	END;

	${buildWordUpsert("shot", 1, "records shot CROSS JOIN")}
`;
