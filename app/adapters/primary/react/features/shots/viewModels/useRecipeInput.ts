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
		if (name === "time_s" && values.time_source !== "typed") form.setValue("time_source", "typed");
	}

	return { text: field.value, error: fieldState.error?.message, setText };
}
