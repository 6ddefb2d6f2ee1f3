import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CompassPlot } from "@/app/adapters/primary/react/features/taste/components/CompassPlot";
import { formatDayAndTime } from "@/app/adapters/primary/react/format/dates";
import { useToday } from "@/app/adapters/primary/react/hooks/useToday";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Card } from "@/app/adapters/primary/react/ui/Card";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import type { Shot } from "@/app/core/shots/shots.gateway";
import { getCompassPoint } from "@/contract/compass";

import { ShotPickerSheet } from "./ShotPickerSheet";

interface ComparedShotProps {
	label: string;
	shot: Shot | null;
	onSelect: (shotId: string) => void;
}

/** The head of one column of the comparison. Pressing it chooses another shot. */
export function ComparedShot({ label, shot, onSelect }: ComparedShotProps) {
	const today = useToday();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const title = shot ? formatDayAndTime(shot.pulled_at, today) : "Choose a shot";
	return (
		<>
			<Card aria-label={`${label}: ${title}`} onPress={() => setIsPickerOpen(true)} style={styles.card}>
				<View style={styles.titleRow}>
					<Text variant="label" align="center" style={styles.title}>
						{title}
					</Text>
					<Icon name="chevron-down" size={16} tone="crema" />
				</View>
				<CompassPlot size={104} point={shot && getCompassPoint(shot)} />
			</Card>
			{isPickerOpen && (
				<ShotPickerSheet selectedShot={shot} onSelect={onSelect} onClose={() => setIsPickerOpen(false)} />
			)}
		</>
	);
}

const styles = StyleSheet.create({
	card: { flex: 1, alignItems: "center", justifyContent: "space-between", paddingHorizontal: spacing.sm },
	titleRow: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
	title: { flexShrink: 1 },
});
