import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { LoadingState } from "@/app/adapters/primary/react/ui/LoadingState";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import { InviteForm } from "../components/InviteForm";
import { MemberList } from "../components/MemberList";
import { RefreshStatus } from "../components/RefreshStatus";
import { SentInvitationRow } from "../components/SentInvitationRow";
import { useTeam } from "../viewModels/useTeam";

export function MembersScreen() {
	const { isOwner, details, refresh } = useTeam();
	const disabled = !refresh.canSendRequests;
	return (
		<FormScreen title="Members">
			<RefreshStatus
				refresh={refresh}
				offlineMessage={details ? "Team changes need a connection" : "Connect to see who is in this team"}
			/>
			{!details && refresh.isRefreshing && <LoadingState />}
			{details && <MemberList members={details.members} isOwner={isOwner} disabled={disabled} />}
			{details && details.invitations.length > 0 && (
				<>
					<SectionHeading title="Invited" />
					<ListGroup>
						{details.invitations.map((invitation) => (
							<SentInvitationRow
								key={invitation.id}
								invitation={invitation}
								isOwner={isOwner}
								disabled={disabled}
							/>
						))}
					</ListGroup>
				</>
			)}
			{isOwner ? (
				<InviteForm disabled={disabled} />
			) : (
				<Text variant="detail" tone="faint">
					Only the owner can invite or remove members.
				</Text>
			)}
		</FormScreen>
	);
}
