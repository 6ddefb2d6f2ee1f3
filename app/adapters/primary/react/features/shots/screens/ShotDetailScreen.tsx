import { CompleteBagPrompt } from "@/app/adapters/primary/react/features/bags/components/CompleteBagPrompt";
import { useBag } from "@/app/adapters/primary/react/features/bags/viewModels/useBag";
import { ShotCurveCard } from "@/app/adapters/primary/react/features/curves/components/ShotCurveCard";
import { AdviceErrorBanner } from "@/app/adapters/primary/react/features/dialIn/components/AdviceErrorBanner";
import { NextShotCard } from "@/app/adapters/primary/react/features/dialIn/components/NextShotCard";
import { useShotSuggestion } from "@/app/adapters/primary/react/features/dialIn/viewModels/useShotSuggestion";
import { RecordPhoto } from "@/app/adapters/primary/react/features/photos/components/RecordPhoto";
import { DeletedRecordState } from "@/app/adapters/primary/react/features/records/components/DeletedRecordState";
import { TasteQuestionCard } from "@/app/adapters/primary/react/features/taste/components/TasteQuestionCard";
import { useOpenScreen } from "@/app/adapters/primary/react/hooks/useOpenScreen";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { DeferredContent } from "@/app/adapters/primary/react/ui/DeferredContent";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import type { Bag } from "@/app/core/bags/bags.gateway";
import type { Shot } from "@/app/core/shots/shots.gateway";

import { ShotActions } from "../components/detail/ShotActions";
import { ShotLinks } from "../components/detail/ShotLinks";
import { ShotSummaryCard } from "../components/detail/ShotSummaryCard";
import { TasteCard } from "../components/detail/TasteCard";
import { useShotDetail } from "../viewModels/useShotDetail";

export function ShotDetailScreen({ route }: ScreenProps<"ShotDetail">) {
	const { shotId } = route.params;
	const { title, shotQuery } = useShotDetail(shotId);
	return (
		// Saving a duplicate returns to this route with another shotId. The key resets the scroll position.
		<StackScreen key={shotId} title={title}>
			<QueryState query={shotQuery}>
				{(shot) => (shot ? <ShotDetail shot={shot} /> : <DeletedRecordState noun="shot" />)}
			</QueryState>
		</StackScreen>
	);
}

/** Waits for the bag, because its roaster and age change the summary's height. */
function ShotDetail({ shot }: { shot: Shot }) {
	const { bag, isLoading: isBagLoading } = useBag(shot.bag_id);
	if (isBagLoading) return null;
	return (
		<>
			<ShotSummaryCard shot={shot} bag={bag} />
			<TasteQuestionCard shot={shot} />
			<AdviceAndFollowingSections shot={shot} bag={bag} />
		</>
	);
}

/** The sections wait for the advice, so that it neither delays the summary nor moves them. */
function AdviceAndFollowingSections({ shot, bag }: { shot: Shot; bag: Bag | null | undefined }) {
	const { openComparison } = useOpenScreen();
	const { suggestion, hasError, isSettled, refetch } = useShotSuggestion(shot.id);
	if (!isSettled) return null;
	return (
		<>
			{hasError && <AdviceErrorBanner onRetry={refetch} />}
			{suggestion && suggestion.kind !== "recordTaste" && (
				<NextShotCard bagId={shot.bag_id} suggestion={suggestion} />
			)}
			{bag && <CompleteBagPrompt bag={bag} />}
			<DeferredContent>
				{shot.curve && <ShotCurveCard shot={shot} />}
				<ShotActions shot={shot} />
				<TasteCard shot={shot} />
				{shot.photo && <RecordPhoto label="Shot photo" photo={shot.photo} />}
				<ShotLinks shot={shot} />
				<Button
					variant="secondary"
					icon="git-compare-outline"
					label="Compare with another shot"
					onPress={() => openComparison(shot.id)}
				/>
			</DeferredContent>
		</>
	);
}
