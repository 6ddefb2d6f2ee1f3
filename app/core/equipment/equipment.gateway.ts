import type { JournalScope, RecordView } from "@/app/core/journal/journal.model";

export type Equipment = RecordView<"equipment"> & { shotCount: number };
export type Setup = RecordView<"setups"> & { shotCount: number };

/** Both lists include retired records, oldest first. */
export interface EquipmentGateway {
	listEquipment(scope: JournalScope): Promise<Equipment[]>;
	listSetups(scope: JournalScope): Promise<Setup[]>;
}
