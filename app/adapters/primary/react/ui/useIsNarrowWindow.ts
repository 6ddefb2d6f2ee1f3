import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 360;

/** True on small phones, and on larger ones when enlarged text leaves as little room. */
export function useIsNarrowWindow() {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < NARROW_WIDTH;
}
