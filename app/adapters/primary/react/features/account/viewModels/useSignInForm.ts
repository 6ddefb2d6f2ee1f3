import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { selectSession } from "@/app/core/account/account.selector";
import type { Credentials } from "@/app/core/account/session.gateway";
import { detectAccountDeletion } from "@/app/core/account/usecases/deletedAccounts";
import { requestCode } from "@/app/core/account/usecases/requestCode";
import { signIn } from "@/app/core/account/usecases/signIn";
import { emailSchema, signInRequestSchema } from "@/contract/api/accounts";

import { useAuthAction } from "./useAuthAction";

export function useSignInForm(suggestedEmail?: string) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const expiredSession = useAppSelector(selectSession);
	const form = useForm({
		resolver: zodResolver(signInRequestSchema),
		values: { email: suggestedEmail ?? expiredSession?.user.email ?? "", password: "" },
	});

	useEffect(() => void dispatch(detectAccountDeletion()), [dispatch]);

	const signingIn = useAuthAction((credentials: Credentials) =>
		dispatch(signIn({ method: "password", ...credentials })),
	);
	const requestingCode = useAuthAction(async (email: string) => {
		const challengeId = await dispatch(requestCode({ purpose: "signIn", email }));
		navigation.navigate("EnterCode", { purpose: "signIn", email, challengeId });
	});

	async function submitPassword() {
		requestingCode.clearError();
		await form.handleSubmit(signingIn.runAction)();
	}

	async function submitEmail() {
		signingIn.clearError();
		form.clearErrors("password");
		if (await form.trigger("email", { shouldFocus: true })) {
			await requestingCode.runAction(emailSchema.parse(form.getValues("email")));
		}
	}

	return {
		form,
		isSessionExpired: expiredSession !== null,
		status: requestingCode.error
			? { ...requestingCode.status, onRetry: submitEmail }
			: { ...signingIn.status, onRetry: submitPassword },
		isSigningIn: signingIn.isRunning,
		isRequestingCode: requestingCode.isRunning,
		submitPassword,
		submitEmail,
		openCreateAccount: () =>
			navigation.navigate("CreateAccount", { email: expiredSession ? "" : form.getValues("email") }),
		openForgotPassword: () => navigation.navigate("ForgotPassword", { email: form.getValues("email") }),
	};
}
