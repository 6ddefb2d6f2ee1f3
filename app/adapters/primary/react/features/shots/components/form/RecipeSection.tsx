import { memo } from "react";
import { useWatch } from "react-hook-form";

import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import type { Suggestion } from "@/app/core/dialIn/dialIn.model";
import {
	getTemperatureScale,
	RECIPE_SCALES,
	stepMeasurement,
	type StepperScale,
} from "@/app/core/shots/measurements";
import { parseDecimal } from "@/contract/decimal";
import { formatRatio } from "@/contract/ratio";

import { type RecipeTextInputName, useRecipeInput } from "../../viewModels/useRecipeInput";
import type { ShotEditor } from "../../viewModels/useShotEditor";
import { GrindInput } from "./GrindInput";
import { ShotTimer } from "./ShotTimer";
import { Stepper } from "./Stepper";

interface RecipeSectionProps {
	editor: ShotEditor;
	inputNotes: Suggestion["inputNotes"];
}

export const RecipeSection = memo(function RecipeSection({ editor, inputNotes }: RecipeSectionProps) {
	const temperatureScale = getTemperatureScale(editor.temperatureUnit);
	return (
		<>
			<RecipeHeading editor={editor} />
			<Card>
				<MeasurementInput
					editor={editor}
					name="dose_g"
					label="Dose"
					scale={RECIPE_SCALES.dose_g}
					note={inputNotes.dose_g}
				/>
				<MeasurementInput
					editor={editor}
					name="yield_g"
					label="Yield"
					scale={RECIPE_SCALES.yield_g}
					note={inputNotes.yield_g}
				/>
				<TimeInput editor={editor} />
				<GrindInput editor={editor} note={inputNotes.grind} />
				<MeasurementInput editor={editor} name="temperature" label="Water" scale={temperatureScale} />
				<ShotTimer editor={editor} />
			</Card>
		</>
	);
});

function RecipeHeading({ editor }: { editor: ShotEditor }) {
	const [doseText, yieldText, recipeSource] = useWatch({
		control: editor.form.control,
		name: ["dose_g", "yield_g", "recipeSource"],
	});
	const dose_g = parseDecimal(doseText, "g");
	const yield_g = parseDecimal(yieldText, "g");
	const ratio = dose_g && yield_g ? formatRatio({ dose_g, yield_g }) : "1:–";
	return (
		<SectionHeading
			title={recipeSource ? `Recipe · ${recipeSource}` : "Recipe"}
			trailing={<Pill tone="crema" label={ratio} />}
		/>
	);
}

function TimeInput({ editor }: { editor: ShotEditor }) {
	const timeSource = useWatch({ control: editor.form.control, name: "time_source" });
	const caveat = timeSource === "carried_over" ? "carried over" : undefined;
	return (
		<MeasurementInput
			editor={editor}
			name="time_s"
			label="Time"
			scale={RECIPE_SCALES.time_s}
			caveat={caveat}
		/>
	);
}

interface MeasurementInputProps {
	editor: ShotEditor;
	name: RecipeTextInputName;
	label: string;
	scale: StepperScale;
	note?: string;
	caveat?: string;
}

function MeasurementInput({ editor, name, scale, ...stepperProps }: MeasurementInputProps) {
	const { text, error, setText } = useRecipeInput(editor, name);
	return (
		<Stepper
			{...stepperProps}
			unit={scale.unit}
			text={text}
			error={error}
			onChangeText={setText}
			computeStep={(direction) => stepMeasurement(text, direction, scale)}
		/>
	);
}
