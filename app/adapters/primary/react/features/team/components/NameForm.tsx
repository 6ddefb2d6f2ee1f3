import { Button } from "@/app/adapters/primary/react/ui/Button";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import type { TextFieldProps } from "@/app/adapters/primary/react/ui/TextField";

import type { useNameForm } from "../viewModels/useNameForm";

type NameFormProps = {
	form: ReturnType<typeof useNameForm>;
	fieldProps: Pick<TextFieldProps, "label" | "hint" | "placeholder" | "autoCapitalize" | "autoComplete">;
	disabled: boolean;
};

export function NameForm({ form, fieldProps, disabled }: NameFormProps) {
	const { control, discardSheetProps, isSaving, errorMessage, submitForm } = form;
	return (
		<>
			<FormTextField
				control={control}
				name="name"
				{...fieldProps}
				returnKeyType="done"
				onSubmitEditing={submitForm}
			/>
			<FormError message={errorMessage} />
			<Button label="Save" isBusy={isSaving} disabled={disabled} onPress={submitForm} />
			<DiscardSheet {...discardSheetProps} />
		</>
	);
}
