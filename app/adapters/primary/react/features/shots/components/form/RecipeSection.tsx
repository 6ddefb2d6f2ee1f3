import { memo } from "react";
import { useWatch } from "react-hook-form";

import { Card } from "@/app/adapters/primary/react/ui/Card";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { Suggestion } from "@/app/core/dialIn/dialIn.model";

import type { ShotEditor } from "../../viewModels/useShotEditor";
import { GrindInput } from "./GrindInput";
import { MeasurementInput, TimeInput } from "./MeasurementInput";
import { RatioPill } from "./RatioPill";

interface RecipeSectionProps {
	editor: ShotEditor;
	inputNotes: Suggestion["inputNotes"];
}

export const RecipeSection = memo(function RecipeSection({ editor, inputNotes }: RecipeSectionProps) {
	const recipeSource = useWatch({ control: editor.form.control, name: "recipeSource" });
	return (
		<>
			<SectionHeading
				title={recipeSource ? `Recipe · ${recipeSource}` : "Recipe"}
				trailing={<RatioPill editor={editor} />}
			/>
			<Card>
				<MeasurementInput editor={editor} name="dose_g" note={inputNotes.dose_g} />
				<MeasurementInput editor={editor} name="yield_g" note={inputNotes.yield_g} />
				<TimeInput editor={editor} />
				<GrindInput editor={editor} note={inputNotes.grind} />
				<MeasurementInput editor={editor} name="temperature" />
			</Card>
		</>
	);
});
