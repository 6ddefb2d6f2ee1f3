import { StyleSheet, View } from "react-native";

import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { Mark } from "@/app/adapters/primary/react/ui/Mark";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import { AuthStatus } from "../components/AuthStatus";
import { CredentialFields } from "../components/CredentialFields";
import { useSignInForm } from "../viewModels/useSignInForm";

export function SignInScreen({ route }: ScreenProps<"SignIn">) {
	const { form, isSessionExpired, ...viewModel } = useSignInForm(route.params?.email);
	return (
		<FormScreen leading={isSessionExpired ? "close" : "none"} submitCount={form.formState.submitCount}>
			<View style={styles.brand}>
				<Mark />
				<Text role="heading" variant="display">
					Pucknote
				</Text>
				<Text tone="soft" align="center">
					{isSessionExpired
						? "Your changes are safe on this phone. Sign in with the same account to sync them."
						: "Every shot makes the next one better."}
				</Text>
			</View>
			<CredentialFields form={form} onSubmit={viewModel.submitPassword} />
			<AuthStatus {...viewModel.status} />
			<Button
				label="Sign in"
				isBusy={viewModel.isSigningIn}
				disabled={viewModel.isRequestingCode}
				onPress={viewModel.submitPassword}
				style={styles.submit}
			/>
			<Button
				variant="secondary"
				label="E-mail me a code"
				isBusy={viewModel.isRequestingCode}
				disabled={viewModel.isSigningIn}
				onPress={viewModel.submitEmail}
			/>
			<Button variant="link" label="Forgot password?" onPress={viewModel.openForgotPassword} />
			<Button
				variant="accent"
				label="Create account"
				onPress={viewModel.openCreateAccount}
				style={styles.createAccount}
			/>
			<Text variant="caption" tone="faint" align="center">
				Private by default. No ads, no tracking.
			</Text>
		</FormScreen>
	);
}

const styles = StyleSheet.create({
	brand: { alignItems: "center", gap: spacing.gap, marginTop: "auto", paddingBottom: spacing.margin },
	submit: { marginTop: spacing.sm },
	createAccount: { marginTop: "auto" },
});
