import { RecordFormScreen } from "@/app/adapters/primary/react/features/records/components/RecordFormScreen";
import { FormTextField } from "@/app/adapters/primary/react/ui/FormTextField";
import { SectionHeading } from "@/app/adapters/primary/react/ui/SectionHeading";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { BagFormValues } from "@/app/core/bags/bagForm";

import { type BagFormOptions, useBagForm } from "../viewModels/useBagForm";
import {
	BagDateField,
	FreezerFields,
	RemainingField,
	RoastLevelField,
	WeightShortcuts,
} from "./BagFormFields";
import { BagStatusCard } from "./BagStatusCard";
import { FieldRow } from "./FieldRow";
import { MoreDetailsSection } from "./MoreDetailsSection";
import { SuggestionChips } from "./SuggestionChips";

export function BagForm({ isDeleted, ...options }: BagFormOptions & { isDeleted?: boolean }) {
	const { bag } = options;
	const { form, submission, photo } = useBagForm(options);
	const { control } = form;

	function buildNameFieldProps(nextFieldName: keyof BagFormValues) {
		return {
			control,
			autoCapitalize: "words",
			autoCorrect: false,
			enterKeyHint: "next",
			submitBehavior: "submit",
			onSubmitEditing: () => form.setFocus(nextFieldName),
		} as const;
	}

	return (
		<RecordFormScreen noun="bag" isNew={!bag} isDeleted={isDeleted} submission={submission}>
			<FormTextField
				autoFocus={options.defaultValues.roaster === ""}
				name="roaster"
				label="Roaster"
				{...buildNameFieldProps("name")}
			/>
			<SuggestionChips control={control} name="roaster" onSelected={() => form.setFocus("name")} />
			<FormTextField name="name" label="Coffee name" {...buildNameFieldProps("weight_g")} />
			<FieldRow>
				<FormTextField
					control={control}
					name="weight_g"
					label="Weight"
					unit="g"
					inputMode="decimal"
					selectTextOnFocus
				/>
				<RemainingField control={control} bag={bag} />
			</FieldRow>
			<WeightShortcuts control={control} />
			<BagDateField control={control} name="roast_date" label="Roast date" />
			<RoastLevelField control={control} />
			<FormTextField
				name="origin"
				label="Origin"
				placeholder="Optional"
				{...buildNameFieldProps("process")}
			/>
			<SuggestionChips control={control} name="origin" />
			<FormTextField
				name="process"
				label="Process"
				placeholder="Optional"
				{...buildNameFieldProps("notes")}
			/>
			<SuggestionChips control={control} name="process" />
			<FormTextField control={control} name="notes" label="Notes" placeholder="Optional" multiline />
			<MoreDetailsSection control={control} photo={photo} />

			<SectionHeading title="Freezer" />
			<FreezerFields control={control} />
			<Text variant="caption" tone="faint">
				With these dates, the bag also shows its age without the days in the freezer.
			</Text>

			{bag && !isDeleted && (
				<>
					<SectionHeading title="Status" />
					<BagStatusCard bag={bag} />
				</>
			)}
		</RecordFormScreen>
	);
}
