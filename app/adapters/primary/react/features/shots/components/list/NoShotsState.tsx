import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";
import { LoadingState } from "@/app/adapters/primary/react/ui/LoadingState";

import { useEmptyJournal } from "../../viewModels/useShotList";

export function NoShotsState() {
	const navigation = useStackNavigation();
	const { isFirstSyncRunning, isBagNeeded } = useEmptyJournal();
	// On a new device, the journal is not known to be empty until it has been pulled.
	if (isFirstSyncRunning) return <LoadingState message="Fetching your journal…" />;
	return (
		<EmptyState
			icon="cafe-outline"
			title="No shots yet — add a bag, then pull your first shot."
			action={
				isBagNeeded
					? { label: "Add bag", icon: "add", onPress: () => navigation.navigate("BagForm", {}) }
					: undefined
			}
		/>
	);
}
