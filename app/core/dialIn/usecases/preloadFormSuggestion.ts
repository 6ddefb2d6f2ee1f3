import type { ShotDraft } from "@/app/core/shots/shotDraft";
import type { AppThunk } from "@/app/store/types";

import { dialInQueries } from "../dialIn.queries";
import { buildFormSuggestionRequest, type FormSuggestionParams } from "../formSuggestionRequest";

/** Caches the suggestion for the form's first render, so that its card moves no input. Never rejects. */
export function preloadFormSuggestion(
	draft: ShotDraft,
	params: FormSuggestionParams,
): AppThunk<Promise<void>> {
	return async (dispatch) => {
		const request = buildFormSuggestionRequest(draft, params);
		if (!request) return;
		await dispatch(
			dialInQueries.endpoints.findFormSuggestion.initiate(request, { subscribe: false, forceRefetch: true }),
		);
	};
}
