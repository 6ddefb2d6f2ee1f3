import type { JournalScope, Page } from "@/app/core/journal/journal.model";
import { findSearchExcerpt } from "@/app/core/journal/searchExcerpt";
import type { Shot } from "@/app/core/shots/shots.gateway";

import type { AccountDatabase } from "./AccountDatabase";
import { buildTermCondition } from "./searchConditions";
import { joinConditions, sql, type Sql } from "./sql";

// Keeps the statement within SQLite's limits. A longer query is a pasted text, which this many terms identify.
const MAX_TERM_COUNT = 50;

function selectMatchingBagIds(teamId: string, terms: string[]): Sql {
	return sql`SELECT id FROM live_bags WHERE team_id = ${teamId} AND ${joinConditions(terms.map(buildTermCondition))}`;
}

/**
 * The conditions of a search's two groups: the shots that hold one of `terms` themselves, and those that match
 * only through their bag. In both, the shot or its bag holds each term.
 */
export function buildSearchGroups(teamId: string, queryTerms: string[]): Sql[][] {
	const terms = queryTerms.slice(0, MAX_TERM_COUNT);
	const hasOwnMatch = terms
		.map(buildTermCondition)
		.reduce((joined, condition) => sql`${joined} OR ${condition}`);
	const termConditions = terms.map(
		(term) => sql`${buildTermCondition(term)} OR record.bag_id IN (${selectMatchingBagIds(teamId, [term])})`,
	);
	const matchingBagIds = selectMatchingBagIds(teamId, terms);
	// Limits the scan to the period in which a shot holds a term, and skips it if none does.
	const fromMatchingWords = sql`FROM shot_words WHERE (${hasOwnMatch}) AND team_id = ${teamId}`;
	return [
		[
			sql`record.sort_value >= (SELECT min(min_sort_value) ${fromMatchingWords})`,
			sql`record.sort_value <= (SELECT max(max_sort_value) ${fromMatchingWords})`,
			hasOwnMatch,
			...termConditions,
		],
		[
			// The bound is NULL if no bag matches, which skips the scan. EXISTS would be tested for each shot.
			sql`record.sort_value > (SELECT '' FROM (${matchingBagIds}))`,
			sql`+record.bag_id IN (${matchingBagIds})`,
			sql`NOT (${hasOwnMatch})`,
		],
	];
}

async function readBagExcerpts(
	database: AccountDatabase,
	{ accountId, teamId }: JournalScope,
	bagIds: string[],
	terms: string[],
) {
	const rows = await database.executeSql<{ id: string; fields: string }>(
		accountId,
		sql`
			SELECT bag.id, bag.fields FROM json_each(${JSON.stringify([...new Set(bagIds)])}) bag_id
			CROSS JOIN live_bags bag ON bag.id = bag_id.value AND bag.team_id = ${teamId}`,
	);
	return new Map(rows.map(({ id, fields }) => [id, findSearchExcerpt("bags", JSON.parse(fields), terms)]));
}

/** Gives each shot of `page` its own matching text, or else its bag's. */
export async function addSearchExcerpts(
	database: AccountDatabase,
	scope: JournalScope,
	page: Page<Shot>,
	terms: string[],
): Promise<Page<Shot>> {
	const shots = page.items.map((shot) => ({ ...shot, excerpt: findSearchExcerpt("shots", shot, terms) }));
	const bagIds = shots.filter(({ excerpt }) => !excerpt).map(({ bag_id }) => bag_id);
	if (bagIds.length > 0) {
		const excerptsByBagId = await readBagExcerpts(database, scope, bagIds, terms);
		for (const shot of shots) shot.excerpt ??= excerptsByBagId.get(shot.bag_id);
	}
	return { ...page, items: shots };
}
