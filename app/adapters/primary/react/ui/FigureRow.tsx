import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Tone } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";

import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useIsNarrowWindow } from "./useIsNarrowWindow";

/** The longest value that fits beside two other figures on the smallest phone. */
const MAX_SHORT_VALUE_LENGTH = 9;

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

function hasLongValue({ value }: Figure): boolean {
	return String(value).length > MAX_SHORT_VALUE_LENGTH;
}

/** A long value, such as a free-text grind setting, goes last, so that it wraps without splitting the others. */
export function FigureRow({ figures }: { figures: readonly Figure[] }) {
	const { fontScale } = useWindowDimensions();
	const shortFigures = figures.filter((figure) => !hasLongValue(figure));
	const longFigures = figures.filter(hasLongValue);
	return (
		<View style={[styles.row, { columnGap: spacing.sm * fontScale }]}>
			{[...shortFigures, ...longFigures].map((figure, index) => (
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
		rowGap: spacing.sm,
		marginVertical: spacing.xs,
	},
	figure: { maxWidth: "100%", gap: spacing.xs },
	// Under 50%, to leave room for the gap at a large font scale.
	halfWidth: { minWidth: "45%", flexGrow: 1 },
	measurement: { flexDirection: "row", alignItems: "baseline", gap: 2 },
	value: { flexShrink: 1, fontVariant: ["proportional-nums"] },
});
