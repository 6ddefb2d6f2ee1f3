import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import type { CodeRequest, SignInRequest } from "@/app/core/account/session.gateway";
import { requestCode } from "@/app/core/account/usecases/requestCode";
import { signIn } from "@/app/core/account/usecases/signIn";
import { describeError } from "@/app/core/errors/describeError";
import { hasErrorCode } from "@/app/core/errors/GatewayError";
import { CODE_LENGTH, confirmResetRequestSchema } from "@/contract/api/accounts";

import { isRetryableError, useAuthAction } from "./useAuthAction";

const resetFormSchema = confirmResetRequestSchema.omit({ challenge_id: true });
const codeOnlyFormSchema = resetFormSchema.extend({ password: z.string() });

const UNCONFIRMED_RESET_MESSAGE =
	"The server didn’t confirm, so your password may already have changed. Retry to finish.";

export interface CodeFormOptions {
	request: CodeRequest;
	initialChallengeId: string;
	onSignedIn?: () => void;
}

export function useCodeForm({ request, initialChallengeId, onSignedIn }: CodeFormOptions) {
	const dispatch = useAppDispatch();
	const { showToast } = useToast();
	const isReset = request.purpose === "reset";
	const [challengeId, setChallengeId] = useState(initialChallengeId);
	// The code field is uncontrolled, so a new key clears it.
	const [codeFieldKey, setCodeFieldKey] = useState(0);
	const hasUnansweredAttemptRef = useRef(false);
	const form = useForm({
		resolver: zodResolver(isReset ? resetFormSchema : codeOnlyFormSchema),
		defaultValues: { code: "", password: "" },
	});

	function clearCode() {
		form.setValue("code", "");
		form.clearErrors("code");
		setCodeFieldKey((key) => key + 1);
	}

	/** A sign-up or reset whose response was lost has consumed its code and set the password, which then signs in. */
	async function recoverLostAttempt(newPassword: string): Promise<boolean> {
		if (request.purpose === "signIn" || !hasUnansweredAttemptRef.current) return false;
		const password = request.purpose === "signUp" ? request.password : newPassword;
		try {
			await dispatch(signIn({ method: "password", email: request.email, password }));
			return true;
		} catch (error) {
			if (hasErrorCode(error, "wrong_credentials")) return false;
			throw error;
		}
	}

	const verifying = useAuthAction(async ({ code, password }: z.output<typeof resetFormSchema>) => {
		const signInRequest: SignInRequest = isReset
			? { method: "reset", challengeId, code, newPassword: password }
			: { method: "code", challengeId, code };
		try {
			await dispatch(signIn(signInRequest));
		} catch (error) {
			hasUnansweredAttemptRef.current ||= isRetryableError(error);
			if (!hasErrorCode(error, "invalid_code")) throw error;
			if (!(await recoverLostAttempt(password))) {
				clearCode();
				form.setError("code", { message: describeError(error) });
				return;
			}
		}
		if (isReset) showToast("Password changed");
		onSignedIn?.();
	});

	const resending = useAuthAction(async () => {
		verifying.clearError();
		setChallengeId(await dispatch(requestCode(request)));
		clearCode();
		showToast("Sent again. Use the latest message.");
	});

	async function submitCode() {
		resending.clearError();
		await form.handleSubmit(verifying.runAction)();
	}

	function changeCode(code: string) {
		form.setValue("code", code);
		form.clearErrors("code");
		if (code.length < CODE_LENGTH) return;
		if (isReset) form.setFocus("password");
		else void submitCode();
	}

	const errorMessage =
		isReset && verifying.status.canRetry ? UNCONFIRMED_RESET_MESSAGE : verifying.errorMessage;
	return {
		form,
		isReset,
		codeFieldKey,
		status: resending.error
			? { ...resending.status, onRetry: resending.runAction }
			: { ...verifying.status, errorMessage, onRetry: submitCode },
		isVerifying: verifying.isRunning,
		isResending: resending.isRunning,
		changeCode,
		submitCode,
		resendCode: resending.runAction,
	};
}
