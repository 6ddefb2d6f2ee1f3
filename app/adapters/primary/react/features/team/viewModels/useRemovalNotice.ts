import { useTemperatureUnit } from "@/app/adapters/primary/react/features/shots/viewModels/useTemperatureUnit";
import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { useConfirmation } from "@/app/adapters/primary/react/hooks/useConfirmation";
import { shareText } from "@/app/core/device/usecases/shareText";
import type { Shot } from "@/app/core/shots/shots.gateway";
import type { RemovedTeam } from "@/app/core/team/team.model";
import { teamQueries } from "@/app/core/team/team.queries";
import { selectReceivedInvitations } from "@/app/core/team/team.selector";
import { eraseRemovedWorkspace } from "@/app/core/team/usecases/eraseRemovedWorkspace";

import { formatShotsAsText } from "../formatShotsAsText";
import { describeLocalWork } from "../teamLabels";
import { useTeamRefresh } from "./useTeamRefresh";

// Android passes shared text through a 1 MB transaction buffer. This many shots fit with the longest notes.
const SHOTS_PER_MESSAGE = 100;

function splitIntoMessages(shots: Shot[]): Shot[][] {
	return Array.from({ length: Math.ceil(shots.length / SHOTS_PER_MESSAGE) }, (_value, index) =>
		shots.slice(index * SHOTS_PER_MESSAGE, (index + 1) * SHOTS_PER_MESSAGE),
	);
}

export function useRemovalNotice(team: RemovedTeam) {
	const dispatch = useAppDispatch();
	const unit = useTemperatureUnit();
	useTeamRefresh();
	const newInvitation = useAppSelector(selectReceivedInvitations).find(({ team_id }) => team_id === team.id);
	const workQuery = teamQueries.useGetLocalWorkQuery(team.id);
	const sending = useAsyncAction(
		(shots: Shot[]) => dispatch(shareText(formatShotsAsText(team.name, shots, unit))),
		"Your shots couldn’t be sent. Try again.",
	);
	const erasing = useAsyncAction(() => dispatch(eraseRemovedWorkspace(team.id)));
	// The notice appears unannounced, so a tap aimed at the tab bar must not erase local work.
	const confirmation = useConfirmation((teamId: string) => dispatch(eraseRemovedWorkspace(teamId)));
	const work = workQuery.data;
	const shotBatches = splitIntoMessages(work?.shots ?? []);
	const otherWork = work
		? describeLocalWork({ ...work, recordCount: work.recordCount - work.shots.length })
		: null;
	const hasLocalWork = shotBatches.length > 0 || otherWork !== null;

	return {
		newInvitation,
		workQuery,
		shotBatches,
		otherWork,
		confirmSheetProps: confirmation.sheetProps,
		sendShots: sending.runAction,
		eraseTeam: hasLocalWork ? () => confirmation.requestConfirmation(team.id) : erasing.runAction,
		isErasing: erasing.isRunning,
		errorMessage: erasing.errorMessage ?? sending.errorMessage,
	};
}
