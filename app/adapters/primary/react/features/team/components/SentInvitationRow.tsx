import { format } from "date-fns/format";

import { Button } from "@/app/adapters/primary/react/ui/Button";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import type { SentInvitation } from "@/app/core/team/team.model";

import { useInvitationWithdrawal } from "../viewModels/useInvitationWithdrawal";

type SentInvitationRowProps = { invitation: SentInvitation; isOwner: boolean; disabled: boolean };

export function SentInvitationRow({ invitation, isOwner, disabled }: SentInvitationRowProps) {
	const { runAction, isRunning } = useInvitationWithdrawal(invitation.id);
	return (
		<ListRow
			icon="mail-outline"
			title={invitation.email}
			subtitle={`Expires ${format(invitation.expires_at, "d MMM")}`}
			action={
				isOwner && (
					<Button
						variant="link"
						label="Withdraw"
						aria-label={`Withdraw the invitation to ${invitation.email}`}
						isBusy={isRunning}
						disabled={disabled}
						onPress={runAction}
					/>
				)
			}
		/>
	);
}
