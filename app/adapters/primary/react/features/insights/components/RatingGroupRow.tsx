import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { spacing } from "@/app/adapters/primary/react/theme/layout";
import { Text } from "@/app/adapters/primary/react/ui/Text";
import { Touchable } from "@/app/adapters/primary/react/ui/Touchable";
import { useHasLargeText } from "@/app/adapters/primary/react/ui/useHasLargeText";
import { hasEnoughBags } from "@/app/core/insights/findings";
import type { RatingGroup } from "@/app/core/insights/insights.model";
import { formatCount } from "@/contract/counts";
import { RATING_RANGE } from "@/contract/rating";

import { MeanRating } from "./MeanRating";

const BAR_HEIGHT = 10;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
const MIN_COUNT_WIDTH = 46;

export function RatingGroupRow({ group, onPress }: { group: RatingGroup; onPress: () => void }) {
	const hasLargeText = useHasLargeText();
	const { fontScale } = useWindowDimensions();
	return (
		<Touchable onPress={onPress} style={[styles.row, hasLargeText && styles.stackedRow]}>
			<Text
				variant="detailStrong"
				tone="soft"
				numberOfLines={2}
				style={hasLargeText ? styles.stackedLabel : styles.label}
			>
				{group.label}
			</Text>
			<View style={styles.bar}>
				<Svg aria-hidden width="100%" height={BAR_HEIGHT}>
					<Rect {...BAR_SHAPE} width="100%" fill={colors.raised} />
					<Rect
						{...BAR_SHAPE}
						width={`${(100 * group.rating) / RATING_RANGE.max}%`}
						fill={hasEnoughBags(group) ? colors.copper : colors.fieldEdge}
					/>
				</Svg>
			</View>
			<MeanRating rating={group.rating} />
			<Text variant="caption" tone="faint" align="right" style={{ minWidth: MIN_COUNT_WIDTH * fontScale }}>
				{formatCount(group.bagCount, "bag")}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
	stackedRow: { flexWrap: "wrap", paddingVertical: spacing.xs },
	label: { width: "28%" },
	stackedLabel: { width: "100%" },
	bar: { flex: 1 },
});
