import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";
import { radii } from "@/app/adapters/primary/react/theme/layout";
import { Icon } from "@/app/adapters/primary/react/ui/Icon";
import type { CompassPoint } from "@/contract/compass";

import { getPlotPosition } from "../compassGeometry";
import { getTasteColor } from "../tasteColor";

const TILE_SIZE = 42;
const TILE_INSET = 4;
const DOT_SIZE = 8;

function getDotStyle(point: CompassPoint) {
	const { x, y } = getPlotPosition(point, TILE_SIZE - 2 * TILE_INSET);
	const offset = TILE_INSET - DOT_SIZE / 2;
	return { left: x + offset, top: y + offset, backgroundColor: getTasteColor(point) };
}

/** The compass of a list row. Plain views are cheaper to recycle than an SVG. */
export function CompassDot({ point }: { point: CompassPoint | null }) {
	if (!point) {
		return (
			<View style={styles.slot}>
				<Icon name="cafe-outline" size={24} tone="faint" />
			</View>
		);
	}
	return (
		<View style={[styles.slot, styles.tile]}>
			<Axes />
			<View style={[styles.dot, getDotStyle(point)]} />
		</View>
	);
}

const Axes = memo(function Axes() {
	return (
		<>
			<View style={[styles.axis, styles.horizontalAxis]} />
			<View style={[styles.axis, styles.verticalAxis]} />
		</>
	);
});

const styles = StyleSheet.create({
	slot: { width: TILE_SIZE, height: TILE_SIZE, alignItems: "center", justifyContent: "center" },
	tile: { borderRadius: radii.small, backgroundColor: colors.raised },
	axis: { position: "absolute", backgroundColor: colors.fieldEdge, opacity: 0.5 },
	horizontalAxis: { width: 30, height: 1 },
	verticalAxis: { width: 1, height: 30 },
	dot: { position: "absolute", width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
