import { StyleSheet, View } from "react-native";

import type { Tone } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsNarrowWindow } from "./useIsNarrowWindow";

export type Figure = {
	label: string;
	value: string | number;
	unit?: string;
	tone?: Tone;
	onPress?: () => void;
};

function FigureCell({ label, value, unit, tone, onPress, isHalfWidth }: Figure & { isHalfWidth: boolean }) {
	const style = [styles.figure, isHalfWidth && styles.halfWidth];
	const valueVariant = useIsNarrowWindow() ? "title" : "figure";
	const content = (
		<>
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
		</>
	);
	return onPress ? (
		<Touchable onPress={() => onPress()} style={style}>
			{content}
		</Touchable>
	) : (
		<View accessible style={style}>
			{content}
		</View>
	);
}

export function FigureRow({ figures }: { figures: readonly Figure[] }) {
	return (
		<View style={styles.row}>
			{figures.map((figure, index) => (
				<FigureCell key={index} {...figure} isHalfWidth={figures.length === 2} />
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
	// Under 50%, to leave room for the gap.
	halfWidth: { minWidth: "48%" },
	measurement: { flexDirection: "row", alignItems: "baseline", gap: 2 },
	value: { flexShrink: 1, fontVariant: ["proportional-nums"] },
});
