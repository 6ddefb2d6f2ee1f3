import { selectJournalScope } from "@/app/core/account/account.selector";
import type { Setup } from "@/app/core/equipment/equipment.gateway";
import { findGrinder, findNextSetup } from "@/app/core/equipment/equipmentLists";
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
type SetupValues = Pick<ShotFormValues, "setup_id" | "equipment_ids">;

/** Resolves to the form values that change. */
export type FormChangesThunk = AppThunk<Promise<Partial<ShotFormValues>>>;

const LATEST_SHOT_PAGE = { cursor: null, limit: 1 };
const RECENT_SHOTS_PAGE = { cursor: null, limit: 20 };

function listActiveSetups(): AppThunk<Promise<Setup[]>> {
	return async (_dispatch, getState, { equipment }) => {
		const setups = await equipment.listSetups(selectJournalScope(getState()));
		return setups.filter(({ retired_at }) => retired_at === null);
	};
}

function findGrinderId({ equipment_ids }: SetupValues): AppThunk<Promise<string | null>> {
	return async (_dispatch, getState, { equipment }) => {
		if (equipment_ids.length === 0) return null;
		return (
			findGrinder(equipment_ids, await equipment.listEquipment(selectJournalScope(getState())))?.id ?? null
		);
	};
}

function loadNextSetup(previous: SetupValues | undefined): AppThunk<Promise<Setup | undefined>> {
	return async (_dispatch, getState, { equipment }) => {
		const scope = selectJournalScope(getState());
		return findNextSetup(previous, await equipment.listSetups(scope), await equipment.listEquipment(scope));
	};
}

/**
 * Applies `selection`, and gives the untouched inputs the bag's latest recipe on the selected grinder.
 * A grind that the user did not type is replaced when the grinder changes, by a blank if need be.
 */
function loadSelectionChanges(
	selection: SetupValues & Pick<ShotFormValues, "bag_id">,
	{ values, temperatureUnit }: FormState,
): FormChangesThunk {
	return async (dispatch, getState, { shots, grinders }) => {
		const scope = selectJournalScope(getState());
		const grinderId = await dispatch(findGrinderId(selection));

		async function findLatestRecipe(bagId: string): Promise<Recipe | null> {
			const grinderShots = await grinders.listGrinderShots(scope, { grinderId, bagId }, RECENT_SHOTS_PAGE);
			const grinderShot =
				grinderShots.find((shot) => shot.setup_id === selection.setup_id) ?? grinderShots[0];
			if (grinderShot) return grinderShot;
			const [bagShot] = (await shots.listShots(scope, { bagId }, LATEST_SHOT_PAGE)).items;
			return bagShot ? { ...bagShot, grind: "" } : null;
		}

		const keepsGrind = values.isGrindTyped || grinderId === (await dispatch(findGrinderId(values)));
		const touchedInputs = values.touchedInputs.filter((name) => name !== "grind" || keepsGrind);
		const recipe = selection.bag_id === null ? null : await findLatestRecipe(selection.bag_id);
		const changes = omitTouchedInputs(buildRecipeValues(recipe, temperatureUnit), touchedInputs);
		if (values.touchedInputs.length < RECIPE_INPUT_NAMES.length) {
			changes.recipeSource = recipe ? "from your last shot" : "a good place to start";
		}
		return { ...changes, ...selection, touchedInputs };
	};
}

/** Chooses the bag of a new shot. An untouched setup follows the bag's latest shot, or else the journal's. */
export function loadBagChanges(bagId: string, formState: FormState): FormChangesThunk {
	return async (dispatch, getState, { shots }) => {
		const { setup_id, equipment_ids, touchedInputs } = formState.values;
		if (touchedInputs.includes("setup_id")) {
			return dispatch(loadSelectionChanges({ bag_id: bagId, setup_id, equipment_ids }, formState));
		}
		const scope = selectJournalScope(getState());
		const [bagShot] = (await shots.listShots(scope, { bagId }, LATEST_SHOT_PAGE)).items;
		const latestShot = bagShot ?? (await shots.listShots(scope, {}, LATEST_SHOT_PAGE)).items[0];
		const setupValues = buildSetupValues(await dispatch(loadNextSetup(latestShot)));
		return dispatch(loadSelectionChanges({ bag_id: bagId, ...setupValues }, formState));
	};
}

/**
 * Chooses the setup. An edited shot keeps its recorded recipe, and with its initial setup the equipment that
 * it was pulled with.
 */
export function loadSetupChanges(setupId: string | null, draft: ShotDraft): FormChangesThunk {
	return async (dispatch) => {
		const { initialValues, isNewShot } = draft;
		if (!isNewShot && setupId === initialValues.setup_id) {
			return { setup_id: setupId, equipment_ids: initialValues.equipment_ids };
		}
		const setups = await dispatch(listActiveSetups());
		const setupValues = buildSetupValues(setups.find(({ id }) => id === setupId));
		if (!isNewShot) return setupValues;
		const values = { ...draft.values, touchedInputs: addTouchedInputs(draft.values, ["setup_id"]) };
		return dispatch(loadSelectionChanges({ bag_id: values.bag_id, ...setupValues }, { ...draft, values }));
	};
}

/** Applies a recipe that the user asked for, so all of it survives a change of bag. */
export function loadRecipeChanges(
	recipe: Recipe,
	recipeSource: string | null,
	formState: FormState,
): FormChangesThunk {
	return async (dispatch) => {
		const values = {
			...formState.values,
			...buildRecipeValues(recipe, formState.temperatureUnit),
			equipment_ids: recipe.equipment_ids,
			touchedInputs: [...RECIPE_INPUT_NAMES],
			recipeSource,
		};
		const selection = { bag_id: values.bag_id, ...buildSetupValues(await dispatch(loadNextSetup(recipe))) };
		return { ...values, ...(await dispatch(loadSelectionChanges(selection, { ...formState, values }))) };
	};
}
