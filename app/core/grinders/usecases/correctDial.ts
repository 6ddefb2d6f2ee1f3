import type { Equipment } from "@/app/core/equipment/equipment.gateway";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";

import type { DialCorrections } from "../dial.model";

/** `grinder` is the version that the user saw. */
export function correctDial(grinder: Equipment, corrections: DialCorrections) {
	return writeJournal((writer) =>
		writer.saveForm("equipment", grinder.id, corrections, { originalFields: grinder }),
	);
}
