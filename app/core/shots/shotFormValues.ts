import { z } from "zod";

import type { Setup } from "@/app/core/equipment/equipment.gateway";
import { formatDecimal } from "@/contract/decimal";
import { listSetupEquipmentIds } from "@/contract/setup";
import { type Recipe, TIME_SOURCE } from "@/contract/shot";
import { convertFromCelsius, type TemperatureUnit } from "@/contract/temperature";

import { STARTER_RECIPE } from "./recipe";
import type { Shot } from "./shots.gateway";

export const RECIPE_INPUT_NAMES = [
	"setup_id",
	"dose_g",
	"yield_g",
	"time_s",
	"grind",
	"temperature",
] as const;
export type RecipeInputName = (typeof RECIPE_INPUT_NAMES)[number];

/** The whole state of the shot form, valid or not. */
export const shotFormValuesSchema = z.object({
	bag_id: z.string().nullable(),
	/** Null until the user chooses between the bag and its frozen portions. It applies only to `bagId`. */
	portionChoice: z.object({ bagId: z.string(), batchId: z.string().nullable() }).nullable(),
	setup_id: z.string().nullable(),
	equipment_ids: z.array(z.string()),
	dose_g: z.string(),
	yield_g: z.string(),
	/** Offered for `yield_g` when the scale could not measure it. */
	estimatedYieldGrams: z.number().nullable(),
	target_yield_g: z.number().nullable(),
	time_s: z.string(),
	time_source: TIME_SOURCE.schema.nullable(),
	first_drip_s: z.number().nullable(),
	/** From `storeDraftCurve`. The samples stay in that file. */
	draftCurveFileName: z.string().nullable(),
	grind: z.string(),
	/** False for a setting that was copied or stepped from an earlier shot, and so belongs to its grinder. */
	isGrindTyped: z.boolean(),
	temperature: z.string(),
	/** The exact value behind a pre-filled `temperature`, which is rounded for display. */
	prefilledCelsius: z.number().nullable(),
	/** The inputs that the user has set, which a change of bag leaves alone. */
	touchedInputs: z.array(z.enum(RECIPE_INPUT_NAMES)),
	/** The origin of the pre-filled recipe, such as "from your last shot". */
	recipeSource: z.string().nullable(),
	drink: z.string(),
	/** False while `drink` follows the bag. */
	isDrinkChosen: z.boolean(),
	tds_percent: z.string(),
	extraction: z.number().nullable(),
	strength: z.number().nullable(),
	descriptors: z.array(z.string()),
	/** Typed, but not yet added to `descriptors`. */
	descriptorText: z.string(),
	rating: z.number().nullable(),
	notes: z.string(),
	draftPhotoFileName: z.string().nullable(),
	isSavedPhotoRemoved: z.boolean(),
	isPickingPhoto: z.boolean(),
	/** Null for a new shot until the user sets it. */
	pulled_at: z.string().nullable(),
	/** When a restored new shot was interrupted. It replaces the time of saving as the default `pulled_at`. */
	interruptedAt: z.string().nullable(),
});

export type ShotFormValues = z.infer<typeof shotFormValuesSchema>;

export const BLANK_SHOT_VALUES: ShotFormValues = {
	bag_id: null,
	portionChoice: null,
	setup_id: null,
	equipment_ids: [],
	dose_g: "",
	yield_g: "",
	estimatedYieldGrams: null,
	target_yield_g: null,
	time_s: "",
	time_source: null,
	first_drip_s: null,
	draftCurveFileName: null,
	grind: "",
	isGrindTyped: false,
	temperature: "",
	prefilledCelsius: null,
	touchedInputs: [],
	recipeSource: null,
	drink: "",
	isDrinkChosen: false,
	tds_percent: "",
	extraction: null,
	strength: null,
	descriptors: [],
	descriptorText: "",
	rating: null,
	notes: "",
	draftPhotoFileName: null,
	isSavedPhotoRemoved: false,
	isPickingPhoto: false,
	pulled_at: null,
	interruptedAt: null,
};

/** Copies the setup's current equipment. */
export function buildSetupValues(setup: Setup | undefined) {
	return { setup_id: setup?.id ?? null, equipment_ids: setup ? listSetupEquipmentIds(setup) : [] };
}

function buildTemperatureValues(celsius: number | null, temperatureUnit: TemperatureUnit) {
	return {
		temperature: celsius === null ? "" : String(convertFromCelsius(celsius, temperatureUnit)),
		prefilledCelsius: celsius,
	};
}

/** The text inputs for `recipe`, or those of `STARTER_RECIPE` when it is null. */
export function buildRecipeValues(recipe: Recipe | null, temperatureUnit: TemperatureUnit) {
	return {
		dose_g: formatDecimal((recipe ?? STARTER_RECIPE).dose_g),
		yield_g: formatDecimal((recipe ?? STARTER_RECIPE).yield_g),
		time_s: recipe ? formatDecimal(recipe.time_s) : "",
		time_source: recipe && "carried_over",
		grind: recipe?.grind ?? "",
		...buildTemperatureValues(recipe?.temp_c ?? null, temperatureUnit),
	};
}

/** The text inputs for the values that `changes` names, and no others. */
export function buildSuggestedValues(
	{ dose_g, yield_g, grind, temp_c }: Partial<Recipe>,
	temperatureUnit: TemperatureUnit,
): Partial<ShotFormValues> {
	return {
		...(dose_g !== undefined && { dose_g: formatDecimal(dose_g) }),
		...(yield_g !== undefined && { yield_g: formatDecimal(yield_g) }),
		...(grind !== undefined && { grind }),
		...(temp_c !== undefined && buildTemperatureValues(temp_c, temperatureUnit)),
	};
}

export function buildShotEditValues(shot: Shot, temperatureUnit: TemperatureUnit): ShotFormValues {
	return {
		...BLANK_SHOT_VALUES,
		...buildRecipeValues(shot, temperatureUnit),
		bag_id: shot.bag_id,
		setup_id: shot.setup_id,
		equipment_ids: shot.equipment_ids,
		target_yield_g: shot.target_yield_g,
		time_source: shot.time_source,
		first_drip_s: shot.first_drip_s,
		drink: shot.drink ?? "",
		tds_percent: shot.tds_percent === null ? "" : formatDecimal(shot.tds_percent),
		extraction: shot.extraction,
		strength: shot.strength,
		descriptors: shot.descriptors,
		rating: shot.rating,
		notes: shot.notes ?? "",
		pulled_at: shot.pulled_at,
	};
}

export function addTouchedInputs(
	values: ShotFormValues,
	names: readonly RecipeInputName[],
): RecipeInputName[] {
	return [...new Set([...values.touchedInputs, ...names])];
}

export function omitTouchedInputs(
	prefill: Partial<ShotFormValues>,
	touchedInputs: readonly RecipeInputName[],
): Partial<ShotFormValues> {
	const untouched = { ...prefill };
	for (const name of touchedInputs) delete untouched[name];
	if (touchedInputs.includes("time_s")) delete untouched.time_source;
	if (touchedInputs.includes("temperature")) delete untouched.prefilledCelsius;
	return untouched;
}
