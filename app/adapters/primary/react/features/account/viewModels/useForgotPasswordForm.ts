import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { requestCode } from "@/app/core/account/usecases/requestCode";
import { emailRequestSchema } from "@/contract/api/accounts";

import { useAuthAction } from "./useAuthAction";

export function useForgotPasswordForm(initialEmail: string) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const form = useForm({ resolver: zodResolver(emailRequestSchema), defaultValues: { email: initialEmail } });

	const { runAction, isRunning, status } = useAuthAction(async ({ email }: { email: string }) => {
		const challengeId = await dispatch(requestCode({ purpose: "reset", email }));
		navigation.navigate("EnterCode", { purpose: "reset", email, challengeId });
	});

	return { form, status, isSubmitting: isRunning, submitForm: () => form.handleSubmit(runAction)() };
}
