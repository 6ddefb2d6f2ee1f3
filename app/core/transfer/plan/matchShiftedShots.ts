import { group, range } from "d3-array";

import type { StoredShot } from "@/app/core/journal/journal.model";
import type { ShotFields } from "@/contract/shot";

import type { ImportRecord } from "../import.model";
import type { ProgressTracker } from "../ProgressTracker";
import { STEP_LABEL } from "./plan.model";

const ZONE_STEP_MINUTES = 15;

/** Every difference between two time zones, smallest first. */
export const SHIFTS_IN_MINUTES = [
	0,
	...range(ZONE_STEP_MINUTES, 24 * 60, ZONE_STEP_MINUTES).flatMap((minutes) => [minutes, -minutes]),
];

interface ShiftOptions {
	/** Formats what must be equal in a row and its stored shot, apart from the time. */
	formatKey: (fields: ShotFields) => string;
	/** A non-zero shift that matches fewer rows is a coincidence. */
	minRowCount: number;
	progress: ProgressTracker;
}

function getEpochMinute({ pulled_at }: ShotFields): number {
	return Math.floor(Date.parse(pulled_at) / 60_000);
}

/**
 * A sheet's times are read in the device's time zone, so an import in another zone stored all of them shifted.
 * Returns, by row id, the id of the stored shot at the row's minute or at such a shift from it.
 */
export async function matchShiftedShots(
	rows: ImportRecord<"shots">[],
	candidates: StoredShot[],
	{ formatKey, minRowCount, progress }: ShiftOptions,
): Promise<Map<string, string>> {
	// Reversed, so that taking from the end prefers the first of `candidates`.
	const candidatesByKey = group(
		[...candidates].reverse(),
		(stored) => formatKey(stored.fields),
		(stored) => getEpochMinute(stored.fields),
	);
	let unmatchedRows = rows.flatMap(({ id, fields }) => {
		const candidatesByMinute = candidatesByKey.get(formatKey(fields));
		return candidatesByMinute ? { id, minute: getEpochMinute(fields), candidatesByMinute } : [];
	});

	const storedIdsByRowId = new Map<string, string>();
	await progress.processItems(STEP_LABEL, SHIFTS_IN_MINUTES, (shift) => {
		const matchingRows = unmatchedRows.filter(
			(row) => row.candidatesByMinute.get(row.minute + shift)?.length,
		);
		if (matchingRows.length < (shift === 0 ? 1 : minRowCount)) return;
		for (const { id, minute, candidatesByMinute } of matchingRows) {
			const stored = candidatesByMinute.get(minute + shift)?.pop();
			if (stored) storedIdsByRowId.set(id, stored.id);
		}
		unmatchedRows = unmatchedRows.filter(({ id }) => !storedIdsByRowId.has(id));
	});
	return storedIdsByRowId;
}
