import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { selectSession } from "@/app/core/account/account.selector";
import type { Member } from "@/app/core/team/team.model";
import { removeMember } from "@/app/core/team/usecases/manageTeam";

export function useMemberList() {
	const dispatch = useAppDispatch();
	const { showToast } = useToast();
	const userId = useAppSelector((state) => selectSession(state)?.user.id);
	const removal = useConfirmation(async (member: Member) => {
		await dispatch(removeMember(member.id));
		showToast("Member removed");
	});
	return { userId, removal };
}
