import type { PickerOption } from "@/app/adapters/primary/react/ui/picker/picker.model";
import { PickerSheet } from "@/app/adapters/primary/react/ui/picker/PickerSheet";
import type { Equipment, Setup } from "@/app/core/equipment/equipment.gateway";
import { containsRetiredItem, describeEquipment } from "@/app/core/equipment/equipmentLists";
import { listSetupEquipmentIds } from "@/contract/setup";

import { useInventory } from "../viewModels/useInventory";

interface SetupPickerSheetProps {
	isOpen: boolean;
	onClose: () => void;
	selectedId: string | null | undefined;
	/** Null is "No setup" for a shot and "All setups" for a filter. */
	onSelect: (setupId: string | null) => void;
	/** Only a filter offers retired setups. */
	purpose: "shot" | "filter";
	onAdd?: () => void;
}

function describeSetup(setup: Setup, equipment: Equipment[]): string {
	return [
		setup.retired_at !== null && "Retired",
		describeEquipment(listSetupEquipmentIds(setup), equipment),
		containsRetiredItem(setup, equipment) && "contains retired item",
	]
		.filter(Boolean)
		.join(" · ");
}

/** Runs no query while it is closed. */
export function SetupPickerSheet(props: SetupPickerSheetProps) {
	return props.isOpen ? <SetupPicker {...props} /> : null;
}

function SetupPicker({ onClose, selectedId, onSelect, purpose, onAdd }: SetupPickerSheetProps) {
	const { data: inventory, error } = useInventory();
	const isFilter = purpose === "filter";

	const options: PickerOption<string | null>[] = [];
	if (inventory) {
		options.push({ value: null, title: isFilter ? "All setups" : "No setup", isSelected: !selectedId });
		for (const setup of inventory.setups) {
			if (setup.retired_at !== null && !isFilter) continue;
			const subtitle = describeSetup(setup, inventory.equipment);
			options.push({ value: setup.id, title: setup.name, subtitle, isSelected: setup.id === selectedId });
		}
	}

	return (
		<PickerSheet
			isOpen={Boolean(inventory ?? error)}
			onClose={onClose}
			title={isFilter ? "Filter by setup" : "Choose a setup"}
			options={options}
			onSelect={onSelect}
			addAction={onAdd && { label: "New setup", onPress: onAdd }}
			emptyMessage="Your setups couldn’t be loaded. Close this and try again."
		/>
	);
}
