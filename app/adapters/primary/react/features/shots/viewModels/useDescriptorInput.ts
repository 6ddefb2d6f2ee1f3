import { useController, useWatch } from "react-hook-form";

import { appendDescriptors, listDescriptorOptions } from "@/app/core/shots/descriptors";
import { findDescriptorsError } from "@/app/core/shots/shotFormSchema";
import { shotQueries } from "@/app/core/shots/shots.queries";

import type { ShotEditor } from "./useShotEditor";

export function useDescriptorInput({ form, updateValues }: ShotEditor) {
	const { control } = form;
	const selected = useWatch({ control, name: "descriptors" });
	const {
		field: { value: text, onChange: setText },
		fieldState,
	} = useController({ control, name: "descriptorText" });
	const { data: frequent = [] } = shotQueries.useListFrequentDescriptorsQuery();

	function updateIfValid(descriptors: string[], descriptorText: string) {
		const message = findDescriptorsError(descriptors);
		if (message) return form.setError("descriptorText", { message });
		form.clearErrors("descriptorText");
		updateValues({ descriptors, descriptorText });
	}

	function toggleDescriptor(descriptor: string) {
		const others = selected.filter((other) => other !== descriptor);
		updateIfValid(selected.includes(descriptor) ? others : [...others, descriptor], text);
	}

	return {
		options: listDescriptorOptions(frequent, selected),
		selected,
		text,
		error: fieldState.error?.message,
		setText,
		addTypedDescriptors: () => updateIfValid(appendDescriptors(selected, text), ""),
		toggleDescriptor,
	};
}
