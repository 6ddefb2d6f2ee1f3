import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";

import { BALANCED_POINT } from "@/app/core/shots/tasteWords";
import { COMPASS_EXTENT, type CompassPoint, formatCompassLabel } from "@/contract/compass";

import { clampAxisValue } from "../compassGeometry";
import { formatAxisValue } from "../compassText";

const AXIS_LABELS = { extraction: "Extraction", strength: "Strength" };
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface CompassAxisControlProps {
	axis: keyof CompassPoint;
	point: CompassPoint | null;
	onChange: (point: CompassPoint) => void;
}

/** An invisible slider with which a screen reader adjusts one axis. */
export function CompassAxisControl({ axis, point, onChange }: CompassAxisControlProps) {
	const currentPoint = point ?? BALANCED_POINT;

	function adjustAxis({ nativeEvent }: AccessibilityActionEvent) {
		const step = nativeEvent.actionName === "increment" ? 1 : -1;
		onChange({ ...currentPoint, [axis]: clampAxisValue(currentPoint[axis] + step) });
	}

	return (
		<View
			accessible
			accessibilityRole="adjustable"
			aria-label={AXIS_LABELS[axis]}
			aria-valuemin={-COMPASS_EXTENT}
			aria-valuemax={COMPASS_EXTENT}
			aria-valuenow={currentPoint[axis]}
			aria-valuetext={point ? `${formatAxisValue(point[axis])}. ${formatCompassLabel(point)}` : "Not set"}
			accessibilityActions={ADJUST_ACTIONS}
			onAccessibilityAction={adjustAxis}
			style={styles.control}
		/>
	);
}

const styles = StyleSheet.create({
	control: { flex: 1 },
});
