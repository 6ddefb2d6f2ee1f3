import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ListRowProps = {
	title: string;
	subtitle?: ReactNode;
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
	const content = (
		<>
			{leading}
			{icon && <Icon name={icon} tone={tone ?? "soft"} />}
			<View style={styles.texts}>
				<Text variant="bodyStrong" tone={tone} numberOfLines={2}>
					{title}
				</Text>
				{subtitle ? (
					<Text variant="caption" tone="faint">
						{subtitle}
					</Text>
				) : null}
			</View>
			{trailing}
			{chevron !== "none" && <Icon name={`chevron-${chevron}`} size={17} tone="faint" />}
		</>
	);
	return (
		<View style={styles.row} testID={testID}>
			{onPress ? (
				<Touchable onPress={() => onPress()} style={styles.content} {...buttonProps}>
					{content}
				</Touchable>
			) : (
				<View style={styles.content}>{content}</View>
			)}
			{action ? <View style={styles.action}>{action}</View> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: spacing.card,
		paddingVertical: 13,
	},
	texts: { flex: 1, gap: 1 },
	action: { maxWidth: "50%", paddingRight: spacing.card, paddingVertical: spacing.xs },
});
