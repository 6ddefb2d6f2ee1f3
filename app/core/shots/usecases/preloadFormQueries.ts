import { bagQueries } from "@/app/core/bags/bags.queries";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import {
	buildFormSuggestionRequest,
	type FormSuggestionParams,
} from "@/app/core/dialIn/formSuggestionRequest";
import { equipmentQueries } from "@/app/core/equipment/equipment.queries";
import { grinderQueries } from "@/app/core/grinders/grinders.queries";
import { pairedScaleQueries } from "@/app/core/scale/pairedScale.queries";
import type { AppThunk } from "@/app/store/types";

import type { ShotDraft } from "../shotDraft";

const PRELOAD_OPTIONS = { subscribe: false, forceRefetch: true };

/** Caches what the form's first render reads, so that no late result moves an input. Never rejects. */
export function preloadFormQueries(draft: ShotDraft, params: FormSuggestionParams): AppThunk<Promise<void>> {
	return async (dispatch) => {
		const request = buildFormSuggestionRequest(draft, params);
		const bagId = draft.values.bag_id;
		await Promise.all([
			bagId && dispatch(bagQueries.endpoints.findBag.initiate(bagId, { subscribe: false })),
			dispatch(equipmentQueries.endpoints.listSetups.initiate(undefined, { subscribe: false })),
			dispatch(equipmentQueries.endpoints.listEquipment.initiate(undefined, { subscribe: false })),
			request && dispatch(dialInQueries.endpoints.findFormSuggestion.initiate(request, PRELOAD_OPTIONS)),
			dispatch(grinderQueries.endpoints.getDialSources.initiate(draft.values.equipment_ids, PRELOAD_OPTIONS)),
			dispatch(pairedScaleQueries.endpoints.readPairedScale.initiate(undefined, { subscribe: false })),
		]);
	};
}
