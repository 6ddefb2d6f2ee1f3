import type { ReactNode } from "react";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { CodeRequest } from "@/app/core/account/session.gateway";

import { type CodeFormOptions, useCodeForm } from "../viewModels/useCodeForm";
import { AuthHeading } from "./AuthHeading";
import { AuthStatus } from "./AuthStatus";
import { CodeField } from "./CodeField";
import { NEW_PASSWORD_INPUT_PROPS } from "./inputProps";

// The server answers known and unknown addresses alike, so neither message can promise a code.
function describeDelivery({ purpose, email }: CodeRequest): string {
	return purpose === "signUp"
		? `We’ve sent a message to ${email}. Enter its code to create your account.`
		: `If ${email} has an account, a code is on its way.`;
}

interface CodeFormProps extends CodeFormOptions {
	/** Replaces the default, for an address that is known to have an account. */
	message?: string;
	children?: ReactNode;
}

export function CodeForm({ message, children, ...options }: CodeFormProps) {
	const { form, isReset, ...viewModel } = useCodeForm(options);
	return (
		<FormScreen submitCount={form.formState.submitCount}>
			<AuthHeading title="Check your e-mail" message={message ?? describeDelivery(options.request)} />
			<CodeField
				key={viewModel.codeFieldKey}
				onChange={viewModel.changeCode}
				error={form.formState.errors.code?.message}
			/>
			{isReset && (
				<FormTextField
					control={form.control}
					name="password"
					label="New password"
					{...NEW_PASSWORD_INPUT_PROPS}
					returnKeyType="go"
					onSubmitEditing={viewModel.submitCode}
				/>
			)}
			<AuthStatus {...viewModel.status} />
			<Button
				label={isReset ? "Set new password" : "Continue"}
				isBusy={viewModel.isVerifying}
				onPress={viewModel.submitCode}
			/>
			<Button
				variant="link"
				label="Resend code"
				isBusy={viewModel.isResending}
				disabled={viewModel.isVerifying}
				onPress={viewModel.resendCode}
			/>
			<Text variant="caption" tone="faint" align="center">
				Nothing after a minute? Look in your spam folder.
			</Text>
			{children}
		</FormScreen>
	);
}
