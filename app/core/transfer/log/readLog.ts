import { formatCount } from "@/contract/counts";
import { roundDecimal } from "@/contract/decimal";
import { SHOT_RANGES } from "@/contract/shot";

import { parseListCell } from "../files/csvText";
import type { RejectedRow, SourceRow } from "../import.model";
import type { ImportBatch } from "../ImportBatch";
import type { ProgressTracker } from "../ProgressTracker";
import { buildInstant, parseTimeOfDay, readDate } from "./dateCells";
import { ImpliedBags } from "./ImpliedBags";
import { ImpliedSetups } from "./ImpliedSetups";
import { inferConventions } from "./inferConventions";
import { CellError, createCellReader, type Log, type LogRow, RowError } from "./log.model";
import {
	normalizeGrind,
	parseSmallNumber,
	readCompassAxis,
	readDose,
	readDuration,
	readRating,
	readRatio,
	readTds,
	readTemperature,
	readYield,
} from "./numberCells";

const NON_ESPRESSO_METHOD =
	/v60|pour|\bfilter|drip|chemex|kalita|aero ?press|french|clever|s[iy]phon|cold ?brew|moka|bialetti|turkish|cupping/i;

export function describeNonEspresso(methodName: string): string {
	return `Not espresso: ${methodName}`;
}

/** Lists the row's method in `batch` for the user to tick, and returns a reason if it is not espresso. */
function classifyMethod({ method }: LogRow, batch: ImportBatch): string | undefined {
	if (!method) return undefined;
	const isEspresso = batch.options.isEspressoByMethodId[method.id] ?? !NON_ESPRESSO_METHOD.test(method.name);
	const rowCount = (batch.methodsById.get(method.id)?.rowCount ?? 0) + 1;
	batch.methodsById.set(method.id, { ...method, isEspresso, rowCount });
	return isEspresso ? undefined : describeNonEspresso(method.name);
}

/** Adds the shots of `log` to `batch`, with the bags, equipment and setups that they imply. */
export async function readLog(log: Log, batch: ImportBatch, progress: ProgressTracker): Promise<void> {
	const readCell = createCellReader(batch.options.columns, log.isVerbatim);
	const readableRows = log.rows.filter((row) => row.rejectionReason === undefined);
	const conventions = await inferConventions({ ...log, rows: readableRows }, readCell, batch, progress);
	const bags = new ImpliedBags(batch, readCell, conventions.roastDateOrder);
	const setups = new ImpliedSetups(batch, readCell);
	const skippedRows: RejectedRow[] = [];
	const { columns } = batch.options;
	const isYieldComputed = columns.yield === undefined && columns.ratio !== undefined;
	let hasUntimedShot = false;

	function readPulledAt(dateCell: string, timeCell: string, rowIndex: number): string {
		if (dateCell === "") throw new RowError("Date is required");
		const reading = readDate(dateCell, conventions.shotDateOrder);
		if (!reading) throw new CellError("Date", dateCell, "isn’t a date like 2024-02-09");
		const time = timeCell === "" ? reading.time : parseTimeOfDay(timeCell);
		if (time !== null) return buildInstant(reading.date, time).toISOString();
		if (timeCell !== "") throw new CellError("Time of day", timeCell, "isn’t a time like 7:42");
		hasUntimedShot = true;
		// One millisecond per row keeps a day's shots in the file's order.
		const offsetMs = conventions.isNewestFirst ? log.rows.length - rowIndex : rowIndex;
		return new Date(buildInstant(reading.date, "00:00").getTime() + offsetMs).toISOString();
	}

	function computeYield(doseCell: string, ratioCell: string): number | null {
		const dose = readDose(doseCell);
		const ratio = readRatio(ratioCell);
		return dose === null || ratio === null ? null : roundDecimal(dose * ratio);
	}

	/** Writes "4" as "4/10", because a CSV of the rejected rows alone would not show their scale. */
	function appendRatingScale(row: SourceRow): SourceRow {
		const { ratingScale } = conventions;
		const isBareNumber = parseSmallNumber(readCell(row, "rating")) !== null;
		if (!isBareNumber || ratingScale === SHOT_RANGES.rating.max) return row;
		const cells = row.cells.map((cell, index) =>
			index === columns.rating ? `${cell}/${ratingScale}` : cell,
		);
		return { label: row.label, cells };
	}

	function readShotFields(row: LogRow, rowIndex: number) {
		// The fallbacks come first, so that a row counts as missing them even when another cell rejects it.
		const dateCell = batch.applyFallback("date", readCell(row, "date"));
		const doseCell = batch.applyFallback("dose", readCell(row, "dose"));
		const grindCell = readCell(row, "grind");
		return {
			grind: batch.applyFallback("grind", log.isVerbatim ? grindCell : normalizeGrind(grindCell)),
			bag_id: row.bagId ?? bags.resolveBagId(row),
			pulled_at: readPulledAt(dateCell, readCell(row, "timeOfDay"), rowIndex),
			dose_g: readDose(doseCell),
			yield_g: isYieldComputed
				? computeYield(doseCell, readCell(row, "ratio"))
				: readYield(readCell(row, "yield")),
			time_s: readDuration(readCell(row, "time")),
			// Apps write 0 for a temperature or TDS that was not entered.
			temp_c: readTemperature(readCell(row, "temperature")) || null,
			tds_percent: readTds(readCell(row, "tds")) || null,
			rating: readRating(readCell(row, "rating"), conventions.ratingScale),
			strength: readCompassAxis(readCell(row, "strength")),
			extraction: readCompassAxis(readCell(row, "extraction")),
			descriptors: parseListCell(readCell(row, "descriptors")),
			drink: readCell(row, "drink") || null,
			notes: readCell(row, "notes") || null,
			...setups.resolveLinks(row),
		};
	}

	await progress.processItems("Reading shots", log.rows, (row, rowIndex) => {
		const key = { table: "shots", id: row.shotId } as const;
		const sourceRow = appendRatingScale(row);
		const rejectionReason = row.rejectionReason ?? classifyMethod(row, batch);
		if (rejectionReason) return skippedRows.push({ ...key, row: sourceRow, reason: rejectionReason });
		try {
			const shot = readShotFields(row, rowIndex);
			const fields = { ...shot, created_at: shot.pulled_at, author_id: batch.context.scope.accountId };
			batch.addRecord({ ...key, fields, row: sourceRow });
			if (row.curve) batch.addCurve(row.shotId, row.curve);
		} catch (error) {
			if (!(error instanceof RowError)) throw error;
			batch.rejectRow(key, sourceRow, error.message);
		}
	});

	// Listed last, so that hundreds of filter brews do not hide the few shots that need fixing.
	for (const row of skippedRows) batch.rejectedRows.push(row);
	bags.addBagsToBatch();
	if (isYieldComputed) batch.notices.push("No column is the yield, so it is the dose times the ratio.");
	if (hasUntimedShot)
		batch.notices.push("Shots with no time of day are listed at 0:00, in the file’s order.");
	const futureShots = batch.records.shots.filter(
		(shot) => shot.fields.pulled_at > batch.context.currentTimestamp,
	);
	if (futureShots.length > 0) {
		batch.notices.push(`${formatCount(futureShots.length, "shot is", "shots are")} dated in the future.`);
	}
}
