import { skipToken } from "@reduxjs/toolkit/query/react";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import type { ShotEditor } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEditor";
import type { Suggestion } from "@/app/core/dialIn/dialIn.model";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import {
	buildFormSuggestionRequest,
	type FormSuggestionParams,
} from "@/app/core/dialIn/formSuggestionRequest";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import { buildSuggestedValues } from "@/app/core/shots/shotFormValues";

/** A stable identity, so that the memoised recipe section does not re-render with the card. */
const NO_INPUT_NOTES = {};

/** Advice to keep a recipe names that recipe, which the form may have left. */
function pickNamedValues(suggestion: Suggestion | null): Suggestion["changes"] {
	if (suggestion?.kind !== "keep") return suggestion?.changes ?? {};
	const { dose_g, yield_g, grind } = suggestion.recipe;
	return { dose_g, yield_g, grind };
}

export function useFormSuggestion(editor: ShotEditor, params: FormSuggestionParams) {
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
	const { data, isError, isFetching } = dialInQueries.useFindFormSuggestionQuery(request ?? skipToken);
	const suggestion = isError ? null : (data ?? null);
	const suggestedValues = buildSuggestedValues(pickNamedValues(suggestion), editor.temperatureUnit);
	const pendingValues = pickChangedFields(
		{ ...draft.values, dose_g, yield_g, grind, temperature },
		suggestedValues,
	);
	const hasPendingValues = Object.keys(pendingValues).length > 0;
	const isApplied = suggestion !== null && suggestion.shotId === appliedShotId && !hasPendingValues;
	// A direction without a setting changes no value, and is applied by marking its input.
	const hasPendingNotes = Object.keys(suggestion?.inputNotes ?? {}).some(
		(name) => !(name in suggestedValues),
	);
	// Independent of the inputs, so that an edit never inserts the card above them.
	const isAcceptedRepeat = suggestion?.kind === "keep" && suggestion.shotId === params.suggestionShotId;

	function applySuggestion() {
		// Until the new result arrives, `data` is the suggestion for the previous bag and grinder.
		if (!suggestion || isFetching) return;
		editor.applySuggestedValues({ ...suggestedValues, recipeSource: suggestion.recipeSource });
		setAppliedShotId(suggestion.shotId);
	}

	return {
		suggestion: isAcceptedRepeat ? null : suggestion,
		isApplied,
		canApply: !isApplied && (hasPendingValues || hasPendingNotes),
		inputNotes: isApplied ? suggestion.inputNotes : NO_INPUT_NOTES,
		applySuggestion,
	};
}

export type FormSuggestion = ReturnType<typeof useFormSuggestion>;
