import { useNameForm } from "@/app/adapters/primary/react/features/team/viewModels/useNameForm";
import { saveDisplayName } from "@/app/core/account/usecases/saveDisplayName";
import { displayNameSchema } from "@/contract/api/accounts";

export function useDisplayNameForm(displayName: string | null) {
	return useNameForm({
		currentName: displayName ?? "",
		nameSchema: displayNameSchema,
		saveName: saveDisplayName,
		successMessage: "Name saved",
	});
}
