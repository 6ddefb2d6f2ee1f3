import { useWatch } from "react-hook-form";

import type { ShotEditor } from "@/app/adapters/primary/react/features/shots/viewModels/useShotEditor";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";

/** Asks for the yield that the scale could only estimate. It stays after the answer, so that no input moves. */
export function EstimatedYieldBanner({ editor }: { editor: ShotEditor }) {
	const grams = useWatch({ control: editor.form.control, name: "estimatedYieldGrams" });
	if (grams === null) return null;
	return (
		<Banner
			icon="alert-circle-outline"
			text="The scale couldn’t measure the yield. Enter it, or use the estimate."
			action={{ label: `Use ${grams} g`, onPress: () => editor.updateValues({ yield_g: String(grams) }) }}
		/>
	);
}
