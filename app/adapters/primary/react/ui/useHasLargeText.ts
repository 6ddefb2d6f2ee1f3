import { useWindowDimensions } from "react-native";

const SMALLEST_PHONE_WIDTH = 320;

/** True when enlarged text leaves less room than the smallest phone has, so that rows must stack. */
export function useHasLargeText() {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < SMALLEST_PHONE_WIDTH;
}
