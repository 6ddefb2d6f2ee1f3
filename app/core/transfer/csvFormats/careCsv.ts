import { lightFormat } from "date-fns/lightFormat";

import { formatEquipmentName } from "@/contract/equipment";

import type { CsvCell } from "../files/csvText";
import type { CsvFormat, RowBuilder } from "../usecases/exportCsv";

const HEADERS = ["Date", "What", "Equipment", "Task", "Every", "Unit"];

function createRowBuilder(): RowBuilder {
	const equipmentNamesById = new Map<string, string>();
	const taskCellsById = new Map<string, CsvCell[]>();

	function buildCells(timestamp: string, eventLabel: string, taskId: string): CsvCell[] {
		return [lightFormat(timestamp, "yyyy-MM-dd"), eventLabel, ...(taskCellsById.get(taskId) ?? [])];
	}

	return ({ table, id, fields }) => {
		if (table === "equipment") equipmentNamesById.set(id, formatEquipmentName(fields));
		if (table === "care_tasks") {
			const equipmentName = equipmentNamesById.get(fields.equipment_id) ?? "";
			taskCellsById.set(id, [equipmentName, fields.name, fields.interval_amount, fields.interval_unit]);
			return [buildCells(fields.created_at, "Added", id)];
		}
		return table === "care_completions" ? [buildCells(fields.created_at, "Done", fields.task_id)] : [];
	};
}

/** A row for each care task, and one for each completion. */
export const CARE_CSV: CsvFormat = { contentName: "care", headers: HEADERS, createRowBuilder };
