import type { FormSuggestionParams } from "@/app/core/dialIn/formSuggestionRequest";
import { createQueryFn, queryApi } from "@/app/store/queryApi";

import { type OpenedShotForm, openShotForm, type ShotFormRequest } from "./usecases/openShotForm";
import { preloadFormQueries } from "./usecases/preloadFormQueries";

interface OpenFormRequest extends ShotFormRequest, FormSuggestionParams {
	/** Unique for each opening, so that two forms never share a draft. */
	requestId: string;
}

export const shotFormQueries = queryApi.injectEndpoints({
	endpoints: (build) => ({
		// Untagged, because a refresh would reset the form.
		openShotForm: build.query<OpenedShotForm | null, OpenFormRequest>({
			queryFn: createQueryFn(async ({ equipment }, scope, request, dispatch) => {
				// The equipment is cached for the form's suggestion, which saves it a statement.
				const [openedForm] = await Promise.all([
					dispatch(openShotForm(request)),
					equipment.listUsedEquipment(scope),
				]);
				if (openedForm) await dispatch(preloadFormQueries(openedForm.draft, request));
				return openedForm;
			}),
		}),
	}),
});
