import { groups, sum } from "d3-array";

import { formatDecimal } from "@/contract/decimal";
import { SHOT_RANGES } from "@/contract/shot";

import { deriveId } from "../../derivedIds";
import type { ImportBatch } from "../../ImportBatch";
import { readCalendarDate } from "../../log/dateCells";
import { type BeanUsage, getCreatedAt } from "./beanconquerorSchema";

/** A single frozen dose. Beanconqueror keeps it as a bean of its own, after the bean that it was taken from. */
interface FrozenPortion {
	bean: BeanUsage;
	bagId: string;
	batchId: string;
	freezeDate: string;
}

function buildPortion(bean: BeanUsage, bagId: string): FrozenPortion | null {
	const freezeDate = readCalendarDate(bean.frozenDate, "dayFirst");
	const grams = Number(bean.weight);
	const isSingleDose = grams >= SHOT_RANGES.dose_g.min && grams <= SHOT_RANGES.dose_g.max;
	if (!freezeDate || !isSingleDose) return null;
	return { bean, bagId, batchId: deriveId("portions", bagId, bean.frozenDate, bean.weight), freezeDate };
}

/** A larger portion stays a frozen bag, as does one that the journal already stores as a bag. */
export async function listFrozenPortions(beans: BeanUsage[], batch: ImportBatch): Promise<FrozenPortion[]> {
	const frozenGroups = groups(
		beans.filter((bean) => bean.frozenGroupId !== ""),
		(bean) => bean.frozenGroupId,
	);
	const portions = frozenGroups.flatMap(([, [sourceBean, ...otherBeans]]) =>
		sourceBean && !buildPortion(sourceBean, sourceBean.id)
			? otherBeans.flatMap((bean) => buildPortion(bean, sourceBean.id) ?? [])
			: [],
	);
	const storedIds = await batch.context.findStoredIds(
		"bags",
		portions.map(({ bean }) => bean.id),
	);
	return portions.filter(({ bean }) => !storedIds.has(bean.id));
}

/** Returns `beans` with each portion's weight, cost and brews moved back into the bean that it was taken from. */
export function mergePortions(beans: BeanUsage[], portions: FrozenPortion[]): BeanUsage[] {
	const portionBeans = new Set(portions.map(({ bean }) => bean));
	const portionsByBagId = new Map(groups(portions, ({ bagId }) => bagId));
	return beans
		.filter((bean) => !portionBeans.has(bean))
		.map((bean) => {
			const ownPortions = portionsByBagId.get(bean.id);
			if (!ownPortions) return bean;
			const parts = [bean, ...ownPortions.map((portion) => portion.bean)];
			const joinTexts = (key: "note" | "frozenNote") =>
				[...new Set(parts.map((part) => part[key]))].filter(Boolean).join("\n");
			const cost = sum(parts, (part) => Number(part.cost));
			return {
				...bean,
				weight: formatDecimal(sum(parts, (part) => Number(part.weight))),
				cost: cost > 0 ? String(cost) : "",
				note: joinTexts("note"),
				frozenNote: joinTexts("frozenNote"),
				finished: parts.every((part) => part.finished),
				brews: parts.flatMap((part) => part.brews),
			};
		});
}

/** A portion's first brew is the one that takes it out of its batch. */
export function indexBatchIdsByShotId(portions: FrozenPortion[]): Map<string, string> {
	return new Map(
		portions.flatMap(({ bean, batchId }) =>
			bean.brews.slice(0, 1).map(({ shotId }) => [shotId, batchId] as const),
		),
	);
}

export function addPortionBatches(portions: FrozenPortion[], batch: ImportBatch): void {
	for (const [batchId, batchPortions] of groups(portions, (portion) => portion.batchId)) {
		for (const [index, { bean, bagId, freezeDate }] of batchPortions.entries()) {
			const row = { label: `Frozen portion of “${bean.name}”`, cells: [] };
			const grams = Number(bean.weight);
			const sharedFields = {
				bag_id: bagId,
				created_at: getCreatedAt(bean) ?? batch.context.currentTimestamp,
			};
			if (index === 0) {
				const fields = { portion_count: batchPortions.length, portion_g: grams, freeze_date: freezeDate };
				batch.addRecord({
					table: "portion_batches",
					id: batchId,
					fields: { ...sharedFields, ...fields },
					row,
				});
			}
			if (bean.finished && bean.brews.length === 0) {
				const fields = { ...sharedFields, amount_g: grams, portion_batch_id: batchId, portion_count: 1 };
				batch.addRecord({ table: "coffee_uses", id: deriveId("finished portion", bean.id), fields, row });
			}
		}
	}
}
