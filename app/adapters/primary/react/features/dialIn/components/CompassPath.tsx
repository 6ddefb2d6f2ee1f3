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
	const dots = points.map((point) => ({ ...getPlotPosition(point, size), color: getTasteColor(point) }));
	const pathStartIndex = Math.max(0, points.length - CONNECTED_POINT_COUNT);
	const pathText = points.slice(pathStartIndex).map(formatCompassLabel).join("; then ");
	return (
		<View accessible role="img" aria-label={`Compass path: ${pathText || "empty"}`}>
			<CompassPlot size={size} point={points.at(-1) ?? null}>
				<Polyline
					points={dots
						.slice(pathStartIndex)
						.map(({ x, y }) => `${x},${y}`)
						.join(" ")}
					fill="none"
					stroke={colors.soft}
					strokeDasharray="3 3"
				/>
				{dots.map(({ x, y, color }, index) => (
					<Circle key={index} cx={x} cy={y} r={4} fill={color} opacity={index < pathStartIndex ? 0.25 : 1} />
				))}
			</CompassPlot>
		</View>
	);
}
