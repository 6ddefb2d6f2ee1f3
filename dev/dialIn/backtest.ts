import { millisecondsInDay } from "date-fns/constants";
import Papa from "papaparse";
import { z } from "zod";

import { inferDial } from "@/app/core/grinders/inferDial";
import { parseSetting } from "@/app/core/grinders/notations";
import { fitShotTimeModel, MODEL_SHOT_COUNT } from "@/app/core/shotTime/fitShotTimeModel";
import type { TimedShot, TimePrediction } from "@/app/core/shotTime/shotTime.model";

const COLUMNS = ["day", "bag", "grind", "dose_g", "yield_g", "time_s"];
const MAX_DAY = 100_000;

const positiveNumberSchema = z.coerce.number().positive();
const rowSchema = z
	.object({
		day: z.coerce.number().min(-MAX_DAY).max(MAX_DAY),
		bag: z.string(),
		grind: z.string().min(1),
		dose_g: positiveNumberSchema,
		yield_g: positiveNumberSchema,
		time_s: positiveNumberSchema.nullable().catch(null),
	})
	.transform(({ day, bag, time_s, ...recipe }): TimedShot => ({
		...recipe,
		bag_id: bag,
		pulled_at: new Date(day * millisecondsInDay).toISOString(),
		brewerKey: "",
		measuredTime_s: time_s,
	}));

/** One element for each row, oldest first. Null for a row without a usable day, grind, dose or yield. */
export type History = (TimedShot | null)[];

export function parseHistory(csvText: string): History {
	const trimText = (text: string) => text.trim();
	const { data, meta } = Papa.parse(csvText, {
		header: true,
		skipEmptyLines: "greedy",
		transform: trimText,
		transformHeader: trimText,
	});
	const missingColumns = COLUMNS.filter((column) => !meta.fields?.includes(column));
	if (missingColumns.length > 0) throw new Error(`The CSV header lacks ${missingColumns.join(", ")}`);
	return data.map((row) => rowSchema.safeParse(row).data ?? null);
}

/** Predicts each shot from those before it. Null until one of them has a time. */
export function predictHistory(history: History): (TimePrediction | null)[] {
	let earlierShots: TimedShot[] = [];
	return history.map((shot) => {
		if (!shot) return null;
		const shots = [{ ...shot, measuredTime_s: null }, ...earlierShots];
		const model = fitShotTimeModel(shots, inferDial(shots.map(({ grind }) => grind)));
		earlierShots = [shot, ...earlierShots].slice(0, MODEL_SHOT_COUNT);
		return model.shotCount > 0 ? model.predictTime(shot) : null;
	});
}

export interface GrindChange {
	time_s: number;
	/** The time of the bag's previous shot. */
	previousTime_s: number;
	prediction: TimePrediction | null;
}

/** The timed shots whose setting differs from that of their bag's previous shot. */
export function listGrindChanges(history: History): GrindChange[] {
	const predictions = predictHistory(history);
	const previousShots = new Map<string, { setting: string; time_s: number }>();
	return history.flatMap((shot, index) => {
		if (!shot?.measuredTime_s) return [];
		const time_s = shot.measuredTime_s;
		const setting = parseSetting(shot.grind)?.parts.join() ?? shot.grind;
		const previousShot = previousShots.get(shot.bag_id);
		previousShots.set(shot.bag_id, { setting, time_s });
		if (!previousShot || previousShot.setting === setting) return [];
		return [{ time_s, previousTime_s: previousShot.time_s, prediction: predictions[index] ?? null }];
	});
}

/** The errors and the coverage are means over the changes that have a prediction. */
export function scoreGrindChanges(changes: readonly GrindChange[]) {
	const predicted = changes.flatMap(({ prediction, ...times }) =>
		prediction ? { ...times, prediction } : [],
	);
	const computeMean = (getValue: (change: (typeof predicted)[number]) => number) =>
		predicted.reduce((sum, change) => sum + getValue(change), 0) / predicted.length;
	return {
		changeCount: changes.length,
		predictedCount: predicted.length,
		error_s: computeMean(({ time_s, prediction }) => Math.abs(prediction.time_s - time_s)),
		baselineError_s: computeMean(({ time_s, previousTime_s }) => Math.abs(previousTime_s - time_s)),
		coverage: computeMean(({ time_s, prediction }) =>
			Number(time_s >= prediction.low_s && time_s <= prediction.high_s),
		),
	};
}
