import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type CSSProperties, useRef } from "react";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { Button } from "@/app/adapters/primary/react/ui/Button";
import type { DatePickerProps } from "@/app/adapters/primary/react/ui/datePicker/DatePickerContext";
import { Sheet } from "@/app/adapters/primary/react/ui/Sheet";

const INPUTS_BY_MODE = {
	date: { type: "date", label: "Selected date", pattern: "yyyy-MM-dd" },
	datetime: { type: "datetime-local", label: "Selected date and time", pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDatePicker({ title, mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
	const inputRef = useRef<HTMLInputElement>(null);
	const { type, label, pattern } = INPUTS_BY_MODE[mode];

	function confirmDate() {
		if (inputRef.current?.reportValidity()) onConfirm(parseISO(inputRef.current.value));
	}

	return (
		<Sheet isOpen isContentDraggable={false} title={title} onClose={onCancel}>
			<input
				ref={inputRef}
				required
				type={type}
				aria-label={label}
				defaultValue={format(value, pattern)}
				max={maximumDate && format(maximumDate, pattern)}
				style={inputStyle}
			/>
			<Button label="Done" onPress={confirmDate} />
			<Button variant="secondary" label="Cancel" onPress={onCancel} />
		</Sheet>
	);
}

const inputStyle: CSSProperties = {
	padding: 16,
	border: `1px solid ${colors.fieldEdge}`,
	borderRadius: 14,
	background: colors.card,
	color: colors.ink,
	font: "17px system-ui",
};
