import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

/** The padding that keeps a sheet's content above the home bar or the keyboard. */
export function useSheetBottomPadding() {
	const { bottom } = useSafeAreaInsets();
	const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
	return Math.max(bottom, keyboardHeight) + spacing.margin;
}
