import { StyleSheet, View } from "react-native";

import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { TEMPERATURE_UNITS } from "@/contract/temperature";

import { useTemperatureUnitSetting } from "../viewModels/useTemperatureUnitSetting";

const UNIT_OPTIONS = TEMPERATURE_UNITS.map((unit) => ({ value: unit, label: unit }));

export function TemperatureUnitRow() {
	const { unit, selectUnit, errorMessage } = useTemperatureUnitSetting();
	return (
		<ListRow
			icon="thermometer-outline"
			title="Temperature"
			subtitle={
				errorMessage && (
					<Text role="alert" variant="caption" tone="danger">
						{errorMessage}
					</Text>
				)
			}
			action={
				<View style={styles.control}>
					<SegmentedControl
						label="Temperature"
						optionRole="radio"
						options={UNIT_OPTIONS}
						value={unit}
						onChange={selectUnit}
					/>
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	control: { width: 120 },
});
