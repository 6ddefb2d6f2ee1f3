import { FirstRun } from "@/app/adapters/primary/react/features/firstRun/components/FirstRun";
import { FirstSyncGate } from "@/app/adapters/primary/react/features/sync/components/FirstSyncGate";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";

import { useEmptyJournal } from "../../viewModels/useShotList";

export function NoShotsState() {
	const navigation = useStackNavigation();
	const { isBagNeeded } = useEmptyJournal();
	const action = isBagNeeded
		? ({ label: "Add bag", icon: "add", onPress: () => navigation.navigate("BagForm", {}) } as const)
		: undefined;
	return (
		<FirstSyncGate action={action}>
			<FirstRun />
		</FirstSyncGate>
	);
}
