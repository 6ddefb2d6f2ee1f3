import type { Money } from "@/contract/money";

export const PERIODS = ["30days", "12months", "all"] as const;
export type Period = (typeof PERIODS)[number];

export const BAG_DIMENSIONS = ["origin", "roaster", "process"] as const;
export const DIMENSIONS = [...BAG_DIMENSIONS, "roastAge"] as const;
export type Dimension = (typeof DIMENSIONS)[number];

/** The `personId` that selects the whole team. */
export const EVERYONE = "";

export interface InsightsRequest {
	period: Period;
	personId: string;
	dimension: Dimension;
	/** The local calendar date. */
	today: string;
}

/** Local calendar dates. `endDate` is exclusive, and null is unbounded. */
export interface DateRange {
	startDate: string | null;
	endDate: string | null;
}

/** The shots and uses of `personId` since `startDate`, and the bags that they came from. */
export interface InsightsFilter {
	personId: string;
	startDate: string | null;
	/** Every date bound falls on the start of this unit. */
	unit: "day" | "month";
}

export interface Usage {
	shotCount: number;
	/** The doses of the shots, plus the coffee used elsewhere. */
	grams: number;
	/** The price of `grams`, in the bag's currency. 0 for a bag without a price. */
	cost: number;
	/** The part of `cost` that went into shots. */
	doseCost: number;
}

export interface Spending {
	total: Money;
	/** The mean cost of a shot, among the bags priced in this currency. */
	perShot: Money | null;
}

export interface Totals {
	shotCount: number;
	grams: number;
	/** One entry per currency, most grams first. */
	spending: Spending[];
}

export interface Bar extends DateRange, Totals {
	/** The first date of the bar's day, month or year. */
	date: string;
}

export interface Timeline {
	unit: "day" | "month" | "year";
	bars: Bar[];
}

export interface RatingGroup {
	key: string;
	label: string;
	/** The mean over the group's bags, which weigh the same whatever their shot counts. */
	rating: number;
	bagCount: number;
}

/** The bags that share a roaster and a name. */
export interface Coffee {
	key: string;
	/** The most recently used bag, which supplies `name`, `roaster` and `shotCost`. */
	bagId: string;
	name: string;
	roaster: string;
	shotCost: Money | null;
	rating: number | null;
	bagCount: number;
}

export interface BagCounts {
	total: number;
	/** Bags with a shot or a use, but no price. */
	unpriced: number;
	/** Bags that are in no group of the requested dimension. */
	ungrouped: number;
}

export interface DialInCounts {
	bagCount: number;
	meanShotCount: number;
	/** The means of the earliest and the latest `TREND_BAG_COUNT` bags. Null if those overlap. */
	trend: { earliest: number; latest: number } | null;
}

export interface Insights {
	request: InsightsRequest;
	filter: InsightsFilter;
	totals: Totals;
	timeline: Timeline;
	bagCounts: BagCounts;
	ratingGroups: RatingGroup[];
	coffeesToBuy: Coffee[];
	dialIn: DialInCounts | null;
}

export interface InsightsResult {
	/** The bags of the period that are not summarized yet. Each read summarizes some of them. */
	staleBagCount: number;
	/** Null unless `staleBagCount` is 0. */
	insights: Insights | null;
}

/** The bags behind a figure. */
export type BagSelection =
	| { kind: "used"; range: DateRange }
	/** A null `currency` selects the bags without a price. */
	| { kind: "priced"; range: DateRange; currency: string | null }
	| { kind: "group"; dimension: Dimension; key: string }
	| { kind: "ungrouped"; dimension: Dimension }
	| { kind: "coffee"; key: string }
	| { kind: "dialledIn" };

export interface SelectedBag {
	id: string;
	/** Both are null if the bag is deleted or not pulled yet. */
	name: string | null;
	roaster: string | null;
	lastDate: string;
	/** The bag's part in the figure: its grams, cost, rating or dial-in shot count. */
	value: number | null;
}
