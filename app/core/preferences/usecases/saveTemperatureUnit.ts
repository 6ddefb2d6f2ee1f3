import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import type { TemperatureUnit } from "@/contract/temperature";

import { preferenceQueries } from "../preferences.queries";
import { TEMPERATURE_UNIT_KEY } from "../temperatureUnit";

export function saveTemperatureUnit(unit: TemperatureUnit): AppThunk<Promise<void>> {
	return async (dispatch, getState, { keyValues }) => {
		const { accountId } = selectJournalScope(getState());
		await keyValues.writeValue({ accountId }, TEMPERATURE_UNIT_KEY, unit);
		dispatch(
			preferenceQueries.util.upsertQueryEntries([
				{ endpointName: "readTemperatureUnit", arg: undefined, value: unit },
			]),
		);
	};
}
