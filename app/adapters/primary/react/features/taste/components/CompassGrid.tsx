import { memo } from "react";
import { G, Path, Text as SvgText } from "react-native-svg";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { typography } from "@/app/adapters/primary/react/theme/typography";
import { COMPASS_EXTENT } from "@/contract/compass";

import { getPlotPosition } from "../compassGeometry";

const AXIS_VALUES = Array.from({ length: 2 * COMPASS_EXTENT + 1 }, (_, index) => index - COMPASS_EXTENT);
const LABEL_BASELINE_INSET = 18;
const CENTER_FONT_SIZE = 9;
const { fontFamily, fontSize, letterSpacing } = typography.eyebrow;

/** One path of short, round-capped lines draws all 121 dots. */
function buildDotsPath(size: number): string {
	return AXIS_VALUES.flatMap((extraction) =>
		AXIS_VALUES.map((strength) => {
			const { x, y } = getPlotPosition({ extraction, strength }, size);
			return `M${x} ${y}h0.1`;
		}),
	).join("");
}

interface CompassGridProps {
	size: number;
	/** False while the marker covers the centre. */
	hasCenterLabel: boolean;
}

/** The selectable points and the axis labels, as children of `CompassPlot`. */
export const CompassGrid = memo(function CompassGrid({ size, hasCenterLabel }: CompassGridProps) {
	const center = size / 2;
	const labels = [
		{ text: "STRONG", fill: colors.faint, transform: `translate(${center} ${LABEL_BASELINE_INSET})` },
		{
			text: "WEAK",
			fill: colors.faint,
			transform: `translate(${center} ${size - LABEL_BASELINE_INSET / 2})`,
		},
		{
			text: "SOUR",
			fill: colors.underExtracted,
			transform: `translate(${LABEL_BASELINE_INSET} ${center}) rotate(-90)`,
		},
		{
			text: "BITTER",
			fill: colors.overExtracted,
			transform: `translate(${size - LABEL_BASELINE_INSET} ${center}) rotate(90)`,
		},
	];
	return (
		<G fontFamily={fontFamily} fontSize={fontSize} letterSpacing={letterSpacing} textAnchor="middle">
			<Path d={buildDotsPath(size)} stroke={colors.fieldEdge} strokeWidth={2.4} strokeLinecap="round" />
			{labels.map(({ text, fill, transform }) => (
				<SvgText key={text} fill={fill} transform={transform}>
					{text}
				</SvgText>
			))}
			{hasCenterLabel && (
				<G fill={colors.faint} fontSize={CENTER_FONT_SIZE} letterSpacing={0}>
					<SvgText x={center} y={center - 1}>
						JUST
					</SvgText>
					<SvgText x={center} y={center + CENTER_FONT_SIZE}>
						RIGHT
					</SvgText>
				</G>
			)}
		</G>
	);
});
