import { useEffect, useEffectEvent } from "react";

import { useAppDispatch, useAppSelector } from "@/app/adapters/primary/react/hooks/storeHooks";
import { useAsyncAction } from "@/app/adapters/primary/react/hooks/useAsyncAction";
import { selectIsOnline } from "@/app/core/device/device.reducer";
import { downloadPhoto } from "@/app/core/photos/usecases/downloadPhotos";
import type { ShotPhoto } from "@/app/core/shots/shots.gateway";

/** Fetches the full photo ahead of the background downloads, if it is not on this device yet. */
export function usePhotoDownload(shotId: string, { fileName }: ShotPhoto) {
	const dispatch = useAppDispatch();
	const isOnline = useAppSelector(selectIsOnline);
	const { runAction, error } = useAsyncAction(() => dispatch(downloadPhoto(shotId)));
	const startDownload = useEffectEvent(runAction);

	useEffect(() => {
		if (fileName === null && isOnline) void startDownload();
	}, [shotId, fileName, isOnline]);

	return { isOnline, hasFailed: error !== null, retryDownload: runAction };
}
