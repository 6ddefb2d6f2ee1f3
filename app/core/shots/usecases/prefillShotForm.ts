import { selectJournalScope } from "@/app/core/account/account.selector";
import type { Setup } from "@/app/core/equipment/equipment.gateway";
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

function findOnlyActiveSetupId(setups: readonly Setup[]): string | null {
	const [setup, ...otherSetups] = setups.filter(({ retired_at }) => retired_at === null);
	return setup && otherSetups.length === 0 ? setup.id : null;
}

/**
 * Chooses the bag. Untouched inputs take its latest recipe. A bag without shots takes the last used setup,
 * and the journal's first shot takes the only setup.
 */
export function loadBagChanges(bagId: string, { values, temperatureUnit }: FormState): FormChangesThunk {
	return async (_dispatch, getState, { shots, equipment }) => {
		const scope = selectJournalScope(getState());
		const [bagShot = null] = (await shots.listShots(scope, { bagId }, LATEST_SHOT_PAGE)).items;
		const setupShot = bagShot ?? (await shots.listShots(scope, {}, LATEST_SHOT_PAGE)).items[0];
		const setups = await equipment.listSetups(scope);
		const setupId = setupShot ? setupShot.setup_id : findOnlyActiveSetupId(setups);
		const prefill = {
			...buildRecipeValues(bagShot, temperatureUnit),
			...buildSetupValues(setupId, setups),
		};
		const changes = omitTouchedInputs(prefill, values.touchedInputs);
		if (Object.keys(changes).length > 0) changes.recipeSource = bagShot && "from your last shot";
		return { ...changes, bag_id: bagId };
	};
}

/** Chooses the setup. The shot's initial setup keeps the equipment that the shot was pulled with. */
export function loadSetupChanges(
	setupId: string | null,
	{ values, initialValues }: ShotDraft,
): FormChangesThunk {
	return async (_dispatch, getState, { equipment }) => {
		const touchedInputs = addTouchedInputs(values, ["setup_id"]);
		if (setupId === initialValues.setup_id) {
			return { setup_id: setupId, equipment_ids: initialValues.equipment_ids, touchedInputs };
		}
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
