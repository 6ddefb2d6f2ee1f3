import { useWorkspaces } from "@/app/adapters/primary/react/features/team/viewModels/useWorkspaces";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";

import { useIsSessionExpired } from "../viewModels/useIsSessionExpired";

/** If the server lost the expired session's account to a restore, only an export carries its journal over. */
export function ExportReminder() {
	const navigation = useStackNavigation();
	const [ownWorkspace, ...otherWorkspaces] = useWorkspaces();
	if (!useIsSessionExpired()) return null;
	return (
		<Banner
			icon="alert-circle-outline"
			text={`A new account starts empty. To bring this phone’s journal along, export ${otherWorkspaces.length > 0 ? "each workspace" : "it"} first.`}
			action={{ label: "Export", onPress: () => navigation.navigate("Export", { teamId: ownWorkspace?.id }) }}
		/>
	);
}
