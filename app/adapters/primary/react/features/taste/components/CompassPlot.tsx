import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii } from "@/app/adapters/primary/react/theme/layout";
import { COMPASS_EXTENT, type CompassPoint } from "@/contract/compass";

import { getCenterRadius, getPlotPosition } from "../compassGeometry";
import { getTasteColor } from "../tasteColor";

interface CompassPlotProps {
	size: number;
	point: CompassPoint | null;
	/** SVG elements, drawn above the axes and below the marker. */
	children?: ReactNode;
}

/** Decorative: the caller supplies the accessible name. */
export function CompassPlot({ size, point, children }: CompassPlotProps) {
	const center = size / 2;
	const axisStart = getPlotPosition({ extraction: -COMPASS_EXTENT, strength: 0 }, size).x;
	const axisEnd = size - axisStart;
	const markerRadius = 4 + size / 60;
	const marker = point && { ...getPlotPosition(point, size), color: getTasteColor(point) };
	return (
		<Svg aria-hidden width={size} height={size}>
			<Rect width={size} height={size} rx={radii.control} fill={colors.raised} />
			<Path
				d={`M${axisStart} ${center}H${axisEnd}M${center} ${axisStart}V${axisEnd}`}
				stroke={colors.fieldEdge}
				strokeOpacity={0.7}
			/>
			<Circle
				cx={center}
				cy={center}
				r={getCenterRadius(size)}
				fill={colors.raised}
				stroke={colors.fieldEdge}
				strokeDasharray="2 3"
			/>
			{children}
			{marker && (
				<>
					<Circle cx={marker.x} cy={marker.y} r={markerRadius * 1.9} fill={marker.color} opacity={0.22} />
					<Circle cx={marker.x} cy={marker.y} r={markerRadius} fill={marker.color} />
				</>
			)}
		</Svg>
	);
}
