import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";

import { AuthHeading } from "../components/AuthHeading";
import { AuthStatus } from "../components/AuthStatus";
import { USERNAME_INPUT_PROPS } from "../components/inputProps";
import { useForgotPasswordForm } from "../viewModels/useForgotPasswordForm";

export function ForgotPasswordScreen({ route }: ScreenProps<"ForgotPassword">) {
	const { form, status, isSubmitting, submitForm } = useForgotPasswordForm(route.params.email);
	return (
		<FormScreen submitCount={form.formState.submitCount}>
			<AuthHeading
				title="Reset your password"
				message="We’ll e-mail you a code, and you choose a new password. Your journal stays as it is."
			/>
			<FormTextField
				control={form.control}
				name="email"
				label="E-mail"
				{...USERNAME_INPUT_PROPS}
				returnKeyType="send"
				onSubmitEditing={submitForm}
			/>
			<AuthStatus {...status} onRetry={submitForm} />
			<Button label="Send code" isBusy={isSubmitting} onPress={submitForm} />
		</FormScreen>
	);
}
