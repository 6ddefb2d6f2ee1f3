import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Button, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useHasLargeText } from "./useHasLargeText";

const ICON_TONES = { info: "crema", success: "balanced", danger: "danger" } as const;

type BannerProps = { icon: IconName; text: string; tone?: keyof typeof ICON_TONES; action?: Action };

export function Banner({ icon, text, tone = "info", action }: BannerProps) {
	const isDanger = tone === "danger";
	const hasLargeText = useHasLargeText();
	return (
		<View role={isDanger ? "alert" : "status"} style={styles.banner}>
			<Icon name={icon} size={18} tone={ICON_TONES[tone]} />
			<Text variant="detailStrong" tone={isDanger ? "danger" : "soft"} style={styles.text}>
				{text}
			</Text>
			{action && <Button variant="link" style={hasLargeText && styles.stackedAction} {...action} />}
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		flexWrap: "wrap",
		columnGap: 10,
		paddingHorizontal: spacing.gap,
		borderRadius: radii.small,
		backgroundColor: colors.raised,
	},
	text: { flex: 1, paddingVertical: 9 },
	stackedAction: { width: "100%", justifyContent: "flex-end" },
});
