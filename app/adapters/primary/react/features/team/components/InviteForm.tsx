import { EMAIL_INPUT_PROPS } from "@/app/adapters/primary/react/features/account/components/inputProps";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { DiscardSheet } from "@/app/adapters/primary/react/ui/DiscardSheet";
import { FormError } from "@/app/adapters/primary/react/ui/FormError";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";

import { useInviteForm } from "../viewModels/useInviteForm";

export function InviteForm({ disabled }: { disabled: boolean }) {
	const { control, discardSheetProps, isSending, errorMessage, submitForm } = useInviteForm();
	return (
		<>
			<SectionHeading title="Invite someone" />
			<FormTextField
				control={control}
				name="email"
				label="Their e-mail"
				hint="They can see and edit every bag, setup and shot in this workspace"
				{...EMAIL_INPUT_PROPS}
				autoComplete="off"
				returnKeyType="send"
				onSubmitEditing={submitForm}
			/>
			<FormError message={errorMessage} />
			<Button
				label="Send invitation"
				icon="mail-outline"
				isBusy={isSending}
				disabled={disabled}
				onPress={submitForm}
			/>
			<DiscardSheet
				{...discardSheetProps}
				title="Discard this invitation?"
				message={
					isSending ? "It’s being sent, and may arrive even if you leave now." : "It hasn’t been sent."
				}
			/>
		</>
	);
}
