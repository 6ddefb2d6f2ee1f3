import type { Recipe, ShotFields } from "@/contract/shot";

/** The conventional double espresso, for a coffee with no shot to go by. */
export const STARTER_RECIPE = { dose_g: 18, yield_g: 36 };

/** A weighed yield that is further than this from its target counts as a change of recipe. */
const MAX_TARGET_MISS_FRACTION = 0.1;

/** Prefers `target_yield_g`, because a weighed `yield_g` would add its overshoot to each next target. */
function getIntendedYield({ yield_g, target_yield_g }: ShotFields): number {
	if (target_yield_g === null) return yield_g;
	return Math.abs(yield_g / target_yield_g - 1) <= MAX_TARGET_MISS_FRACTION ? target_yield_g : yield_g;
}

export function pickRecipe(shot: ShotFields): Recipe {
	const { setup_id, equipment_ids, dose_g, time_s, grind, temp_c } = shot;
	return { setup_id, equipment_ids, dose_g, yield_g: getIntendedYield(shot), time_s, grind, temp_c };
}
