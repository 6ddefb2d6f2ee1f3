import { CareCard } from "@/app/adapters/primary/react/features/care/components/CareCard";
import { DeletedRecordState } from "@/app/adapters/primary/react/features/records/components/DeletedRecordState";
import type { ScreenProps } from "@/app/adapters/primary/react/navigation/routes";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { QueryState } from "@/app/adapters/primary/react/ui/QueryState";
import { StackScreen } from "@/app/adapters/primary/react/ui/StackScreen";
import { formatCount } from "@/contract/counts";

import { EquipmentSummaryCard } from "../components/EquipmentSummaryCard";
import { KIND_PRESENTATION } from "../equipmentKinds";
import { useEquipmentItem } from "../viewModels/useInventory";

export function EquipmentDetailScreen({ route, navigation }: ScreenProps<"EquipmentDetail">) {
	const { equipmentId } = route.params;
	const query = useEquipmentItem(equipmentId);
	const editItem = () => navigation.navigate("EquipmentForm", { equipmentId });
	return (
		<StackScreen
			title={query.data ? KIND_PRESENTATION[query.data.kind].label : undefined}
			trailing={query.data && <IconButton icon="create-outline" label="Edit item" onPress={editItem} />}
		>
			<QueryState query={query} errorTitle="This item couldn’t be loaded">
				{(item) =>
					item ? (
						<>
							<EquipmentSummaryCard item={item} usageText={formatCount(item.shotCount, "shot")} />
							<CareCard item={item} />
						</>
					) : (
						<DeletedRecordState noun="item" />
					)
				}
			</QueryState>
		</StackScreen>
	);
}
