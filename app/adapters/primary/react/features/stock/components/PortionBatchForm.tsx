import { FieldRow } from "@/app/adapters/primary/react/features/bags/components/FieldRow";
import { RecordFormScreen } from "@/app/adapters/primary/react/features/records/components/RecordFormScreen";
import { PastDateField } from "@/app/adapters/primary/react/ui/datePicker/PastDateField";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { Text } from "@/app/adapters/primary/react/ui/Text";

import { type PortionBatchFormProps, usePortionBatchForm } from "../viewModels/usePortionBatchForm";
import { DeleteStockButton } from "./DeleteStockButton";

export function PortionBatchForm({ isDeleted, ...props }: PortionBatchFormProps & { isDeleted: boolean }) {
	const { control, submission, outcomeText, deleteBatch } = usePortionBatchForm(props);
	const isNew = props.batch === null;
	return (
		<RecordFormScreen
			noun="batch"
			newTitle="Freeze portions"
			isNew={isNew}
			isDeleted={isDeleted}
			submission={submission}
		>
			<Text tone="soft">
				Single doses of {props.bag.name}. They keep its dial-in, and don’t age while frozen.
			</Text>
			<FieldRow>
				<FormTextField
					control={control}
					name="portion_count"
					label="Portions"
					inputMode="numeric"
					enterKeyHint="done"
					selectTextOnFocus
				/>
				<FormTextField
					control={control}
					name="portion_g"
					label="Each"
					unit="g"
					inputMode="decimal"
					selectTextOnFocus
				/>
			</FieldRow>
			{outcomeText ? (
				<Text variant="detailStrong" tone="crema">
					{outcomeText}
				</Text>
			) : null}
			<PastDateField control={control} name="freeze_date" label="Frozen on" />
			<FormTextField
				control={control}
				name="notes"
				label="Note"
				placeholder="Optional, such as where they are"
			/>
			{!isNew && !isDeleted && (
				<DeleteStockButton
					label="Delete this batch"
					message="Its coffee goes back into the bag. Shots that took a portion stay, and count as never frozen."
					onDelete={deleteBatch}
				/>
			)}
		</RecordFormScreen>
	);
}
