import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { type Action, Button } from "@/app/adapters/primary/react/ui/Button";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { Text } from "@/app/adapters/primary/react/ui/Text";

type ReviewCardProps = {
	label: string;
	name: string;
	primaryAction: Action;
	secondaryAction: Action;
	children: ReactNode;
};

export function ReviewCard({ label, name, primaryAction, secondaryAction, children }: ReviewCardProps) {
	return (
		<Card aria-label={`${label}: ${name}`}>
			<View style={styles.header}>
				<Eyebrow>{label}</Eyebrow>
				<Text variant="heading">{name}</Text>
			</View>
			{children}
			<View style={styles.actions}>
				<Button variant="secondary" size="compact" style={styles.action} {...secondaryAction} />
				<Button variant="accent" size="compact" style={styles.action} {...primaryAction} />
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	header: { gap: 2 },
	actions: { flexDirection: "row", gap: spacing.sm, marginTop: spacing.xs },
	action: { flex: 1 },
});
