import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { useDiscardGuard } from "@/app/adapters/primary/react/ui/useDiscardGuard";
import { inviteMember } from "@/app/core/team/usecases/manageTeam";
import { emailRequestSchema } from "@/contract/api/accounts";

export function useInviteForm() {
	const dispatch = useAppDispatch();
	const { showToast } = useToast();
	const form = useForm({
		resolver: zodResolver(emailRequestSchema),
		defaultValues: { email: "" },
		reValidateMode: "onSubmit",
	});
	const guard = useDiscardGuard(form.formState.isDirty);

	const { runAction, isRunning, errorMessage } = useAsyncAction(async ({ email }: { email: string }) => {
		await dispatch(inviteMember(email));
		form.resetField("email");
		// Open if the user pressed Back during the request.
		guard.sheetProps.onClose();
		showToast("Invitation sent");
	});

	return {
		control: form.control,
		discardSheetProps: guard.sheetProps,
		isSending: isRunning,
		errorMessage,
		submitForm: () => form.handleSubmit(runAction)(),
	};
}
