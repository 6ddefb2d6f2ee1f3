import type { BagRecords, SummarizedShot } from "@/app/core/insights/summarizeBag";
import type { BagFields } from "@/contract/bag";
import type { CoffeeUseFields } from "@/contract/coffeeUse";
import { FIELD_DEFAULTS } from "@/contract/records";

import { type ExecuteSql, sql, type Sql } from "../sql";
import { IS_SUPERSEDED_USE } from "../stockColumns";

interface BagRecordsRow extends Pick<BagRecords, "overallRating" | "dialledInAt"> {
	bagId: string;
	/** Null for a bag that is deleted or not pulled yet, whose shots still count. */
	bagJson: string | null;
	shotsJson: string;
	usesJson: string;
	freezeDatesJson: string;
}

// Parsing the whole of each shot would be most of the JavaScript thread's work.
const SHOT_VALUES = sql`json_extract(
	fields, '$.pulled_at', '$.dose_g', '$.author_id', '$.portion_batch_id', '$.rating', '$.extraction', '$.strength', '$.descriptors'
)`;
type ShotValues = [
	string,
	number,
	string | null,
	string | null,
	number | null,
	number | null,
	number | null,
	string[],
];

function parseShot(values: ShotValues): SummarizedShot {
	const [pulled_at, dose_g, author_id, portion_batch_id, rating, extraction, strength, descriptors] = values;
	return { pulled_at, dose_g, author_id, portion_batch_id, rating, extraction, strength, descriptors };
}

function parseBagRecords({ bagJson, shotsJson, usesJson, freezeDatesJson, ...totals }: BagRecordsRow) {
	const uses = JSON.parse(usesJson) as CoffeeUseFields[];
	return {
		...totals,
		bag: { ...FIELD_DEFAULTS.bags, roaster: "", name: "", ...JSON.parse(bagJson ?? "{}") } as BagFields,
		shots: (JSON.parse(shotsJson) as ShotValues[]).map(parseShot),
		uses: uses.map((use) => ({ ...FIELD_DEFAULTS.coffee_uses, ...use })),
		freezeDatesByBatchId: new Map(Object.entries<string>(JSON.parse(freezeDatesJson))),
	};
}

/** `selectBagIds` yields one column of ids. */
export async function readBagRecords(
	executeSql: ExecuteSql,
	teamId: string,
	selectBagIds: Sql,
): Promise<(BagRecords & { bagId: string })[]> {
	const isInBag = sql`fields ->> '$.bag_id' = +totals.bag_id AND team_id = totals.team_id`;
	const rows = await executeSql<BagRecordsRow>(sql`
		SELECT bag_id AS bagId, rating AS overallRating, dialled_in_at AS dialledInAt,
			(SELECT fields FROM live_bags WHERE id = totals.bag_id AND team_id = totals.team_id) AS bagJson,
			(
				SELECT json_group_array(${SHOT_VALUES} ORDER BY sort_value, id)
				FROM live_shots WHERE bag_id = totals.bag_id AND team_id = totals.team_id
			) AS shotsJson,
			(
				SELECT json_group_array(json(fields)) FROM live_coffee_uses used WHERE ${isInBag} AND NOT ${IS_SUPERSEDED_USE}
			) AS usesJson,
			(SELECT json_group_object(id, fields ->> '$.freeze_date') FROM live_portion_batches WHERE ${isInBag}) AS freezeDatesJson
		FROM bag_totals totals WHERE team_id = ${teamId} AND bag_id IN (${selectBagIds})`);
	return rows.map(parseBagRecords);
}
