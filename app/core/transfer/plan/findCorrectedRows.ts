import { group, sort } from "d3-array";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { startOfDay } from "date-fns/startOfDay";

import type { StoredShot } from "@/app/core/journal/journal.model";
import { formatRecordKey } from "@/contract/records";
import type { ShotFields } from "@/contract/shot";

import type { ImportRecord, RejectedRow } from "../import.model";
import type { ImportBatch } from "../ImportBatch";
import type { ProgressTracker } from "../ProgressTracker";
import { buildRecipeKey } from "./matchShots";
import { type JournalLookup, LOOKUP_CHUNK_SIZE, STEP_LABEL, type StoredStates } from "./plan.model";

type SheetShot = ImportRecord<"shots">;

interface CorrectionContext {
	batch: ImportBatch;
	states: StoredStates;
	lookup: JournalLookup;
	progress: ProgressTracker;
}

/** The row's time of day or, if it has none, its index in the file: see `ShotDates`. */
function getRowPosition({ created_at }: ShotFields): number {
	return Date.parse(created_at) - startOfDay(created_at).getTime();
}

function describeCorrection({ pulled_at, dose_g, yield_g, time_s }: ShotFields): string {
	const shotText = `${format(pulled_at, "d MMM yyyy")} (${dose_g} → ${yield_g} g in ${time_s} s)`;
	return `It looks like a correction of your shot of ${shotText}. To apply it, edit that shot`;
}

/** Lists the live shots that share a bag or an instant with one of `newShots`. */
async function listCandidates(newShots: SheetShot[], { lookup, progress }: CorrectionContext) {
	const lists: StoredShot[][] = [];
	const bagIds = new Set(newShots.map(({ fields }) => fields.bag_id));
	await progress.processItems(STEP_LABEL, [...bagIds], async (bagId) =>
		lists.push(await lookup.listStoredShots({ bagId })),
	);
	const instants = newShots.map(({ fields: { pulled_at } }): [string, string] => [
		pulled_at,
		new Date(Date.parse(pulled_at) + 1).toISOString(),
	]);
	await progress.processChunks(STEP_LABEL, instants, LOOKUP_CHUNK_SIZE, async (periods) =>
		lists.push(await lookup.listStoredShots({ periods })),
	);
	return lists.flat();
}

/**
 * In a log that was imported before, finds the new rows that have the position of a shot whose own row is gone, and
 * its day or its recipe. Such a row may also be another shot, so it is left out for the user to decide, never merged.
 */
export async function findCorrectedRows(
	shots: SheetShot[],
	context: CorrectionContext,
): Promise<RejectedRow[]> {
	const { batch, states, lookup, progress } = context;
	const { columns, rowFixes } = batch.options;
	const shotsByState = group(
		shots.filter(({ row }) => row.isMatchedByContent),
		(shot) => states.get(formatRecordKey(shot)),
	);
	const knownShots = sort(shotsByState.get("live") ?? [], ({ fields }) => fields.created_at);
	const [firstKnownShot, lastKnownShot] = [knownShots[0], knownShots.at(-1)];
	if (!firstKnownShot || !lastKnownShot) return [];

	const newShots = shotsByState.get(undefined)?.filter(({ id }) => !rowFixes[id]) ?? [];
	const candidatesByPosition = group(await listCandidates(newShots, context), ({ fields }) =>
		getRowPosition(fields),
	);
	const matchedIds = new Set([...shots, ...batch.rejectedRows].map(({ id }) => id));
	const [firstStoredShot] = await lookup.findRecords([firstKnownShot]);

	const isCorrection = (fields: ShotFields, storedFields: ShotFields) => {
		// A log can drop its oldest rows as it gains new ones.
		const isRotation =
			storedFields.created_at < String(firstStoredShot?.fields.created_at) &&
			fields.created_at > lastKnownShot.fields.created_at;
		const hasSameDay = columns.date === undefined || isSameDay(fields.created_at, storedFields.created_at);
		return !isRotation && (hasSameDay || buildRecipeKey(fields) === buildRecipeKey(storedFields));
	};

	const correctedRows: RejectedRow[] = [];
	await progress.processItems(STEP_LABEL, newShots, ({ table, id, row, fields }) => {
		const stored = candidatesByPosition
			.get(getRowPosition(fields))
			?.find((candidate) => !matchedIds.has(candidate.id) && isCorrection(fields, candidate.fields));
		if (!stored) return;
		matchedIds.add(stored.id);
		correctedRows.push({ table, id, row, reason: describeCorrection(stored.fields), isSkipped: true });
	});
	return correctedRows;
}
