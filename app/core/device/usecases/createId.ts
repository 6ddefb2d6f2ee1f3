import type { AppThunk } from "@/app/store/types";

export function createId(): AppThunk<string> {
	return (_dispatch, _getState, { ids }) => ids.createId();
}
