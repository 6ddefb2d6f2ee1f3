import { group } from "d3-array";
import { addDays } from "date-fns/addDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { startOfDay } from "date-fns/startOfDay";

import type { StoredShot } from "@/app/core/journal/journal.model";
import { listFieldEdits } from "@/contract/conflicts";
import { formatRecordKey } from "@/contract/records";
import type { ShotFields } from "@/contract/shot";

import { type CellReader, createCellReader } from "../log/log.model";
import { buildDayFilters, listStoredShots } from "./listStoredShots";
import { normalizeName } from "./matchBags";
import { matchShiftedShots, SHIFTS_IN_MINUTES } from "./matchShiftedShots";
import { type JournalLookup, type PlanContext, type SheetShot, STEP_LABEL } from "./plan.model";
import { buildRecipeKey, hasTimeOfDay, RECIPE_FIELDS } from "./shotKeys";

/** What a row states beside its recipe. It is compared on nothing else, since that would be a fallback. */
interface StatedParts {
	hasCoffee: boolean;
	hasDate: boolean;
	hasTimeOfDay: boolean;
}

interface MatchContext extends PlanContext {
	coffeeNamesByBagId: Map<string, string>;
}

function readStatedParts({ row, fields }: SheetShot, readCell: CellReader): StatedParts {
	const hasDate = readCell(row, "date") !== "";
	return {
		hasCoffee: readCell(row, "coffee") !== "",
		hasDate,
		hasTimeOfDay: hasDate && hasTimeOfDay(fields.pulled_at),
	};
}

/** True when `stored` was imported as `shot`, and differs from it only by what the user has edited since. */
function isEditedCopy(stored: StoredShot, shot: SheetShot): boolean {
	const editedNames = listFieldEdits(stored).flatMap((edit) => edit.field_names);
	const differingNames = (["bag_id", ...RECIPE_FIELDS] as const).filter(
		(name) => stored.fields[name] !== shot.fields[name],
	);
	return editedNames.length > 0 && differingNames.every((name) => editedNames.includes(name));
}

/** Reads the journal's shots of the same days, or bags where there is no date, and keeps the possible matches. */
async function listCandidates(shots: SheetShot[], { batch, lookup, progress }: MatchContext) {
	const readCell = createCellReader(batch.options.columns);
	const shotDays = new Set<number>();
	const bagIds = new Set<string>();
	await progress.processItems(STEP_LABEL, shots, (shot) => {
		if (readCell(shot.row, "date") === "") bagIds.add(shot.fields.bag_id);
		else shotDays.add(startOfDay(shot.fields.pulled_at).getTime());
	});
	// An import in another time zone can have stored a shot on an adjacent day.
	const days = [...shotDays].flatMap((day) => [-1, 0, 1].map((dayCount) => addDays(day, dayCount)));
	const filters = [
		...buildDayFilters(days),
		...[...bagIds].map((bagId) => ({ bagId })),
		{ isDeleted: true } as const,
	];
	const recipeKeys = new Set(shots.map((shot) => buildRecipeKey(shot.fields)));
	const creationTimestamps = new Set(shots.map((shot) => shot.fields.created_at));

	const isSimilar = ({ fields }: StoredShot) =>
		recipeKeys.has(buildRecipeKey(fields)) || creationTimestamps.has(fields.created_at);

	const candidates = await listStoredShots(filters, isSimilar, lookup, progress);
	const candidatesById = new Map(candidates.map((stored) => [stored.id, stored]));
	// These are already matched by id.
	for (const { id } of [...batch.records.shots, ...batch.rejectedRows]) candidatesById.delete(id);
	return candidatesById;
}

/** True when `knownShot`, whose id the journal has, was first imported in another time zone. */
async function hasTimeZoneChanged(knownShot: SheetShot | undefined, lookup: JournalLookup): Promise<boolean> {
	if (!knownShot) return false;
	const [stored] = await lookup.findRecords([knownShot]);
	const shift = differenceInMinutes(String(stored?.fields.created_at), knownShot.fields.created_at, {
		roundingMethod: "round",
	});
	return shift !== 0 && SHIFTS_IN_MINUTES.includes(shift);
}

/**
 * Gives a spreadsheet's shot the id of the journal's shot with its date, coffee and recipe, unless the journal
 * has its own id. Each stored shot matches one row, so a further occurrence of the same values is new.
 */
export async function matchShots(shots: SheetShot[], context: MatchContext): Promise<SheetShot[]> {
	const { batch, coffeeNamesByBagId, lookup, progress } = context;
	const sheetShots = shots.filter((shot) => shot.row.isMatchedByContent);
	const states = await context.findStoredStates(sheetShots);
	const unknownShots = sheetShots.filter((shot) => !states.has(formatRecordKey(shot)));
	if (unknownShots.length === 0) return shots;
	const candidatesById = await listCandidates(unknownShots, context);
	if (candidatesById.size === 0) return shots;
	const knownShot = sheetShots.find((shot) => states.get(formatRecordKey(shot)) === "live");
	const minRowCount = (await hasTimeZoneChanged(knownShot, lookup)) ? 1 : 2;
	const storedIdsByShotId = new Map<string, string>();

	function addMatch(shotId: string, storedId: string) {
		storedIdsByShotId.set(shotId, storedId);
		candidatesById.delete(storedId);
	}

	async function matchByKey(
		rows: SheetShot[],
		formatKey: (fields: ShotFields) => string,
		isMatch: (stored: StoredShot, shot: SheetShot) => boolean = () => true,
	) {
		if (candidatesById.size === 0) return;
		// Reversed, so that taking from the end prefers live shots.
		const candidatesByKey = group([...candidatesById.values()].reverse(), (stored) =>
			formatKey(stored.fields),
		);
		await progress.processItems(STEP_LABEL, rows, (shot) => {
			if (storedIdsByShotId.has(shot.id)) return;
			const candidates = candidatesByKey.get(formatKey(shot.fields)) ?? [];
			let stored = candidates.pop();
			while (stored && !isMatch(stored, shot)) stored = candidates.pop();
			if (stored) addMatch(shot.id, stored.id);
		});
	}

	const createKeyFormatter = (parts: StatedParts) => (fields: ShotFields) =>
		[
			parts.hasCoffee && normalizeName(coffeeNamesByBagId.get(fields.bag_id) ?? fields.bag_id),
			parts.hasDate && startOfDay(fields.pulled_at).getTime(),
			buildRecipeKey(fields),
		].join("\n");

	const readCell = createCellReader(batch.options.columns);
	for (const rows of group(unknownShots, (shot) =>
		JSON.stringify(readStatedParts(shot, readCell)),
	).values()) {
		const [firstRow] = rows;
		if (!firstRow) continue;
		const parts = readStatedParts(firstRow, readCell);
		if (parts.hasDate) {
			const options = { formatKey: createKeyFormatter({ ...parts, hasDate: false }), minRowCount, progress };
			const matches = await matchShiftedShots(rows, [...candidatesById.values()], options);
			for (const [shotId, storedId] of matches) addMatch(shotId, storedId);
		}
		// The day is enough, unless both have a time of day.
		await matchByKey(
			rows,
			createKeyFormatter(parts),
			(stored) => !parts.hasTimeOfDay || !hasTimeOfDay(stored.fields.pulled_at),
		);
	}
	await matchByKey(unknownShots, (fields) => fields.created_at, isEditedCopy);
	return shots.map((shot) => ({ ...shot, id: storedIdsByShotId.get(shot.id) ?? shot.id }));
}
