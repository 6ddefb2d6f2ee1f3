import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import {
	selectIsJournalIncomplete,
	selectOtherWorkspaceSummaries,
	selectPendingCount,
	selectSyncPhase,
} from "@/app/core/sync/sync.selector";

import { formatReviewText } from "../syncTexts";

/** One notice for each workspace that has rejections or conflicts. Review lists those of the open one. */
function useReviewNotices() {
	const navigation = useStackNavigation();
	const reviewText = useAppSelector(({ sync }) => formatReviewText(sync));
	const reviewAction = { label: "Review", onPress: () => navigation.navigate("Review") };
	const switchAction = { label: "Switch", onPress: () => navigation.navigate("Workspaces") };
	const otherNotices = useAppSelector(selectOtherWorkspaceSummaries).flatMap((summary) => {
		const text = formatReviewText(summary);
		return text ? [{ key: summary.teamId, text: `${text} in “${summary.name}”`, action: switchAction }] : [];
	});
	return reviewText
		? [{ key: "open", text: reviewText, action: reviewAction }, ...otherNotices]
		: otherNotices;
}

export function useSyncStatus() {
	const navigation = useStackNavigation();
	return {
		phase: useAppSelector(selectSyncPhase),
		pendingCount: useAppSelector(selectPendingCount),
		isJournalIncomplete: useAppSelector(selectIsJournalIncomplete),
		progress: useAppSelector(({ sync }) => sync.progress),
		reviewNotices: useReviewNotices(),
		openSignIn: () => navigation.navigate("SignIn"),
	};
}

export type SyncStatusViewModel = ReturnType<typeof useSyncStatus>;
