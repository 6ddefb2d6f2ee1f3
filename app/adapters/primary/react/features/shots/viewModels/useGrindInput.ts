import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";

import { isPositionInRange, parsePosition, stepSetting } from "@/app/core/grinders/dialPositions";
import { grinderQueries } from "@/app/core/grinders/grinders.queries";
import { inferDial } from "@/app/core/grinders/inferDial";
import { listRecentSettings } from "@/app/core/grinders/recentSettings";

import { useRecipeInput } from "./useRecipeInput";
import type { ShotEditor } from "./useShotEditor";

const NO_DIAL_SOURCES = { usedSettings: [], corrections: {} };

/** An older cached result is rendered, and then refetched. */
const MAX_CACHE_AGE_SECONDS = 1;

export function useDialSources(equipmentIds: string[]) {
	const { currentData } = grinderQueries.useGetDialSourcesQuery(equipmentIds, {
		refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS,
		selectFromResult: ({ currentData }) => ({ currentData }),
	});
	return currentData ?? NO_DIAL_SOURCES;
}

/** The Grind input, which follows the dial and the history of the form's grinder. */
export function useGrindInput(editor: ShotEditor) {
	const { form } = editor;
	const { text, error, setText } = useRecipeInput(editor, "grind");
	const equipmentIds = useWatch({ control: form.control, name: "equipment_ids" });
	const { usedSettings, corrections } = useDialSources(equipmentIds);
	const storedDial = useMemo(() => inferDial(usedSettings, corrections), [usedSettings, corrections]);
	// A typed setting is evidence too, and the only evidence on a grinder's first shot.
	const [typedSetting, setTypedSetting] = useState(text);
	const isGrindTyped = useWatch({ control: form.control, name: "isGrindTyped" });
	const dial = isGrindTyped ? inferDial([typedSetting, ...usedSettings], corrections) : storedDial;
	const position = parsePosition(dial, text);

	function changeSetting(setting: string, isTyped: boolean) {
		setText(setting);
		setTypedSetting(setting);
		if (form.getValues("isGrindTyped") !== isTyped) form.setValue("isGrindTyped", isTyped);
	}

	return {
		text,
		error,
		setText,
		typeSetting: (setting: string) => changeSetting(setting, setting !== ""),
		selectSetting: (setting: string) => changeSetting(setting, false),
		recentSettings: listRecentSettings(storedDial, usedSettings),
		// From `storedDial`, so that the keyboard never changes during typing.
		isDialNumeric: storedDial.notation === "number" || storedDial.notation === "dotted",
		isOutOfRange: position !== null && !isPositionInRange(dial, position),
		computeStep:
			position === null ? undefined : (direction: 1 | -1) => stepSetting(dial, text, direction) ?? text,
	};
}
