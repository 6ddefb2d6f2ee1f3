import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Tone } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Button, type Action } from "./Button";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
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

export function EmptyState({ icon, title, message, action, iconTone, children }: EmptyStateProps) {
	const textStyle = [styles.text, { maxWidth: MAX_TEXT_WIDTH * useWindowDimensions().fontScale }];
	return (
		<View style={styles.container}>
			<IconBadge icon={icon} tone={iconTone} />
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
	text: { width: "100%" },
	action: { marginTop: spacing.gap, paddingHorizontal: spacing.lg },
});
