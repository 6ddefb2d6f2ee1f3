import { TabScreen } from "@/app/adapters/primary/react/ui/TabScreen";

export function EquipmentScreen() {
	return <TabScreen title="Equipment">{null}</TabScreen>;
}
