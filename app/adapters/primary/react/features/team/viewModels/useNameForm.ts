import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { useDiscardGuard } from "@/app/adapters/primary/react/ui/useDiscardGuard";
import type { AppThunk } from "@/app/store/types";

interface NameFormOptions {
	currentName: string;
	nameSchema: z.ZodString;
	saveName: (name: string) => AppThunk<Promise<void>>;
	successMessage: string;
}

/** Saves a name on the server, and then closes the screen. */
export function useNameForm({ currentName, nameSchema, saveName, successMessage }: NameFormOptions) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { showToast } = useToast();
	const form = useForm({
		resolver: zodResolver(z.object({ name: nameSchema })),
		values: { name: currentName },
		resetOptions: { keepDirtyValues: true },
	});
	const guard = useDiscardGuard(form.formState.isDirty);

	const { runAction, isRunning, errorMessage } = useAsyncAction(async ({ name }: { name: string }) => {
		await dispatch(saveName(name));
		showToast(successMessage);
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
