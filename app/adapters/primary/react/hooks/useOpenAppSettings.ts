import { openAppSettings } from "@/app/core/device/usecases/openAppSettings";

import { useAppDispatch } from "./storeHooks";

export function useOpenAppSettings() {
	const dispatch = useAppDispatch();
	return () => dispatch(openAppSettings());
}
