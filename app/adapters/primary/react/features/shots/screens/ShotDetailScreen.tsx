import { CompleteBagPrompt } from "@/app/adapters/primary/react/features/bags/components/CompleteBagPrompt";
import { NextShotCard } from "@/app/adapters/primary/react/features/dialIn/components/NextShotCard";
import { useShotSuggestion } from "@/app/adapters/primary/react/features/dialIn/viewModels/useShotSuggestion";
import { ShotPhoto } from "@/app/adapters/primary/react/features/photos/components/ShotPhoto";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import type { Shot } from "@/app/core/shots/shots.gateway";

import { ShotActions } from "../components/detail/ShotActions";
import { ShotLinks } from "../components/detail/ShotLinks";
import { ShotSummaryCard } from "../components/detail/ShotSummaryCard";
import { TasteCard } from "../components/detail/TasteCard";
import { MissingShotState } from "../components/MissingShotState";
import { useShotDetail } from "../viewModels/useShotDetail";

export function ShotDetailScreen({ route }: ScreenProps<"ShotDetail">) {
	const { shotId } = route.params;
	const { title, shotQuery } = useShotDetail(shotId);
	return (
		// Saving a duplicate returns to this route with another shotId. The key resets the scroll position.
		<StackScreen key={shotId} title={title}>
			<QueryState query={shotQuery}>
				{(shot) => (shot ? <ShotDetail shot={shot} /> : <MissingShotState />)}
			</QueryState>
		</StackScreen>
	);
}

function ShotDetail({ shot }: { shot: Shot }) {
	return (
		<>
			<ShotSummaryCard shot={shot} />
			<ShotActions shot={shot} />
			<CompleteBagPrompt bagId={shot.bag_id} />
			<TasteCard shot={shot} />
			<AdviceAndFollowingSections shot={shot} />
		</>
	);
}

/** These render together, so the advice neither delays the summary nor moves the sections below it. */
function AdviceAndFollowingSections({ shot }: { shot: Shot }) {
	const { suggestion, isSettled } = useShotSuggestion(shot.id);
	if (!isSettled) return null;
	return (
		<>
			{suggestion && <NextShotCard bagId={shot.bag_id} suggestion={suggestion} />}
			{shot.photo && <ShotPhoto shotId={shot.id} photo={shot.photo} />}
			<ShotLinks shot={shot} />
		</>
	);
}
