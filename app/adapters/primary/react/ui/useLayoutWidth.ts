import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** `width` is 0 until the view that takes `onLayout` has been laid out. */
export function useLayoutWidth() {
	const [width, setWidth] = useState(0);
	return { width, onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width) };
}
