import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useHasLargeText } from "./useHasLargeText";

type ListRowProps = {
	title: string;
	subtitle?: ReactNode;
	maxSubtitleLineCount?: number;
	icon?: IconName;
	leading?: ReactNode;
	/** Non-interactive content, such as a pill or a value, inside the row's touch target. */
	trailing?: ReactNode;
	/** A control of its own, rendered beside the row's button and not nested in it. */
	action?: ReactNode;
	chevron?: "forward" | "down" | "none";
	tone?: Tone;
	onPress?: () => void;
	disabled?: boolean;
	"aria-label"?: string;
	testID?: string;
};

export function ListRow({
	title,
	subtitle,
	maxSubtitleLineCount,
	icon,
	leading,
	trailing,
	action,
	onPress,
	chevron = onPress && !action ? "forward" : "none",
	tone,
	testID,
	...buttonProps
}: ListRowProps) {
	const hasLargeText = useHasLargeText();
	const contentStyle = [styles.content, !hasLargeText && styles.fill];
	const content = (
		<>
			{leading}
			{icon && <Icon name={icon} tone={tone ?? "soft"} />}
			<View style={styles.texts}>
				<Text variant="bodyStrong" tone={tone} numberOfLines={hasLargeText ? 4 : 2}>
					{title}
				</Text>
				{subtitle ? (
					<Text variant="caption" tone="faint" numberOfLines={maxSubtitleLineCount}>
						{subtitle}
					</Text>
				) : null}
			</View>
			{trailing}
			{chevron !== "none" && <Icon name={`chevron-${chevron}`} size={17} tone="faint" />}
		</>
	);
	return (
		<View style={!hasLargeText && styles.row} testID={testID}>
			{onPress ? (
				<Touchable onPress={() => onPress()} style={contentStyle} {...buttonProps}>
					{content}
				</Touchable>
			) : (
				<View style={contentStyle}>{content}</View>
			)}
			{action ? <View style={hasLargeText ? styles.stackedAction : styles.action}>{action}</View> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	fill: { flex: 1 },
	content: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: spacing.card,
		paddingVertical: 13,
	},
	texts: { flex: 1, gap: 1 },
	action: { maxWidth: "50%", paddingRight: spacing.card, paddingVertical: spacing.xs },
	stackedAction: { alignItems: "flex-end", paddingHorizontal: spacing.card, paddingBottom: spacing.sm },
});
