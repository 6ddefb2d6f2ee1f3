import type { JournalScope, RecordView } from "@/app/core/journal/journal.model";

export type Equipment = RecordView<"equipment"> & { shotCount: number };
export type Setup = RecordView<"setups"> & { shotCount: number };

/** Each list includes retired records, oldest first. */
export interface EquipmentGateway {
	listEquipment(scope: JournalScope): Promise<Equipment[]>;
	/** The items that a shot or a setup refers to. */
	listUsedEquipment(scope: JournalScope): Promise<Equipment[]>;
	listSetups(scope: JournalScope): Promise<Setup[]>;
}
