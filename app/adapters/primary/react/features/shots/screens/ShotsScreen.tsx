import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";

export function ShotsScreen() {
	return <TabScreen title="Shots">{null}</TabScreen>;
}
