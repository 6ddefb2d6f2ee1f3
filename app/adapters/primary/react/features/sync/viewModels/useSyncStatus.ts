import { useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { selectSyncPhase } from "@/app/core/sync/sync.selector";

import { formatReviewText } from "../syncTexts";

export function useSyncStatus() {
	const navigation = useStackNavigation();
	return {
		phase: useAppSelector(selectSyncPhase),
		pendingCount: useAppSelector(({ sync }) => sync.pendingCount),
		progress: useAppSelector(({ sync }) => sync.progress),
		reviewText: useAppSelector(({ sync }) => formatReviewText(sync)),
		openReview: () => navigation.navigate("Review"),
		openSignIn: () => navigation.navigate("SignIn"),
	};
}

export type SyncStatusViewModel = ReturnType<typeof useSyncStatus>;
