import { differenceInDays } from "date-fns/differenceInDays";
import { z } from "zod";

import type { ImportBatch } from "../ImportBatch";
import { buildInstant, parseTimeOfDay, readDate } from "./dateCells";
import {
	insertYear,
	isDateWithoutYear,
	readZoneName,
	standardizeDate,
	standardizeTime,
} from "./dateSpellings";
import type { LogConventions } from "./inferConventions";
import { CellError, RowError } from "./log.model";
import type { OptionalValues } from "./OptionalValues";
import { buildZonedInstant } from "./timeZones";

const MAX_NEW_YEAR_GAP_DAYS = 60;

const timeSchema = z.string();
const instantSchema = z.date();

/** Replaces each undefined date with the nearest one before it. */
function fillForward(dates: (string | undefined)[]): (string | undefined)[] {
	let latestDate: string | undefined;
	return dates.map((date) => (latestDate = date ?? latestDate));
}

function areDatesClose(date: string, otherDate: string): boolean {
	return Math.abs(differenceInDays(date, otherDate)) <= MAX_NEW_YEAR_GAP_DAYS;
}

/** Reads when each shot of a log was pulled. */
export class ShotDates {
	hasUntimedShot = false;
	/** For each row, the nearest full dates above and below it, earliest first. Built on first use. */
	private dateRanges?: (string | undefined)[][];
	/** The last date whose year came from the user's fallback. */
	private previousFallbackDate?: string;

	constructor(
		private readonly batch: ImportBatch,
		private readonly dateCells: string[],
		private readonly conventions: LogConventions,
	) {}

	/** Throws a `RowError` unless `dateCell` is a date. */
	readPulledAt(dateCell: string, timeCell: string, rowIndex: number, values: OptionalValues): string {
		if (dateCell === "") throw new RowError("Date is required");
		const text = standardizeDate(dateCell);
		const reading = readDate(text, this.conventions.shotDateOrder) ?? this.readWithoutYear(text, rowIndex);
		if (!reading) throw new CellError("Date", dateCell, "isn’t a date like 2024-02-09");
		const time =
			values.readValue("Time of day", timeCell, timeSchema, (cell) =>
				parseTimeOfDay(standardizeTime(cell)),
			) ?? reading.time;
		if (time !== null) {
			const zoneName = readZoneName(timeCell) || readZoneName(dateCell);
			const zonedInstant = values.readValue("Time zone", zoneName, instantSchema, (timeZone) =>
				buildZonedInstant(reading.date, time, timeZone),
			);
			return (zonedInstant ?? buildInstant(reading.date, time)).toISOString();
		}
		this.hasUntimedShot = true;
		// One millisecond per row keeps a day's shots in the file's order.
		const offsetMs = this.conventions.isNewestFirst ? this.dateCells.length - rowIndex : rowIndex;
		return new Date(buildInstant(reading.date, "00:00").getTime() + offsetMs).toISOString();
	}

	/** Takes the only year that puts `text` between the dates around its row, or else counts on from the user's. */
	private readWithoutYear(text: string, rowIndex: number) {
		if (!isDateWithoutYear(text)) return null;
		const readInYear = (year: number | string) =>
			readDate(insertYear(text, year), this.conventions.shotDateOrder);

		this.dateRanges ??= this.listDateRanges();
		const [startDate = "", endDate = ""] = this.dateRanges[rowIndex] ?? [];
		const readings = [0, 1, 2]
			.map((yearCount) => readInYear(Number.parseInt(startDate) + yearCount))
			.filter((reading) => reading && reading.date >= startDate && reading.date <= endDate);
		if (readings.length === 1) return readings[0];

		const year = this.batch.applyFallback("year", "");
		if (year === "") throw new CellError("Date", text, "needs a year");
		// The fallback is the year of the first such row, and the log may cross a New Year after it.
		const previousDate = this.previousFallbackDate;
		const previousYear = Number.parseInt(previousDate ?? year);
		const reading =
			[previousYear - 1, previousYear + 1]
				.map(readInYear)
				.find((other) => other && previousDate && areDatesClose(other.date, previousDate)) ??
			readInYear(previousYear);
		this.previousFallbackDate = reading?.date ?? previousDate;
		return reading;
	}

	private listDateRanges() {
		const { shotDateOrder } = this.conventions;
		const dates = this.dateCells.map((cell) => readDate(standardizeDate(cell), shotDateOrder)?.date);
		const datesBelow = fillForward([...dates].reverse()).reverse();
		return fillForward(dates).map((dateAbove, index) => [dateAbove, datesBelow[index]].sort());
	}
}
