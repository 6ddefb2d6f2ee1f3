import { formatGrams } from "@/app/adapters/primary/react/features/bags/bagText";
import { usePagedItems } from "@/app/adapters/primary/react/hooks/usePagedItems";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { Figure } from "@/app/adapters/primary/react/ui/FigureRow";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { stockQueries } from "@/app/core/stock/stock.queries";
import { formatCount } from "@/contract/counts";
import { formatDecimal, roundDecimal } from "@/contract/decimal";
import { formatMoney } from "@/contract/money";
import { computeFrozenGrams, computeLooseGrams, countPortionsLeft } from "@/contract/portionStock";

import { findCommonPortionGrams, formatCoffeeUse, formatGramsChange, formatPortionBatch } from "../stockText";

export interface StockEntry {
	id: string;
	label: string;
	amountText: string;
	note?: string | null;
	/** Absent for a sum, which has no form. */
	openForm?: () => void;
}

function buildFigures(bag: Bag): Figure[] {
	const looseFigure = { label: "In the bag", value: formatDecimal(computeLooseGrams(bag), 1), unit: "g" };
	const portionCount = countPortionsLeft(bag.portionBatches);
	if (portionCount === 0) return [looseFigure];
	const portionGrams = findCommonPortionGrams(bag.portionBatches);
	const value =
		portionGrams === null
			? formatDecimal(computeFrozenGrams(bag.portionBatches), 1)
			: `${portionCount} × ${formatDecimal(portionGrams, 1)}`;
	return [looseFigure, { label: "Frozen", value, unit: "g" }];
}

function buildSumEntries(bag: Bag): StockEntry[] {
	// The part of `adjustment_g` that no use offsets.
	const correctionGrams = roundDecimal(
		bag.adjustment_g + bag.dosedGrams + bag.usedGrams - bag.consumedGrams,
		1,
	);
	return [
		{ id: "shots", label: formatCount(bag.shotCount, "shot"), grams: -bag.dosedGrams },
		{ id: "correction", label: "Correction", grams: correctionGrams },
	]
		.filter(({ grams }) => grams !== 0)
		.map(({ id, label, grams }) => ({ id, label, amountText: formatGramsChange(grams) }));
}

export function useStockCard(bag: Bag) {
	const navigation = useStackNavigation();
	const today = useToday();
	const usesQuery = stockQueries.useListCoffeeUsesInfiniteQuery(bag.id);
	const { items: uses = [], loadNextPage } = usePagedItems(usesQuery);
	const isInStock = bag.status !== "completed";
	const costFigures = bag.shotCost ? [{ label: "A shot", value: formatMoney(bag.shotCost) }] : [];

	const openUseForm = (coffeeUseId?: string) =>
		navigation.navigate("CoffeeUseForm", { bagId: bag.id, coffeeUseId });
	const openBatchForm = (batchId?: string) =>
		navigation.navigate("PortionBatchForm", { bagId: bag.id, batchId });

	const entries: StockEntry[] = [
		...buildSumEntries(bag),
		...bag.portionBatches.map((batch) => ({
			id: batch.id,
			label: formatPortionBatch(batch, today),
			amountText: formatGrams(batch.portion_count * batch.portion_g),
			note: batch.notes,
			openForm: () => openBatchForm(batch.id),
		})),
		...uses.map((use) => ({
			id: use.id,
			label: formatCoffeeUse(use, today),
			amountText: formatGramsChange(-use.amount_g),
			note: use.notes,
			openForm: () => openUseForm(use.id),
		})),
	];

	return {
		isInStock,
		figures: isInStock ? [...buildFigures(bag), ...costFigures] : costFigures,
		entries,
		usesQuery,
		loadNextPage,
		openUseForm,
		openBatchForm,
	};
}
