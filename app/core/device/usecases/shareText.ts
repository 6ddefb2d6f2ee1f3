import type { AppThunk } from "@/app/store/types";

export function shareText(text: string): AppThunk<Promise<void>> {
	return (_dispatch, _getState, { shareSheet }) => shareSheet.shareText(text);
}
