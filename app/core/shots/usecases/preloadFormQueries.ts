import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import {
	buildFormSuggestionRequest,
	type FormSuggestionParams,
} from "@/app/core/dialIn/formSuggestionRequest";
import { grinderQueries } from "@/app/core/grinders/grinders.queries";
import type { AppThunk } from "@/app/store/types";

import type { ShotDraft } from "../shotDraft";

const PRELOAD_OPTIONS = { subscribe: false, forceRefetch: true };

/** Caches the suggestion and the recent settings for the form's first render, so they move no input. Never rejects. */
export function preloadFormQueries(draft: ShotDraft, params: FormSuggestionParams): AppThunk<Promise<void>> {
	return async (dispatch) => {
		const request = buildFormSuggestionRequest(draft, params);
		await Promise.all([
			request && dispatch(dialInQueries.endpoints.findFormSuggestion.initiate(request, PRELOAD_OPTIONS)),
			dispatch(grinderQueries.endpoints.getDialSources.initiate(draft.values.equipment_ids, PRELOAD_OPTIONS)),
		]);
	};
}
