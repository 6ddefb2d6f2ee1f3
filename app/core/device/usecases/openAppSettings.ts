import type { AppThunk } from "@/app/store/types";

export function openAppSettings(): AppThunk<Promise<void>> {
	return (_dispatch, _getState, { systemSettings }) => systemSettings.openAppSettings();
}
