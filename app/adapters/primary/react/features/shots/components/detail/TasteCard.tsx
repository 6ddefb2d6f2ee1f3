import { StyleSheet, View } from "react-native";

import { CompassPlot } from "@/app/adapters/primary/react/features/taste/components/CompassPlot";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Pill } from "@/app/adapters/primary/react/ui/Pill";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { useHasLargeText } from "@/app/adapters/primary/react/ui/useHasLargeText";
import { WrapRow } from "@/app/adapters/primary/react/ui/WrapRow";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { formatCompassLabel, getCompassPoint } from "@/contract/compass";

export function TasteCard({ shot }: { shot: Shot }) {
	const hasLargeText = useHasLargeText();
	const point = getCompassPoint(shot);
	if (!point && shot.descriptors.length === 0 && !shot.notes) return null;
	return (
		<Card aria-label="Taste" style={styles.card}>
			<View style={styles.row}>
				{point && <CompassPlot size={104} point={point} />}
				<View style={[styles.texts, hasLargeText && styles.fullWidth]}>
					<Text variant="subheading">{point ? formatCompassLabel(point) : "Tasting notes"}</Text>
					{shot.descriptors.length > 0 && (
						<WrapRow>
							{shot.descriptors.map((descriptor, index) => (
								<Pill key={index} label={descriptor} />
							))}
						</WrapRow>
					)}
				</View>
			</View>
			{shot.notes ? (
				<Text tone="soft" selectable>
					{shot.notes}
				</Text>
			) : null}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: spacing.gap },
	row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.card },
	texts: { flex: 1, gap: spacing.sm },
	fullWidth: { minWidth: "100%" },
});
