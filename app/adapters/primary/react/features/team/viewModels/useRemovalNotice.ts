import { useTemperatureUnit } from "@/app/adapters/primary/react/features/shots/viewModels/useTemperatureUnit";
import { useAppDispatch } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { shareText } from "@/app/core/device/usecases/shareText";
import type { Shot } from "@/app/core/shots/shots.gateway";
import type { RemovedTeam } from "@/app/core/team/team.model";
import { teamQueries } from "@/app/core/team/team.queries";
import { eraseRemovedTeam } from "@/app/core/team/usecases/eraseRemovedTeam";

import { formatShotsAsText } from "../formatShotsAsText";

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
	const shotsQuery = teamQueries.useListUnsyncedShotsQuery(team.id);
	const sending = useAsyncAction(
		(shots: Shot[]) => dispatch(shareText(formatShotsAsText(team.name, shots, unit))),
		"Your shots couldn’t be sent. Try again.",
	);
	const erasing = useAsyncAction(() => dispatch(eraseRemovedTeam(team.id)));

	return {
		shotsQuery,
		shotBatches: splitIntoMessages(shotsQuery.data ?? []),
		sendShots: sending.runAction,
		eraseTeam: erasing.runAction,
		isErasing: erasing.isRunning,
		errorMessage: erasing.errorMessage ?? sending.errorMessage,
	};
}
