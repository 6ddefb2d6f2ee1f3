import { STARTER_RECIPE } from "@/app/core/shots/recipe";
import type { BagFields } from "@/contract/bag";
import { computeCoffeeCost } from "@/contract/bagFigures";
import type { Money } from "@/contract/money";

/** `meanDoseGrams` is null before the bag's first shot. */
export function computeShotCost(bag: BagFields, meanDoseGrams: number | null): Money | null {
	return computeCoffeeCost(bag, meanDoseGrams ?? STARTER_RECIPE.dose_g);
}
