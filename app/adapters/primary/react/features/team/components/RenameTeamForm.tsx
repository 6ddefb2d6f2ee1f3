import { Button } from "@/app/adapters/primary/react/ui/Button";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";

import { useRenameTeamForm } from "../viewModels/useRenameTeamForm";

export function RenameTeamForm({ teamName, disabled }: { teamName: string; disabled: boolean }) {
	const { control, discardSheetProps, isSaving, errorMessage, submitForm } = useRenameTeamForm(teamName);
	return (
		<>
			<FormTextField
				control={control}
				name="name"
				label="Team name"
				hint="Members and the people you invite see this name"
				returnKeyType="done"
				onSubmitEditing={submitForm}
			/>
			<FormError message={errorMessage} />
			<Button label="Save" isBusy={isSaving} disabled={disabled} onPress={submitForm} />
			<DiscardSheet {...discardSheetProps} />
		</>
	);
}
