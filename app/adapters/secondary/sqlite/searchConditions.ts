import { needsWordStart, WORD_CHARACTERS } from "@/app/core/journal/searchText";

import { sql, type Sql } from "./sql";

/** The SQL form of `findTermIndex`, for the innermost table with a `search_text` column. */
export function buildTermCondition(term: string): Sql {
	if (!needsWordStart(term)) return sql`instr(search_text, ${term})`;
	const pattern = `*[^${WORD_CHARACTERS}]${term.replace(/[*?[]/g, "[$&]")}*`;
	// `instr` is much faster than GLOB, and rejects most rows.
	return sql`instr(search_text, ${term}) AND ' ' || search_text GLOB ${pattern}`;
}
