import { roundDecimal } from "@/contract/decimal";
import { timestampSchema } from "@/contract/primitives";

import { sumDosesByBagId } from "../../deductedBrews";
import type { ImportBatch } from "../../ImportBatch";
import { readCalendarDate } from "../../log/dateCells";
import { parseBagWeight, parseSmallNumber } from "../../log/numberCells";
import { type Bean, type Brew, getCreatedAt } from "./beanconquerorSchema";

/** A bean with its bag id and its totals over all brews, espresso or not. */
export interface BeanUsage extends Bean {
	id: string;
	usedGrams: number;
	/** The shot ids of the brews that make up `usedGrams`. */
	weighedShotIds: string[];
	brewTimestamps: string[];
}

export function addBrewToUsage(bean: BeanUsage, brew: Brew, shotId: string): void {
	const grams = parseSmallNumber(brew.bean_weight_in || brew.grind_weight) ?? 0;
	bean.usedGrams += grams;
	if (grams > 0) bean.weighedShotIds.push(shotId);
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

/** Call it after the shots are in `batch`: the coffee of every other brew becomes the bag's `adjustment_g`. */
export function readBeans(beans: BeanUsage[], batch: ImportBatch): void {
	const dosedGramsByBagId = sumDosesByBagId(batch.records.shots);
	const rejectedIds = new Set(batch.rejectedRows.map((row) => row.id));

	for (const bean of beans) {
		const deductedShotIds = bean.weighedShotIds.filter((id) => rejectedIds.has(id));
		if (deductedShotIds.length > 0) batch.deductedShotIdsByBagId.set(bean.id, deductedShotIds);
		const createdAt = getCreatedAt(bean) ?? batch.context.currentTimestamp;
		const fields = {
			name: batch.applyFallback("coffee", bean.name),
			roaster: batch.applyFallback("roaster", bean.roaster),
			weight_g: parseBagWeight(batch.applyFallback("bagWeight", bean.weight)),
			adjustment_g: roundDecimal((dosedGramsByBagId.get(bean.id) ?? 0) - bean.usedGrams),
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
