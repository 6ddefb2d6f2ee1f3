import type { TextFieldProps } from "@/app/adapters/primary/react/ui/TextField";
import { PASSWORD_LIMITS } from "@/contract/limits";

const VERBATIM_INPUT_PROPS = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

export const EMAIL_INPUT_PROPS = {
	...VERBATIM_INPUT_PROPS,
	inputMode: "email",
} satisfies Partial<TextFieldProps>;

/** Password managers pair a password with the "username" field, not with an "email" one. */
export const USERNAME_INPUT_PROPS = {
	...EMAIL_INPUT_PROPS,
	autoComplete: "username",
} satisfies Partial<TextFieldProps>;

export const CURRENT_PASSWORD_INPUT_PROPS = {
	...VERBATIM_INPUT_PROPS,
	secureTextEntry: true,
	autoComplete: "current-password",
} satisfies Partial<TextFieldProps>;

export const NEW_PASSWORD_INPUT_PROPS = {
	...VERBATIM_INPUT_PROPS,
	secureTextEntry: true,
	autoComplete: "new-password",
	passwordRules: `minlength: ${PASSWORD_LIMITS.minLength}; maxlength: ${PASSWORD_LIMITS.maxLength};`,
	hint: `At least ${PASSWORD_LIMITS.minLength} characters`,
} satisfies Partial<TextFieldProps>;
