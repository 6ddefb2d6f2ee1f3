import { lightFormat } from "date-fns/lightFormat";

import type { Gateways } from "@/app/store/gateways";

import type { ExportFile, ExportFileType } from "../documents.gateway";

/** Creates a file such as "pucknote-shots-2027-01-07.csv". It is deleted again if `writeContent` rejects. */
export async function writeExportFile(
	{ documents, clock }: Pick<Gateways, "documents" | "clock">,
	{ contentName, fileType }: { contentName: string; fileType: ExportFileType },
	writeContent: (file: ExportFile) => Promise<void>,
): Promise<ExportFile> {
	// The previous export is deleted only now, because the app that received it may read it after the sheet closes.
	documents.deleteExportFiles();
	const baseName = `pucknote-${contentName}-${lightFormat(clock.getTime(), "yyyy-MM-dd")}`;
	const file = documents.createExportFile(baseName, fileType);
	try {
		await writeContent(file);
	} catch (error) {
		file.deleteFile();
		throw error;
	}
	return file;
}
