import { type ExecuteSql, sql } from "../sql";

interface ShotText {
	searchText: string;
	sortValue: string;
}

/**
 * Counts the words of `shots`, which are in ascending order of `sortValue`. Call it before the write whose triggers
 * subtract the replaced words, because a word that reaches a count of 0 loses its period.
 */
export async function addShotWords(executeSql: ExecuteSql, teamId: string, shots: ShotText[]) {
	const rowsByWord = new Map<string, { word: string; count: number; min: string; max: string }>();
	for (const { searchText, sortValue } of shots) {
		for (const word of searchText.split(" ")) {
			const row = rowsByWord.get(word);
			if (row) {
				row.count += 1;
				row.max = sortValue;
			} else if (word !== "") {
				rowsByWord.set(word, { word, count: 1, min: sortValue, max: sortValue });
			}
		}
	}
	if (rowsByWord.size === 0) return;
	await executeSql(sql`
		INSERT INTO shot_words
		SELECT ${teamId}, value ->> '$.word', value ->> '$.count', value ->> '$.min', value ->> '$.max'
		FROM json_each(${JSON.stringify([...rowsByWord.values()])}) WHERE TRUE
		ON CONFLICT DO UPDATE SET
			occurrence_count = occurrence_count + excluded.occurrence_count,
			min_sort_value = min(min_sort_value, excluded.min_sort_value),
			max_sort_value = max(max_sort_value, excluded.max_sort_value)`);
}
