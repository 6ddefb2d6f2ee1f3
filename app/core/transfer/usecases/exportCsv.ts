import { sum } from "d3-array";

import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import type { TeamSummary } from "@/contract/api/accounts";
import { type RecordContent, TABLE_NAMES } from "@/contract/records";

import type { ExportFile } from "../documents.gateway";
import { appendCsvHeader, appendCsvRows, type CsvCell } from "../files/csvText";
import { writeExportFile } from "../files/writeExportFile";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";

/** Receives every record of the journal, each parent before its children. Returns that record's rows. */
export type RowBuilder = (record: RecordContent) => CsvCell[][];

export interface CsvFormat {
	/** Appears in the file name and the progress label. */
	contentName: string;
	headers: readonly string[];
	createRowBuilder: () => RowBuilder;
}

export function exportCsv(
	{ contentName, headers, createRowBuilder }: CsvFormat,
	team: Pick<TeamSummary, "id" | "name">,
	task?: TaskOptions,
): AppThunk<Promise<ExportFile>> {
	return async (_dispatch, getState, gateways) => {
		const scope = { ...selectJournalScope(getState()), teamId: team.id };
		const progress = new ProgressTracker(gateways.clock, task);
		const counts = await gateways.snapshots.countRecords(scope);
		const totalCount = sum(TABLE_NAMES, (table) => counts[table]);
		const buildRows = createRowBuilder();
		let readCount = 0;

		return writeExportFile(gateways, { contentName, teamName: team.name, fileType: "csv" }, async (file) => {
			appendCsvHeader(file, [...headers]);
			await gateways.snapshots.readSnapshot(scope, async (records) => {
				appendCsvRows(file, records.flatMap(buildRows));
				readCount += records.length;
				await progress.reportProgress(`Writing ${contentName}`, readCount / totalCount);
			});
		});
	};
}
