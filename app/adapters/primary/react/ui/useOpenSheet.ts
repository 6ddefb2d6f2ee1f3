import { use, useEffect, useEffectEvent, useLayoutEffect } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";

import { SheetRegistryContext } from "./SheetRegistryContext";

/** Counts the calling sheet as open, dismisses the keyboard, and routes Android's back button to `onClose`. */
export function useOpenSheet(onClose: () => void) {
	const registry = use(SheetRegistryContext);
	useLayoutEffect(() => registry.registerOpenSheet(), [registry]);
	useLayoutEffect(() => Keyboard.dismiss(), []);

	const handleBackPress = useEffectEvent(() => {
		onClose();
		return true;
	});

	useEffect(() => {
		if (Platform.OS !== "android") return;
		const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
		return () => subscription.remove();
	}, []);
}
