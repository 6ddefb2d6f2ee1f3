import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { formatMeanRating } from "@/app/adapters/primary/react/features/shots/formatRating";
import { NO_BREAK_SPACE } from "@/app/adapters/primary/react/format/spaces";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { findDefaultBatchId } from "@/app/core/stock/shotPortion";
import type { BagStatus, RoastLevel } from "@/contract/bag";
import { countShotsLeft } from "@/contract/bagStock";
import { formatCount } from "@/contract/counts";
import { formatDecimal } from "@/contract/decimal";
import { formatMoney } from "@/contract/money";
import { findPortionBatch } from "@/contract/portionStock";
import { type BagDates, computeRoastAge, isFrozen, type RoastAge } from "@/contract/roastAge";

const MAX_DAYS_WITHOUT_YEAR = 183;
const LOW_STOCK_SHOT_COUNT = 3;

export const BAG_STATUS_LABELS: Record<BagStatus, string> = {
	open: "Open",
	unopened: "Unopened",
	completed: "Completed",
};

export const ROAST_LEVEL_LABELS: Record<RoastLevel, string> = {
	light: "Light",
	medium: "Medium",
	dark: "Dark",
};

export function formatGrams(grams: number): string {
	return `${formatDecimal(grams, 1)} g`;
}

/** Returns "26 Dec", or "26 Dec 2024" for a date that is over half a year before `today`. */
export function formatShortDate(isoDate: string, today: string): string {
	const date = parseISO(isoDate);
	const isRecent = differenceInCalendarDays(parseISO(today), date) <= MAX_DAYS_WITHOUT_YEAR;
	return format(date, isRecent ? "d MMM" : "d MMM yyyy");
}

function formatUnfrozenSuffix({ daysSinceRoast, unfrozenDays }: RoastAge): string {
	return unfrozenDays === daysSinceRoast ? "" : ` · ${unfrozenDays}${NO_BREAK_SPACE}unfrozen`;
}

/** "Roasted 26 Dec · 12 days ago" */
export function describeRoastDate(bag: BagDates, today: string): string {
	if (bag.roast_date === null) return "No roast date";
	const roastText = `Roasted ${formatShortDate(bag.roast_date, today)}`;
	const age = computeRoastAge(bag, parseISO(today));
	if (!age) return roastText;
	const ageText = age.daysSinceRoast === 0 ? "today" : `${formatCount(age.daysSinceRoast, "day")} ago`;
	return `${roastText} · ${ageText}${formatUnfrozenSuffix(age)}`;
}

function describeStock(bag: Bag): string {
	if (bag.status === "open") return `${formatGrams(bag.remainingGrams)} left`;
	return bag.status === "unopened" ? "Unopened, opens when you save" : "Completed";
}

/** "Roasted 26 Dec · Frozen · 232 g left · Harbour Lane", which tells two bags of one coffee apart. */
export function describeBagOption(bag: Bag, today: string): string {
	const dateText = bag.roast_date
		? `Roasted ${formatShortDate(bag.roast_date, today)}`
		: `Added ${formatShortDate(bag.created_at, today)}`;
	const frozenText = bag.status !== "completed" && isFrozen(bag) && "Frozen";
	return [dateText, frozenText, describeStock(bag), bag.roaster].filter(Boolean).join(" · ");
}

function describeShotsLeft(bag: Bag, doseGrams: number | undefined): string | null {
	if (doseGrams === undefined || bag.status === "completed" || bag.remainingGrams === 0) return null;
	const shotCount = countShotsLeft(bag.remainingGrams, doseGrams);
	return shotCount === 0 ? "under 1 shot left" : `about ${formatCount(shotCount, "shot")} left`;
}

/** "12 days off roast · about 9 shots left". `doseGrams` is the dose of the bag's latest shot, if it has one. */
export function describeAgeAndStock(bag: Bag, today: string, doseGrams: number | undefined): string {
	const nextBatchId = findDefaultBatchId(bag, { dose_g: String(doseGrams ?? ""), pulled_at: null });
	const age = computeRoastAge(bag, parseISO(today), findPortionBatch(bag, nextBatchId)?.freeze_date);
	const ageText = age
		? `${formatCount(age.daysSinceRoast, "day")} off roast${formatUnfrozenSuffix(age)}`
		: describeRoastDate(bag, today);
	return [ageText, describeShotsLeft(bag, doseGrams)].filter(Boolean).join(" · ");
}

/** "★ 4.3" */
export function formatBagRating({ overallRating }: Pick<Bag, "overallRating">): string | null {
	return overallRating === null ? null : `★ ${formatMeanRating(overallRating)}`;
}

/** "Runs out in 2 shots", for an open bag that is nearly empty. */
export function describeLowStock({ status, remainingGrams, lastDoseGrams }: Bag): string | null {
	if (status !== "open" || lastDoseGrams === null || remainingGrams === 0) return null;
	const shotCount = countShotsLeft(remainingGrams, lastDoseGrams);
	if (shotCount > LOW_STOCK_SHOT_COUNT) return null;
	return shotCount === 0 ? "Under 1 shot left" : `Runs out in ${formatCount(shotCount, "shot")}`;
}

/** "€1.15 a shot" */
export function describeShotCost({ shotCost }: Bag): string | null {
	return shotCost && `${formatMoney(shotCost)} a shot`;
}

/** "Kenya · Washed · SL28" */
export function describeCoffee({ origin, process, variety }: Bag): string {
	return [origin, process, variety].filter(Boolean).join(" · ");
}
