import { selectJournalScope } from "@/app/core/account/account.selector";
import type { AppThunk } from "@/app/store/types";
import type { TeamSummary } from "@/contract/api/accounts";
import type { BagFields } from "@/contract/bag";
import { USE_PURPOSE } from "@/contract/coffeeUse";
import { roundDecimal } from "@/contract/decimal";
import type { RecordContent } from "@/contract/records";

import type { ExportFile } from "../documents.gateway";
import { appendCsvHeader, appendCsvRows, type CsvCell } from "../files/csvText";
import { writeExportFile } from "../files/writeExportFile";
import { ProgressTracker, type TaskOptions } from "../ProgressTracker";

const HEADERS = [
	"Date",
	"Roaster",
	"Coffee",
	"What",
	"Used (g)",
	"Frozen (g)",
	"Portions",
	"Note",
	"Pucknote bag ID",
] as const;

type StockRecord = RecordContent<"coffee_uses" | "portion_batches">;
type StockRow = Partial<Record<(typeof HEADERS)[number], CsvCell>>;

function buildEventRow({ table, fields }: StockRecord): StockRow {
	return table === "coffee_uses"
		? { Date: fields.use_date, What: USE_PURPOSE.formatValue(fields.purpose), "Used (g)": fields.amount_g }
		: {
				Date: fields.freeze_date,
				What: "Froze portions",
				"Frozen (g)": roundDecimal(fields.portion_count * fields.portion_g),
			};
}

function buildStockCells(record: StockRecord, bagsById: Map<string, BagFields>): CsvCell[] {
	const { bag_id, portion_count, notes } = record.fields;
	const bag = bagsById.get(bag_id);
	const row: StockRow = {
		...buildEventRow(record),
		Roaster: bag?.roaster,
		Coffee: bag?.name,
		Portions: portion_count,
		Note: notes,
		"Pucknote bag ID": bag_id,
	};
	return HEADERS.map((header) => row[header] ?? "");
}

/** Writes a row for each frozen batch, and for each use that deducts coffee. */
export function exportStockCsv(
	team: Pick<TeamSummary, "id" | "name">,
	task?: TaskOptions,
): AppThunk<Promise<ExportFile>> {
	return async (_dispatch, getState, gateways) => {
		const scope = { ...selectJournalScope(getState()), teamId: team.id };
		const progress = new ProgressTracker(gateways.clock, task);
		const counts = await gateways.snapshots.countRecords(scope);
		const bagsById = new Map<string, BagFields>();
		const shotIds = new Set<string | null>();

		// A snapshot has the bags and shots before the uses.
		function isListed(record: RecordContent): record is StockRecord {
			if (record.table !== "coffee_uses") return record.table === "portion_batches";
			return record.fields.amount_g > 0 && !shotIds.has(record.fields.shot_id);
		}

		return writeExportFile(
			gateways,
			{ contentName: "stock", teamName: team.name, fileType: "csv" },
			async (file) => {
				appendCsvHeader(file, [...HEADERS]);
				await gateways.snapshots.readSnapshot(scope, async (records: RecordContent[]) => {
					for (const { table, id, fields } of records) {
						if (table === "bags") bagsById.set(id, fields);
						if (table === "shots") shotIds.add(id);
					}
					appendCsvRows(
						file,
						records.filter(isListed).map((record) => buildStockCells(record, bagsById)),
					);
					await progress.reportProgress("Writing stock", shotIds.size / Math.max(1, counts.shots));
				});
			},
		);
	};
}
