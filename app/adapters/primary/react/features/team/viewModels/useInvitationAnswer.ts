import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { ReceivedInvitation } from "@/app/core/team/team.model";
import { acceptInvitation, deleteInvitation } from "@/app/core/team/usecases/manageTeam";
import { switchWorkspace } from "@/app/core/team/usecases/switchWorkspace";

/** Reports through toasts, because an answered or expired invitation's card unmounts. */
export function useInvitationAnswer(invitation: ReceivedInvitation) {
	const { id, team_id, team_name } = invitation;
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const runWithToast = useToastAction();

	const accepting = useAsyncAction(async () => {
		const hasJoined = await runWithToast(acceptInvitation(invitation), `You’ve joined “${team_name}”`);
		if (!hasJoined) return;
		// If pending work cannot sync, the switch is left to the Workspaces screen, which explains that.
		await dispatch(
			switchWorkspace({ id: team_id, name: team_name, role: "member" }, () => !navigation.isFocused()),
		);
	});
	const declining = useAsyncAction(async () => {
		await runWithToast(deleteInvitation(id), "Invitation declined");
	});

	return { accepting, declining };
}
