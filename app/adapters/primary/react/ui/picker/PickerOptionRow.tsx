import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import type { PickerOption } from "./picker.model";

type PickerOptionRowProps = PickerOption<string | null> & {
	isMultiple?: boolean;
	onSelect: (value: string | null) => void;
};

export const PickerOptionRow = memo(function PickerOptionRow({
	value,
	title,
	subtitle,
	isSelected = false,
	isMultiple = false,
	onSelect,
}: PickerOptionRowProps) {
	return (
		<Touchable
			role={isMultiple ? "checkbox" : "radio"}
			aria-checked={isSelected}
			isRepeatable={isMultiple}
			onPress={() => onSelect(value)}
			style={[styles.row, isSelected && styles.selected]}
		>
			<View style={styles.texts}>
				<Text variant="bodyStrong" tone={isSelected ? "crema" : "ink"} numberOfLines={2}>
					{title}
				</Text>
				{subtitle ? (
					<Text variant="caption" tone={isSelected ? "soft" : "faint"} numberOfLines={2}>
						{subtitle}
					</Text>
				) : null}
			</View>
			{isSelected && <Icon name={isMultiple ? "checkbox" : "checkmark"} size={22} tone="crema" />}
			{!isSelected && isMultiple && <Icon name="square-outline" size={22} tone="faint" />}
		</Touchable>
	);
});

const styles = StyleSheet.create({
	row: {
		minHeight: sizes.control,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.gap,
		marginBottom: 6,
		paddingHorizontal: spacing.card,
		paddingVertical: 10,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.line,
	},
	selected: { borderColor: colors.accentEdge, backgroundColor: colors.selected },
	texts: { flex: 1 },
});
