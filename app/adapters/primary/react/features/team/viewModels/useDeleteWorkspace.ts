import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { deleteWorkspace } from "@/app/core/team/usecases/manageTeam";

export function useDeleteWorkspace() {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { showToast } = useToast();

	const confirmation = useConfirmation(async (teamName: string) => {
		await dispatch(deleteWorkspace());
		showToast(`“${teamName}” has been deleted`);
	});

	function openExport() {
		confirmation.sheetProps.onClose();
		navigation.navigate("Export");
	}

	return { ...confirmation, openExport };
}
