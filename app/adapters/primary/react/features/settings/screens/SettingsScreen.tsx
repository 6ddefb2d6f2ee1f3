import { ScaleSettingRow } from "@/app/adapters/primary/react/features/scale/components/ScaleSettingRow";
import { TdsSettingRow } from "@/app/adapters/primary/react/features/shots/components/TdsSettingRow";
import { TemperatureUnitRow } from "@/app/adapters/primary/react/features/shots/components/TemperatureUnitRow";
import { SyncStatusRow } from "@/app/adapters/primary/react/features/sync/components/SyncStatusRow";
import { InvitationCard } from "@/app/adapters/primary/react/features/team/components/InvitationCard";
import { OwnershipCard } from "@/app/adapters/primary/react/features/team/components/OwnershipCard";
import { RemovalNotice } from "@/app/adapters/primary/react/features/team/components/RemovalNotice";
import { describeMembers } from "@/app/adapters/primary/react/features/team/teamLabels";
import { TransferRows } from "@/app/adapters/primary/react/features/transfer/components/TransferRows";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { Avatar } from "@/app/adapters/primary/react/ui/Avatar";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";
import { formatCount } from "@/contract/counts";

import { CopyLogRow } from "../components/CopyLogRow";
import { SignOutRow } from "../components/SignOutRow";
import { useSettings } from "../viewModels/useSettings";

export function SettingsScreen() {
	const navigation = useStackNavigation();
	const {
		profile,
		newlyOwnedTeams,
		invitations,
		isUnlisted,
		teamName,
		membershipText,
		details,
		otherWorkspaces,
	} = useSettings();
	const userName = profile.display_name ?? profile.email;
	const openWorkspaces = () => navigation.navigate("Workspaces");
	return (
		<TabScreen title="Settings" hasWorkspaceChip={false}>
			<RemovalNotice />
			{invitations.map((invitation) => (
				<InvitationCard key={invitation.id} invitation={invitation} />
			))}
			{newlyOwnedTeams.map((team) => (
				<OwnershipCard key={team.id} team={team} />
			))}
			<ListGroup>
				<ListRow
					leading={<Avatar name={userName} />}
					title={userName}
					subtitle="Account details"
					onPress={() => navigation.navigate("Account")}
				/>
			</ListGroup>

			<SectionHeading title="Team" />
			{isUnlisted && (
				<Banner
					tone="danger"
					icon="alert-circle"
					text="The server was restored from a backup, so ask this team’s owner to invite you again. Until then, keep logging: the workspace stays on this phone, and you can export it."
				/>
			)}
			<ListGroup>
				<ListRow
					icon="home-outline"
					title={teamName}
					subtitle={membershipText}
					onPress={() => navigation.navigate("Team")}
				/>
				<ListRow
					icon="people-outline"
					title="Members"
					subtitle={details ? describeMembers(details) : "Who shares this workspace"}
					onPress={() => navigation.navigate("Members")}
				/>
				{otherWorkspaces.length > 0 && (
					<ListRow
						icon="swap-horizontal"
						title="Switch workspace"
						subtitle={formatCount(otherWorkspaces.length, "other workspace")}
						onPress={openWorkspaces}
					/>
				)}
			</ListGroup>

			<SectionHeading title="Sync" />
			<SyncStatusRow />

			<SectionHeading title="Workspace" />
			<TransferRows />

			<SectionHeading title="This phone" />
			<ListGroup>
				<TemperatureUnitRow />
				<TdsSettingRow />
				<ScaleSettingRow />
			</ListGroup>
			<ListGroup>
				<CopyLogRow />
				<SignOutRow />
			</ListGroup>
		</TabScreen>
	);
}
