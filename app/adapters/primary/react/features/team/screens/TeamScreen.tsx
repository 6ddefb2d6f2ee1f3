import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { formatNameAndAddress } from "@/contract/people";

import { DeleteWorkspaceRow } from "../components/DeleteWorkspaceRow";
import { LeaveTeamRow } from "../components/LeaveTeamRow";
import { NameForm } from "../components/NameForm";
import { RefreshStatus } from "../components/RefreshStatus";
import { useRenameTeamForm } from "../viewModels/useRenameTeamForm";
import { useTeam } from "../viewModels/useTeam";

export function TeamScreen() {
	const { teamName, isOwner, isInherited, successor, details, refresh } = useTeam();
	const renameForm = useRenameTeamForm(teamName);
	const owner = details?.members.find(({ role }) => role === "owner");
	const disabled = !refresh.canSendRequests;
	return (
		<FormScreen title="Team" subtitle={null}>
			<RefreshStatus refresh={refresh} offlineMessage="Team changes need a connection" />
			{isOwner ? (
				<NameForm
					fieldProps={{ label: "Team name", hint: "Members and the people you invite see this name" }}
					form={renameForm}
					disabled={disabled}
				/>
			) : (
				<ListGroup>
					<ListRow icon="home-outline" title={teamName} subtitle="Only the owner can rename the team" />
					{owner && <ListRow icon="key-outline" title={formatNameAndAddress(owner)} subtitle="Owner" />}
				</ListGroup>
			)}
			{(!isOwner || isInherited) && (
				<ListGroup>
					{isOwner && !successor ? (
						<DeleteWorkspaceRow teamName={teamName} disabled={disabled} />
					) : (
						<LeaveTeamRow teamName={teamName} successor={successor} disabled={disabled} />
					)}
				</ListGroup>
			)}
		</FormScreen>
	);
}
