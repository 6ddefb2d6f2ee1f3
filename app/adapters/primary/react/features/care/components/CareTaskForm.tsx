import { useState } from "react";

import { DeleteRecordSheet } from "@/app/adapters/primary/react/features/records/components/DeleteRecordSheet";
import { RecordFormScreen } from "@/app/adapters/primary/react/features/records/components/RecordFormScreen";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import { Field } from "@/app/adapters/primary/react/ui/Field";
import { PastDateField } from "@/app/adapters/primary/react/ui/datePicker/PastDateField";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import type { CareTask } from "@/app/core/care/care.gateway";
import { INTERVAL_UNIT } from "@/contract/careTask";

import { useCareTaskForm } from "../viewModels/useCareTaskForm";
import { CareHistory } from "./CareHistory";

const UNIT_OPTIONS = INTERVAL_UNIT.values.map((value) => ({ value, label: INTERVAL_UNIT.labels[value] }));

interface CareTaskFormProps {
	equipmentId: string;
	/** Null for a new task. */
	task: CareTask | null;
	isDeleted?: boolean;
}

export function CareTaskForm({ equipmentId, task, isDeleted }: CareTaskFormProps) {
	const { control, submission, closeForm, unitField } = useCareTaskForm(equipmentId, task);
	const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
	return (
		<RecordFormScreen noun="task" isNew={!task} isDeleted={isDeleted} submission={submission}>
			<FormTextField
				control={control}
				name="name"
				label="Task"
				placeholder="e.g. Deep clean"
				autoFocus={!task}
			/>
			<Field label="Due by">
				<SegmentedControl
					label="Due by"
					optionRole="radio"
					options={UNIT_OPTIONS}
					value={unitField.value}
					onChange={unitField.onChange}
				/>
			</Field>
			<FormTextField
				control={control}
				name="interval_amount"
				label="Every"
				unit={unitField.value === "grams" ? "g ground" : unitField.value}
				inputMode="numeric"
				enterKeyHint="done"
				selectTextOnFocus
			/>
			<PastDateField
				control={control}
				name="completionDate"
				label={task?.lastCompletion ? "Also done on" : "Last done"}
			/>
			{task && !isDeleted && (
				<>
					<CareHistory taskId={task.id} />
					<Button variant="dangerLink" label="Delete this task" onPress={() => setIsDeleteSheetOpen(true)} />
					<DeleteRecordSheet
						recordKey={{ table: "care_tasks", id: task.id }}
						recordName={`“${task.name}”`}
						isOpen={isDeleteSheetOpen}
						onClose={() => setIsDeleteSheetOpen(false)}
						onDeleted={closeForm}
					/>
				</>
			)}
		</RecordFormScreen>
	);
}
