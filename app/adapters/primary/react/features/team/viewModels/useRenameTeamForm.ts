import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { useDiscardGuard } from "@/app/adapters/primary/react/ui/useDiscardGuard";
import { renameTeam } from "@/app/core/team/usecases/manageTeam";
import { renameTeamRequestSchema } from "@/contract/api/team";

export function useRenameTeamForm(teamName: string) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { showToast } = useToast();
	const form = useForm({
		resolver: zodResolver(renameTeamRequestSchema),
		values: { name: teamName },
		resetOptions: { keepDirtyValues: true },
	});
	const guard = useDiscardGuard(form.formState.isDirty);

	const { runAction, isRunning, errorMessage } = useAsyncAction(async ({ name }: { name: string }) => {
		await dispatch(renameTeam(name));
		showToast("Team renamed");
		guard.allowLeave();
		if (navigation.isFocused()) navigation.goBack();
	});

	return {
		control: form.control,
		discardSheetProps: guard.sheetProps,
		isSaving: isRunning,
		errorMessage,
		submitForm: () => form.handleSubmit(runAction)(),
	};
}
