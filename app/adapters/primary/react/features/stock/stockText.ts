import { formatGrams, formatShortDate } from "@/app/adapters/primary/react/features/bags/bagText";
import { formatWeight } from "@/app/adapters/primary/react/format/weights";
import type { Bag } from "@/app/core/bags/bags.gateway";
import type { CoffeeUse } from "@/app/core/stock/stock.gateway";
import type { CoffeeAtHome } from "@/app/core/stock/stock.queries";
import { USE_PURPOSE } from "@/contract/coffeeUse";
import { formatCount } from "@/contract/counts";
import { countPortionsLeft, hasPortionsLeft, type PortionBatch } from "@/contract/portionStock";
import { computePortionAgeDays } from "@/contract/roastAge";

/** The weight of each portion that is left. Null if there are none, or their weights differ. */
export function findCommonPortionGrams(batches: PortionBatch[]): number | null {
	const [grams = null, ...otherGrams] = new Set(
		batches.filter(hasPortionsLeft).map((batch) => batch.portion_g),
	);
	return otherGrams.length === 0 ? grams : null;
}

/** "7 frozen portions of 18 g", or null when none is left. */
export function formatPortionsLeft({ portionBatches }: Bag): string | null {
	const portionCount = countPortionsLeft(portionBatches);
	if (portionCount === 0) return null;
	const countText = formatCount(portionCount, "frozen portion");
	const portionGrams = findCommonPortionGrams(portionBatches);
	return portionGrams === null ? countText : `${countText} of ${formatGrams(portionGrams)}`;
}

/** "Frozen on day 14", for the next portion. Null without one, or without a roast date. */
export function formatPortionAge(bag: Bag): string | null {
	const batch = bag.portionBatches.find(hasPortionsLeft);
	const ageDays = batch ? computePortionAgeDays(bag, batch.freeze_date) : null;
	return ageDays === null ? null : `Frozen on day ${ageDays}`;
}

/** "596 g at home, about 16 days at your pace" */
export function formatCoffeeAtHome({ grams, dayCount }: CoffeeAtHome): string {
	const weightText = formatWeight(grams);
	if (dayCount === null) return `${weightText} at home`;
	return `${weightText} at home, ${dayCount === 0 ? "under a day" : `about ${formatCount(dayCount, "day")}`} at your pace`;
}

/** "Filter · 4 Jan" */
export function formatCoffeeUse({ purpose, use_date }: CoffeeUse, today: string): string {
	return [USE_PURPOSE.formatValue(purpose), use_date && formatShortDate(use_date, today)]
		.filter(Boolean)
		.join(" · ");
}

/** "Froze 10 portions · 20 Dec" */
export function formatPortionBatch({ portion_count, freeze_date }: PortionBatch, today: string): string {
	return `Froze ${formatCount(portion_count, "portion")} · ${formatShortDate(freeze_date, today)}`;
}

/** "−16 g" or "+4 g" */
export function formatGramsChange(grams: number): string {
	return `${grams < 0 ? "−" : "+"}${formatGrams(Math.abs(grams))}`;
}
