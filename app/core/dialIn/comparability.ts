import type { Equipment } from "@/app/core/equipment/equipment.gateway";
import { findGrinder } from "@/app/core/equipment/equipmentLists";
import { parseSetting } from "@/app/core/grinders/notations";
import type { Recipe, ShotFields } from "@/contract/shot";

import type { RecipeChanges } from "./dialIn.model";

/** Two attempts at one recipe differ by less than this. */
const RECIPE_TOLERANCES = { dose_g: 0.35, yield_g: 2, temp_c: 1 };

/** Settings compare only if this holds. Two shots that name no grinder count as having the same one. */
export function hasSameGrinder(
	first: ShotFields,
	second: ShotFields,
	equipment: readonly Equipment[],
): boolean {
	return findGrinder(first.equipment_ids, equipment)?.id === findGrinder(second.equipment_ids, equipment)?.id;
}

/** "4,5" equals "4.50", and "3e" equals "3-E". */
export function hasSameGrind(first: Pick<Recipe, "grind">, second: Pick<Recipe, "grind">): boolean {
	const normalizeGrind = (grind: string) => parseSetting(grind)?.parts.join() ?? grind.toLowerCase();
	return normalizeGrind(first.grind) === normalizeGrind(second.grind);
}

/** The values of `to` that differ from those of `from` by intent. Both must be from one grinder. */
export function findRecipeChanges(from: Recipe, to: Recipe): RecipeChanges {
	const changes: RecipeChanges = hasSameGrind(from, to) ? {} : { grind: to.grind };
	for (const field of ["dose_g", "yield_g", "temp_c"] as const) {
		const value = to[field];
		if (value !== null && Math.abs(value - (from[field] ?? value)) >= RECIPE_TOLERANCES[field]) {
			changes[field] = value;
		}
	}
	return changes;
}

export function hasSameRecipe(first: Recipe, second: Recipe): boolean {
	return Object.keys(findRecipeChanges(first, second)).length === 0;
}
