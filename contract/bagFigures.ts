import type { BagFields } from "./bag";
import type { Money } from "./money";
import type { ShotFields } from "./shot";

const MIN_DIALLED_IN_RATING = 4;
/** A longer run of low ratings counts against the coffee. */
const MAX_DIAL_IN_RATING_COUNT = 8;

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

/**
 * Omits the shots before a bag's first with `MIN_DIALLED_IN_RATING`, since their stars rate the recipe and not
 * the coffee. `shots` is oldest first. The triggers of `bag_totals` apply the same rule.
 */
export function omitDialInShots<Shot extends Pick<ShotFields, "pulled_at" | "rating">>(
	shots: Shot[],
): Shot[] {
	const firstGoodShot = shots.find(({ rating }) => rating !== null && rating >= MIN_DIALLED_IN_RATING);
	if (!firstGoodShot) return shots;
	const isDialInShot = (shot: Shot) => shot.pulled_at < firstGoodShot.pulled_at;
	const dialInRatingCount = shots.filter((shot) => isDialInShot(shot) && shot.rating !== null).length;
	return dialInRatingCount > MAX_DIAL_IN_RATING_COUNT ? shots : shots.filter((shot) => !isDialInShot(shot));
}

/** The stars of the bag's verdict take precedence over `meanShotRating`, the mean after `omitDialInShots`. */
export function computeBagRating(
	bag: Pick<BagFields, "rating">,
	meanShotRating: number | null,
): number | null {
	return bag.rating ?? meanShotRating;
}
