import { lightFormat } from "date-fns/lightFormat";

import type { CoffeeUseFields } from "@/contract/coffeeUse";
import { roundDecimal } from "@/contract/decimal";
import { deriveBrewUseId } from "@/contract/deductedBrews";
import { timestampSchema } from "@/contract/primitives";

import { deriveId } from "../../derivedIds";
import type { ImportBatch } from "../../ImportBatch";
import { readCalendarDate } from "../../log/dateCells";
import { parseSmallNumber } from "../../log/numberCells";
import { listOptionalValueNotices, type OptionalValues } from "../../log/OptionalValues";
import { readBagFields } from "../../log/readBagFields";
import { buildBeanCells } from "./beanCells";
import { type BeanUsage, type Brew, getCreatedAt, type Settings } from "./beanconquerorSchema";

export function addBrewToUsage(bean: BeanUsage, brew: Brew, shotId: string): void {
	const grams = parseSmallNumber(brew.bean_weight_in || brew.grind_weight) ?? 0;
	bean.brews.push({ shotId, grams, brewedAt: getCreatedAt(brew) });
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

function addBrewUse(
	id: string,
	bean: BeanUsage,
	brewedAt: string | null,
	useFields: Partial<CoffeeUseFields>,
	batch: ImportBatch,
): void {
	const fields = {
		...useFields,
		bag_id: bean.id,
		use_date: brewedAt && lightFormat(brewedAt, "yyyy-MM-dd"),
		created_at: brewedAt ?? batch.context.currentTimestamp,
	};
	batch.addRecord({ table: "coffee_uses", id, fields, row: { label: `Brew of “${bean.name}”`, cells: [] } });
}

function addLeftOutBrews(
	bean: BeanUsage,
	dosesByShotId: Map<string, number>,
	batchIdsByShotId: Map<string, string>,
	batch: ImportBatch,
): void {
	for (const { shotId, grams, brewedAt } of bean.brews) {
		if (grams <= 0 || dosesByShotId.has(shotId)) continue;
		const fields = {
			purpose: "imported_brew",
			amount_g: grams,
			shot_id: shotId,
			portion_batch_id: batchIdsByShotId.get(shotId),
			portion_count: batchIdsByShotId.has(shotId) ? 1 : null,
		};
		addBrewUse(deriveBrewUseId(bean.id, shotId), bean, brewedAt, fields, batch);
	}
}

/** A stored bag keeps its `adjustment_g`, so what a new shot took from it beyond its dose becomes a use. */
async function addExcessUses(bean: BeanUsage, dosesByShotId: Map<string, number>, batch: ImportBatch) {
	const brews = bean.brews
		.map((brew) => ({
			...brew,
			excessGrams: roundDecimal(brew.grams - (dosesByShotId.get(brew.shotId) ?? brew.grams)),
		}))
		.filter(({ excessGrams }) => excessGrams > 0);
	if (brews.length === 0) return;
	const storedBagIds = await batch.context.findStoredIds("bags", [bean.id]);
	if (!storedBagIds.has(bean.id)) return;
	const storedShotIds = await batch.context.findStoredIds(
		"shots",
		brews.map(({ shotId }) => shotId),
	);
	for (const { shotId, excessGrams, brewedAt } of brews) {
		if (storedShotIds.has(shotId)) continue;
		addBrewUse(
			deriveId("excess", shotId),
			bean,
			brewedAt,
			{ purpose: "purge", amount_g: excessGrams },
			batch,
		);
	}
}

/** Call it after the shots are in `batch`, because they determine each bag's `adjustment_g` and uses. */
export async function readBeans(
	beans: BeanUsage[],
	settings: Settings | undefined,
	batchIdsByShotId: Map<string, string>,
	batch: ImportBatch,
): Promise<void> {
	const importedValues: OptionalValues[] = [];
	const dosesByShotId = new Map(batch.records.shots.map((shot) => [shot.id, shot.fields.dose_g]));
	for (const bean of beans) {
		const createdAt = getCreatedAt(bean) ?? batch.context.currentTimestamp;
		const conventions = { roastDateOrder: "dayFirst", isVerbatim: true } as const;
		const details = readBagFields(buildBeanCells(bean, settings), conventions, batch);
		importedValues.push(details.values);
		const fields = {
			...details.fields,
			adjustment_g: computeAdjustment(bean, dosesByShotId),
			freeze_date: readCalendarDate(bean.frozenDate, "dayFirst"),
			thaw_date: readCalendarDate(bean.unfrozenDate, "dayFirst"),
			created_at: createdAt,
			...readStatusFields(bean, createdAt),
		};
		batch.addRecord({ table: "bags", id: bean.id, fields, row: { label: `Bag “${bean.name}”`, cells: [] } });
		addLeftOutBrews(bean, dosesByShotId, batchIdsByShotId, batch);
		await addExcessUses(bean, dosesByShotId, batch);
	}
	batch.notices.push(...listOptionalValueNotices(importedValues, "bag"));
}
