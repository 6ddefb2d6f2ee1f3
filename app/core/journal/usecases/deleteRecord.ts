import type { RecordKey } from "@/contract/records";

import { writeJournal } from "./writeJournal";

export function deleteRecord(key: RecordKey) {
	return writeJournal((writer) => writer.deleteRecord(key));
}
