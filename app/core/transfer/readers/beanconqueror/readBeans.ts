import { lightFormat } from "date-fns/lightFormat";

import { roundDecimal } from "@/contract/decimal";
import { deriveBrewUseId } from "@/contract/deductedBrews";
import { timestampSchema } from "@/contract/primitives";

import type { ImportBatch } from "../../ImportBatch";
import { readCalendarDate } from "../../log/dateCells";
import { parseBagWeight, parseSmallNumber } from "../../log/numberCells";
import { type Bean, type Brew, getCreatedAt } from "./beanconquerorSchema";

/** A bean with its bag id and all its brews, espresso or not. */
export interface BeanUsage extends Bean {
	id: string;
	/** `grams` is the coffee that the brew took from the bag. */
	brews: { shotId: string; grams: number; brewedAt: string | null }[];
}

export function addBrewToUsage(bean: BeanUsage, brew: Brew, shotId: string): void {
	const grams = parseSmallNumber(brew.bean_weight_in || brew.grind_weight) ?? 0;
	bean.brews.push({ shotId, grams, brewedAt: getCreatedAt(brew) });
}

function joinDistinct(texts: string[]): string | null {
	return [...new Set(texts.filter(Boolean))].join(", ") || null;
}

function readStatusFields(bean: BeanUsage, createdAt: string) {
	const brewTimestamps = bean.brews.flatMap(({ brewedAt }) => brewedAt ?? []).sort();
	const openedAt = timestampSchema.safeParse(bean.openDate).data ?? brewTimestamps[0] ?? null;
	if (!bean.finished) return { status: openedAt ? "open" : "unopened", opened_at: openedAt };
	return {
		status: "completed",
		opened_at: openedAt,
		completed_at: brewTimestamps.at(-1) ?? openedAt ?? createdAt,
	};
}

/** Deducts what the imported shots took from the bag beyond their doses. */
function computeAdjustment({ brews }: BeanUsage, dosesByShotId: Map<string, number>): number {
	return roundDecimal(
		brews.reduce((sum, { shotId, grams }) => sum + (dosesByShotId.get(shotId) ?? grams) - grams, 0),
	);
}

function addLeftOutBrews(bean: BeanUsage, dosesByShotId: Map<string, number>, batch: ImportBatch): void {
	for (const { shotId, grams, brewedAt } of bean.brews) {
		if (grams <= 0 || dosesByShotId.has(shotId)) continue;
		const fields = {
			bag_id: bean.id,
			purpose: "imported_brew",
			amount_g: grams,
			use_date: brewedAt && lightFormat(brewedAt, "yyyy-MM-dd"),
			shot_id: shotId,
			created_at: brewedAt ?? batch.context.currentTimestamp,
		};
		const row = { label: `Brew of “${bean.name}”`, cells: [] };
		batch.addRecord({ table: "coffee_uses", id: deriveBrewUseId(bean.id, shotId), fields, row });
	}
}

/** Call it after the shots are in `batch`, because they determine each bag's `adjustment_g` and uses. */
export function readBeans(beans: BeanUsage[], batch: ImportBatch): void {
	const dosesByShotId = new Map(batch.records.shots.map((shot) => [shot.id, shot.fields.dose_g]));
	for (const bean of beans) {
		const createdAt = getCreatedAt(bean) ?? batch.context.currentTimestamp;
		const fields = {
			name: batch.applyFallback("coffee", bean.name),
			roaster: batch.applyFallback("roaster", bean.roaster),
			weight_g: parseBagWeight(batch.applyFallback("bagWeight", bean.weight)),
			adjustment_g: computeAdjustment(bean, dosesByShotId),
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
		addLeftOutBrews(bean, dosesByShotId, batch);
	}
}
