import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";

import { preferenceQueries, TDS_SETTING_KEY } from "../preferences.queries";

export function saveTdsSetting(isEnabled: boolean): AppThunk<Promise<void>> {
	return async (dispatch, getState, { keyValues }) => {
		const { accountId } = selectJournalScope(getState());
		await keyValues.writeValue({ accountId }, TDS_SETTING_KEY, isEnabled);
		dispatch(
			preferenceQueries.util.upsertQueryEntries([
				{ endpointName: "readTdsSetting", arg: undefined, value: isEnabled },
			]),
		);
	};
}
