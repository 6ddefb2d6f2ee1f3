import { FirstSyncGate } from "@/app/adapters/primary/react/features/sync/components/FirstSyncGate";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";

import { useEmptyJournal } from "../../viewModels/useShotList";

export function NoShotsState() {
	const navigation = useStackNavigation();
	const { isBagNeeded } = useEmptyJournal();
	const action = isBagNeeded
		? ({ label: "Add bag", icon: "add", onPress: () => navigation.navigate("BagForm", {}) } as const)
		: undefined;
	return (
		<FirstSyncGate action={action}>
			<EmptyState
				icon="cafe-outline"
				title="No shots yet — add a bag, then pull your first shot."
				action={action}
			/>
		</FirstSyncGate>
	);
}
