import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";

import { AuthHeading } from "../components/AuthHeading";
import { AuthStatus } from "../components/AuthStatus";
import { CodeForm } from "../components/CodeForm";
import { NEW_PASSWORD_INPUT_PROPS, USERNAME_INPUT_PROPS } from "../components/inputProps";
import { useCreateAccountForm } from "../viewModels/useCreateAccountForm";

export function CreateAccountScreen({ route }: ScreenProps<"CreateAccount">) {
	const { form, codeStep, status, isSubmitting, submitForm } = useCreateAccountForm(route.params.email);
	if (codeStep) return <CodeForm {...codeStep} />;
	return (
		<FormScreen submitCount={form.formState.submitCount}>
			<AuthHeading
				title="Start your journal"
				message="It’s private, works offline and follows you to every phone you sign in on."
			/>
			<FormTextField
				control={form.control}
				name="email"
				label="E-mail"
				hint="We’ll send a code to confirm it"
				{...USERNAME_INPUT_PROPS}
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("password")}
			/>
			<FormTextField
				control={form.control}
				name="password"
				label="Password"
				{...NEW_PASSWORD_INPUT_PROPS}
				returnKeyType="go"
				onSubmitEditing={submitForm}
			/>
			<AuthStatus {...status} onRetry={submitForm} />
			<Button label="Create account" isBusy={isSubmitting} onPress={submitForm} />
		</FormScreen>
	);
}
