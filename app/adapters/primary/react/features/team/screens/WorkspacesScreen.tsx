import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { formatCount } from "@/contract/counts";

import { ROLE_LABELS } from "../teamLabels";
import { useWorkspaces } from "../viewModels/useWorkspaces";
import { useWorkspaceSwitch } from "../viewModels/useWorkspaceSwitch";

export function WorkspacesScreen() {
	const workspaces = useWorkspaces();
	const selectWorkspace = useWorkspaceSwitch();
	return (
		<StackScreen title="Workspaces">
			<ListGroup>
				{workspaces.map((workspace) => (
					<ListRow
						key={workspace.id}
						icon={workspace.member_count > 1 ? "people-outline" : "person-outline"}
						title={workspace.name}
						subtitle={[
							workspace.hasLostAccess
								? "On this phone only"
								: `${ROLE_LABELS[workspace.role]} · ${formatCount(workspace.member_count, "member")}`,
							workspace.unsyncedWork && `${workspace.unsyncedWork} waiting to sync`,
						]
							.filter(Boolean)
							.join(" · ")}
						trailing={workspace.isOpen && <Pill label="Current" tone="crema" icon="checkmark" />}
						onPress={workspace.isOpen ? undefined : () => selectWorkspace(workspace)}
					/>
				))}
			</ListGroup>
			<Text variant="detail" tone="faint">
				Each workspace has its own bags, equipment and shots. Your changes sync whichever one is open.
			</Text>
		</StackScreen>
	);
}
