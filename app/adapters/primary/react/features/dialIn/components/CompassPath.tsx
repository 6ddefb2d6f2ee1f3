import { View } from "react-native";
import { Circle, Polyline } from "react-native-svg";

import { getPlotPosition } from "@/app/adapters/primary/react/features/taste/compassGeometry";
import { CompassPlot } from "@/app/adapters/primary/react/features/taste/components/CompassPlot";
import { getTasteColor } from "@/app/adapters/primary/react/features/taste/tasteColor";
import { colors } from "@/app/adapters/primary/react/theme/colors";
import { type CompassPoint, formatCompassLabel } from "@/contract/compass";

/** A longer line crosses itself too often to follow. Earlier points are drawn faint and unconnected. */
const CONNECTED_POINT_COUNT = 6;

/** `points` are oldest first. */
export function CompassPath({ points, size }: { points: readonly CompassPoint[]; size: number }) {
	const pathPoints = points.slice(-CONNECTED_POINT_COUNT);
	// Translucent dots at one position would add up to an opaque one, so each position is drawn once.
	const earlierPointsByKey = new Map(
		points.slice(0, -CONNECTED_POINT_COUNT).map((point) => [`${point.extraction},${point.strength}`, point]),
	);
	const getDot = (point: CompassPoint) => ({ ...getPlotPosition(point, size), color: getTasteColor(point) });
	const earlierDots = [...earlierPointsByKey.values()].map(getDot);
	const pathDots = pathPoints.map(getDot);
	const pathText = pathPoints.map(formatCompassLabel).join("; then ");
	return (
		<View accessible role="img" aria-label={`Compass path: ${pathText || "empty"}`}>
			<CompassPlot size={size} point={points.at(-1) ?? null}>
				{earlierDots.map(({ x, y, color }, index) => (
					<Circle
						key={index}
						testID="earlier-compass-point"
						cx={x}
						cy={y}
						r={2.5}
						fill={color}
						opacity={0.35}
					/>
				))}
				<Polyline
					points={pathDots.map(({ x, y }) => `${x},${y}`).join(" ")}
					fill="none"
					stroke={colors.soft}
					strokeDasharray="3 3"
				/>
				{pathDots.map(({ x, y, color }, index) => (
					<Circle key={index} cx={x} cy={y} r={4} fill={color} />
				))}
			</CompassPlot>
		</View>
	);
}
