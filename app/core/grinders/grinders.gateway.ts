import type { JournalScope, PageRequest, RecordView } from "@/app/core/journal/journal.model";

export interface GrinderShotFilter {
	/** Matches a shot's own `equipment_ids`, whatever its setup holds today. Null selects shots without a grinder. */
	grinderId: string | null;
	bagId?: string;
}

export interface GrinderGateway {
	/** Newest `pulled_at` first. */
	listGrinderShots(
		scope: JournalScope,
		filter: GrinderShotFilter,
		page: PageRequest,
	): Promise<RecordView<"shots">[]>;
	/** The `grind` of the grinder's latest shots, newest first. */
	listUsedSettings(scope: JournalScope, grinderId: string | null, limit: number): Promise<string[]>;
	/** The total `dose_g` of the grinder's shots. */
	sumDoses(scope: JournalScope, grinderId: string): Promise<number>;
}
