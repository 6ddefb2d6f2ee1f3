import type { BagFields } from "./bag";
import type { Money } from "./money";

type PriceFields = Pick<BagFields, "price" | "currency">;

export function getBagPrice({ price, currency }: PriceFields): Money | null {
	return price === null || currency === null ? null : { amount: price, currency };
}

/** Returns the unrounded cost of `grams` of the bag's coffee, or null if the bag has no price. */
export function computeCoffeeCost(
	bag: PriceFields & Pick<BagFields, "weight_g">,
	grams: number,
): Money | null {
	const price = getBagPrice(bag);
	return price && { ...price, amount: (price.amount * grams) / bag.weight_g };
}
