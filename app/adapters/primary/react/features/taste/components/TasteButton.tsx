import { StyleSheet } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";

interface TasteButtonProps {
	label: string;
	isSelected: boolean;
	onPress: () => void;
}

export function TasteButton({ label, isSelected, onPress }: TasteButtonProps) {
	return (
		<Touchable
			role="checkbox"
			aria-label={label}
			aria-checked={isSelected}
			// The second tap of a double tap would clear the taste.
			isRepeatable={false}
			onPress={() => onPress()}
			style={[styles.button, isSelected && styles.selected]}
		>
			<Text variant="bodyStrong" tone={isSelected ? "crema" : "ink"} align="center">
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flex: 1,
		minHeight: sizes.control,
		justifyContent: "center",
		paddingHorizontal: spacing.xs,
		borderRadius: radii.control,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.raised,
	},
	selected: { borderWidth: 2, borderColor: colors.crema, backgroundColor: colors.selected },
});
