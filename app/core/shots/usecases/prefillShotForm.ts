import { selectJournalScope } from "@/app/core/account/account.selector";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { findGrinder, findNextSetup } from "@/app/core/equipment/equipmentLists";
import { isSettingOfPreviousGrinder } from "@/app/core/grinders/isSettingOfPreviousGrinder";
import type { AppThunk } from "@/app/store/types";
import type { Recipe } from "@/contract/shot";

import {
	describeRecipeSource,
	findLatestBagShot,
	findRecipeSourceShot,
	findSetupSourceShot,
} from "../previousShots";
import { pickRecipe } from "../recipe";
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

function loadInventory(): AppThunk<Promise<[Setup[], Equipment[]]>> {
	return (_dispatch, getState, { equipment }) => {
		const scope = selectJournalScope(getState());
		return Promise.all([equipment.listSetups(scope), equipment.listEquipment(scope)]);
	};
}

/**
 * Applies `selection`, and gives the untouched inputs the account's latest recipe for the bag on the selected grinder.
 * When the grinder changes, a grind of the previous one is replaced, by a blank if need be.
 */
function loadSelectionChanges(
	selection: SetupValues & Pick<ShotFormValues, "bag_id">,
	{ values, temperatureUnit }: FormState,
	equipment: Equipment[],
): FormChangesThunk {
	return async (_dispatch, getState, gateways) => {
		const scope = selectJournalScope(getState());
		const findGrinderId = ({ equipment_ids }: SetupValues) =>
			findGrinder(equipment_ids, equipment)?.id ?? null;
		const grinderId = findGrinderId(selection);

		async function findSourceShot(bagId: string) {
			const grinderShot = await findRecipeSourceShot(gateways, scope, {
				bagId,
				grinderId,
				setupId: selection.setup_id,
			});
			if (grinderShot) return grinderShot;
			const bagShot = await findLatestBagShot(gateways, scope, bagId);
			return bagShot ? { ...bagShot, grind: "" } : null;
		}

		const grinderIds = { previous: findGrinderId(values), next: grinderId };
		const keepsGrind =
			grinderId === grinderIds.previous ||
			(values.isGrindTyped && !(await isSettingOfPreviousGrinder(gateways, scope, values.grind, grinderIds)));
		const touchedInputs = values.touchedInputs.filter((name) => name !== "grind" || keepsGrind);
		const sourceShot = selection.bag_id === null ? null : await findSourceShot(selection.bag_id);
		const recipe = sourceShot && pickRecipe(sourceShot);
		const changes = omitTouchedInputs(buildRecipeValues(recipe, temperatureUnit), touchedInputs);
		if (values.touchedInputs.length < RECIPE_INPUT_NAMES.length) {
			changes.recipeSource = sourceShot
				? describeRecipeSource(sourceShot, "last", scope.accountId)
				: "a good place to start";
		}
		if (!values.isDrinkChosen) {
			changes.drink = sourceShot?.author_id === scope.accountId ? (sourceShot.drink ?? "") : "";
		}
		return { ...changes, ...selection, touchedInputs, isGrindTyped: values.isGrindTyped && keepsGrind };
	};
}

/** Chooses the bag of a new shot, and its setup unless the user has chosen one. */
export function loadBagChanges(bagId: string, formState: FormState): FormChangesThunk {
	return async (dispatch, getState, gateways) => {
		const { setup_id, equipment_ids, touchedInputs } = formState.values;
		const [[setups, equipment], sourceShot] = await Promise.all([
			dispatch(loadInventory()),
			findSetupSourceShot(gateways, selectJournalScope(getState()), bagId),
		]);
		const setupValues = touchedInputs.includes("setup_id")
			? { setup_id, equipment_ids }
			: buildSetupValues(findNextSetup(sourceShot, setups, equipment));
		return dispatch(loadSelectionChanges({ bag_id: bagId, ...setupValues }, formState, equipment));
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
		const [setups, equipment] = await dispatch(loadInventory());
		const setupValues = buildSetupValues(
			setups.find(({ id, retired_at }) => id === setupId && retired_at === null),
		);
		if (!isNewShot) return setupValues;
		const values = { ...draft.values, touchedInputs: addTouchedInputs(draft.values, ["setup_id"]) };
		return dispatch(
			loadSelectionChanges({ bag_id: values.bag_id, ...setupValues }, { ...draft, values }, equipment),
		);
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
		const [setups, equipment] = await dispatch(loadInventory());
		const selection = {
			bag_id: values.bag_id,
			...buildSetupValues(findNextSetup(recipe, setups, equipment)),
		};
		return {
			...values,
			...(await dispatch(loadSelectionChanges(selection, { ...formState, values }, equipment))),
		};
	};
}
