import { useWatch } from "react-hook-form";

import { getTemperatureScale, RECIPE_SCALES, stepMeasurement } from "@/app/core/shots/measurements";

import { useRecipeInput } from "../../viewModels/useRecipeInput";
import type { ShotEditor } from "../../viewModels/useShotEditor";
import { Stepper } from "./Stepper";

const INPUT_TEXTS = {
	dose_g: { label: "Dose", hint: "coffee in" },
	yield_g: { label: "Yield", hint: "espresso out" },
	time_s: { label: "Time", hint: "pump on to off" },
	temperature: { label: "Temperature", hint: "optional" },
};

interface MeasurementInputProps {
	editor: ShotEditor;
	name: keyof typeof INPUT_TEXTS;
	note?: string;
	caveat?: string;
}

export function MeasurementInput({ editor, name, ...stepperProps }: MeasurementInputProps) {
	const { text, error, setText, setSteppedText } = useRecipeInput(editor, name);
	const scale = name === "temperature" ? getTemperatureScale(editor.temperatureUnit) : RECIPE_SCALES[name];
	return (
		<Stepper
			{...INPUT_TEXTS[name]}
			{...stepperProps}
			unit={scale.unit}
			placeholder="–"
			text={text}
			error={error}
			onChangeText={setText}
			onStep={setSteppedText}
			computeStep={(direction) => stepMeasurement(text, direction, scale)}
		/>
	);
}

const TIME_CAVEATS = new Map([
	["carried_over", "carried over"],
	["first_drip", "from first drip"],
]);

export function TimeInput({ editor }: { editor: ShotEditor }) {
	const timeSource = useWatch({ control: editor.form.control, name: "time_source" });
	const caveat = TIME_CAVEATS.get(timeSource ?? "");
	return <MeasurementInput editor={editor} name="time_s" caveat={caveat} />;
}
