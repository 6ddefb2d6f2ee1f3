import type { UseFormReturn } from "react-hook-form";

import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import type { Credentials } from "@/app/core/account/session.gateway";

import { CURRENT_PASSWORD_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS, USERNAME_INPUT_PROPS } from "./inputProps";

type CredentialFieldsProps = {
	form: UseFormReturn<Credentials>;
	isNewAccount?: boolean;
	onSubmit: () => void;
};

export function CredentialFields({ form, isNewAccount = false, onSubmit }: CredentialFieldsProps) {
	return (
		<>
			<FormTextField
				control={form.control}
				name="email"
				label="E-mail"
				hint={isNewAccount ? "We’ll send a code to confirm it" : undefined}
				{...USERNAME_INPUT_PROPS}
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("password")}
			/>
			<FormTextField
				control={form.control}
				name="password"
				label="Password"
				{...(isNewAccount ? NEW_PASSWORD_INPUT_PROPS : CURRENT_PASSWORD_INPUT_PROPS)}
				returnKeyType="go"
				onSubmitEditing={onSubmit}
			/>
		</>
	);
}
