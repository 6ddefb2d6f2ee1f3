import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import { writeJournal } from "@/app/core/journal/usecases/writeJournal";
import { computePresetOffsetMs } from "@/app/core/sync/rules/carePresets";
import { deriveId } from "@/app/core/transfer/derivedIds";
import { buildImportVersion } from "@/app/core/transfer/importVersions";
import type { AppThunk } from "@/app/store/types";

import type { CarePreset } from "../carePresets";

/** Skips the ids of the preset's deleted and renamed tasks. Resolves to null if the item already has the task. */
async function findUnusedTaskId(transaction: JournalTransaction, equipmentId: string, name: string) {
	for (let index = 0; ; index++) {
		const id = deriveId("care preset", equipmentId, name, index);
		const [stored] = await transaction.findRecords([{ table: "care_tasks", id }]);
		if (!stored) return id;
		if (stored.deleted_at === null && stored.fields.name === name) return null;
	}
}

/** Writes the task as an import does, so that two offline devices add one task and overwrite no edit of it. */
export function addPresetTask(equipmentId: string, preset: CarePreset): AppThunk<Promise<void>> {
	return writeJournal(async ({ transaction, changedTables, currentTimestamp }) => {
		const id = await findUnusedTaskId(transaction, equipmentId, preset.name);
		if (id === null) return;
		const fields = { ...preset, equipment_id: equipmentId, created_at: currentTimestamp };
		const task = { table: "care_tasks", id, fields, deleted_at: null } as const;
		await transaction.putRecords([
			buildImportVersion(task, undefined, computePresetOffsetMs(currentTimestamp)),
		]);
		changedTables.add(task.table);
	});
}
