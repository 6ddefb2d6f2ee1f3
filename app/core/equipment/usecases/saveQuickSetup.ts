import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { selectDisplayName } from "@/app/core/team/team.selector";
import type { AppThunk } from "@/app/store/types";

import type { QuickSetupValues } from "../quickSetupForm";

/** Creates a machine, a grinder and their setup in one transaction. A blank name creates no item. */
export function saveQuickSetup(
	setupId: string,
	{ machine, grinder, hasBuiltInGrinder }: QuickSetupValues,
): AppThunk<Promise<void>> {
	return (dispatch, getState, { ids }) => {
		const displayName = selectDisplayName(getState());
		const name = displayName ? `${displayName}’s setup` : machine || grinder;
		// A built-in grinder is an item of its own, because settings and advice belong to a grinder.
		const grinderName = hasBuiltInGrinder ? { brand: machine, model: "grinder" } : { model: grinder };
		const machine_id = machine ? ids.createId() : null;
		const grinder_id = grinderName.model ? ids.createId() : null;
		return dispatch(
			writeJournal(async (writer) => {
				if (machine_id)
					await writer.createRecord("equipment", machine_id, { kind: "machine", model: machine });
				if (grinder_id)
					await writer.createRecord("equipment", grinder_id, { kind: "grinder", ...grinderName });
				await writer.createRecord("setups", setupId, { name, machine_id, grinder_id });
			}),
		);
	};
}
