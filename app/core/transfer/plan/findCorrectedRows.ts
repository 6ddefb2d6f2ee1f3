import { group, sort } from "d3-array";
import { format } from "date-fns/format";
import { startOfDay } from "date-fns/startOfDay";

import type { StoredShot } from "@/app/core/journal/journal.model";
import { formatRecordKey, type RecordKey } from "@/contract/records";
import type { ShotFields } from "@/contract/shot";

import { isDerivedId } from "../derivedIds";
import type { RejectedRow } from "../import.model";
import { buildDayFilters, listStoredShots } from "./listStoredShots";
import { type PlanContext, type SheetShot, STEP_LABEL, type StoredStates } from "./plan.model";
import { getRowPosition, hasTimeOfDay, RECIPE_FIELDS } from "./shotKeys";

interface CorrectionContext extends PlanContext {
	states: StoredStates;
}

/** The times are those of `created_at`, which no edit of the shot changes. */
function buildComparedValues({ id, fields }: SheetShot | StoredShot, isDated: boolean) {
	const { created_at, bag_id, dose_g, yield_g, time_s, grind } = fields;
	const position = getRowPosition(created_at);
	const day = isDated && startOfDay(created_at).getTime();
	const timeOfDay = hasTimeOfDay(created_at) && position;
	return { isImported: isDerivedId(id), day, timeOfDay, position, bag_id, dose_g, yield_g, time_s, grind };
}

type ComparedValues = ReturnType<typeof buildComparedValues>;

interface CorrectionRule {
	equalNames: (keyof ComparedValues)[];
	/** True if the row must also be older than the last known row. A log that only grows has no such new row. */
	requiresBackdating?: boolean;
}

const CORRECTABLE_NAMES = ["timeOfDay", "bag_id", ...RECIPE_FIELDS] as const;

/** Strongest first, so that an inserted row does not take the shot of a corrected one. */
const CORRECTION_RULES: CorrectionRule[] = [
	...CORRECTABLE_NAMES.map((correctedName): CorrectionRule => ({
		equalNames: ["isImported", "day", ...CORRECTABLE_NAMES.filter((name) => name !== correctedName)],
	})),
	{ equalNames: ["position", "day"] },
	{ equalNames: ["position", ...RECIPE_FIELDS] },
	{ equalNames: ["isImported", "day", "timeOfDay", "bag_id"], requiresBackdating: true },
	{ equalNames: ["isImported", ...CORRECTABLE_NAMES], requiresBackdating: true },
];

function describeCorrection({ pulled_at, dose_g, yield_g, time_s }: ShotFields): string {
	const shotText = `${format(pulled_at, "d MMM yyyy")} (${dose_g} → ${yield_g} g in ${time_s} s)`;
	return `It looks like a correction of your shot of ${shotText}. To apply it, edit that shot`;
}

/** Lists the live shots that have no row among `shots`, and share a bag or a day with one of `newShots`. */
function listCandidates(shots: SheetShot[], newShots: SheetShot[], { batch, lookup, progress }: PlanContext) {
	const bagIds = new Set(newShots.map(({ fields }) => fields.bag_id));
	const filters = [
		...[...bagIds].map((bagId) => ({ bagId })),
		...buildDayFilters(newShots.map(({ fields }) => startOfDay(fields.pulled_at))),
	];
	const rowIds = new Set([...shots, ...batch.rejectedRows].map(({ id }) => id));
	return listStoredShots(filters, ({ id }) => !rowIds.has(id), lookup, progress);
}

/**
 * In a log that was imported before, finds the new rows that resemble a shot whose own row is gone. Such a row may
 * also be another shot, so it is left out for the user to decide, never merged.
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
	const candidates = sort(await listCandidates(shots, newShots, context), ({ fields }) => fields.created_at);
	if (candidates.length === 0) return [];
	const [firstStoredShot] = await lookup.findRecords([firstKnownShot]);
	const isDated = columns.date !== undefined;
	const lastKnownDay = startOfDay(lastKnownShot.fields.created_at).toISOString();
	const backdatedShots = newShots.filter(({ fields }) => isDated && fields.created_at < lastKnownDay);
	// A log can drop its oldest rows as it gains new ones.
	const isRotation = (fields: ShotFields, storedFields: ShotFields) =>
		storedFields.created_at < String(firstStoredShot?.fields.created_at) &&
		fields.created_at > lastKnownShot.fields.created_at;

	const valuesById = new Map<string, ComparedValues>();
	await progress.processItems(STEP_LABEL, [...newShots, ...candidates], (shot) =>
		valuesById.set(shot.id, buildComparedValues(shot, isDated)),
	);

	const matchedIds = new Set<string>();
	const reasonsByRowId = new Map<string, string>();
	for (const { equalNames, requiresBackdating } of CORRECTION_RULES) {
		const formatKey = ({ id }: RecordKey) => equalNames.map((name) => valuesById.get(id)?.[name]).join("\n");
		const candidatesByKey = group(
			candidates.filter(({ id }) => !matchedIds.has(id)),
			formatKey,
		);
		await progress.processItems(STEP_LABEL, requiresBackdating ? backdatedShots : newShots, (shot) => {
			const equalCandidates = candidatesByKey.get(formatKey(shot)) ?? [];
			const stored = equalCandidates.at(-1);
			if (!stored || reasonsByRowId.has(shot.id) || isRotation(shot.fields, stored.fields)) return;
			equalCandidates.pop();
			matchedIds.add(stored.id);
			reasonsByRowId.set(shot.id, describeCorrection(stored.fields));
		});
	}
	return newShots.flatMap(({ table, id, row }) => {
		const reason = reasonsByRowId.get(id);
		return reason ? { table, id, row, reason, isSkipped: true } : [];
	});
}
