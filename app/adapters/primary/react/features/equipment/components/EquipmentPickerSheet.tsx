import { useIsJournalIncomplete } from "@/app/adapters/primary/react/features/sync/viewModels/useFirstSyncStatus";
import { useStackNavigation } from "@/app/adapters/primary/react/navigation/useStackNavigation";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import type { Equipment } from "@/app/core/equipment/equipment.gateway";
import { listActiveEquipment } from "@/app/core/equipment/equipmentLists";
import { type EquipmentKind, formatEquipmentName } from "@/contract/equipment";

interface EquipmentPickerSheetProps {
	isOpen: boolean;
	onClose: () => void;
	kind: EquipmentKind;
	equipment: Equipment[];
	selectedIds: (string | null)[];
	onSelect: (equipmentId: string) => void;
}

export function EquipmentPickerSheet({
	kind,
	equipment,
	selectedIds,
	...sheetProps
}: EquipmentPickerSheetProps) {
	const navigation = useStackNavigation();
	const isJournalIncomplete = useIsJournalIncomplete();
	const isMultiple = kind === "accessory";
	return (
		<PickerSheet
			{...sheetProps}
			isMultiple={isMultiple}
			title={isMultiple ? "Choose accessories" : `Choose a ${kind}`}
			options={listActiveEquipment(kind, equipment).map((item) => ({
				value: item.id,
				title: formatEquipmentName(item),
				subtitle: item.notes ?? undefined,
				isSelected: selectedIds.includes(item.id),
			}))}
			addAction={{
				label: `New ${kind}`,
				onPress: () => navigation.navigate("EquipmentForm", { kind, returnTo: "SetupForm" }),
			}}
			emptyMessage={
				isJournalIncomplete ? "Your equipment hasn’t all been fetched yet." : `You have no ${kind} to choose.`
			}
		/>
	);
}
