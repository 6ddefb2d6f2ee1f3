import { roundDecimal } from "@/contract/decimal";
import { LIST_LIMITS } from "@/contract/limits";
import { timestampSchema } from "@/contract/primitives";

import type { ImportBatch } from "../../ImportBatch";
import { readCalendarDate } from "../../log/dateCells";
import { parseBagWeight, parseSmallNumber } from "../../log/numberCells";
import { type Bean, type Brew, getCreatedAt } from "./beanconquerorSchema";

/** A bean with its bag id and all its brews, espresso or not. */
export interface BeanUsage extends Bean {
	id: string;
	/** The coffee that each brew took from the bag. */
	gramsByShotId: Map<string, number>;
	brewTimestamps: string[];
}

export function addBrewToUsage(bean: BeanUsage, brew: Brew, shotId: string): void {
	bean.gramsByShotId.set(shotId, parseSmallNumber(brew.bean_weight_in || brew.grind_weight) ?? 0);
	const brewedAt = getCreatedAt(brew);
	if (brewedAt) bean.brewTimestamps.push(brewedAt);
}

function joinDistinct(texts: string[]): string | null {
	return [...new Set(texts.filter(Boolean))].join(", ") || null;
}

function readStatusFields(bean: BeanUsage, createdAt: string) {
	const brewTimestamps = [...bean.brewTimestamps].sort();
	const openedAt = timestampSchema.safeParse(bean.openDate).data ?? brewTimestamps[0] ?? null;
	if (!bean.finished) return { status: openedAt ? "open" : "unopened", opened_at: openedAt };
	return {
		status: "completed",
		opened_at: openedAt,
		completed_at: brewTimestamps.at(-1) ?? openedAt ?? createdAt,
	};
}

/** `adjustment_g` deducts all the coffee that is not the dose of an imported shot. */
function buildStockFields(bean: BeanUsage, dosesByShotId: Map<string, number>) {
	const brews = Array.from(bean.gramsByShotId, ([shotId, grams]) => ({ shotId, grams }));
	let adjustmentGrams = 0;
	for (const { shotId, grams } of brews) adjustmentGrams += (dosesByShotId.get(shotId) ?? 0) - grams;
	const deductedBrews = brews
		.filter(({ shotId, grams }) => grams > 0 && !dosesByShotId.has(shotId))
		.slice(0, LIST_LIMITS.deductedBrews);
	return {
		adjustment_g: roundDecimal(adjustmentGrams),
		deducted_shot_ids: deductedBrews.map((brew) => brew.shotId),
		deducted_doses_g: deductedBrews.map((brew) => brew.grams),
	};
}

/** Call it after the shots are in `batch`, because they determine each bag's `adjustment_g`. */
export function readBeans(beans: BeanUsage[], batch: ImportBatch): void {
	const dosesByShotId = new Map(batch.records.shots.map((shot) => [shot.id, shot.fields.dose_g]));
	for (const bean of beans) {
		const createdAt = getCreatedAt(bean) ?? batch.context.currentTimestamp;
		const fields = {
			name: batch.applyFallback("coffee", bean.name),
			roaster: batch.applyFallback("roaster", bean.roaster),
			weight_g: parseBagWeight(batch.applyFallback("bagWeight", bean.weight)),
			...buildStockFields(bean, dosesByShotId),
			origin: joinDistinct([...bean.bean_information.map((part) => part.country), bean.country]),
			process: joinDistinct(bean.bean_information.map((part) => part.processing)),
			roast_date: readCalendarDate(bean.roastingDate, "dayFirst"),
			freeze_date: readCalendarDate(bean.frozenDate, "dayFirst"),
			thaw_date: readCalendarDate(bean.unfrozenDate, "dayFirst"),
			notes: bean.note || null,
			created_at: createdAt,
			...readStatusFields(bean, createdAt),
		};
		batch.addRecord({ table: "bags", id: bean.id, fields, row: { label: `Bag “${bean.name}”`, cells: [] } });
	}
}
