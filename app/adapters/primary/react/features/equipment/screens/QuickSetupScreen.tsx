import { RecordFormScreen } from "@/app/adapters/primary/react/features/records/components/RecordFormScreen";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";

import { useQuickSetupForm } from "../viewModels/useQuickSetupForm";

export function QuickSetupScreen() {
	const { form, submission, hasBuiltInGrinder, toggleBuiltInGrinder } = useQuickSetupForm();
	const nameFieldProps = { control: form.control, autoCapitalize: "words", autoCorrect: false } as const;
	return (
		<RecordFormScreen noun="setup" isNew submission={submission}>
			<FormTextField
				{...nameFieldProps}
				autoFocus
				name="machine"
				label="Machine"
				placeholder="e.g. Gaggia Classic"
				enterKeyHint={hasBuiltInGrinder ? "done" : "next"}
				submitBehavior="submit"
				onSubmitEditing={hasBuiltInGrinder ? submission.submitForm : () => form.setFocus("grinder")}
			/>
			<WrapRow variant="chips">
				<Chip
					label="It has a built-in grinder"
					icon={hasBuiltInGrinder ? "checkbox" : "square-outline"}
					isSelected={hasBuiltInGrinder}
					onPress={toggleBuiltInGrinder}
				/>
			</WrapRow>
			{!hasBuiltInGrinder && (
				<FormTextField
					{...nameFieldProps}
					name="grinder"
					label="Grinder"
					placeholder="e.g. Eureka Mignon"
					enterKeyHint="done"
					onSubmitEditing={submission.submitForm}
				/>
			)}
			<Text variant="detail" tone="soft">
				Pucknote learns how far to move your grinder from the shots that you pull with it. Baskets and
				accessories can be added later, under Equipment.
			</Text>
		</RecordFormScreen>
	);
}
