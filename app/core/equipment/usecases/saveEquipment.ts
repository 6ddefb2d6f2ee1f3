import { selectJournalScope } from "@/app/core/account/account.selector";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { pickChangedFields } from "@/app/core/journal/changedFields";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";
import type { EquipmentFields } from "@/contract/equipment";

import type { Equipment } from "../equipment.gateway";
import type { EquipmentFormOutput } from "../equipmentForms";
import { describeKindRestriction } from "../equipmentLists";

/**
 * `originalItem` is the item as the form loaded it, or null for a new item. An item that was deleted during
 * the edit is created again.
 */
export function saveEquipment(
	equipmentId: string,
	originalItem: Equipment | null,
	fields: EquipmentFormOutput,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { equipment }) => {
		const scope = selectJournalScope(getState());
		const item = (await equipment.listEquipment(scope)).find(({ id }) => id === equipmentId);
		if (!originalItem || !item) {
			return dispatch(writeJournal((writer) => writer.createRecord("equipment", equipmentId, fields)));
		}

		const changes = pickChangedFields<EquipmentFields>(originalItem, fields);
		if (changes.kind) {
			const restriction = describeKindRestriction(item, await equipment.listSetups(scope));
			if (restriction) throw new RuleViolationError(restriction);
		}
		return dispatch(
			writeJournal((writer) => writer.saveFormChanges("equipment", equipmentId, changes, originalItem)),
		);
	};
}
