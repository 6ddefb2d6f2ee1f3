import { useController } from "react-hook-form";

import { addTouchedInputs, type RecipeInputName } from "@/app/core/shots/shotFormValues";

import type { ShotEditor } from "./useShotEditor";

export type RecipeTextInputName = Exclude<RecipeInputName, "setup_id">;

export function useRecipeInput({ form }: ShotEditor, name: RecipeTextInputName) {
	const { field, fieldState } = useController({ control: form.control, name });

	function updateInput(text: string, timeSource: "typed" | "first_drip") {
		field.onChange(text);
		const values = form.getValues();
		if (!values.touchedInputs.includes(name))
			form.setValue("touchedInputs", addTouchedInputs(values, [name]));
		if (name === "time_s" && values.time_source !== timeSource) form.setValue("time_source", timeSource);
	}

	function setText(text: string) {
		updateInput(text, "typed");
	}

	/** A step corrects a time from the first drip, whereas typing replaces it with one from the pump's start. */
	function setSteppedText(text: string) {
		updateInput(text, form.getValues("time_source") === "first_drip" ? "first_drip" : "typed");
	}

	return { text: field.value, error: fieldState.error?.message, setText, setSteppedText };
}
