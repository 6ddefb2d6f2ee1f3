import type { JournalScope, Page, PageRequest, RecordView } from "@/app/core/journal/journal.model";

export type CareCompletion = RecordView<"care_completions">;

export type CareTask = RecordView<"care_tasks"> & {
	lastCompletion: Pick<CareCompletion, "id" | "created_at"> | null;
};

export interface UsageRequest {
	equipmentId: string;
	/** Only shots pulled after this timestamp count. */
	since: string;
	maxShotCount: number;
}

export interface EquipmentUsage {
	shotCount: number;
	groundGrams: number;
}

export interface CareGateway {
	/** Oldest first. Without `equipmentId`, the tasks of every item that is not retired. */
	listTasks(scope: JournalScope, equipmentId?: string): Promise<CareTask[]>;
	findTask(scope: JournalScope, id: string): Promise<CareTask | null>;
	/** Newest first. */
	listCompletions(scope: JournalScope, taskId: string, page: PageRequest): Promise<Page<CareCompletion>>;
	readUsage(scope: JournalScope, request: UsageRequest): Promise<EquipmentUsage>;
}
