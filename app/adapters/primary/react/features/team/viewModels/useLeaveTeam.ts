import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { selectOpenTeam } from "@/app/core/team/team.selector";
import { leaveTeam } from "@/app/core/team/usecases/leaveTeam";

import { useLocalWorkConfirmation } from "./useLocalWorkConfirmation";

export function useLeaveTeam(teamName: string) {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { showToast } = useToast();
	const teamId = useAppSelector((state) => selectOpenTeam(state)?.id);

	async function confirmLeaving() {
		const { isErased } = await dispatch(leaveTeam());
		showToast(`You’ve left “${teamName}”`);
		// The removal notice appears on the tabs after the next refresh.
		if (!isErased && navigation.isFocused()) navigation.goBack();
	}

	return useLocalWorkConfirmation(confirmLeaving, teamId);
}
