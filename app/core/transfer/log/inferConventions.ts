import { ascending, pairs, sum } from "d3-array";

import { SHOT_RANGES } from "@/contract/shot";

import type { ImportBatch } from "../ImportBatch";
import type { ProgressTracker } from "../ProgressTracker";
import { type DateOrder, parseDateCell } from "./dateCells";
import { DateOrderDetector } from "./DateOrderDetector";
import { insertYear, isDateWithoutYear, standardizeDate } from "./dateSpellings";
import type { CellReader, Log } from "./log.model";
import { parseSmallNumber } from "./numberCells";

export const RATING_SCALES = [5, 10, 100] as const;
const MAX_OUTLIER_SHARE = 0.05;
const DIRECTION_SAMPLE_SIZE = 500;

/** Properties that only whole columns determine. */
export interface LogConventions {
	shotDateOrder: DateOrder;
	roastDateOrder: DateOrder;
	ratingScale: number;
	/** True when the date falls from one row to the next more often than it rises. */
	isNewestFirst: boolean;
}

function resolveDateOrder(
	column: DateOrderDetector,
	otherColumn: DateOrderDetector,
	batch: ImportBatch,
): DateOrder {
	const { requiredOrder } = column.hasRequiredOrder ? column : otherColumn;
	if (column.yearFirstCell && !otherColumn.contradictsYearFirst) {
		batch.ambiguousDate ??= { cell: column.yearFirstCell, orders: ["yearFirst", "dayFirst", "monthFirst"] };
	} else if (otherColumn.yearFirstCell && batch.options.dateOrder === "yearFirst") {
		return "yearFirst";
	} else if (requiredOrder) {
		return requiredOrder;
	} else if (column.ambiguousCell) {
		batch.ambiguousDate ??= { cell: column.ambiguousCell, orders: ["dayFirst", "monthFirst"] };
	}
	// Until the user answers, any order gives the same counts in the preview.
	return batch.options.dateOrder ?? "dayFirst";
}

/** Returns `statedScale`, or else the smallest scale, that fits all of `ratings` but their outliers. */
function resolveRatingScale(statedScale: number | undefined, ratings: number[], batch: ImportBatch): number {
	if (ratings.length === 0) return SHOT_RANGES.rating.max;
	// One rating can be an outlier only beside a stated scale or a majority of others.
	const canHaveOutliers = statedScale !== undefined || ratings.length > 2;
	const maxOutlierCount = canHaveOutliers ? Math.max(1, ratings.length * MAX_OUTLIER_SHARE) : 0;
	const fitsScale = (scale: number) => ratings.filter((rating) => rating > scale).length <= maxOutlierCount;
	if (statedScale !== undefined && fitsScale(statedScale)) return statedScale;
	batch.assumedRatingScale = batch.options.ratingScale ?? RATING_SCALES.find(fitsScale) ?? 100;
	return batch.assumedRatingScale;
}

/** Reads whole columns, and records in `batch` the questions that they leave open. */
export async function inferConventions(
	log: Log,
	readCell: CellReader,
	batch: ImportBatch,
	progress: ProgressTracker,
): Promise<LogConventions> {
	const shotDates = new DateOrderDetector();
	const roastDates = new DateOrderDetector();
	const leadingDateCells = new Set<string>();
	const roastDateCells = new Set<string>();
	const ratings: number[] = [];
	const exampleYear = batch.options.fallbacks.year.trim() || batch.context.currentTimestamp.slice(0, 4);
	let hasFractionalRating = false;
	let hasVolumeYield = false;
	await progress.processItems("Checking dates", log.rows, (row) => {
		const dateText = standardizeDate(readCell(row, "date"));
		const dateCell = isDateWithoutYear(dateText) ? insertYear(dateText, exampleYear) : dateText;
		shotDates.addCell(dateCell);
		if (leadingDateCells.size < DIRECTION_SAMPLE_SIZE) leadingDateCells.add(dateCell);
		const roastDateCell = readCell(row, "roastDate");
		if (!roastDateCells.has(roastDateCell)) roastDates.addCell(standardizeDate(roastDateCell));
		roastDateCells.add(roastDateCell);
		const ratingCell = readCell(row, "rating");
		const rating = parseSmallNumber(ratingCell) ?? 0;
		if (rating > 0) ratings.push(rating);
		hasFractionalRating ||= /[.,]0*[1-9]|\//.test(ratingCell);
		hasVolumeYield ||= /ml$/i.test(readCell(row, "yield"));
	});
	if (hasVolumeYield) batch.notices.push("A yield in millilitres is read as grams.");

	const ratingScale = resolveRatingScale(log.ratingScale, ratings, batch);
	if (ratingScale !== SHOT_RANGES.rating.max) {
		batch.notices.push(`Ratings out of ${ratingScale} become 1 to 5 stars.`);
	} else if (hasFractionalRating) {
		batch.notices.push("Ratings are rounded to 1 to 5 whole stars.");
	}

	const shotDateOrder = resolveDateOrder(shotDates, roastDates, batch);
	const leadingDates = [...leadingDateCells].flatMap((cell) => parseDateCell(cell)?.[shotDateOrder] ?? []);
	return {
		shotDateOrder,
		roastDateOrder: resolveDateOrder(roastDates, shotDates, batch),
		ratingScale,
		isNewestFirst: sum(pairs(leadingDates, ascending)) > 0,
	};
}
