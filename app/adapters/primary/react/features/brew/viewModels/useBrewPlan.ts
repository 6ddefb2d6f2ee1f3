import { skipToken } from "@reduxjs/toolkit/query/react";

import { bagQueries } from "@/app/core/bags/bags.queries";
import { findTimeTarget } from "@/app/core/brew/timeTarget";
import { dialInQueries } from "@/app/core/dialIn/dialIn.queries";
import {
	buildFormSuggestionRequest,
	type FormSuggestionParams,
} from "@/app/core/dialIn/formSuggestionRequest";
import type { ShotDraft } from "@/app/core/shots/shotDraft";
import { parseDecimal } from "@/contract/decimal";

/** The coffee, recipe and time that the timer shows. `recipe` is null while the dose or yield is not a number. */
export function useBrewPlan(draft: ShotDraft, params: FormSuggestionParams) {
	const { bag_id: bagId, setup_id: setupId, grind } = draft.values;
	const { data: bag } = bagQueries.useFindBagQuery(bagId ?? skipToken);
	const { data: suggestion = null } = dialInQueries.useFindFormSuggestionQuery(
		buildFormSuggestionRequest(draft, params) ?? { bagId, setupId, shotId: null },
	);
	const dose_g = parseDecimal(draft.values.dose_g, "g");
	const yield_g = parseDecimal(draft.values.yield_g, "g");
	const recipe = dose_g && yield_g ? { dose_g, yield_g, grind } : null;
	return { coffeeName: bag?.name, recipe, timeTarget: findTimeTarget(recipe, suggestion) };
}

export type BrewPlan = ReturnType<typeof useBrewPlan>;
