import { splitSearchTerms } from "@/app/core/journal/searchText";
import {
	type AvailableBag,
	type Shot,
	SHOT_DRAFT_KEY_PREFIX,
	type ShotFilter,
	type ShotGateway,
} from "@/app/core/shots/shots.gateway";

import type { AccountDatabase } from "./AccountDatabase";
import { createRecordReader } from "./recordReader";
import { parseRecordView, RECORD_VIEW_SELECTION, type RecordViewRow } from "./recordViews";
import { addSearchExcerpts, buildSearchGroups } from "./shotSearch";
import { sql, type Sql } from "./sql";
import { buildAttachmentViewColumn, parseAttachmentView } from "./tables/attachments";

interface ShotRow extends RecordViewRow {
	bag_name: string | null;
	photo: string | null;
	curve: string | null;
}

interface AvailableBagRow extends Pick<AvailableBag, "id" | "name" | "roastDate" | "drink"> {
	is_open: number;
	is_frozen: number;
}

// Habits are read from this many of the newest shots, so the cost is the same for any journal.
const RECENT_SHOT_COUNT = 300;

const DRAFT_KEY_PATTERN = `${SHOT_DRAFT_KEY_PREFIX}*`;

const SELECT_SHOTS = {
	columns: {
		...RECORD_VIEW_SELECTION,
		bag_name: sql`(
			SELECT bag.fields ->> '$.name' FROM records bag
			WHERE bag.id = record.bag_id AND bag.table_name = 'bags' AND bag.team_id = record.team_id
		)`,
		photo: buildAttachmentViewColumn("photo"),
		curve: buildAttachmentViewColumn("curve"),
	},
	clauses: sql`FROM live_shots record`,
};

function parseShot(row: ShotRow): Shot {
	const photo = parseAttachmentView(row.photo);
	const curve = parseAttachmentView(row.curve);
	return { ...parseRecordView<"shots">(row), bagName: row.bag_name, photo, curve };
}

function buildConditions(teamId: string, filter: ShotFilter): Sql[] {
	const { bagId, setupId, authorId, pulledFrom, pulledBefore } = filter;
	const conditions = [sql`record.team_id = ${teamId}`];
	if (bagId) conditions.push(sql`record.bag_id = ${bagId}`);
	// The unary plus disables the other indexes, since the bag index is the most selective one.
	if (setupId)
		conditions.push(bagId ? sql`+record.setup_id = ${setupId}` : sql`record.setup_id = ${setupId}`);
	const author = sql`record.fields ->> '$.author_id'`;
	if (authorId) conditions.push(bagId ? sql`+(${author}) = ${authorId}` : sql`${author} = ${authorId}`);
	if (pulledFrom) conditions.push(sql`record.sort_value >= ${pulledFrom}`);
	if (pulledBefore) conditions.push(sql`record.sort_value < ${pulledBefore}`);
	return conditions;
}

export function createShotAdapter(database: AccountDatabase): ShotGateway {
	const reader = createRecordReader(database, SELECT_SHOTS, parseShot);
	return {
		async listShots(scope, filter, page) {
			const conditions = buildConditions(scope.teamId, filter);
			const terms = splitSearchTerms(filter.searchQuery ?? "");
			if (terms.length === 0) return reader.readPage(scope.accountId, conditions, page);
			const groups = buildSearchGroups(scope.teamId, terms).map((group) => [...conditions, ...group]);
			const resultPage = await reader.readGroupedPage(scope.accountId, groups, page);
			return addSearchExcerpts(database, scope, resultPage, terms);
		},

		findShot: reader.findRecord,

		async listAvailableBags({ accountId, teamId }, limit) {
			const latestOwnShots = sql`
				SELECT id, bag_id, max(sort_value) AS pulled_at FROM (
					SELECT id, bag_id, sort_value FROM live_shots
					WHERE fields ->> '$.author_id' = ${accountId} AND team_id = ${teamId}
					ORDER BY sort_value DESC LIMIT ${RECENT_SHOT_COUNT}
				) GROUP BY bag_id`;
			const availableBags = sql`
				SELECT id, status, sort_value, fields,
					(SELECT max(sort_value) FROM live_shots WHERE bag_id = bag.id AND team_id = bag.team_id) AS used_at
				FROM live_bags bag WHERE team_id = ${teamId} AND unlikely(status IN ('open', 'unopened'))`;
			const rows = await database.selectRows<AvailableBagRow>(accountId, {
				columns: {
					id: sql`bag.id`,
					name: sql`bag.fields ->> '$.name'`,
					roastDate: sql`bag.fields ->> '$.roast_date'`,
					is_open: sql`bag.status = 'open' OR bag.used_at IS NOT NULL`,
					is_frozen: sql`bag.fields ->> '$.freeze_date' IS NOT NULL AND bag.fields ->> '$.thaw_date' IS NULL`,
					drink: sql`(SELECT fields ->> '$.drink' FROM live_shots WHERE id = own_shot.id AND team_id = ${teamId})`,
				},
				clauses: sql`
					FROM (${availableBags}) bag LEFT JOIN (${latestOwnShots}) own_shot ON own_shot.bag_id = bag.id
					ORDER BY is_open DESC, is_frozen, own_shot.pulled_at DESC, bag.used_at DESC, bag.sort_value DESC
					LIMIT ${limit}`,
			});
			return rows.map(({ is_open, is_frozen, ...bag }) => ({
				...bag,
				isOpen: is_open === 1,
				isFrozen: is_frozen === 1,
			}));
		},

		async listAuthorIds({ accountId, teamId }) {
			// The recursion seeks the index once per author, where DISTINCT would read every shot.
			const authors = sql`
				WITH RECURSIVE authors (author_id) AS (
					VALUES ('')
					UNION ALL
					SELECT (
						SELECT fields ->> '$.author_id' FROM live_shots
						WHERE fields ->> '$.author_id' > authors.author_id ORDER BY 1 LIMIT 1
					) FROM authors WHERE author_id IS NOT NULL
				)
				SELECT author_id FROM authors`;
			const rows = await database.selectRows<{ author_id: string }>(accountId, {
				columns: { author_id: sql`authors.author_id` },
				clauses: sql`
					FROM (${authors}) authors WHERE EXISTS (
						SELECT 1 FROM live_shots WHERE fields ->> '$.author_id' = authors.author_id AND team_id = ${teamId}
					)`,
			});
			return rows.map((row) => row.author_id);
		},

		async listFrequentDescriptors({ accountId, teamId }, limit) {
			const rows = await database.selectRows<{ descriptor: string }>(accountId, {
				columns: { descriptor: sql`value` },
				clauses: sql`
					FROM (
						SELECT fields, sort_value FROM live_shots WHERE team_id = ${teamId}
						ORDER BY sort_value DESC LIMIT ${RECENT_SHOT_COUNT}
					) recent_shots, json_each(fields, '$.descriptors')
					GROUP BY lower(value)
					ORDER BY total(fields ->> '$.author_id' = ${accountId}) DESC, count(*) DESC, max(sort_value) DESC
					LIMIT ${limit}`,
			});
			return rows.map((row) => row.descriptor);
		},

		async listDraftShotIds({ accountId, teamId }) {
			const rows = await database.selectRows<{ key: string }>(accountId, {
				columns: { key: sql`key` },
				clauses: sql`
					FROM key_values WHERE team_id = ${teamId} AND key GLOB ${DRAFT_KEY_PATTERN}
					ORDER BY value ->> '$.updatedAt' DESC`,
			});
			return rows.map((row) => row.key.slice(SHOT_DRAFT_KEY_PREFIX.length));
		},

		async isDraftFileInUse(accountId, fileName) {
			const rows = await database.executeSql(
				accountId,
				sql`
					SELECT key FROM key_values
					WHERE key GLOB ${DRAFT_KEY_PATTERN}
						AND (
							${fileName} IN (value ->> '$.values.draftPhotoFileName', value ->> '$.values.draftCurveFileName')
							OR value ->> '$.values.isPickingPhoto'
						)`,
			);
			return rows.length > 0;
		},
	};
}
