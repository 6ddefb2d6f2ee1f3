import { z } from "zod";

import { brewSessionSchema } from "@/app/core/brew/brew.model";
import { addFieldDefaults } from "@/app/core/device/parseStoredValue";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import type { JournalScope } from "@/app/core/journal/journal.model";
import { DEFAULT_TEMPERATURE_UNIT } from "@/app/core/preferences/temperatureUnit";
import type { Gateways } from "@/app/store/gateways";
import { TEMPERATURE_UNITS } from "@/contract/temperature";

import { BLANK_SHOT_VALUES, shotFormValuesSchema } from "./shotFormValues";
import { SHOT_DRAFT_KEY_PREFIX } from "./shots.gateway";

const storedValuesSchema = addFieldDefaults(shotFormValuesSchema, BLANK_SHOT_VALUES);

/** An open shot form. Each shot has a draft of its own, so starting one shot never replaces another. */
const shotDraftSchema = z.object({
	/** A new shot gets its id when the form opens, so saving twice creates one shot. */
	shotId: z.string(),
	isNewShot: z.boolean(),
	/** The unit of `values.temperature`, fixed when the form opens. */
	temperatureUnit: z.enum(TEMPERATURE_UNITS).default(DEFAULT_TEMPERATURE_UNIT),
	/** The edited shot as the form loaded it, without the rounding of `initialValues`. Empty for a new shot. */
	originalFields: z.record(z.string(), z.unknown()),
	initialValues: storedValuesSchema,
	values: storedValuesSchema,
	/** Set while the shot is being timed. */
	brewSession: brewSessionSchema.nullable(),
	updatedAt: z.string(),
});

export type ShotDraft = z.infer<typeof shotDraftSchema>;

export function getShotDraftKey(shotId: string): string {
	return SHOT_DRAFT_KEY_PREFIX + shotId;
}

/** These describe how an input got its value, so they differ even after the value has been changed back. */
const INPUT_METADATA_NAMES = ["touchedInputs", "isGrindTyped", "isDrinkChosen", "recipeSource"];

export function hasUnsavedChanges({ initialValues, values, brewSession }: ShotDraft): boolean {
	if (brewSession) return true;
	return Object.keys(pickChangedFields(initialValues, values)).some(
		(name) => !INPUT_METADATA_NAMES.includes(name),
	);
}

export function readShotDraft({ keyValues }: Gateways, scope: JournalScope, shotId: string) {
	return keyValues.readValue(scope, getShotDraftKey(shotId), shotDraftSchema);
}

/** The date under which a new shot is saved once it is resumed, or the time of an edit's last change. */
export function getDraftTimestamp({ isNewShot, values, updatedAt }: ShotDraft): string {
	return isNewShot ? (values.pulled_at ?? values.interruptedAt ?? updatedAt) : updatedAt;
}
