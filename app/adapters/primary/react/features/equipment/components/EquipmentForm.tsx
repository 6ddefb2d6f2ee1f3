import { useController } from "react-hook-form";

import { RecordFormScreen } from "@/app/adapters/primary/react/features/records/components/RecordFormScreen";
import { Field } from "@/app/adapters/primary/react/ui/Field";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { ListGroup } from "@/app/adapters/primary/react/ui/ListGroup";
import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import { EQUIPMENT_KINDS, formatEquipmentName } from "@/contract/equipment";

import { KIND_PRESENTATION } from "../equipmentKinds";
import { type EquipmentFormOptions, useEquipmentForm } from "../viewModels/useEquipmentForm";
import { RetirementSection } from "./RetirementSection";

const KIND_OPTIONS = EQUIPMENT_KINDS.map((value) => ({ value, label: KIND_PRESENTATION[value].label }));

export function EquipmentForm({ isDeleted, ...options }: EquipmentFormOptions & { isDeleted?: boolean }) {
	const { item } = options;
	const { form, submission, closeForm, kindRestriction, deleteRestriction } = useEquipmentForm(options);
	const { control } = form;
	const { field: kindField } = useController({ control, name: "kind" });
	const { label: kindLabel, icon: kindIcon } = KIND_PRESENTATION[kindField.value];

	return (
		<RecordFormScreen noun="item" isNew={!item} isDeleted={isDeleted} submission={submission}>
			<Field label="Kind">
				{kindRestriction ? (
					<ListGroup>
						<ListRow icon={kindIcon} title={kindLabel} subtitle={kindRestriction} />
					</ListGroup>
				) : (
					<SegmentedControl
						label="Kind"
						optionRole="radio"
						options={KIND_OPTIONS}
						value={kindField.value}
						onChange={kindField.onChange}
					/>
				)}
			</Field>
			<FormTextField
				control={control}
				name="brand"
				label="Brand"
				placeholder="Optional"
				autoCapitalize="words"
				autoCorrect={false}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("model")}
			/>
			<FormTextField
				control={control}
				name="model"
				label="Model"
				autoCapitalize="words"
				autoCorrect={false}
			/>
			<FormTextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
			{item && !isDeleted && (
				<RetirementSection
					recordKey={{ table: "equipment", id: item.id }}
					recordName={formatEquipmentName(item)}
					isRetired={item.retired_at !== null}
					deleteRestriction={deleteRestriction}
					onDeleted={closeForm}
				/>
			)}
		</RecordFormScreen>
	);
}
