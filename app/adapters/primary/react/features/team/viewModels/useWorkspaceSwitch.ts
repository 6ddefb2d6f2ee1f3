import { useState } from "react";

import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { useToast } from "@/app/adapters/primary/react/ui/Toast";
import { openWorkspace, switchWorkspace } from "@/app/core/team/usecases/switchWorkspace";
import type { TeamSummary } from "@/contract/api/accounts";

export function useWorkspaceSwitch() {
	const dispatch = useAppDispatch();
	const navigation = useStackNavigation();
	const { showToast } = useToast();
	const [targetTeamId, setTargetTeamId] = useState<string | null>(null);
	const announceSwitch = (team: TeamSummary) => showToast(`You’re now in “${team.name}”`);

	const unsyncedSwitch = useConfirmation(async (team: TeamSummary) => {
		await dispatch(openWorkspace(team));
		announceSwitch(team);
	});

	const { runAction, isRunning } = useAsyncAction(async (team: TeamSummary) => {
		setTargetTeamId(team.id);
		try {
			// A switch unmounts every screen, so it is cancelled if the user has moved on to another.
			const outcome = await dispatch(switchWorkspace(team, () => !navigation.isFocused()));
			if (outcome === "switched") announceSwitch(team);
		} catch {
			unsyncedSwitch.requestConfirmation(team);
		}
	});

	return {
		selectWorkspace: runAction,
		busyTeamId: isRunning ? targetTeamId : null,
		unsyncedSheetProps: unsyncedSwitch.sheetProps,
	};
}
