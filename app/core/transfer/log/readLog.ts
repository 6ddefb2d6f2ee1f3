import { formatCount } from "@/contract/counts";
import { roundDecimal } from "@/contract/decimal";

import type { RejectedRow } from "../import.model";
import type { ImportBatch } from "../ImportBatch";
import type { ProgressTracker } from "../ProgressTracker";
import { classifyMethod, classifyRatio } from "./brewMethods";
import { ImpliedBags } from "./ImpliedBags";
import { ImpliedSetups } from "./ImpliedSetups";
import { inferConventions } from "./inferConventions";
import { createCellReader, type Log, type LogRow, RowError } from "./log.model";
import { memoizeByCell } from "./memoizeByCell";
import { normalizeGrind, readDose, readDuration, readRatio, readYield } from "./numberCells";
import { listOptionalValueNotices, OptionalValues } from "./OptionalValues";
import { readOptionalShotFields } from "./readOptionalShotFields";
import { applyRowFix } from "./rowFixes";
import { ShotDates } from "./ShotDates";

/** Adds the shots of `log` to `batch`, with the bags, equipment and setups that they imply. */
export async function readLog(log: Log, batch: ImportBatch, progress: ProgressTracker): Promise<void> {
	const readCell = createCellReader(batch.options.columns, log.isVerbatim);
	const rows = log.rows.map((row) => applyRowFix(row, batch.options));
	const readableRows = rows.filter((row) => row.rejectionReason === undefined);
	const conventions = await inferConventions({ ...log, rows: readableRows }, readCell, batch, progress);
	const bags = new ImpliedBags(batch, readCell, { ...conventions, isVerbatim: log.isVerbatim });
	const dateCells = rows.map((row) => readCell(row, "date"));
	const dates = new ShotDates(batch, dateCells, conventions);
	const setups = new ImpliedSetups(batch, readCell);
	const skippedRows: RejectedRow[] = [];
	const { columns } = batch.options;
	const isYieldComputed = columns.yield === undefined && columns.ratio !== undefined;
	const importedValues: OptionalValues[] = [];
	const getDose = memoizeByCell(readDose);
	const getYield = memoizeByCell(readYield);
	const getGrind = memoizeByCell(normalizeGrind);
	const getDuration = memoizeByCell(readDuration);

	function computeYield(doseCell: string, ratioCell: string): number | null {
		const dose = getDose(doseCell);
		const ratio = readRatio(ratioCell);
		return dose === null || ratio === null ? null : roundDecimal(dose * ratio);
	}

	function readShotFields(row: LogRow, rowIndex: number, values: OptionalValues) {
		// The fallbacks come first, so that a row counts as missing them even when another cell rejects it.
		const dateCell = batch.applyFallback("date", readCell(row, "date"));
		const doseCell = batch.applyFallback("dose", readCell(row, "dose"));
		const grindCell = readCell(row, "grind");
		return {
			grind: batch.applyFallback("grind", log.isVerbatim ? grindCell : getGrind(grindCell)),
			bag_id: row.bagId ?? bags.resolveBagId(row),
			portion_batch_id: row.portionBatchId,
			pulled_at: dates.readPulledAt(dateCell, readCell(row, "timeOfDay"), rowIndex, values),
			dose_g: getDose(doseCell),
			yield_g: isYieldComputed
				? computeYield(doseCell, readCell(row, "ratio"))
				: getYield(readCell(row, "yield")),
			time_s: getDuration(readCell(row, "time")),
			...readOptionalShotFields((field) => readCell(row, field), conventions.ratingScale, values),
			...setups.resolveLinks(row),
		};
	}

	await progress.processItems("Reading shots", rows, (row, rowIndex) => {
		const key = { table: "shots", id: row.shotId } as const;
		const skipRow = (reason: string) => skippedRows.push({ ...key, row, reason, isSkipped: true });
		const rejectionReason = row.rejectionReason ?? (row.method && classifyMethod(row.method, batch));
		if (rejectionReason) return skipRow(rejectionReason);
		try {
			const values = new OptionalValues();
			const shot = readShotFields(row, rowIndex, values);
			const ratioReason = log.isAllEspresso || row.isFixed ? undefined : classifyRatio(shot, batch);
			if (ratioReason) return skipRow(ratioReason);
			const fields = { ...shot, created_at: shot.pulled_at, author_id: batch.context.scope.accountId };
			if (batch.addRecord({ ...key, fields, row })) importedValues.push(values);
			if (row.curve) batch.addCurve(row.shotId, row.curve);
		} catch (error) {
			if (!(error instanceof RowError)) throw error;
			batch.rejectRow(key, row, error.message);
		}
	});

	// Listed last, so that hundreds of filter brews do not hide the few shots that need fixing.
	for (const row of skippedRows) batch.rejectedRows.push(row);
	await bags.addBagsToBatch(progress);
	batch.notices.push(...listOptionalValueNotices(importedValues, "shot"));
	if (isYieldComputed) batch.notices.push("No column is the yield, so it is the dose times the ratio.");
	if (dates.hasUntimedShot)
		batch.notices.push("Shots with no time of day are listed at 0:00, in the file’s order.");
	const futureShots = batch.records.shots.filter(
		(shot) => shot.fields.pulled_at > batch.context.currentTimestamp,
	);
	if (futureShots.length > 0) {
		batch.notices.push(`${formatCount(futureShots.length, "shot is", "shots are")} dated in the future.`);
	}
}
