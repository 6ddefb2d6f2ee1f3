import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { colors, type Tone } from "@/app/adapters/primary/react/theme/colors";
import { radii, spacing } from "@/app/adapters/primary/react/theme/layout";

import { Button, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const MAX_TEXT_WIDTH = 300;

type EmptyStateProps = {
	icon: IconName;
	title: string;
	message?: string;
	action?: Action;
	iconTone?: Tone;
	children?: ReactNode;
};

export function EmptyState({ icon, title, message, action, iconTone = "crema", children }: EmptyStateProps) {
	const textStyle = [styles.text, { maxWidth: MAX_TEXT_WIDTH * useWindowDimensions().fontScale }];
	return (
		<View style={styles.container}>
			<View style={styles.badge}>
				<Icon name={icon} size={30} tone={iconTone} />
			</View>
			<Text role="heading" variant="heading" align="center" style={textStyle}>
				{title}
			</Text>
			{message ? (
				<Text tone="soft" align="center" style={textStyle}>
					{message}
				</Text>
			) : null}
			{action && <Button {...action} style={styles.action} />}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.sm,
		paddingVertical: spacing.xl,
	},
	badge: {
		width: 84,
		height: 84,
		alignItems: "center",
		justifyContent: "center",
		marginBottom: spacing.sm,
		borderRadius: radii.pill,
		borderWidth: 10,
		borderColor: colors.card,
		backgroundColor: colors.selected,
	},
	text: { width: "100%" },
	action: { marginTop: spacing.gap, paddingHorizontal: spacing.lg },
});
