import { FormScreen } from "@/app/adapters/primary/react/ui/FormScreen";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";

import { LeaveTeamRow } from "../components/LeaveTeamRow";
import { RefreshStatus } from "../components/RefreshStatus";
import { RenameTeamForm } from "../components/RenameTeamForm";
import { useTeam } from "../viewModels/useTeam";

export function TeamScreen() {
	const { teamName, isOwner, details, refresh } = useTeam();
	const owner = details?.members.find(({ role }) => role === "owner");
	return (
		<FormScreen title="Team">
			<RefreshStatus refresh={refresh} offlineMessage="Team changes need a connection" />
			{isOwner ? (
				<RenameTeamForm teamName={teamName} disabled={!refresh.canSendRequests} />
			) : (
				<>
					<ListGroup>
						<ListRow icon="home-outline" title={teamName} subtitle="Only the owner can rename the team" />
						{owner && <ListRow icon="key-outline" title={owner.email} subtitle="Owner" />}
					</ListGroup>
					<ListGroup>
						<LeaveTeamRow teamName={teamName} disabled={!refresh.canSendRequests} />
					</ListGroup>
				</>
			)}
		</FormScreen>
	);
}
