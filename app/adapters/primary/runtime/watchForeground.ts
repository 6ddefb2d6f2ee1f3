import { AppState } from "react-native";

import { appForegrounded } from "@/app/core/device/device.reducer";
import type { AppDispatch } from "@/app/store/types";

/** Returns a function that stops watching. */
export function watchForeground(dispatch: AppDispatch): () => void {
	const subscription = AppState.addEventListener("change", (status) => {
		if (status === "active") dispatch(appForegrounded());
	});
	return () => subscription.remove();
}
