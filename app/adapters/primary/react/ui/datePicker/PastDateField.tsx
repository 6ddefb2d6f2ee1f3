import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { getCalendarDate } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";

import { DateField } from "./DateField";

interface PastDateFieldProps<Values extends FieldValues, Output> {
	control: Control<Values, unknown, Output>;
	name: FieldPath<Values>;
	label: string;
}

/** Edits a calendar date up to today. */
export function PastDateField<Values extends FieldValues, Output>({
	label,
	...controllerProps
}: PastDateFieldProps<Values, Output>) {
	const maximumDate = endOfDay(parseISO(useToday()));
	const { field, fieldState } = useController(controllerProps);
	return (
		<DateField
			label={label}
			error={fieldState.error?.message}
			value={field.value && parseISO(field.value)}
			maximumDate={maximumDate}
			onChange={(date) => field.onChange(getCalendarDate(date))}
		/>
	);
}
