import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { formatWeight } from "@/app/adapters/primary/react/format/weights";
import type { BagSelection, Bar, DateRange, Timeline, Totals } from "@/app/core/insights/insights.model";
import { formatCount } from "@/contract/counts";
import { formatMoney, type Money } from "@/contract/money";

const MIN_ROUNDED_AMOUNT = 10;
const DAYS_PER_LABEL = 9;
const MAX_FULL_YEAR_LABEL_COUNT = 6;
const BAR_NAME_PATTERNS = { day: "EEE d MMM", month: "MMMM yyyy", year: "yyyy" };

/** One quantity over time. */
export interface Series {
	label: string;
	getValue(totals: Totals): number;
	formatValue(value: number): string;
	/** Returns the bags behind the value. Absent when shots are behind it. */
	selectBags?(range: DateRange): BagSelection;
}

export const SHOT_SERIES: Series = {
	label: "Shots",
	getValue: ({ shotCount }) => shotCount,
	formatValue: (shotCount) => formatCount(shotCount, "shot"),
};

export const COFFEE_SERIES: Series = {
	label: "Coffee",
	getValue: ({ grams }) => grams,
	formatValue: formatWeight,
	selectBags: (range) => ({ kind: "used", range }),
};

/** "€5.76" or "€431" */
export function formatTotal(money: Money): string {
	return formatMoney(money, money.amount < MIN_ROUNDED_AMOUNT ? undefined : 0);
}

export function buildSpendingSeries(currency: string, currencyCount: number): Series {
	return {
		label: currencyCount > 1 ? `Spent, ${currency}` : "Spent",
		getValue: ({ spending }) => spending.find(({ total }) => total.currency === currency)?.total.amount ?? 0,
		formatValue: (amount) => formatTotal({ amount, currency }),
		selectBags: (range) => ({ kind: "priced", range, currency }),
	};
}

export function formatBarName(
	unit: Timeline["unit"],
	{ date, startDate }: Pick<Bar, "date" | "startDate">,
): string {
	const name = format(parseISO(date), BAR_NAME_PATTERNS[unit]);
	return startDate === null ? `${name} and earlier` : name;
}

/** One label per bar, which is empty where there is no room for it. */
export function listAxisLabels({ unit, bars }: Timeline): string[] {
	const yearPattern = bars.length > MAX_FULL_YEAR_LABEL_COUNT ? "’yy" : "yyyy";
	const pattern = { day: "d MMM", month: "MMMMM", year: yearPattern }[unit];
	const interval = unit === "day" ? DAYS_PER_LABEL : 1;
	return bars.map(({ date }, index) =>
		(bars.length - 1 - index) % interval === 0 ? format(parseISO(date), pattern) : "",
	);
}

export function describeChart({ unit, bars }: Timeline, series: Series): string {
	const usedBars = bars.filter((bar) => series.getValue(bar) > 0);
	const values = usedBars.map(
		(bar) => `${formatBarName(unit, bar)}: ${series.formatValue(series.getValue(bar))}`,
	);
	const remainder = usedBars.length < bars.length ? [`Other ${unit}s: none`] : [];
	return [`${series.label} by ${unit}`, ...values, ...remainder].join(". ");
}
