import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import type { PickerOption } from "./picker.model";

const MARK_SIZE = 22;

type PickerOptionRowProps = PickerOption<string | null> & {
	isMultiple?: boolean;
	onTouch?: (value: string | null) => void;
	onSelect: (value: string | null) => void;
};

export const PickerOptionRow = memo(function PickerOptionRow({
	value,
	title,
	subtitle,
	isSelected = false,
	isMultiple = false,
	onTouch,
	onSelect,
}: PickerOptionRowProps) {
	const hasMark = isSelected || isMultiple;
	const selectedIcon = isMultiple ? "checkbox" : "checkmark";
	return (
		<Touchable
			role={isMultiple ? "checkbox" : "radio"}
			aria-checked={isSelected}
			isRepeatable={isMultiple}
			onTouchStart={() => onTouch?.(value)}
			onPress={() => onSelect(value)}
			style={[styles.row, hasMark && styles.marked, isSelected && styles.selected]}
		>
			<Text variant="bodyStrong" tone={isSelected ? "crema" : "ink"} numberOfLines={2}>
				{title}
			</Text>
			{subtitle ? (
				<Text variant="caption" tone={isSelected ? "soft" : "faint"} numberOfLines={3}>
					{subtitle}
				</Text>
			) : null}
			{hasMark && (
				<View style={styles.mark}>
					<Icon
						name={isSelected ? selectedIcon : "square-outline"}
						size={MARK_SIZE}
						tone={isSelected ? "crema" : "faint"}
					/>
				</View>
			)}
		</Touchable>
	);
});

const styles = StyleSheet.create({
	row: {
		minHeight: sizes.control,
		justifyContent: "center",
		marginBottom: 6,
		paddingHorizontal: spacing.card,
		paddingVertical: 10,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.line,
	},
	selected: { borderColor: colors.accentEdge, backgroundColor: colors.selected },
	marked: { paddingRight: spacing.card + MARK_SIZE + spacing.gap },
	mark: { position: "absolute", top: 0, right: spacing.card, bottom: 0, justifyContent: "center" },
});
