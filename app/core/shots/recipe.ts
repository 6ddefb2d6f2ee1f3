import type { Recipe } from "@/contract/shot";

/** The conventional double espresso, for a coffee with no shot to go by. */
export const STARTER_RECIPE = { dose_g: 18, yield_g: 36 };

export function pickRecipe(shot: Recipe): Recipe {
	const { setup_id, equipment_ids, dose_g, yield_g, time_s, grind, temp_c } = shot;
	return { setup_id, equipment_ids, dose_g, yield_g, time_s, grind, temp_c };
}
