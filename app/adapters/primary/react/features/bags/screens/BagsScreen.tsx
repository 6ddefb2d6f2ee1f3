import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";

export function BagsScreen() {
	return <TabScreen title="Bags">{null}</TabScreen>;
}
