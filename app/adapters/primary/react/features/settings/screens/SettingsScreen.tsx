import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";

export function SettingsScreen() {
	return <TabScreen title="Settings">{null}</TabScreen>;
}
