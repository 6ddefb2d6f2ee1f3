import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Touchable } from "./Touchable";

type CardProps = {
	children: ReactNode;
	variant?: "plain" | "accent";
	onPress?: () => void;
	"aria-label"?: string;
	style?: StyleProp<ViewStyle>;
	testID?: string;
};

export function Card({ variant = "plain", onPress, style, ...props }: CardProps) {
	const cardStyle = [styles.card, styles[variant], style];
	if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />;
	return <View role={props["aria-label"] ? "group" : undefined} style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
	card: { padding: spacing.card, gap: spacing.sm, borderRadius: radii.card, borderWidth: 1 },
	plain: { backgroundColor: colors.card, borderColor: colors.line },
	accent: { backgroundColor: colors.accentCard, borderColor: colors.accentEdge },
});
