import { useEffect, useState } from "react";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/app/adapters/primary/react/theme/layout";

/** The padding that keeps a sheet's content above the home bar or the keyboard. */
export function useSheetBottomPadding() {
	const { bottom } = useSafeAreaInsets();
	// Opening a sheet dismisses the keyboard, which useKeyboardState reports as visible until it is gone.
	const [keyboardHeight, setKeyboardHeight] = useState(0);

	useEffect(() => {
		const subscriptions = [
			KeyboardEvents.addListener("keyboardWillShow", ({ height }) => setKeyboardHeight(height)),
			KeyboardEvents.addListener("keyboardWillHide", () => setKeyboardHeight(0)),
		];
		return () => subscriptions.forEach((subscription) => subscription.remove());
	}, []);

	return Math.max(bottom, keyboardHeight) + spacing.margin;
}
