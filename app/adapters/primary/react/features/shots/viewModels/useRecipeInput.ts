import { useController } from "react-hook-form";

import { addTouchedInputs, type RecipeInputName } from "@/app/core/shots/shotFormValues";

import type { ShotEditor } from "./useShotEditor";

export type RecipeTextInputName = Exclude<RecipeInputName, "setup_id">;

export function useRecipeInput({ form }: ShotEditor, name: RecipeTextInputName) {
	const { field, fieldState } = useController({ control: form.control, name });

	function setText(text: string) {
		field.onChange(text);
		const values = form.getValues();
		if (!values.touchedInputs.includes(name))
			form.setValue("touchedInputs", addTouchedInputs(values, [name]));
		if (name !== "time_s") return;
		if (values.time_source !== "typed") form.setValue("time_source", "typed");
		// Save stops a running timer, which would overwrite the time that the user entered.
		if (values.timerStartedAtMs !== null) form.setValue("timerStartedAtMs", null);
	}

	return { text: field.value, error: fieldState.error?.message, setText };
}
