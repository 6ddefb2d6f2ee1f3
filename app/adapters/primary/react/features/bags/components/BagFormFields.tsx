import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { useController, useWatch } from "react-hook-form";

import { getCalendarDate } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { Chip } from "@/app/adapters/primary/react/ui/Chip";
import { DateField } from "@/app/adapters/primary/react/ui/datePicker/DateField";
import { Field } from "@/app/adapters/primary/react/ui/Field";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import { TextField } from "@/app/adapters/primary/react/ui/TextField";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import { computeRemainingText } from "@/app/core/bags/bagForm";
import type { Bag } from "@/app/core/bags/bags.gateway";
import { ROAST_LEVELS } from "@/contract/bag";
import { parseDecimal } from "@/contract/decimal";
import type { FrozenPeriod } from "@/contract/roastAge";

import { ROAST_LEVEL_LABELS } from "../bagText";
import type { BagFieldProps } from "../viewModels/bagFormApi";
import { FieldRow } from "./FieldRow";

type DateFieldName = "roast_date" | keyof FrozenPeriod | `past_freezes.${number}.${keyof FrozenPeriod}`;

const ROAST_LEVEL_OPTIONS = ROAST_LEVELS.map((value) => ({ value, label: ROAST_LEVEL_LABELS[value] }));

const COMMON_WEIGHTS = [
	{ label: "250 g", grams: 250 },
	{ label: "12 oz", grams: 340 },
	{ label: "1 kg", grams: 1000 },
];

export function WeightShortcuts({ control }: BagFieldProps) {
	const { field } = useController({ control, name: "weight_g" });
	return (
		<WrapRow variant="chips">
			{COMMON_WEIGHTS.map(({ label, grams }) => (
				<Chip
					key={label}
					variant="action"
					label={label}
					isSelected={parseDecimal(field.value, "g") === grams}
					onPress={() => field.onChange(String(grams))}
				/>
			))}
		</WrapRow>
	);
}

export function DecafField({ control }: BagFieldProps) {
	const { field } = useController({ control, name: "is_decaf" });
	return (
		<WrapRow variant="chips">
			<Chip
				icon={field.value ? "checkbox" : "square-outline"}
				label="Decaf"
				isSelected={field.value}
				onPress={() => field.onChange(!field.value)}
			/>
		</WrapRow>
	);
}

/** Pressing the selected level clears it. */
export function RoastLevelField({ control }: BagFieldProps) {
	const { field } = useController({ control, name: "roast_level" });
	return (
		<Field label="Roast level">
			<SegmentedControl
				label="Roast level"
				optionRole="radio"
				options={ROAST_LEVEL_OPTIONS}
				value={field.value}
				onChange={(level) => field.onChange(level === field.value ? null : level)}
			/>
		</Field>
	);
}

export function BagDateField({
	control,
	name,
	label,
}: BagFieldProps & { name: DateFieldName; label: string }) {
	const today = useToday();
	// The order of the dates is reported on these fields, whichever date changes.
	const { field, fieldState } = useController({
		control,
		name,
		rules: { deps: ["freeze_date", "thaw_date", "past_freezes"] },
	});
	return (
		<DateField
			label={label}
			error={fieldState.error?.message}
			value={field.value === null ? null : parseISO(field.value)}
			maximumDate={endOfDay(parseISO(today))}
			onChange={(date) => field.onChange(getCalendarDate(date))}
			onClear={() => field.onChange(null)}
		/>
	);
}

/** A row for each period in the freezer, oldest first. */
export function FreezerFields({ control }: BagFieldProps) {
	const pastFreezes = useWatch({ control, name: "past_freezes" });
	return (
		<>
			{pastFreezes.map((_, index) => (
				<FieldRow key={index}>
					<BagDateField control={control} name={`past_freezes.${index}.freeze_date`} label="Earlier freeze" />
					<BagDateField control={control} name={`past_freezes.${index}.thaw_date`} label="Earlier thaw" />
				</FieldRow>
			))}
			<FieldRow>
				<BagDateField control={control} name="freeze_date" label="Freeze date" />
				<BagDateField control={control} name="thaw_date" label="Thaw date" />
			</FieldRow>
		</>
	);
}

/** Follows Weight, and the shots of `bag`, until the user edits it. */
export function RemainingField({ control, bag }: BagFieldProps & { bag: Bag | null }) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name: "remaining_g" });
	const computedText = computeRemainingText(useWatch({ control, name: "weight_g" }), bag);
	return (
		<TextField
			ref={ref}
			selectTextOnFocus
			label="Remaining"
			unit="g"
			inputMode="decimal"
			value={value ?? computedText}
			placeholder={computedText}
			onChangeText={onChange}
			onBlur={onBlur}
			error={fieldState.error?.message}
		/>
	);
}
