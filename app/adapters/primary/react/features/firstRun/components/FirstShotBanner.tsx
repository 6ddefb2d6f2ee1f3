import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { Banner } from "@/app/adapters/primary/react/ui/Banner";

import { useHasNoShots } from "../viewModels/useHasNoShots";

/** Leads from a bag that was added on the Bags tab to the starting recipe. */
export function FirstShotBanner() {
	const navigation = useStackNavigation();
	const hasNoShots = useHasNoShots();
	if (!hasNoShots) return null;
	return (
		<Banner
			icon="cafe-outline"
			text="Your coffee is ready."
			action={{
				label: "On to your first shot",
				onPress: () => navigation.navigate("Tabs", { screen: "Shots" }),
			}}
		/>
	);
}
