import { group, max, min, range, sort, sum } from "d3-array";
import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { addYears } from "date-fns/addYears";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import type { ShotFilter } from "@/app/core/shots/shots.gateway";

import type { DatedUsage } from "./insights.gateway";
import type { DateRange, InsightsFilter, InsightsRequest, Timeline, Totals } from "./insights.model";

const UNITS = {
	day: { barCount: 30, add: addDays, startPattern: "yyyy-MM-dd" },
	month: { barCount: 12, add: addMonths, startPattern: "yyyy-MM-01" },
	year: { barCount: 12, add: addYears, startPattern: "yyyy-01-01" },
};

/** The first dates of the latest days, months or years, oldest first. The last one contains `today`. */
function listStartDates(unit: Timeline["unit"], today: string): string[] {
	const { barCount, add, startPattern } = UNITS[unit];
	return range(1 - barCount, 1).map((offset) => lightFormat(add(parseISO(today), offset), startPattern));
}

export function buildFilter({ period, personId, today }: InsightsRequest): InsightsFilter {
	const unit = period === "30days" ? "day" : "month";
	const [startDate = null] = period === "all" ? [] : listStartDates(unit, today);
	return { personId, unit, startDate };
}

/** True if no usage precedes the month, or for `unit` "day" the day, on which the chart of days starts. */
export function fitsChartOfDays(usage: DatedUsage[], unit: InsightsFilter["unit"], today: string): boolean {
	const firstDay = addDays(parseISO(today), 1 - UNITS.day.barCount);
	const startDate = lightFormat(firstDay, UNITS[unit].startPattern);
	return usage.every(({ date }) => date >= startDate);
}

export function buildShotFilter(personId: string, { startDate, endDate }: DateRange): ShotFilter {
	const getMidnight = (date: string | null) => (date === null ? undefined : parseISO(date).toISOString());
	return { authorId: personId, pulledFrom: getMidnight(startDate), pulledBefore: getMidnight(endDate) };
}

export function sumUsage(usage: DatedUsage[]): Totals {
	const currencyGroups = sort(
		group(usage, (row) => row.currency),
		([, rows]) => -Math.round(sum(rows, (row) => row.grams)),
		([currency]) => currency ?? "",
	);
	const spending = currencyGroups.flatMap(([currency, rows]) => {
		if (currency === null) return [];
		const shotCount = sum(rows, (row) => row.shotCount);
		const perShot = shotCount > 0 ? { currency, amount: sum(rows, (row) => row.doseCost) / shotCount } : null;
		return { total: { currency, amount: sum(rows, (row) => row.cost) }, perShot };
	});
	return { shotCount: sum(usage, (row) => row.shotCount), grams: sum(usage, (row) => row.grams), spending };
}

function chooseBarDates({ unit }: InsightsFilter, today: string, usage: DatedUsage[]) {
	const dates = listStartDates(unit, today);
	const firstUsedDate = min(usage, (row) => row.date) ?? today;
	if (dates.some((date) => date <= firstUsedDate)) return { unit, dates };
	const yearDates = listStartDates("year", today);
	const firstYearDate = max(yearDates.filter((date) => date <= firstUsedDate)) ?? "";
	return { unit: "year" as const, dates: yearDates.filter((date) => date >= firstYearDate) };
}

/** The bars add up to the total: the first one takes any earlier usage, and the last one any later. */
export function buildTimeline(filter: InsightsFilter, today: string, usage: DatedUsage[]): Timeline {
	const { unit, dates } = chooseBarDates(filter, today, usage);
	const usageByBarIndex = group(usage, (row) => dates.findLastIndex((date) => date <= row.date));
	const bars = dates.map((date, index) => {
		const earlierUsage = index === 0 ? (usageByBarIndex.get(-1) ?? []) : [];
		return {
			date,
			startDate: earlierUsage.length > 0 ? null : date,
			endDate: dates[index + 1] ?? null,
			...sumUsage([...earlierUsage, ...(usageByBarIndex.get(index) ?? [])]),
		};
	});
	return { unit, bars };
}
