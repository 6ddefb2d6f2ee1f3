import type { AppThunk } from "@/app/store/types";

export function getDefaultCurrency(): AppThunk<string> {
	return (_dispatch, _getState, { locale }) => locale.getCurrencyCode() ?? "USD";
}
