import { zodResolver } from "@hookform/resolvers/zod";
import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { CodeRequest, Credentials } from "@/app/core/account/session.gateway";
import { requestCode } from "@/app/core/account/usecases/requestCode";
import { signUpRequestSchema } from "@/contract/api/accounts";

import { useAuthAction } from "./useAuthAction";
import type { CodeFormOptions } from "./useCodeForm";

export function useCreateAccountForm(initialEmail: string) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	// Screen state and not a route: Resend needs the password, which must stay out of the navigation state.
	const [codeStep, setCodeStep] = useState<CodeFormOptions | null>(null);
	const form = useForm({
		resolver: zodResolver(signUpRequestSchema),
		defaultValues: { email: initialEmail, password: "" },
	});

	// Back returns from the code to the form. Only `openSignIn` leaves the screen.
	usePreventRemove(codeStep !== null, ({ data: { action } }) => {
		if (action.type === "POP_TO") navigation.dispatch(action);
		else setCodeStep(null);
	});

	const { runAction, isRunning, status } = useAuthAction(async (credentials: Credentials) => {
		const request: CodeRequest = { purpose: "signUp", ...credentials };
		setCodeStep({ request, initialChallengeId: await dispatch(requestCode(request)) });
	});

	return {
		form,
		codeStep,
		status,
		isSubmitting: isRunning,
		openSignIn: () => navigation.popTo("SignIn", { email: form.getValues("email") }),
		submitForm: () => form.handleSubmit(runAction)(),
	};
}
