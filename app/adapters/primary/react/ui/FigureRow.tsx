import { StyleSheet, View } from "react-native";

import type { Tone } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Text } from "./Text";
import { useIsNarrowWindow } from "./useIsNarrowWindow";

export type Figure = { label: string; value: string | number; unit?: string; tone?: Tone };

export function FigureRow({ figures }: { figures: readonly Figure[] }) {
	const valueVariant = useIsNarrowWindow() ? "title" : "figure";
	return (
		<View style={styles.row}>
			{figures.map(({ label, value, unit, tone }) => (
				<View key={label} accessible style={styles.figure}>
					<Text variant="caption" tone="faint">
						{label}
					</Text>
					<View style={styles.measurement}>
						<Text variant={valueVariant} tone={tone} style={styles.value}>
							{value}
						</Text>
						{unit ? (
							<Text variant="detailStrong" tone="faint">
								{unit}
							</Text>
						) : null}
					</View>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		gap: spacing.sm,
		marginVertical: spacing.xs,
	},
	figure: { maxWidth: "100%", gap: spacing.xs },
	measurement: { flexDirection: "row", alignItems: "baseline", gap: 2 },
	value: { flexShrink: 1, fontVariant: ["proportional-nums"] },
});
