import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { buildShotFigures } from "@/app/adapters/primary/react/features/shots/buildShotFigures";
import { formatRating } from "@/app/adapters/primary/react/features/shots/formatRating";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Eyebrow } from "@/app/adapters/primary/react/ui/Eyebrow";
import { FigureRow } from "@/app/adapters/primary/react/ui/FigureRow";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Setup } from "@/app/core/equipment/equipment.gateway";
import type { Shot } from "@/app/core/shots/shots.gateway";

interface RecipeCardProps {
	title: string;
	shot: Shot;
	setups: Setup[];
	children: ReactNode;
}

export function RecipeCard({ title, shot, setups, children }: RecipeCardProps) {
	return (
		<Card aria-label={title} style={styles.card}>
			<View style={styles.header}>
				<Eyebrow role="heading">{title}</Eyebrow>
				{shot.rating !== null && <Pill icon="star" tone="crema" label={formatRating(shot.rating)} />}
				<Text variant="caption" tone="faint" align="right" numberOfLines={2} style={styles.setupName}>
					{setups.find((setup) => setup.id === shot.setup_id)?.name ?? "No setup"}
				</Text>
			</View>
			<FigureRow figures={buildShotFigures(shot)} />
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 10 },
	header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
	setupName: { flexGrow: 1, flexBasis: 56 },
});
