import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";

import { Button } from "../Button";
import { Sheet } from "../Sheet";
import type { DatePickerProps } from "./DatePickerContext";
import { createPickerTimeZone } from "./pickerTimeZone";

/** Its dates are read in `timeZoneName`. */
type PlatformPickerProps = DatePickerProps & { timeZoneName: string };

export function NativeDatePicker(props: DatePickerProps) {
	const [timeZone] = useState(createPickerTimeZone);
	const pickerProps: PlatformPickerProps = {
		...props,
		timeZoneName: timeZone.name,
		value: timeZone.toPickerDate(props.value),
		maximumDate: props.maximumDate && timeZone.toPickerDate(props.maximumDate),
		onConfirm: (date) => props.onConfirm(timeZone.toLocalDate(date)),
	};
	if (Platform.OS === "android") return <AndroidDialogs {...pickerProps} />;
	return (
		<Sheet isOpen isContentDraggable={false} title={props.title} onClose={props.onCancel}>
			<IosSpinner {...pickerProps} />
		</Sheet>
	);
}

/** Android has no combined dialog, so "datetime" opens the date dialog and then the time dialog. */
function AndroidDialogs({
	mode,
	value,
	maximumDate,
	timeZoneName,
	onConfirm,
	onCancel,
}: PlatformPickerProps) {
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
			timeZoneName,
			onValueChange: (_event, date) => handleValue(date),
			onDismiss: () => handleDismiss(),
		});
		return () => void DateTimePickerAndroid.dismiss(dialog.mode);
	}, [dialog, timeZoneName]);

	return null;
}

function IosSpinner({ mode, value, maximumDate, timeZoneName, onConfirm, onCancel }: PlatformPickerProps) {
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
				timeZoneName={timeZoneName}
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
