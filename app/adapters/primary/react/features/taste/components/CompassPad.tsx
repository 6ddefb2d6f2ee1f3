import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { sizes } from "@/app/adapters/primary/react/theme/layout";
import { useLayoutWidth } from "@/app/adapters/primary/react/ui/useLayoutWidth";
import { matchesTasteWord } from "@/app/core/shots/tasteWords";
import type { CompassPoint } from "@/contract/compass";

import { findNearestPoint, getPlotPosition, type PlotPosition } from "../compassGeometry";
import { CompassAxisControl } from "./CompassAxisControl";
import { CompassGrid } from "./CompassGrid";
import { CompassPlot } from "./CompassPlot";

const DRAG_ACTIVATION_OFFSET = 6;
const SCROLL_ACTIVATION_OFFSET = 12;
/** The default of 500 ms drops the tap of a user who rests a finger on the pad. */
const MAX_TAP_DURATION_MS = 10_000;
const HANDLE_RADIUS = sizes.touchTarget / 2;

interface CompassPadProps {
	point: CompassPoint | null;
	onChange: (point: CompassPoint) => void;
}

/**
 * A tap sets the point. A drag moves it if it starts sideways or on the marker; any other vertical drag
 * belongs to the enclosing scroll view.
 */
export function CompassPad({ point, onChange }: CompassPadProps) {
	const { width: size, onLayout } = useLayoutWidth();
	// The invisible handle stays where its drag began, because gesture coordinates are relative to it.
	const [dragOrigin, setDragOrigin] = useState<PlotPosition | null>(null);
	const marker = dragOrigin ?? (point && getPlotPosition(point, size));
	const handleOffset = { left: (marker?.x ?? 0) - HANDLE_RADIUS, top: (marker?.y ?? 0) - HANDLE_RADIUS };

	function moveMarker(position: PlotPosition) {
		const nextPoint = findNearestPoint(position, size);
		if (nextPoint.extraction === point?.extraction && nextPoint.strength === point.strength) return;
		void selectionAsync();
		onChange(nextPoint);
	}

	const tap = Gesture.Tap()
		.runOnJS(true)
		.maxDistance(SCROLL_ACTIVATION_OFFSET)
		.maxDuration(MAX_TAP_DURATION_MS)
		.onStart(moveMarker);
	const sidewaysDrag = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-DRAG_ACTIVATION_OFFSET, DRAG_ACTIVATION_OFFSET])
		.failOffsetY([-SCROLL_ACTIVATION_OFFSET, SCROLL_ACTIVATION_OFFSET])
		.onUpdate(moveMarker);
	const markerDrag = Gesture.Pan()
		.runOnJS(true)
		.minDistance(DRAG_ACTIVATION_OFFSET / 2)
		.onBegin(() => setDragOrigin(marker))
		.onUpdate(({ x, y }) => moveMarker({ x: handleOffset.left + x, y: handleOffset.top + y }))
		.onFinalize(() => setDragOrigin(null));

	return (
		<GestureDetector gesture={Gesture.Race(sidewaysDrag, tap)}>
			<View testID="taste-compass" onLayout={onLayout} style={styles.pad}>
				{size > 0 && (
					<CompassPlot size={size} point={point}>
						<CompassGrid size={size} hasCenterLabel={!matchesTasteWord(point, "balanced")} />
					</CompassPlot>
				)}
				<View style={StyleSheet.absoluteFill}>
					<CompassAxisControl axis="extraction" point={point} onChange={onChange} />
					<CompassAxisControl axis="strength" point={point} onChange={onChange} />
				</View>
				{marker && (
					<GestureDetector gesture={markerDrag}>
						<View style={[styles.handle, handleOffset]} />
					</GestureDetector>
				)}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	pad: { width: "100%", maxWidth: 380, aspectRatio: 1, alignSelf: "center" },
	handle: { position: "absolute", width: sizes.touchTarget, height: sizes.touchTarget },
});
