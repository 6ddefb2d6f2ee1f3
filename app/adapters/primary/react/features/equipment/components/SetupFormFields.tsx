import { useState } from "react";
import { type Control, useController } from "react-hook-form";

import { Field } from "@/app/adapters/primary/react/ui/Field";
import { IconButton } from "@/app/adapters/primary/react/ui/IconButton";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SelectField } from "@/app/adapters/primary/react/ui/SelectField";
import type { Equipment } from "@/app/core/equipment/equipment.gateway";
import type { SetupFormValues } from "@/app/core/equipment/equipmentForms";
import { type EquipmentKind, formatEquipmentName } from "@/contract/equipment";

import { KIND_PRESENTATION } from "../equipmentKinds";
import { EquipmentPickerSheet } from "./EquipmentPickerSheet";

interface SetupFieldProps {
	control: Control<SetupFormValues>;
	equipment: Equipment[];
}

function describeSelectedItem(equipmentId: string, equipment: Equipment[]): string {
	const item = equipment.find(({ id }) => id === equipmentId);
	if (!item) return "Deleted item";
	return item.retired_at === null ? formatEquipmentName(item) : `${formatEquipmentName(item)} (retired)`;
}

export function SingleItemField({
	control,
	equipment,
	kind,
}: SetupFieldProps & { kind: Exclude<EquipmentKind, "accessory"> }) {
	const { field } = useController({ control, name: `${kind}_id` });
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	return (
		<>
			<SelectField
				label={KIND_PRESENTATION[kind].label}
				value={field.value && describeSelectedItem(field.value, equipment)}
				onPress={() => setIsPickerOpen(true)}
				onClear={() => field.onChange(null)}
			/>
			<EquipmentPickerSheet
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				kind={kind}
				equipment={equipment}
				selectedIds={[field.value]}
				onSelect={field.onChange}
			/>
		</>
	);
}

export function AccessoriesField({ control, equipment }: SetupFieldProps) {
	const { field, fieldState } = useController({ control, name: "accessory_ids" });
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const selectedIds = field.value;

	function toggleAccessory(equipmentId: string) {
		const isSelected = selectedIds.includes(equipmentId);
		field.onChange(
			isSelected ? selectedIds.filter((id) => id !== equipmentId) : [...selectedIds, equipmentId],
		);
	}

	return (
		<Field label="Accessories" error={fieldState.error?.message}>
			<ListGroup>
				{selectedIds.map((id) => {
					const name = describeSelectedItem(id, equipment);
					const removeButton = (
						<IconButton
							variant="plain"
							tone="faint"
							icon="close-circle"
							label={`Remove ${name}`}
							onPress={() => toggleAccessory(id)}
						/>
					);
					return <ListRow key={id} title={name} action={removeButton} />;
				})}
				<ListRow
					icon="add"
					tone="crema"
					title="Add accessories"
					chevron="none"
					onPress={() => setIsPickerOpen(true)}
				/>
			</ListGroup>
			<EquipmentPickerSheet
				isOpen={isPickerOpen}
				onClose={() => setIsPickerOpen(false)}
				kind="accessory"
				equipment={equipment}
				selectedIds={selectedIds}
				onSelect={toggleAccessory}
			/>
		</Field>
	);
}
