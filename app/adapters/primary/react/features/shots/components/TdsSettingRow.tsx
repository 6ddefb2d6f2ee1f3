import { StyleSheet, View } from "react-native";

import { ListRow } from "@/app/adapters/primary/react/ui/ListRow";
import { SegmentedControl } from "@/app/adapters/primary/react/ui/SegmentedControl";

import { useTdsSetting } from "../viewModels/useTdsSetting";

const OPTIONS = [
	{ value: "off", label: "Off" },
	{ value: "on", label: "On" },
] as const;

export function TdsSettingRow() {
	const { isTdsEnabled, setIsTdsEnabled } = useTdsSetting();
	return (
		<ListRow
			icon="eyedrop-outline"
			title="Record TDS"
			subtitle="From a refractometer"
			action={
				<View style={styles.control}>
					<SegmentedControl
						label="Record TDS"
						optionRole="radio"
						options={OPTIONS}
						value={isTdsEnabled ? "on" : "off"}
						onChange={(value) => setIsTdsEnabled(value === "on")}
					/>
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	control: { width: 120 },
});
