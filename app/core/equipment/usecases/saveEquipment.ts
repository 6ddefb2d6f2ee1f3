import { selectJournalScope } from "@/app/core/account/account.selector";
import { RuleViolationError } from "@/app/core/errors/RuleViolationError";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import type { AppThunk } from "@/app/store/types";

import type { Equipment } from "../equipment.gateway";
import type { EquipmentFormOutput } from "../equipmentForms";
import { describeKindRestriction } from "../equipmentLists";

/** `originalItem` is the item as the form loaded it, or null for a new item. */
export function saveEquipment(
	equipmentId: string,
	originalItem: Equipment | null,
	fields: EquipmentFormOutput,
): AppThunk<Promise<void>> {
	return async (dispatch, getState, { equipment }) => {
		if (originalItem && fields.kind !== originalItem.kind) {
			const scope = selectJournalScope(getState());
			const item = (await equipment.listEquipment(scope)).find(({ id }) => id === equipmentId);
			const restriction = item && describeKindRestriction(item, await equipment.listSetups(scope));
			if (restriction) throw new RuleViolationError(restriction);
		}
		const edit = originalItem && { originalFields: originalItem };
		await dispatch(writeJournal((writer) => writer.saveForm("equipment", equipmentId, fields, edit)));
	};
}
