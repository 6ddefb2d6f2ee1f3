import { selectJournalScope } from "@/app/core/account/account.selector";
import type { JournalTransaction } from "@/app/core/journal/journal.gateway";
import type { AppThunk } from "@/app/store/types";

import type { ImportOptions } from "../import.model";
import type { ImportSource } from "../ImportSource";
import { ImportBatch } from "../ImportBatch";
import type { JournalLookup } from "../plan/plan.model";
import { type ImportPlan, planImport } from "../planImport";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";

export interface ImportPreview {
	batch: ImportBatch;
	plan: ImportPlan;
	/** The journal's revision before `plan` read it. */
	revision: number;
}

/** Reads `source` under `options` and compares it with the journal. It writes nothing. */
export function previewImport(
	source: ImportSource,
	options: ImportOptions,
	task?: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
	return async (_dispatch, getState, { journal, equipment, clock }) => {
		const scope = selectJournalScope(getState());
		const progress = new ProgressTracker(clock, task);
		// One transaction per lookup, so that a long preview does not block sync or other screens.
		const runTransaction = <Result>(work: (transaction: JournalTransaction) => Promise<Result>) =>
			journal.runTransaction(scope, work);
		const lookup: JournalLookup = {
			findRecords: (keys) => runTransaction((transaction) => transaction.findRecords(keys)),
			findAttachments: (keys) => runTransaction((transaction) => transaction.findAttachments(keys)),
			listLiveBags: () => runTransaction((transaction) => transaction.listLiveBags()),
			listStoredShots: (filter) => runTransaction((transaction) => transaction.listStoredShots(filter)),
			readValue: (key, schema) => runTransaction((transaction) => transaction.readValue(key, schema)),
		};
		const batch = new ImportBatch(options, {
			scope,
			currentTimestamp: new Date(clock.getTime()).toISOString(),
			existingEquipment: await equipment.listEquipment(scope),
			existingSetups: await equipment.listSetups(scope),
			async findStoredIds(table, ids) {
				const records = await lookup.findRecords(ids.map((id) => ({ table, id })));
				return new Set(records.map((record) => record.id));
			},
		});
		await source.readRecords(batch, progress);

		const revision = await runTransaction((transaction) => transaction.readRevision());
		return { batch, plan: await planImport(batch, lookup, progress), revision };
	};
}
