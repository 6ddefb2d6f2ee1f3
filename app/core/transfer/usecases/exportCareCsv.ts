import { lightFormat } from "date-fns/lightFormat";

import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import type { TeamSummary } from "@/contract/api/accounts";
import { formatEquipmentName } from "@/contract/equipment";
import type { RecordContent } from "@/contract/records";

import type { ExportFile } from "../documents.gateway";
import { appendCsvHeader, appendCsvRows, type CsvCell } from "../files/csvText";
import { writeExportFile } from "../files/writeExportFile";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";

const HEADERS = ["Date", "What", "Equipment", "Task", "Every", "Unit"];

/** Writes a row for each care task, and one for each completion. */
export function exportCareCsv(
	team: Pick<TeamSummary, "id" | "name">,
	task?: TaskOptions,
): AppThunk<Promise<ExportFile>> {
	return async (_dispatch, getState, gateways) => {
		const scope = { ...selectJournalScope(getState()), teamId: team.id };
		const progress = new ProgressTracker(gateways.clock, task);
		const counts = await gateways.snapshots.countRecords(scope);
		const totalRowCount = Math.max(1, counts.care_tasks + counts.care_completions);
		const equipmentNamesById = new Map<string, string>();
		const taskCellsById = new Map<string, CsvCell[]>();
		let writtenRowCount = 0;

		function buildRow(timestamp: string, eventLabel: string, taskId: string): CsvCell[] {
			return [lightFormat(timestamp, "yyyy-MM-dd"), eventLabel, ...(taskCellsById.get(taskId) ?? [])];
		}

		// A snapshot has each parent before its children.
		function buildRows(records: RecordContent[]): CsvCell[][] {
			const rows: CsvCell[][] = [];
			for (const { table, id, fields } of records) {
				if (table === "equipment") equipmentNamesById.set(id, formatEquipmentName(fields));
				if (table === "care_tasks") {
					const equipmentName = equipmentNamesById.get(fields.equipment_id) ?? "";
					taskCellsById.set(id, [equipmentName, fields.name, fields.interval_amount, fields.interval_unit]);
					rows.push(buildRow(fields.created_at, "Added", id));
				}
				if (table === "care_completions") rows.push(buildRow(fields.created_at, "Done", fields.task_id));
			}
			return rows;
		}

		return writeExportFile(
			gateways,
			{ contentName: "care", teamName: team.name, fileType: "csv" },
			async (file) => {
				appendCsvHeader(file, HEADERS);
				await gateways.snapshots.readSnapshot(scope, async (records) => {
					const rows = buildRows(records);
					appendCsvRows(file, rows);
					writtenRowCount += rows.length;
					await progress.reportProgress("Writing care", writtenRowCount / totalRowCount);
				});
			},
		);
	};
}
