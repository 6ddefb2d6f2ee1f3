import { useController } from "react-hook-form";
import type { KeyboardTypeOptions } from "react-native";

import { FieldRow } from "@/app/adapters/primary/react/features/bags/components/FieldRow";
import { RecordFormScreen } from "@/app/adapters/primary/react/features/records/components/RecordFormScreen";
import { Field } from "@/app/adapters/primary/react/ui/Field";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { GrinderDetail } from "@/app/core/grinders/grinders.queries";
import { DIAL_FIELD_DEFINITIONS } from "@/contract/dial";

import { useDialForm } from "../viewModels/useDialForm";

const FINER_OPTIONS = [
	{ value: "lower", label: "Lower" },
	{ value: "higher", label: "Higher" },
	{ value: "", label: "Not sure" },
];

export function DialForm({ detail }: { detail: GrinderDetail }) {
	const { form, submission, placeholders } = useDialForm(detail);
	const { field: finerField } = useController({ control: form.control, name: "dial_finer" });
	const { notation } = detail.dial;
	const settingKeyboardType = notation === "lettered" ? "numbers-and-punctuation" : "decimal-pad";

	const renderInput = (name: keyof typeof placeholders, keyboardType: KeyboardTypeOptions) => (
		<FormTextField
			control={form.control}
			name={name}
			label={DIAL_FIELD_DEFINITIONS[name].label}
			placeholder={placeholders[name]}
			keyboardType={keyboardType}
			autoCapitalize={notation === "lettered" ? "characters" : "none"}
			autoCorrect={false}
			enterKeyHint="done"
		/>
	);

	return (
		<RecordFormScreen noun="dial" isNew={false} submission={submission}>
			<Text tone="soft">
				Advice only names settings that this dial has. What you leave blank is worked out from your shots.
			</Text>
			<FieldRow>
				{renderInput("dial_min", settingKeyboardType)}
				{renderInput("dial_max", settingKeyboardType)}
			</FieldRow>
			<FieldRow>
				{notation === "number" && renderInput("dial_step", "decimal-pad")}
				{notation === "lettered" && renderInput("dial_last_letter", "default")}
				{notation === "dotted" && renderInput("dial_numbers_per_turn", "number-pad")}
				{notation === "dotted" && renderInput("dial_clicks_per_number", "number-pad")}
			</FieldRow>
			<Field label="Finer is">
				<SegmentedControl
					label="Finer is"
					optionRole="radio"
					options={FINER_OPTIONS}
					value={finerField.value}
					onChange={finerField.onChange}
				/>
			</Field>
		</RecordFormScreen>
	);
}
