import { selectJournalScope } from "@/app/core/account/account.selector";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";
import type { SetupFields } from "@/contract/setup";

import type { Setup } from "../equipment.gateway";
import type { SetupFormValues } from "../equipmentForms";

/**
 * `originalSetup` is the setup as the form loaded it, or null for a new setup. A setup that was deleted
 * during the edit is created again.
 */
export function saveSetup(
	setupId: string,
	originalSetup: Setup | null,
	fields: SetupFormValues,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { equipment }) => {
		const setups = await equipment.listSetups(selectJournalScope(getState()));
		if (!originalSetup || !setups.some((setup) => setup.id === setupId)) {
			return dispatch(writeJournal((writer) => writer.createRecord("setups", setupId, fields)));
		}

		const changes = pickChangedFields<SetupFields>(originalSetup, fields);
		return dispatch(
			writeJournal((writer) => writer.saveFormChanges("setups", setupId, changes, originalSetup)),
		);
	};
}
