import { writeJournal } from "@/app/core/journal/usecases/writeJournal";

import type { BagVerdict } from "../bags.gateway";

export function saveBagVerdict(bagId: string, changes: Partial<BagVerdict>) {
	return writeJournal((writer) => writer.updateRecord("bags", bagId, changes));
}
