import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import type { ReceivedInvitation } from "@/app/core/team/team.model";
import { acceptInvitation, deleteInvitation } from "@/app/core/team/usecases/manageTeam";
import { openWorkspace } from "@/app/core/team/usecases/openWorkspace";

/** Reports through toasts, because an answered or expired invitation's card unmounts. */
export function useInvitationAnswer(invitation: ReceivedInvitation) {
	const { id, team_id, team_name } = invitation;
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const runWithToast = useToastAction();

	const accepting = useAsyncAction(async () => {
		const hasJoined = await runWithToast(acceptInvitation(invitation), `You’ve joined “${team_name}”`);
		// A switch unmounts every screen, so it is skipped if the user has moved on to another.
		if (hasJoined && navigation.isFocused()) {
			await dispatch(openWorkspace({ id: team_id, name: team_name, role: "member" }));
		}
	});
	const declining = useAsyncAction(async () => {
		await runWithToast(deleteInvitation(id), "Invitation declined");
	});

	return { accepting, declining };
}
