import type { AppThunk } from "@/app/store/types";

import { appendCsvHeader, appendCsvRows } from "../files/csvText";
import { writeExportFile } from "../files/writeExportFile";
import { REJECTED_ROW_HEADERS, type RejectedRow } from "../import.model";
import { ProgressTracker } from "../ProgressTracker";

const WRITE_CHUNK_SIZE = 500;

/** The id makes a fixed row count as imported when its original file is imported again. */
function buildCsvRow({ table, id, row, reason }: RejectedRow): string[] {
	return [`${row.label}: ${reason}`, table === "shots" ? id : "", ...row.cells];
}

/** Shares the rows as a CSV that can be fixed and imported. `headers` are those of the rows' source. */
export function shareRejectedRows(headers: string[], rejectedRows: RejectedRow[]): AppThunk<Promise<void>> {
	return async (_dispatch, _getState, gateways) => {
		const progress = new ProgressTracker(gateways.clock);
		const exportFile = await writeExportFile(
			gateways,
			{ contentName: "left-out", fileType: "csv" },
			async (file) => {
				// The added columns come first, because a row may have more cells than `headers`.
				appendCsvHeader(file, [REJECTED_ROW_HEADERS.reason, REJECTED_ROW_HEADERS.id, ...headers]);
				await progress.processChunks("Writing rows", rejectedRows, WRITE_CHUNK_SIZE, (chunk) =>
					appendCsvRows(file, chunk.map(buildCsvRow)),
				);
			},
		);
		await exportFile.openShareSheet();
	};
}
