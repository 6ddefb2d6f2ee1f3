import { AppState } from "react-native";

import { appBackgrounded, appForegrounded } from "@/app/core/device/device.reducer";
import type { AppDispatch } from "@/app/store/types";

/** Returns a function that stops watching. */
export function watchForeground(dispatch: AppDispatch): () => void {
	const subscription = AppState.addEventListener("change", (status) => {
		if (status === "active") dispatch(appForegrounded());
		if (status === "background") dispatch(appBackgrounded());
	});
	return () => subscription.remove();
}
