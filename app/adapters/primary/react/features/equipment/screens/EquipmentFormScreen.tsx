import { RecordLoader } from "@/app/adapters/primary/react/features/records/components/RecordLoader";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";

import { EquipmentForm } from "../components/EquipmentForm";
import { useInventory } from "../viewModels/useInventory";

export function EquipmentFormScreen({ route }: ScreenProps<"EquipmentForm">) {
	const { equipmentId, kind, returnTo } = route.params;
	const query = useInventory();
	if (!equipmentId) return <EquipmentForm item={null} defaultKind={kind} returnTo={returnTo} />;

	const currentItem = query.data && (query.data.equipment.find(({ id }) => id === equipmentId) ?? null);
	return (
		<RecordLoader noun="item" query={{ ...query, data: currentItem }}>
			{(item, isDeleted) => <EquipmentForm item={item} isDeleted={isDeleted} />}
		</RecordLoader>
	);
}
