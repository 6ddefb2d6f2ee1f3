import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useToastAction } from "@/app/adapters/primary/react/hooks/useToastAction";
import { deleteInvitation } from "@/app/core/team/usecases/manageTeam";

export function useInvitationWithdrawal(invitationId: string) {
	const runWithToast = useToastAction();
	return useAsyncAction(async () => {
		await runWithToast(deleteInvitation(invitationId), "Invitation withdrawn");
	});
}
