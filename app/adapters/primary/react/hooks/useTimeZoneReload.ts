import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";

import { reloadIfTimeZoneStale } from "@/app/core/device/usecases/reloadIfTimeZoneStale";
import { logFailure } from "@/app/core/log/usecases/logFailure";

import { useAppDispatch } from "./storeHooks";

/** Reloads the app after a change of time zone, but only while the calling screen is focused. */
export function useTimeZoneReload(): void {
	const dispatch = useAppDispatch();
	useFocusEffect(
		useCallback(() => {
			function checkTimeZone() {
				dispatch(reloadIfTimeZoneStale()).catch((error: unknown) => dispatch(logFailure("reload", error)));
			}
			checkTimeZone();
			const subscription = AppState.addEventListener("change", (status) => {
				if (status === "active") checkTimeZone();
			});
			return () => subscription.remove();
		}, [dispatch]),
	);
}
