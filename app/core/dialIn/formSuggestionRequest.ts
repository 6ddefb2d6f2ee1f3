import type { ShotDraft } from "@/app/core/shots/shotDraft";
import type { Recipe } from "@/contract/shot";

export interface FormSuggestionParams {
	recipe?: Recipe;
	/** Set by "Try it": the shot whose suggestion gave `recipe`. It need not be its bag's latest. */
	suggestionShotId?: string;
}

export interface FormSuggestionRequest {
	bagId: string | null;
	setupId: string | null;
	/** `suggestionShotId`, until the user chooses another bag or setup. */
	shotId: string | null;
}

/** Null when the form suggests nothing: it edits a shot, or repeats a recipe that the user chose. */
export function buildFormSuggestionRequest(
	{ isNewShot, initialValues, values }: ShotDraft,
	{ recipe, suggestionShotId }: FormSuggestionParams,
): FormSuggestionRequest | null {
	if (!isNewShot || (recipe && !suggestionShotId)) return null;
	const isSelectionUnchanged =
		values.bag_id === initialValues.bag_id && values.setup_id === initialValues.setup_id;
	// The form drops the recipe's grind if the setup has another grinder today.
	const isRecipeApplied = recipe?.grind === initialValues.grind;
	return {
		bagId: values.bag_id,
		setupId: values.setup_id,
		shotId: isSelectionUnchanged && isRecipeApplied ? (suggestionShotId ?? null) : null,
	};
}
