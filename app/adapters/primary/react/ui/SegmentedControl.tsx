import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsNarrowWindow } from "./useIsNarrowWindow";

type SegmentedControlProps<Value> = {
	label: string;
	options: readonly { value: Value; label: string }[];
	value: Value | null;
	onChange: (value: Value) => void;
	/** "tab" switches the content below; "radio" sets a value. */
	optionRole?: "tab" | "radio";
};

export function SegmentedControl<Value extends string>({
	label,
	options,
	value,
	onChange,
	optionRole = "tab",
}: SegmentedControlProps<Value>) {
	const isTabList = optionRole === "tab";
	// Segments are nearly equal where there is room, and sized by their labels where there is not.
	const minWidthPercent = useIsNarrowWindow() ? 60 / options.length : 90 / options.length;
	return (
		<View role={isTabList ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
			{options.map((option) => {
				const isSelected = option.value === value;
				return (
					<Touchable
						key={option.value}
						role={optionRole}
						aria-selected={isTabList ? isSelected : undefined}
						aria-checked={isTabList ? undefined : isSelected}
						onPress={() => onChange(option.value)}
						style={[styles.target, { minWidth: `${minWidthPercent}%` }]}
					>
						<View style={[styles.segment, isSelected && styles.selected]}>
							<Text
								variant="label"
								tone={isSelected ? "crema" : "soft"}
								align="center"
								maxFontSizeMultiplier={1.4}
							>
								{option.label}
							</Text>
						</View>
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	track: {
		flexDirection: "row",
		flexWrap: "wrap",
		paddingHorizontal: spacing.xs,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
	segment: {
		flexGrow: 1,
		minHeight: 39,
		justifyContent: "center",
		paddingHorizontal: spacing.xs,
		borderRadius: radii.small,
	},
	selected: { backgroundColor: colors.selected },
});
