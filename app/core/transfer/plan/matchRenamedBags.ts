import { greatest, group, rollup, sum } from "d3-array";
import { startOfDay } from "date-fns/startOfDay";

import type { RecordView } from "@/app/core/journal/journal.model";
import type { ShotFields } from "@/contract/shot";

import { isDerivedId } from "../derivedIds";
import { DEFAULT_IMPORT_OPTIONS } from "../import.model";
import { type PlanContext, type SheetShot, STEP_LABEL } from "./plan.model";
import { buildRecipeKey } from "./shotKeys";

interface RenameContext extends PlanContext {
	journalBags: RecordView<"bags">[];
}

function countShotsByKey(shots: { fields: ShotFields }[], isDated: boolean): Map<string, number> {
	return rollup(
		shots,
		(equalShots) => equalShots.length,
		({ fields }) =>
			[isDated && startOfDay(fields.created_at).getTime(), buildRecipeKey(fields), fields.notes].join("\n"),
	);
}

/** Returns the id of the bag that has most of its imported shots among the rows, if there is one. */
function findRepeatedBagId(rowCounts: Map<string, number>, countsByBagId: Map<string, Map<string, number>>) {
	// One equal row among several is a coincidence.
	const minRepeatedCount = Math.min(2, sum(rowCounts.values()));
	const repeatedBags = [...countsByBagId].flatMap(([bagId, storedCounts]) => {
		const repeatedCount = sum(storedCounts, ([key, count]) => Math.min(count, rowCounts.get(key) ?? 0));
		const isRepeated = repeatedCount >= minRepeatedCount && repeatedCount * 2 > sum(storedCounts.values());
		return isRepeated ? { bagId, repeatedCount } : [];
	});
	return greatest(repeatedBags, ({ repeatedCount }) => repeatedCount)?.bagId;
}

/**
 * A coffee's name that no cell states changes when its sheet is renamed, or is left as the only one. Moves the shots
 * of such a sheet to the journal's bag that they were imported to, where `matchShots` finds them.
 */
export async function matchRenamedBags(
	shots: SheetShot[],
	{ batch, journalBags, lookup, progress }: RenameContext,
): Promise<SheetShot[]> {
	const { columns, fallbacks } = batch.options;
	const isDated = columns.date !== undefined;
	// With a date and no coffee, `matchShots` finds a row in any bag.
	const hasOnlyRecipes =
		!isDated && columns.coffee === undefined && fallbacks.coffee === DEFAULT_IMPORT_OPTIONS.fallbacks.coffee;
	const journalBagIds = new Set(journalBags.map(({ id }) => id));
	const shotsByNewBagId = group(
		shots.filter(
			({ row, fields }) =>
				row.isMatchedByContent &&
				(row.standaloneShotId || hasOnlyRecipes) &&
				!journalBagIds.has(fields.bag_id),
		),
		({ fields }) => fields.bag_id,
	);
	if (shotsByNewBagId.size === 0) return shots;

	const usedBagIds = new Set(shots.map(({ fields }) => fields.bag_id));
	const countsByBagId = new Map<string, Map<string, number>>();
	await progress.processItems(STEP_LABEL, journalBags, async ({ id: bagId }) => {
		if (usedBagIds.has(bagId)) return;
		const importedShots = (await lookup.listStoredShots({ bagId })).filter(({ id }) => isDerivedId(id));
		countsByBagId.set(bagId, countShotsByKey(importedShots, isDated));
	});

	const storedIdsByNewBagId = new Map<string, string>();
	await progress.processItems(STEP_LABEL, [...shotsByNewBagId], ([newBagId, sheetShots]) => {
		const storedId = findRepeatedBagId(countShotsByKey(sheetShots, isDated), countsByBagId);
		if (!storedId) return;
		storedIdsByNewBagId.set(newBagId, storedId);
		countsByBagId.delete(storedId);
	});
	return shots.map((shot) => {
		const bag_id = storedIdsByNewBagId.get(shot.fields.bag_id);
		return bag_id ? { ...shot, fields: { ...shot.fields, bag_id } } : shot;
	});
}
