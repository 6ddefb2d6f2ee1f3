import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/app/adapters/primary/react/theme/layout";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

const LEADING_BUTTONS = {
	back: { icon: "chevron-back", label: "Back", isRepeatable: true },
	close: { icon: "close", label: "Close" },
} as const;

export type ScreenHeaderProps = {
	title?: string;
	/** Shown only with a `title`. */
	subtitle?: string | null;
	leading?: "back" | "close" | "none";
	trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, leading = "back", trailing }: ScreenHeaderProps) {
	const navigation = useNavigation();
	if (leading === "none" && !title && !trailing) return null;
	return (
		<View style={styles.header}>
			<View style={styles.side}>
				{leading !== "none" && <IconButton {...LEADING_BUTTONS[leading]} onPress={navigation.goBack} />}
			</View>
			<View style={styles.title}>
				{title ? (
					<Text
						role="heading"
						variant="subheading"
						align="center"
						numberOfLines={2}
						maxFontSizeMultiplier={1.5}
					>
						{title}
					</Text>
				) : null}
				{title && subtitle ? (
					<Text variant="caption" tone="soft" align="center" numberOfLines={1} maxFontSizeMultiplier={1.5}>
						{subtitle}
					</Text>
				) : null}
			</View>
			<View style={styles.side}>{trailing}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.margin,
		paddingBottom: spacing.gap,
	},
	side: {
		minWidth: sizes.touchTarget,
		minHeight: sizes.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
	},
	title: { flex: 1 },
});
