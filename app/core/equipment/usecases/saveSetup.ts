import { writeJournal } from "@/app/core/journal/usecases/writeJournal";

import type { Setup } from "../equipment.gateway";
import type { SetupFormValues } from "../equipmentForms";

/** `originalSetup` is the setup as the form loaded it, or null for a new setup. */
export function saveSetup(setupId: string, originalSetup: Setup | null, fields: SetupFormValues) {
	const edit = originalSetup && { originalFields: originalSetup };
	return writeJournal((writer) => writer.saveForm("setups", setupId, fields, edit));
}
