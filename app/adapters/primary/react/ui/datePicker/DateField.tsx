import { format } from "date-fns/format";
import { useState } from "react";

import { SelectField, type SelectFieldProps } from "../SelectField";
import { DatePicker, type DatePickerProps } from "./DatePickerContext";

const DISPLAY_FORMATS = { date: "d MMM yyyy", datetime: "d MMM yyyy, H:mm" } as const;

type DateFieldProps = Omit<SelectFieldProps, "value" | "onPress" | "icon"> & {
	value: Date | null;
	onChange: (date: Date) => void;
	mode?: DatePickerProps["mode"];
	maximumDate?: Date;
};

export function DateField({ value, onChange, mode = "date", maximumDate, ...fieldProps }: DateFieldProps) {
	const [pickerDate, setPickerDate] = useState<Date | null>(null);

	function confirmDate(date: Date) {
		setPickerDate(null);
		onChange(date);
	}

	return (
		<>
			<SelectField
				icon="calendar-outline"
				placeholder="Not set"
				value={value && format(value, DISPLAY_FORMATS[mode])}
				onPress={() => setPickerDate(value ?? new Date())}
				{...fieldProps}
			/>
			{pickerDate && (
				<DatePicker
					title={fieldProps.label}
					mode={mode}
					value={pickerDate}
					maximumDate={maximumDate}
					onConfirm={confirmDate}
					onCancel={() => setPickerDate(null)}
				/>
			)}
		</>
	);
}
