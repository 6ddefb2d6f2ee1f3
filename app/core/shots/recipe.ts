import type { Recipe } from "@/contract/shot";

export function pickRecipe({ setup_id, dose_g, yield_g, time_s, grind, temp_c }: Recipe): Recipe {
	return { setup_id, dose_g, yield_g, time_s, grind, temp_c };
}
