import { hasSameRecipe } from "@/app/core/dialIn/comparability";
import type { Suggestion } from "@/app/core/dialIn/dialIn.model";
import { CONVENTIONAL_TARGET } from "@/app/core/dialIn/target";
import type { Recipe } from "@/contract/shot";

export type PlannedRecipe = Pick<Recipe, "dose_g" | "yield_g" | "grind">;

export interface TimeTarget {
	low_s: number;
	high_s: number;
	/** True for the model's prediction, and false for a range to aim for. */
	isPrediction: boolean;
}

/** The suggestion's predicted time holds only for its own recipe. */
export function findTimeTarget(recipe: PlannedRecipe | null, suggestion: Suggestion | null): TimeTarget {
	const isSuggested =
		recipe && suggestion && hasSameRecipe(suggestion.recipe, { ...suggestion.recipe, ...recipe });
	const prediction = isSuggested ? suggestion.expectedTime : null;
	const { low_s, high_s } = prediction ?? suggestion?.target ?? CONVENTIONAL_TARGET;
	return { low_s, high_s, isPrediction: prediction !== null };
}
