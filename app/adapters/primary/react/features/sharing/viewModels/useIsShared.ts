import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { logFailure } from "@/app/core/log/usecases/logFailure";
import { selectShareUrl } from "@/app/core/sharing/sharing.reducer";
import { loadShareLink } from "@/app/core/sharing/usecases/shareLinks";

export function useIsShared(shotId: string): boolean {
	const dispatch = useAppDispatch();
	const isOnline = useAppSelector(selectIsOnline);

	useFocusEffect(
		useCallback(() => {
			// After a failure, the last known status stays.
			if (!isOnline) return;
			dispatch(loadShareLink(shotId)).catch((error) => dispatch(logFailure("share link", error)));
		}, [dispatch, isOnline, shotId]),
	);

	return useAppSelector((state) => selectShareUrl(state, shotId) !== null);
}
