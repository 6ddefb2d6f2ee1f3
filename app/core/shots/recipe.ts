import type { Recipe } from "@/contract/shot";

export function pickRecipe(shot: Recipe): Recipe {
	const { setup_id, equipment_ids, dose_g, yield_g, time_s, grind, temp_c } = shot;
	return { setup_id, equipment_ids, dose_g, yield_g, time_s, grind, temp_c };
}
