import { type Role, StyleSheet, View } from "react-native";

import type { Tone } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";

interface LargeFigureProps {
	role: Role;
	"aria-label": string;
	value: string;
	unit: string;
	tone: Tone;
	fontSize: number;
}

export function LargeFigure({ value, unit, tone, fontSize, ...accessibilityProps }: LargeFigureProps) {
	return (
		<View accessible style={styles.figure} {...accessibilityProps}>
			<Text
				variant="figure"
				tone={tone}
				maxFontSizeMultiplier={1}
				style={{ fontSize, lineHeight: fontSize * 1.2 }}
			>
				{value}
			</Text>
			<Text variant="display" tone="faint" maxFontSizeMultiplier={1}>
				{unit}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	figure: { flexDirection: "row", alignItems: "baseline", justifyContent: "center", gap: spacing.xs },
});
