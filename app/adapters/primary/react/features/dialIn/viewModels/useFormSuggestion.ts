import { useRoute } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import type { ShotEditor } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEditor";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import { buildFormSuggestionRequest } from "@/app/core/dialIn/formSuggestionRequest";
import { hasRecipeSettings } from "@/app/core/shots/shotFormValues";
import { parseDecimal } from "@/contract/decimal";

/** A stable identity, so that the memoised recipe section does not re-render with the card. */
const NO_INPUT_NOTES = {};

export function useFormSuggestion(editor: ShotEditor) {
	const { params } = useRoute<ScreenProps<"ShotForm">["route"]>();
	const [appliedShotId, setAppliedShotId] = useState(params.suggestionShotId);
	const [bag_id, setup_id, dose_g, yield_g, grind, temperature] = useWatch({
		control: editor.form.control,
		name: ["bag_id", "setup_id", "dose_g", "yield_g", "grind", "temperature"],
	});
	const draft = editor.getDraft();
	const request = buildFormSuggestionRequest(
		{ ...draft, values: { ...draft.values, bag_id, setup_id } },
		params,
	);
	const { data, isError } = dialInQueries.useFindFormSuggestionQuery(request ?? skipToken);
	const suggestion = isError ? null : (data ?? null);
	const isApplied = suggestion !== null && suggestion.shotId === appliedShotId;
	const isRedundant =
		suggestion !== null &&
		Object.keys(suggestion.inputNotes).length === 0 &&
		hasRecipeSettings({ dose_g, yield_g, grind, temperature }, suggestion.recipe, editor.temperatureUnit);

	function applySuggestion() {
		if (!suggestion) return;
		const { recipe, recipeSource, shotId } = suggestion;
		const { time_s, touchedInputs } = editor.form.getValues();
		// Time is a measurement, so one that the user has already taken is kept.
		const measuredTime = touchedInputs.includes("time_s") ? parseDecimal(time_s, "s") : null;
		void editor.applyRecipe({ ...recipe, time_s: measuredTime ?? recipe.time_s }, recipeSource);
		setAppliedShotId(shotId);
	}

	return {
		suggestion,
		isApplied,
		isRedundant,
		inputNotes: isApplied ? suggestion.inputNotes : NO_INPUT_NOTES,
		applySuggestion,
	};
}

export type FormSuggestion = ReturnType<typeof useFormSuggestion>;
