import { SHOT_RANGES } from "@/contract/shot";

import type { ImportBatch } from "../ImportBatch";
import type { ProgressTracker } from "../ProgressTracker";
import { type DateOrder, parseDateCell } from "./dateCells";
import { DateOrderDetector } from "./DateOrderDetector";
import type { CellReader, Log } from "./log.model";
import { parseSmallNumber } from "./numberCells";

export const RATING_SCALES = [5, 10, 100] as const;

/** Properties that only whole columns determine. */
interface LogConventions {
	shotDateOrder: DateOrder;
	roastDateOrder: DateOrder;
	ratingScale: number;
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

function resolveRatingScale(statedScale: number | undefined, maxRating: number, batch: ImportBatch): number {
	if (maxRating === 0) return SHOT_RANGES.rating.max;
	let scale = statedScale;
	if (scale === undefined || maxRating > scale) {
		scale = batch.options.ratingScale ?? RATING_SCALES.find((candidate) => maxRating <= candidate) ?? 100;
		batch.assumedRatingScale = scale;
	}
	return scale;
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
	let firstDateCell = "";
	let lastDateCell = "";
	let maxRating = 0;
	let hasFractionalRating = false;
	let hasVolumeYield = false;
	await progress.processItems("Checking dates", log.rows, (row) => {
		const dateCell = readCell(row, "date");
		shotDates.addCell(dateCell);
		roastDates.addCell(readCell(row, "roastDate"));
		firstDateCell ||= dateCell;
		lastDateCell = dateCell || lastDateCell;
		const ratingCell = readCell(row, "rating");
		maxRating = Math.max(maxRating, parseSmallNumber(ratingCell) ?? 0);
		hasFractionalRating ||= /[.,]0*[1-9]|\//.test(ratingCell);
		hasVolumeYield ||= /ml$/i.test(readCell(row, "yield"));
	});
	if (hasVolumeYield) batch.notices.push("A yield in millilitres is read as grams.");

	const ratingScale = resolveRatingScale(log.ratingScale, maxRating, batch);
	if (ratingScale !== SHOT_RANGES.rating.max) {
		batch.notices.push(`Ratings out of ${ratingScale} become 1 to 5 stars.`);
	} else if (hasFractionalRating) {
		batch.notices.push("Ratings are rounded to 1 to 5 whole stars.");
	}

	const shotDateOrder = resolveDateOrder(shotDates, roastDates, batch);
	const firstDate = parseDateCell(firstDateCell)?.[shotDateOrder];
	const lastDate = parseDateCell(lastDateCell)?.[shotDateOrder];
	return {
		shotDateOrder,
		roastDateOrder: resolveDateOrder(roastDates, shotDates, batch),
		ratingScale,
		isNewestFirst: Boolean(firstDate && lastDate && firstDate > lastDate),
	};
}
