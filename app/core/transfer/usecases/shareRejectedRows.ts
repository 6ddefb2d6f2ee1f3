import type { AppThunk } from "@/app/store/types";

import { appendCsvHeader, appendCsvRows } from "../files/csvText";
import { writeExportFile } from "../files/writeExportFile";
import type { RejectedRow } from "../import.model";
import { ProgressTracker } from "../ProgressTracker";

const WRITE_CHUNK_SIZE = 500;

/** Shares the rows as a CSV that can be fixed and imported. `headers` are those of the rows' source. */
export function shareRejectedRows(headers: string[], rejectedRows: RejectedRow[]): AppThunk<Promise<void>> {
	return async (_dispatch, _getState, gateways) => {
		const progress = new ProgressTracker(gateways.clock);
		const exportFile = await writeExportFile(
			gateways,
			{ contentName: "left-out", fileType: "csv" },
			async (file) => {
				// The reason comes first, because a row may have more cells than `headers`.
				appendCsvHeader(file, ["Left out because", ...headers]);
				await progress.processChunks("Writing rows", rejectedRows, WRITE_CHUNK_SIZE, (chunk) => {
					const csvRows = chunk.map(({ row, reason }) => [`${row.label}: ${reason}`, ...row.cells]);
					appendCsvRows(file, csvRows);
				});
			},
		);
		await exportFile.openShareSheet();
	};
}
