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
		// A corrected time from the first drip still starts there.
		const keepsSource = values.time_source === "typed" || values.time_source === "first_drip";
		if (name === "time_s" && !keepsSource) form.setValue("time_source", "typed");
	}

	return { text: field.value, error: fieldState.error?.message, setText };
}
