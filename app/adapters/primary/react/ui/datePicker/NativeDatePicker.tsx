import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";

import { Button } from "../Button";
import { Sheet } from "../Sheet";
import type { DatePickerProps } from "./DatePickerContext";

export function NativeDatePicker(props: DatePickerProps) {
	if (Platform.OS === "android") return <AndroidDialogs {...props} />;
	return (
		<Sheet isOpen isContentDraggable={false} title={props.title} onClose={props.onCancel}>
			<IosSpinner {...props} />
		</Sheet>
	);
}

/** Android has no combined dialog, so "datetime" opens the date dialog and then the time dialog. */
function AndroidDialogs({ mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
	const [dialog, setDialog] = useState<{ mode: "date" | "time"; value: Date; maximumDate?: Date }>({
		mode: "date",
		value,
		maximumDate,
	});

	const handleDismiss = useEffectEvent(() => onCancel());
	const handleValue = useEffectEvent((date: Date) => {
		if (mode === "datetime" && dialog.mode === "date") {
			setDialog({ mode: "time", value: date });
			return;
		}
		// The time dialog does not enforce maximumDate.
		onConfirm(maximumDate && date > maximumDate ? maximumDate : date);
	});

	useEffect(() => {
		DateTimePickerAndroid.open({
			...dialog,
			onValueChange: (_event, date) => handleValue(date),
			onDismiss: () => handleDismiss(),
		});
		return () => void DateTimePickerAndroid.dismiss(dialog.mode);
	}, [dialog]);

	return null;
}

function IosSpinner({ mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps) {
	const [selectedDate, setSelectedDate] = useState(value);
	return (
		<>
			<DateTimePicker
				display="spinner"
				themeVariant="dark"
				textColor={colors.ink}
				mode={mode}
				value={selectedDate}
				maximumDate={maximumDate}
				onValueChange={(_event, date) => setSelectedDate(date)}
				style={styles.spinner}
			/>
			<Button label="Done" onPress={() => onConfirm(selectedDate)} />
			<Button variant="secondary" label="Cancel" onPress={onCancel} />
		</>
	);
}

const styles = StyleSheet.create({
	spinner: { alignSelf: "center" },
});
