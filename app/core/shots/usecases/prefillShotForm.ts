import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import type { Recipe } from "@/contract/shot";

import type { ShotDraft } from "../shotDraft";
import {
	addTouchedInputs,
	buildRecipeValues,
	buildSetupValues,
	omitTouchedInputs,
	RECIPE_INPUT_NAMES,
	type ShotFormValues,
} from "../shotFormValues";

type FormState = Pick<ShotDraft, "values" | "temperatureUnit">;

/** Resolves to the form values that change. */
export type FormChangesThunk = AppThunk<Promise<Partial<ShotFormValues>>>;

const LATEST_SHOT_PAGE = { cursor: null, limit: 1 };

/** Chooses the bag. Untouched inputs take its latest recipe; a bag without shots takes the last used setup. */
export function loadBagChanges(bagId: string, { values, temperatureUnit }: FormState): FormChangesThunk {
	return async (_dispatch, getState, { shots, equipment }) => {
		const scope = selectJournalScope(getState());
		const [bagShot = null] = (await shots.listShots(scope, { bagId }, LATEST_SHOT_PAGE)).items;
		const setupShot = bagShot ?? (await shots.listShots(scope, {}, LATEST_SHOT_PAGE)).items[0];
		const prefill = {
			...buildRecipeValues(bagShot, temperatureUnit),
			...buildSetupValues(setupShot?.setup_id ?? null, await equipment.listSetups(scope)),
		};
		const changes = omitTouchedInputs(prefill, values.touchedInputs);
		if (Object.keys(changes).length > 0) changes.recipeSource = bagShot && "from your last shot";
		return { ...changes, bag_id: bagId };
	};
}

/** Chooses the setup. Choosing the current one again keeps the equipment that the shot already lists. */
export function loadSetupChanges(setupId: string | null, { values }: FormState): FormChangesThunk {
	return async (_dispatch, getState, { equipment }) => {
		const touchedInputs = addTouchedInputs(values, ["setup_id"]);
		if (setupId === values.setup_id) return { touchedInputs };
		const setups = await equipment.listSetups(selectJournalScope(getState()));
		return { ...buildSetupValues(setupId, setups), touchedInputs };
	};
}

/** Applies a recipe that the user asked for, so all of it survives a change of bag. */
export function loadRecipeChanges(
	recipe: Recipe,
	recipeSource: string | null,
	{ temperatureUnit }: FormState,
): FormChangesThunk {
	return async (_dispatch, getState, { equipment }) => ({
		...buildRecipeValues(recipe, temperatureUnit),
		...buildSetupValues(recipe.setup_id, await equipment.listSetups(selectJournalScope(getState()))),
		touchedInputs: [...RECIPE_INPUT_NAMES],
		recipeSource,
	});
}
