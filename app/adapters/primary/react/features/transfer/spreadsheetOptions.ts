import { BAGS_CSV } from "@/app/core/transfer/csvFormats/bagsCsv";
import { CARE_CSV } from "@/app/core/transfer/csvFormats/careCsv";
import { SHOTS_CSV } from "@/app/core/transfer/csvFormats/shotsCsv";
import type { JournalCounts } from "@/app/core/transfer/snapshot.gateway";
import type { CsvFormat } from "@/app/core/transfer/usecases/exportCsv";
import type { TableName } from "@/contract/records";

export interface SpreadsheetOption {
	label: string;
	description: string;
	format: CsvFormat;
	/** The spreadsheet is empty while this table is. */
	table: TableName;
}

const SPREADSHEET_OPTIONS: SpreadsheetOption[] = [
	{
		label: "Shots",
		description: "One row for each shot, with its bag, equipment, taste and notes. It has no photos.",
		format: SHOTS_CSV,
		table: "shots",
	},
	{
		label: "Bags",
		description: "Each bag with its price and verdict, and the coffee that you froze or used elsewhere.",
		format: BAGS_CSV,
		table: "bags",
	},
	{
		label: "Care",
		description: "Your equipment’s tasks, and each time that one was done.",
		format: CARE_CSV,
		table: "care_tasks",
	},
];

export function listSpreadsheetOptions(counts: JournalCounts): SpreadsheetOption[] {
	return SPREADSHEET_OPTIONS.filter(({ table }) => counts[table] > 0);
}
