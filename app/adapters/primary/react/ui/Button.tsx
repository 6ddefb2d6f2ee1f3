import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, sizes, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_TONES = {
	primary: "onCopper",
	secondary: "ink",
	accent: "crema",
	danger: "onCopper",
	link: "crema",
	dangerLink: "danger",
} as const;

const LABEL_VARIANTS = { regular: "button", compact: "label", pill: "detailStrong" } as const;

export type ButtonProps = {
	label: string;
	onPress: () => void;
	variant?: keyof typeof LABEL_TONES;
	size?: keyof typeof LABEL_VARIANTS;
	icon?: IconName;
	isBusy?: boolean;
	disabled?: boolean;
	"aria-label"?: string;
	style?: StyleProp<ViewStyle>;
};

/** A button that another part renders on its caller's behalf. */
export type Action = Pick<ButtonProps, "label" | "onPress" | "icon">;

export function Button({
	label,
	onPress,
	variant = "primary",
	size = "regular",
	icon,
	isBusy = false,
	disabled = false,
	style,
	...props
}: ButtonProps) {
	const tone = LABEL_TONES[variant];
	const isLink = variant === "link" || variant === "dangerLink";
	return (
		<Touchable
			aria-label={label}
			aria-busy={isBusy}
			disabled={disabled || isBusy}
			onPress={() => onPress()}
			style={[
				styles.button,
				!isLink && styles[size],
				!isLink && size !== "pill" && styles[variant],
				isBusy && styles.busy,
				style,
			]}
			{...props}
		>
			{!isLink && size === "pill" && <View style={[styles.pillShape, styles[variant]]} />}
			{isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
			{!isBusy && icon && <Icon name={icon} size={size === "regular" ? 20 : 16} tone={tone} />}
			<Text variant={isLink ? "label" : LABEL_VARIANTS[size]} tone={tone} align="center" style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		paddingVertical: spacing.xs,
	},
	label: { flexShrink: 1 },
	busy: { opacity: 1 },
	regular: { minHeight: sizes.control, paddingHorizontal: spacing.card, borderRadius: radii.control },
	compact: { paddingHorizontal: spacing.margin, borderRadius: radii.control },
	pill: { paddingHorizontal: spacing.card, paddingVertical: spacing.sm },
	// Drawn shorter than the touch target.
	pillShape: {
		position: "absolute",
		top: spacing.xs,
		bottom: spacing.xs,
		left: 0,
		right: 0,
		borderRadius: radii.card,
	},
	primary: { backgroundColor: colors.copper },
	secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.line },
	accent: { backgroundColor: colors.selected, borderWidth: 1, borderColor: colors.accentEdge },
	danger: { backgroundColor: colors.danger },
});
