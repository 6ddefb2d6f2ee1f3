import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";

import { AuthHeading } from "../components/AuthHeading";
import { AuthStatus } from "../components/AuthStatus";
import { CodeForm } from "../components/CodeForm";
import { CredentialFields } from "../components/CredentialFields";
import { ExportReminder } from "../components/ExportReminder";
import { useCreateAccountForm } from "../viewModels/useCreateAccountForm";

export function CreateAccountScreen({ route }: ScreenProps<"CreateAccount">) {
	const { form, codeStep, status, isSubmitting, submitForm, openSignIn } = useCreateAccountForm(
		route.params.email,
	);
	if (codeStep) {
		return (
			<CodeForm {...codeStep}>
				<Banner
					icon="information-circle-outline"
					text="Signed up with this address before? Then the message has no code."
					action={{ label: "Sign in", onPress: openSignIn }}
				/>
			</CodeForm>
		);
	}
	return (
		<FormScreen submitCount={form.formState.submitCount}>
			<AuthHeading
				title="Start your journal"
				message="It’s private, works offline and follows you to every phone you sign in on."
			/>
			<ExportReminder />
			<CredentialFields form={form} isNewAccount onSubmit={submitForm} />
			<AuthStatus {...status} onRetry={submitForm} />
			<Button label="Create account" isBusy={isSubmitting} onPress={submitForm} />
		</FormScreen>
	);
}
