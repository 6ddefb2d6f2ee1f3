import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { EmptyState } from "@/app/adapters/primary/react/ui/EmptyState";

import { useIsBagNeeded } from "../../viewModels/useShotList";

export function NoShotsState() {
	const navigation = useStackNavigation();
	const isBagNeeded = useIsBagNeeded();
	return (
		<EmptyState
			icon="cafe-outline"
			title="No shots yet — add a bag, then pull your first shot."
			action={
				isBagNeeded ? { label: "Add bag", onPress: () => navigation.navigate("BagForm", {}) } : undefined
			}
		/>
	);
}
