import { bagQueries } from "@/app/core/bags/bags.queries";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import {
	buildFormSuggestionRequest,
	type FormSuggestionParams,
} from "@/app/core/dialIn/formSuggestionRequest";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import { grinderQueries } from "@/app/core/grinders/grinders.queries";
import { pairedScaleQueries } from "@/app/core/scale/pairedScale.queries";
import { PREFETCH_OPTIONS, REFETCH_OPTIONS } from "@/app/store/queryApi";
import type { AppThunk } from "@/app/store/types";

import type { ShotDraft } from "../shotDraft";

/** Caches what the form's first render reads, so that no late result moves an input. Never rejects. */
export function preloadFormQueries(draft: ShotDraft, params: FormSuggestionParams): AppThunk<Promise<void>> {
	return async (dispatch) => {
		const request = buildFormSuggestionRequest(draft, params);
		const bagId = draft.values.bag_id;
		await Promise.all([
			bagId && dispatch(bagQueries.endpoints.findBag.initiate(bagId, PREFETCH_OPTIONS)),
			dispatch(equipmentQueries.endpoints.listSetups.initiate(undefined, PREFETCH_OPTIONS)),
			dispatch(equipmentQueries.endpoints.listEquipment.initiate(undefined, PREFETCH_OPTIONS)),
			request && dispatch(dialInQueries.endpoints.findFormSuggestion.initiate(request, REFETCH_OPTIONS)),
			dispatch(pairedScaleQueries.endpoints.readPairedScale.initiate(undefined, PREFETCH_OPTIONS)),
		]);
		// Last, because the suggestion's statement caches the same rows.
		await dispatch(
			grinderQueries.endpoints.getDialSources.initiate(draft.values.equipment_ids, REFETCH_OPTIONS),
		);
	};
}
