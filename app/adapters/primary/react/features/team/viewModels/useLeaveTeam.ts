import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { leaveTeam } from "@/app/core/team/usecases/leaveTeam";

export function useLeaveTeam() {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { showToast } = useToast();

	return useConfirmation(async (teamName: string) => {
		const { isErased } = await dispatch(leaveTeam());
		showToast(`You’ve left “${teamName}”`);
		// The removal notice replaces the tabs, underneath this screen.
		if (!isErased && navigation.isFocused()) navigation.goBack();
	});
}
