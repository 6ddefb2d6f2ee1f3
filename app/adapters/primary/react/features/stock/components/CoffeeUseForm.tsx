import { formatGrams } from "@/app/adapters/primary/react/features/bags/bagText";
import { FieldRow } from "@/app/adapters/primary/react/features/bags/components/FieldRow";
import { RecordFormScreen } from "@/app/adapters/primary/react/features/records/components/RecordFormScreen";
import { PastDateField } from "@/app/adapters/primary/react/ui/datePicker/PastDateField";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Bag } from "@/app/core/bags/bags.gateway";
import type { CoffeeUse } from "@/app/core/stock/stock.gateway";
import { USE_PURPOSE } from "@/contract/coffeeUse";
import { computeLooseGrams } from "@/contract/portionStock";

import { useCoffeeUseForm } from "../viewModels/useCoffeeUseForm";
import { CoffeeSourceChips } from "./CoffeeSourceChips";
import { DeleteStockButton } from "./DeleteStockButton";

const PURPOSE_OPTIONS = USE_PURPOSE.values
	.filter((value) => value !== "imported_brew")
	.map((value) => ({ value, label: USE_PURPOSE.labels[value] }));

interface CoffeeUseFormProps {
	bag: Bag;
	/** Null for a new use. */
	coffeeUse: CoffeeUse | null;
	isDeleted?: boolean;
}

export function CoffeeUseForm({ bag, coffeeUse, isDeleted }: CoffeeUseFormProps) {
	const { control, submission, purposeField, source, deleteUse } = useCoffeeUseForm(bag, coffeeUse);
	const isNew = coffeeUse === null;
	return (
		<RecordFormScreen
			noun="use"
			newTitle="Used elsewhere"
			isNew={isNew}
			isDeleted={isDeleted}
			submission={submission}
		>
			<Text tone="soft">Coffee from {bag.name} that didn’t go into a shot.</Text>
			<SegmentedControl
				label="Used for"
				optionRole="radio"
				options={PURPOSE_OPTIONS}
				value={purposeField.value}
				onChange={purposeField.onChange}
			/>
			<CoffeeSourceChips {...source} />
			<FieldRow>
				{source.selectedBatchId === null ? (
					<FormTextField
						key="amount"
						control={control}
						name="amount_g"
						label="Amount"
						unit="g"
						inputMode="decimal"
						autoFocus={isNew}
						hint={`${formatGrams(computeLooseGrams(bag))} in the bag`}
					/>
				) : (
					<FormTextField
						key="portions"
						control={control}
						name="portion_count"
						label="Portions"
						inputMode="numeric"
						enterKeyHint="done"
						selectTextOnFocus
					/>
				)}
				<PastDateField control={control} name="use_date" label="Date" />
			</FieldRow>
			<FormTextField control={control} name="notes" label="Note" placeholder="Optional" />
			{!isNew && !isDeleted && (
				<DeleteStockButton
					label="Delete this use"
					message="Its coffee goes back into stock, on every phone."
					onDelete={deleteUse}
				/>
			)}
		</RecordFormScreen>
	);
}
