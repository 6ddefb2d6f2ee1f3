import { createContext, use, useCallback, useEffect, useRef, useState, type ReactNode } from "react";
import { I18nManager, StyleSheet, View, type GestureResponderEvent } from "react-native";

import { colors } from "@/app/adapters/primary/react/theme/colors";

const BLOCK_DURATION_MS = 600;
const BLOCK_RADIUS = 32;
// A right-to-left layout mirrors `left`, but not the coordinates of a touch.
const LEFT_EDGE = I18nManager.isRTL ? "end" : "left";

type Point = { x: number; y: number };

const BlockSecondTapContext = createContext<() => void>(() => undefined);

/** Returns a function that briefly blocks touches around the point that was last touched. */
export function useBlockSecondTap() {
	return use(BlockSecondTapContext);
}

/**
 * Absorbs the second tap of a double tap with a small view over the first. Disabling the tapped control is
 * not enough, because its action can move another control, a sheet or a screen under the finger.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
	const lastTouchRef = useRef<Point | null>(null);
	const [blockedPoint, setBlockedPoint] = useState<Point | null>(null);
	const blockSecondTap = useCallback(() => setBlockedPoint(lastTouchRef.current), []);

	useEffect(() => {
		if (!blockedPoint) return;
		const timer = setTimeout(() => setBlockedPoint(null), BLOCK_DURATION_MS);
		return () => clearTimeout(timer);
	}, [blockedPoint]);

	function recordTouch({ nativeEvent }: GestureResponderEvent) {
		lastTouchRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
		return false;
	}

	return (
		<View style={styles.root} onStartShouldSetResponderCapture={recordTouch}>
			<BlockSecondTapContext value={blockSecondTap}>{children}</BlockSecondTapContext>
			{blockedPoint && (
				<View
					testID="double-tap-blocker"
					style={[
						styles.blocker,
						{ [LEFT_EDGE]: blockedPoint.x - BLOCK_RADIUS, top: blockedPoint.y - BLOCK_RADIUS },
					]}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1, overflow: "hidden" },
	blocker: {
		position: "absolute",
		width: 2 * BLOCK_RADIUS,
		height: 2 * BLOCK_RADIUS,
		backgroundColor: colors.touchBlocker,
	},
});
