import { RecordLoader } from "@/app/adapters/primary/react/features/records/components/RecordLoader";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { EquipmentForm } from "../components/EquipmentForm";
import { useEquipmentItem } from "../viewModels/useInventory";

export function EquipmentFormScreen({ route }: ScreenProps<"EquipmentForm">) {
	const { equipmentId, kind, returnTo } = route.params;
	const query = useEquipmentItem(equipmentId);
	if (!equipmentId) return <EquipmentForm item={null} defaultKind={kind} returnTo={returnTo} />;

	return (
		<RecordLoader noun="item" query={query}>
			{(item, isDeleted) => <EquipmentForm item={item} isDeleted={isDeleted} />}
		</RecordLoader>
	);
}
